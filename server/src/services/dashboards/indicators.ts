import { dayIn, monthOf, yearOf } from '@expense-approval/core/calendar';
import { groupBy, unique } from '@expense-approval/core/collections';
import type {
  Indicator,
  IndicatorFilter,
  PeriodChoice,
  Readings,
} from '@expense-approval/core/contracts/dashboards';
import { indicatorLibrary, indicatorsByCode } from '@expense-approval/core/indicators/library';
import { enclosingPeriod, granularityOf } from '@expense-approval/core/indicators/periods';
import { chartedPeriods, periodRange, readIndicator } from '@expense-approval/core/indicators/readings';
import { searchIndicators } from '@expense-approval/core/indicators/search';
import { selectIndicatorValues, selectSuppliedPeriods } from '../../storage/indicators';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';

export function listIndicators(filter: IndicatorFilter): { items: Indicator[] } {
  return { items: searchIndicators(indicatorLibrary, filter) };
}

function indicatorWithCode(code: string): Indicator {
  const indicator = indicatorsByCode.get(code);
  if (!indicator) throw notFound();
  return indicator;
}

/** The organisation's figures for these indicators, all for one period. */
export async function readIndicators(
  backend: Backend,
  actor: Actor,
  codes: string[],
  choice: PeriodChoice,
): Promise<Readings> {
  const indicators = codes.map(indicatorWithCode);
  const granularity = choice.period ? granularityOf(choice.period) : (choice.granularity ?? 'month');

  return reading(backend, actor, async (scope) => {
    const { organisation } = await backend.directories.at(scope, actor.revision);
    const today = enclosingPeriod(monthOf(dayIn(organisation.timeZone, backend.now())), granularity);
    const supplied = await selectSuppliedPeriods(scope, { codes });
    const range = periodRange(
      supplied.map((row) => row.period),
      today,
    );
    const period = choice.period ?? range.period;

    const years = unique(chartedPeriods(period).map(yearOf));
    const rows = groupBy(await selectIndicatorValues(scope, { codes, years }), (row) => row.indicator);
    const items = indicators.map((indicator) => {
      const values = new Map(rows.get(indicator.code)?.map((row) => [row.period, row.value]));
      return readIndicator(indicator, values, period);
    });
    return { ...range, period, currency: organisation.baseCurrency, items };
  });
}
