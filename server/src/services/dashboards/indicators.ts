import { dayIn, monthOf, yearOf } from '@expense-approval/core/calendar';
import { groupBy, unique } from '@expense-approval/core/collections';
import type {
  IndicatorFilter,
  ListedIndicator,
  PeriodChoice,
  Readings,
} from '@expense-approval/core/contracts/dashboards';
import { indicatorLibrary } from '@expense-approval/core/indicators/library';
import { periodRange } from '@expense-approval/core/indicators/period-range';
import { enclosingPeriod, granularityOf } from '@expense-approval/core/indicators/periods';
import { chartedPeriods, readIndicator } from '@expense-approval/core/indicators/readings';
import type { Figures } from '@expense-approval/core/indicators/roll-up';
import { searchIndicators } from '@expense-approval/core/indicators/search';
import type { Scope } from '../../storage/database';
import {
  selectIndicatorAccess,
  selectIndicatorValues,
  selectSuppliedPeriods,
} from '../../storage/indicators/values';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';

/** The library with the organisation's own audiences, and what this reader may not see the values of. */
async function libraryFor(backend: Backend, scope: Scope, actor: Actor): Promise<ListedIndicator[]> {
  const directory = await backend.directories.at(scope, actor.revision);
  const isAnalyst = directory.employee(actor.id).roles.includes('analyst');
  const chosen = new Map((await selectIndicatorAccess(scope)).map((row) => [row.indicator, row.audience]));
  return indicatorLibrary.map((indicator) => {
    const audience = chosen.get(indicator.code) ?? indicator.audience;
    return { ...indicator, audience, restricted: audience === 'analysts' && !isAnalyst };
  });
}

export async function listIndicators(
  backend: Backend,
  actor: Actor,
  filter: IndicatorFilter,
): Promise<{ items: ListedIndicator[] }> {
  const library = await reading(backend, actor, (scope) => libraryFor(backend, scope, actor));
  return { items: searchIndicators(library, filter) };
}

/**
 * The organisation's figures for these indicators, all for one period. Restricted values are never
 * selected, so they show neither in the range of periods nor in the weights of another indicator.
 */
export function readIndicators(
  backend: Backend,
  actor: Actor,
  codes: string[],
  choice: PeriodChoice,
): Promise<Readings> {
  const granularity = choice.period ? granularityOf(choice.period) : (choice.granularity ?? 'month');

  return reading(backend, actor, async (scope) => {
    const library = new Map((await libraryFor(backend, scope, actor)).map((entry) => [entry.code, entry]));
    const indicatorWith = (code: string): ListedIndicator => {
      const indicator = library.get(code);
      if (!indicator) throw notFound();
      return indicator;
    };
    const readable = (some: string[]): string[] => some.filter((code) => !indicatorWith(code).restricted);

    const { organisation } = await backend.directories.at(scope, actor.revision);
    const today = enclosingPeriod(monthOf(dayIn(organisation.timeZone, backend.now())), granularity);
    const range = periodRange(await selectSuppliedPeriods(scope, { codes: readable(codes) }), today);
    const period = choice.period ?? range.period;

    const bases = codes.flatMap((code) => indicatorWith(code).weightedBy ?? []);
    const years = unique(chartedPeriods(period).map(yearOf));
    const values = await selectIndicatorValues(scope, { codes: readable([...codes, ...bases]), years });
    const rows = groupBy(values, (row) => row.indicator);
    const figuresOf = (code: string): Figures => {
      const { rollUp, weightedBy } = indicatorWith(code);
      const supplied = new Map(rows.get(code)?.map((row) => [row.period, row.value]));
      return { rollUp, supplied, base: weightedBy ? figuresOf(weightedBy) : undefined };
    };
    const items = codes.map((code) => ({
      ...readIndicator(code, figuresOf(code), period),
      restricted: indicatorWith(code).restricted,
    }));
    return { ...range, period, currency: organisation.baseCurrency, items };
  });
}
