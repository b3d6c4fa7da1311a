import type { Indicator, IndicatorFilter } from '../contracts/dashboards';
import { matchesSearch } from '../search';

/** Every word must occur, in either language. Those matched by name come before those matched by definition. */
export function searchIndicators<Entry extends Indicator>(
  library: readonly Entry[],
  { q = '', category, industry }: IndicatorFilter,
): Entry[] {
  const matches = (...texts: string[]): boolean => matchesSearch(q, texts);
  const byName = ({ code, name }: Indicator): boolean => matches(code, name.en, name.zh);
  const found = library
    .filter((indicator) => !category || indicator.category === category)
    .filter((indicator) => !industry || indicator.industryTags.includes(industry))
    .filter(({ code, name, definition }) => matches(code, name.en, name.zh, definition.en, definition.zh));
  return [...found.filter(byName), ...found.filter((indicator) => !byName(indicator))];
}
