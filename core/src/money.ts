import DecimalJs from 'decimal.js';

/** Exact arithmetic. decimal.js's "half up" rounds half away from zero. */
export const Decimal = DecimalJs.clone({ precision: 50, rounding: DecimalJs.ROUND_HALF_UP });
export type Decimal = DecimalJs;

export const zero: Decimal = new Decimal(0);

export function sum(values: readonly (Decimal | number)[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), zero);
}

/** The one rounding step: to cents, as a number that prints exactly. */
export function roundMoney(value: Decimal): number {
  if (value.decimalPlaces() <= 2) return value.toNumber();
  // A price spread over three nights recurs; settling its far digits first keeps an exact half a half.
  return value.toDecimalPlaces(30).toDecimalPlaces(2).toNumber();
}

export function difference(value: number, limit: number): number {
  return roundMoney(new Decimal(value).minus(limit));
}

export interface Priced {
  amount: number | null;
  fxRate: number | null;
}

/** A line in the base currency, unrounded. An unfinished line counts nothing. */
export function baseAmount(line: Priced): Decimal {
  const amount = new Decimal(line.amount ?? 0);
  return line.fxRate === 1 ? amount : amount.times(line.fxRate ?? 0);
}

export function claimTotal(lines: readonly Priced[]): number {
  return roundMoney(sum(lines.map(baseAmount)));
}

/** Each line in cents, adding up to the claim's total: the largest line absorbs the rounding. */
export function apportion(lines: readonly Priced[]): number[] {
  const exact = lines.map(baseAmount);
  const rounded = exact.map(roundMoney);
  const remainder = new Decimal(roundMoney(sum(exact))).minus(sum(rounded));
  const greatest = Decimal.max(zero, ...exact);
  const largest = exact.findIndex((value) => value.eq(greatest));
  return rounded.map((value, index) => (index === largest ? roundMoney(remainder.plus(value)) : value));
}
