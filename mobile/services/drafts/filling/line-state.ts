import { type RatePolicy, companyRate } from '@expense-approval/core/rules/exchange-rates';
import type { Draft } from '../draft';
import type { FillableField, LineValues } from '../values/values';

export function unreadFilesOf(
  { followsReceipts, receiptFileIds }: LineValues,
  readings: Draft['readings'],
): string[] {
  return followsReceipts ? receiptFileIds.filter((id) => !readings?.[id]) : [];
}

/** Whether every receipt has been tried, and none gave anything. */
export function isUnreadable(
  { followsReceipts, receiptFileIds }: LineValues,
  readings: Draft['readings'],
): boolean {
  return (
    followsReceipts === true &&
    receiptFileIds.length > 0 &&
    receiptFileIds.every((id) => readings?.[id]?.state === 'unreadable')
  );
}

/** The uncertain values that the applicant has neither changed nor confirmed. */
export function fieldsToCheck({ uncertain = [], untouched }: LineValues): FillableField[] {
  return uncertain.filter((name) => untouched.includes(name));
}

/** What a submit needs, and the line does not have. */
export function missingFields(
  line: LineValues,
  { baseCurrency, exchangeRates }: RatePolicy,
): FillableField[] {
  const isForeign = (line.currency ?? baseCurrency) !== baseCurrency;
  const needsRate = isForeign && !line.chargedAmount && !companyRate(exchangeRates, line);
  return (['category', 'amount', 'date', 'fxRate'] as const).filter(
    (name) => !line[name] && (name !== 'fxRate' || needsRate),
  );
}
