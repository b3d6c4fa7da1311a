import type { Line } from '@expense-approval/core/contracts/fields';
import type { Spending } from '@expense-approval/core/contracts/reference';
import type { RatePolicy } from '@expense-approval/core/rules/exchange-rates';
import type { LineProposal, Proposed } from '@expense-approval/core/rules/receipts/proposals';
import { fillLine, replaceLine } from '../values/claim-edits';
import { lastRateFor } from '../values/starting-values';
import { type ClaimValues, type FillableField, type LineValues, asTyped } from '../values/values';

/** Leaves out what would change the meaning of something that the applicant has entered. */
export function fittingProposal(
  proposal: LineProposal,
  { untouched }: LineValues,
  parsed: Line,
): LineProposal {
  const { amount, currency } = proposal;
  const hasOwnAmount = !untouched.includes('amount');
  const hasOtherCurrency =
    !untouched.includes('currency') && currency?.isCertain === true && currency.value !== parsed.currency;
  const keepsCategory = !untouched.includes('category') || (hasOwnAmount && parsed.category !== null);
  const assumedCurrency =
    amount && parsed.currency ? { value: parsed.currency, isCertain: false } : undefined;
  return {
    ...proposal,
    amount: hasOtherCurrency ? undefined : amount,
    // Such as what a card was charged, in the company's currency, for a bill in dollars.
    currency: hasOwnAmount && parsed.amount !== amount?.value ? undefined : (currency ?? assumedCurrency),
    category: (keepsCategory ? parsed.category : (proposal.category ?? parsed.category)) ?? undefined,
  };
}

/** Left empty, the line has the company's rate. Without those, a rate that is typed once serves the claim's other receipts in that currency. */
function proposeRate(
  { lines }: ClaimValues,
  line: LineValues,
  currency: string,
  { exchangeRates, spending }: RatePolicy & { spending: Spending },
): Proposed<string> {
  if (exchangeRates?.[currency]) return { value: '', isCertain: true };
  const typed = lines.find(
    (other) => other.currency === currency && other.fxRate !== '' && !other.untouched.includes('fxRate'),
  );
  if (typed) return { value: typed.fxRate, isCertain: true };
  const value = (line.currency === currency && line.fxRate) || lastRateFor(currency, lines, spending);
  return { value, isCertain: value === '' };
}

/** Writes a proposal into a line's untouched fields, and notes which of them are uncertain. */
export function applyProposal(
  claim: ClaimValues,
  line: LineValues,
  { date, amount, currency, nights, category, description }: LineProposal,
  context: RatePolicy & { spending: Spending },
): ClaimValues {
  const code = (line.untouched.includes('currency') ? currency?.value : undefined) ?? line.currency;
  const fxRate = code && code !== context.baseCurrency ? proposeRate(claim, line, code, context) : undefined;
  const isHotel = category === 'hotel';
  const filled = fillLine(claim, line.id, {
    date: date?.value,
    amount: amount && asTyped(amount.value),
    currency: currency?.value,
    fxRate: fxRate?.value ?? (code === line.currency ? undefined : ''),
    nights: !isHotel ? '' : nights ? String(nights.value) : line.nights || '1',
    category,
    description,
  });
  // A category is always a guess, but this is the one that is left when a receipt gives no clue.
  const catchAll = category === 'other' ? { isCertain: false } : undefined;
  const uncertain = Object.entries({
    amount,
    currency,
    date,
    category: catchAll,
    nights: isHotel ? nights : undefined,
    fxRate,
  })
    .filter(([, proposed]) => proposed?.isCertain === false)
    .map(([name]) => name as FillableField);
  return replaceLine(filled, line.id, (latest) =>
    uncertain.join() === (latest.uncertain ?? []).join() ? latest : { ...latest, uncertain },
  );
}
