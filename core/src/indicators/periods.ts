import { addMonths } from 'date-fns/addMonths';
import { getQuarter } from 'date-fns/getQuarter';
import { yearOf } from '../calendar';

/** A month (`2027-01`), a quarter (`2027-Q1`) or a year (`2027`). Those of one granularity sort as text. */
export type Period = string;

export const granularities = ['month', 'quarter', 'year'] as const;
export type Granularity = (typeof granularities)[number];

const monthsIn: Record<Granularity, number> = { month: 1, quarter: 3, year: 12 };

export function isPeriod(text: string): boolean {
  return /^(19[7-9]\d|2[01]\d\d)(-(0[1-9]|1[0-2]|Q[1-4]))?$/.test(text);
}

export function isMonth(text: string): boolean {
  return isPeriod(text) && granularityOf(text) === 'month';
}

export function granularityOf(period: Period): Granularity {
  if (period.includes('Q')) return 'quarter';
  return period.includes('-') ? 'month' : 'year';
}

export function monthsOf(period: Period): number {
  return monthsIn[granularityOf(period)];
}

/** Which month or quarter of its year it is, from 1. A year is its own first. */
export function placeInYear(period: Period): number {
  return Number(period.slice(5).replace('Q', '') || 1);
}

function startOf(period: Period): Date {
  return new Date(yearOf(period), (placeInYear(period) - 1) * monthsOf(period));
}

function periodAt(date: Date, granularity: Granularity): Period {
  const year = String(date.getFullYear());
  if (granularity === 'year') return year;
  if (granularity === 'quarter') return `${year}-Q${getQuarter(date)}`;
  return `${year}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

export function shiftPeriod(period: Period, steps: number): Period {
  const granularity = granularityOf(period);
  return periodAt(addMonths(startOf(period), steps * monthsIn[granularity]), granularity);
}

/** The month, quarter or year in which a period starts. */
export function enclosingPeriod(period: Period, granularity: Granularity): Period {
  return periodAt(startOf(period), granularity);
}

/** A year's quarters, or a quarter's months. A month has no parts. */
export function partsOf(period: Period): Period[] {
  const granularity = granularityOf(period);
  if (granularity === 'month') return [];
  const finer = granularity === 'year' ? 'quarter' : 'month';
  const first = enclosingPeriod(period, finer);
  return Array.from({ length: monthsIn[granularity] / monthsIn[finer] }, (_, step) =>
    shiftPeriod(first, step),
  );
}

/** Oldest first. */
export function periodsEndingWith(last: Period, count: number): Period[] {
  return Array.from({ length: count }, (_, index) => shiftPeriod(last, index + 1 - count));
}
