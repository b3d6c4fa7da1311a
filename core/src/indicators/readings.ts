import type { Indicator, Point, Reading, Readings } from '../contracts/dashboards';
import { Decimal, sum } from '../money';
import {
  type Granularity,
  type Period,
  enclosingPeriod,
  granularityOf,
  monthsIn,
  partsOf,
  periodsEndingWith,
  shiftPeriod,
} from './periods';

/** One indicator's values as the organisation supplied them. */
type SuppliedValues = ReadonlyMap<Period, number>;

interface Part {
  value: Decimal;
  months: number;
}

const seriesLengths: Record<Granularity, number> = { month: 12, quarter: 8, year: 5 };

/** The supplied values that make up a period, oldest first. One supplied for a whole hides those of its parts. */
function suppliedParts(supplied: SuppliedValues, period: Period): Part[] {
  const value = supplied.get(period);
  if (value === undefined) return partsOf(period).flatMap((part) => suppliedParts(supplied, part));
  return [{ value: new Decimal(value), months: monthsIn[granularityOf(period)] }];
}

function rolledUp(rollUp: Indicator['rollUp'], supplied: SuppliedValues, period: Period): Part | null {
  const parts = suppliedParts(supplied, period);
  const last = parts.at(-1);
  if (!last) return null;
  const months = parts.reduce((count, part) => count + part.months, 0);
  switch (rollUp) {
    case 'sum':
      return { value: sum(parts.map((part) => part.value)), months };
    case 'average':
      return { value: sum(parts.map((part) => part.value.times(part.months))).div(months), months };
    case 'last':
      return { value: last.value, months };
  }
}

/** (current − previous) / |previous|, to two places. */
function changePercent(current: Decimal, previous: Decimal): number | null {
  if (previous.isZero()) return null;
  return current.minus(previous).div(previous.abs()).times(100).toDecimalPlaces(2).toNumber();
}

/** The periods that a reading charts, oldest first. */
export function chartedPeriods(period: Period): Period[] {
  return periodsEndingWith(period, seriesLengths[granularityOf(period)]);
}

export function readIndicator(
  { code, rollUp }: Pick<Indicator, 'code' | 'rollUp'>,
  supplied: SuppliedValues,
  period: Period,
): Reading {
  const wholes = new Map(chartedPeriods(period).map((at) => [at, rolledUp(rollUp, supplied, at)]));
  const pointAt = (at: Period): Point => {
    const whole = wholes.get(at);
    if (!whole) return { period: at, value: null, partial: false };
    return { period: at, value: whole.value.toNumber(), partial: whole.months < monthsIn[granularityOf(at)] };
  };
  const before = shiftPeriod(period, -1);
  const [current, previous] = [wholes.get(period), wholes.get(before)];
  return {
    indicatorId: code,
    current: pointAt(period),
    previous: pointAt(before),
    changePercent: current && previous ? changePercent(current.value, previous.value) : null,
    series: [...wholes.keys()].map(pointAt),
  };
}

/**
 * Where a dashboard opens and how far it can be stepped. Today's period is often still empty, so it opens on
 * the latest that has data, though never on a future one.
 */
export function periodRange(
  suppliedPeriods: readonly Period[],
  today: Period,
): Pick<Readings, 'period' | 'firstPeriod' | 'lastPeriod'> {
  const granularity = granularityOf(today);
  const withData = suppliedPeriods
    .filter((period) => monthsIn[granularityOf(period)] <= monthsIn[granularity])
    .map((period) => enclosingPeriod(period, granularity))
    .sort();
  const reachable = [...withData, today].sort();
  return {
    period: withData.filter((period) => period <= today).at(-1) ?? today,
    firstPeriod: reachable[0] ?? today,
    lastPeriod: reachable.at(-1) ?? today,
  };
}
