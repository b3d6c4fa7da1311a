import type { Indicator } from '../contracts/dashboards';
import { Decimal, sum } from '../money';
import { type Period, monthsOf, partsOf } from './periods';

/** One indicator's values as the organisation supplied them, and how they make longer periods. */
export interface Figures {
  rollUp: Indicator['rollUp'];
  supplied: ReadonlyMap<Period, number>;
  /** What a ratio is a share of, such as revenue for a margin. */
  base?: Figures;
}

export interface RolledUp {
  value: Decimal;
  /** The supplied periods that it was made from, and how many months they cover. */
  parts: Period[];
  months: number;
  averaged: boolean;
}

/** Oldest first. A value supplied for a whole hides those of its parts. */
function suppliedParts(supplied: Figures['supplied'], period: Period): Period[] {
  return supplied.has(period) ? [period] : partsOf(period).flatMap((part) => suppliedParts(supplied, part));
}

/** Null unless the base has a usable value for the whole of every part. */
function weightsOf(base: Figures, parts: readonly Period[]): Decimal[] | null {
  const weights = parts.flatMap((part) => {
    const rolled = rollUp(base, [part]);
    if (rolled?.months !== monthsOf(part) || rolled.value.isNegative()) return [];
    // A level, such as headcount, counts once for each month.
    return base.rollUp === 'sum' ? rolled.value : rolled.value.times(rolled.months);
  });
  return weights.length === parts.length && !sum(weights).isZero() ? weights : null;
}

/** The value of some periods taken together, or null where none has one. */
export function rollUp(figures: Figures, periods: readonly Period[]): RolledUp | null {
  const parts = periods.flatMap((period) => suppliedParts(figures.supplied, period));
  const values = parts.map((part) => new Decimal(figures.supplied.get(part) ?? 0));
  const last = values.at(-1);
  if (!last) return null;
  const extent = { parts, months: sum(parts.map(monthsOf)).toNumber(), averaged: false };
  if (figures.rollUp === 'last' || parts.length === 1) return { ...extent, value: last };
  if (figures.rollUp === 'sum') return { ...extent, value: sum(values) };

  const byBase = figures.base && weightsOf(figures.base, parts);
  const weights = byBase ?? parts.map(monthsOf);
  const weighted = sum(values.map((value, index) => value.times(weights[index] ?? 0)));
  return { ...extent, value: weighted.div(sum(weights)), averaged: !byBase };
}
