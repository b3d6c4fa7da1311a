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
  /** What a card was charged, in the base currency. */
  chargedAmount?: number | null;
}

/** A line in the base currency, unrounded. An unfinished line counts nothing. */
export function baseAmount(line: Priced): Decimal {
  if (line.chargedAmount) return new Decimal(line.chargedAmount);
  const amount = new Decimal(line.amount ?? 0);
  return line.fxRate === 1 ? amount : amount.times(line.fxRate ?? 0);
}

export function claimTotal(lines: readonly Priced[]): number {
  return roundMoney(sum(lines.map(baseAmount)));
}

/**
 * Each line in the base currency, rounded so that the lines add up to the claim's total. The largest line
 * takes the difference, and what would put it below zero goes to the next largest. A card's charge takes none.
 */
export function apportion(lines: readonly Priced[]): number[] {
  // Most claims have nothing to convert, and exact arithmetic is slow.
  if (lines.every(({ fxRate, chargedAmount }) => fxRate === 1 && !chargedAmount))
    return lines.map(({ amount }) => amount ?? 0);
  const shares = lines.map(baseAmount).map((exact) => ({ exact, rounded: roundMoney(exact) }));
  let remainder = new Decimal(claimTotal(lines)).minus(sum(shares.map(({ rounded }) => rounded)));
  const converted = shares.filter((_, index) => !lines[index]?.chargedAmount);
  for (const share of converted.sort((a, b) => b.exact.comparedTo(a.exact))) {
    const adjusted = remainder.plus(share.rounded);
    share.rounded = adjusted.greaterThan(0) ? adjusted.toNumber() : 0;
    remainder = adjusted.minus(share.rounded);
  }
  return shares.map(({ rounded }) => rounded);
}

const twoPlaces = new Intl.NumberFormat('en', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** `CNY 1,280.50`, as both English and Chinese write it. It never breaks over lines. */
export function formatMoney(amount: number, currency: string): string {
  return `${currency}\u00a0${twoPlaces.format(amount)}`;
}
