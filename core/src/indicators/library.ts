/** The built-in indicators. Stored values and dashboards refer to codes, so a code is never changed. */
import {
  type Indicator,
  type IndicatorCategory,
  indicatorCategories,
  industries,
} from '../contracts/dashboards';
import type { LibraryEntry } from './catalogue/entry';
import { financeIndicators } from './catalogue/finance';
import { hrIndicators } from './catalogue/hr';
import { operationsIndicators } from './catalogue/operations';
import { salesIndicators } from './catalogue/sales';

const catalogue: Record<IndicatorCategory, LibraryEntry[]> = {
  finance: financeIndicators,
  sales: salesIndicators,
  operations: operationsIndicators,
  hr: hrIndicators,
};

export const indicatorLibrary: readonly Indicator[] = indicatorCategories.flatMap((category) =>
  catalogue[category].map((entry) => ({
    industryTags: [...industries],
    audience: 'everyone' as const,
    ...entry,
    category,
  })),
);

export const indicatorsByCode: ReadonlyMap<string, Indicator> = new Map(
  indicatorLibrary.map((indicator) => [indicator.code, indicator]),
);
