import type { Indicator, Point, Reading } from '../contracts/dashboards';
import type { Decimal } from '../money';
import {
  type Granularity,
  type Period,
  granularityOf,
  monthsOf,
  periodsEndingWith,
  shiftPeriod,
} from './periods';
import { type Figures, type RolledUp, rollUp } from './roll-up';

const seriesLengths: Record<Granularity, number> = { month: 12, quarter: 8, year: 5 };

/** The periods that a reading charts, oldest first. */
export function chartedPeriods(period: Period): Period[] {
  return periodsEndingWith(period, seriesLengths[granularityOf(period)]);
}

/** (current − previous) / |previous|, to two places. */
function changePercent(current: Decimal, previous: Decimal): number | null {
  if (previous.isZero()) return null;
  return current.minus(previous).div(previous.abs()).times(100).toDecimalPlaces(2).toNumber();
}

function pointOf(period: Period, rolled: RolledUp | null): Point {
  if (!rolled) return { period, value: null, partial: false, averaged: false };
  const { value, months, averaged } = rolled;
  return { period, value: value.toNumber(), partial: months < monthsOf(period), averaged };
}

/** The same months of the period before, where they all have values. */
function sameMonthsBefore(figures: Figures, period: Period, current: RolledUp): RolledUp | null {
  const earlier = current.parts.map((part) => shiftPeriod(part, -monthsOf(period) / monthsOf(part)));
  const previous = rollUp(figures, earlier);
  return previous?.months === current.months ? previous : null;
}

export function readIndicator(
  code: Indicator['code'],
  figures: Figures,
  period: Period,
): Omit<Reading, 'restricted'> {
  const before = shiftPeriod(period, -1);
  const current = rollUp(figures, [period]);
  const isPartial = current !== null && current.months < monthsOf(period);
  const sameMonths = isPartial ? sameMonthsBefore(figures, period, current) : null;
  const previous = sameMonths ?? rollUp(figures, [before]);
  // A level or a ratio does not grow with the number of months, but a sum does.
  const isComparable =
    figures.rollUp !== 'sum' || sameMonths || (!isPartial && previous?.months === monthsOf(period));
  return {
    indicatorId: code,
    current: pointOf(period, current),
    previous: pointOf(before, previous),
    sameMonths: sameMonths !== null,
    changePercent: current && previous && isComparable ? changePercent(current.value, previous.value) : null,
    series: chartedPeriods(period).map((at) => pointOf(at, rollUp(figures, [at]))),
  };
}
