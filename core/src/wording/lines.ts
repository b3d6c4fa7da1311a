/** What a claim's detail says about one of its lines. */
import type { Line } from '../contracts/fields';
import type { Reading } from '../contracts/readings';
import { rateOf } from '../rules/exchange-rates';
import type { ReceiptCheck } from '../rules/receipts/receipt-notices';
import type { Words } from './words';

/** Its nights or its people. */
export function lineCounts({ t }: Words, { nights, attendees }: Line): string[] {
  return [
    ...(nights ? [t('common.nights', { count: nights })] : []),
    ...(attendees ? [t('rates.people', { count: attendees })] : []),
  ];
}

/** What a foreign line comes to, and where its rate is from. Null while it has no rate. */
export function lineConversion(
  { t, formatDay, formatMoney, formatNumber }: Words,
  line: Line,
  base: { amount: number; currency: string },
): { source: string; result: string } | null {
  const rate = rateOf(line);
  if (rate === null) return null;
  const { chargedAmount, companyRateFrom } = line;
  const ownSource = t(chargedAmount ? 'rates.charged' : 'rates.ownRate');
  return {
    source: companyRateFrom ? t('rates.companyRate', { day: formatDay(companyRateFrom) }) : ownSource,
    result: t('requests.detail.converted', {
      rate: formatNumber(rate, chargedAmount ? 6 : undefined),
      amount: formatMoney(base.amount, base.currency),
    }),
  };
}

export function describeReading(
  { t, formatMoney, formatNumber }: Words,
  { state, total, currency, certain, seller, invoiceNumber }: Reading,
): string {
  if (state !== 'done') return t(`findings.receipt.${state}`);
  const amount = total !== null && (currency ? formatMoney(total, currency) : formatNumber(total));
  const sale = [
    amount
      ? t(`findings.receipt.${certain.includes('total') ? 'total' : 'likelyTotal'}`, { amount })
      : t('findings.receipt.noTotal'),
    seller,
  ]
    .filter(Boolean)
    .join(' · ');
  return invoiceNumber ? `${sale}\n${t('findings.receipt.number', { number: invoiceNumber })}` : sale;
}

/** Whether it agrees with its receipts. Null where they do not tell. */
export function describeAgreement({ t }: Words, { result, isShared }: ReceiptCheck<Reading>): string | null {
  return result ? t(`findings.receipt.${result}.${isShared ? 'shared' : 'alone'}`) : null;
}
