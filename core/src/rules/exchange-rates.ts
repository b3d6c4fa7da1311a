/** What a foreign line is converted at: the company's rate for its date, a typed rate, or a card's charge. */
import type { Day } from '../calendar';
import { groupBy } from '../collections';
import type { Notice } from '../contracts/assessment';
import type { Line } from '../contracts/fields';
import type { ExchangeRate, ExchangeRates, Reference } from '../contracts/reference';
import { limits } from '../limits';
import { Decimal, type Priced, baseAmount } from '../money';

export type RatePolicy = Pick<Reference, 'baseCurrency' | 'exchangeRates'>;

const usualDeviation = 0.05;

export function companyRate(
  rates: ExchangeRates | undefined,
  { currency, date }: { currency: string | null; date: Day | null },
): ExchangeRate | undefined {
  if (!currency || !date) return undefined;
  const latest = rates?.[currency]?.find(({ from }) => from <= date);
  return latest?.until && latest.until <= date ? undefined : latest;
}

/** A card's charge implies a rate, which is for reading only: the line comes to the charge itself. */
export function rateOf({ amount, fxRate, chargedAmount }: Priced): number | null {
  if (!chargedAmount || !amount) return fxRate;
  return new Decimal(chargedAmount).dividedBy(amount).toDecimalPlaces(limits.ratePlaces).toNumber();
}

/** A line with no rate of its own takes the company's, and follows it when that or the line's date changes. */
export function withCompanyRate(line: Line, { baseCurrency, exchangeRates }: RatePolicy): Line {
  if (line.currency === baseCurrency || line.chargedAmount) return line;
  const company = companyRate(exchangeRates, line);
  const typed = line.companyRateFrom ? null : line.fxRate;
  const fxRate = typed ?? company?.rate ?? null;
  return { ...line, fxRate, companyRateFrom: fxRate === company?.rate ? company.from : undefined };
}

function isUnusual(line: Line, rate: number): boolean {
  const usual = baseAmount({ amount: line.amount, fxRate: rate });
  return baseAmount(line).minus(usual).abs().greaterThan(usual.times(usualDeviation));
}

function convertedLines(lines: readonly Line[], baseCurrency: string): Line[] {
  return lines.filter((line) => line.currency !== baseCurrency && line.date && line.amount && rateOf(line));
}

export function unusualRateNotices(lines: readonly Line[], policy: RatePolicy): Notice[] {
  const unusual = convertedLines(lines, policy.baseCurrency).flatMap((line) => {
    const company = companyRate(policy.exchangeRates, line)?.rate;
    const rates = company && { currency: line.currency ?? '', used: rateOf(line) ?? 0, company };
    return rates && isUnusual(line, company) ? { id: line.id, rates } : [];
  });
  return [...groupBy(unusual, ({ rates }) => JSON.stringify(rates)).values()].map((alike) => ({
    kind: 'unusualRate',
    lines: alike.map(({ id }) => id),
    rates: alike[0]?.rates,
  }));
}

/** Needs every rate that the company has, so only the server gives it. */
export function noCompanyRateNotices(lines: readonly Line[], policy: RatePolicy): Notice[] {
  const unchecked = convertedLines(lines, policy.baseCurrency)
    .filter((line) => !companyRate(policy.exchangeRates, line))
    .map(({ id }) => id);
  return unchecked.length > 0 ? [{ kind: 'noCompanyRate', lines: unchecked, approversOnly: true }] : [];
}
