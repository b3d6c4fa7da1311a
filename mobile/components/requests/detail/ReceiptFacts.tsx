import type { Reading } from '@expense-approval/core/contracts/readings';
import type { ReceiptCheck } from '@expense-approval/core/rules/receipt-notices';
import type { ReactNode } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { IconNote } from '../IconNote';

const marks = {
  agrees: { icon: 'check-circle-outline', color: 'success' },
  over: { icon: 'alert-outline', color: 'warning' },
} as const;

interface Props {
  check: ReceiptCheck<Reading>;
  /** One of its invoices is in another claim. */
  isDuplicate: boolean;
}

/** What a line's receipts say, and whether the line agrees with them. */
export function ReceiptFacts({ check, isDuplicate }: Props): ReactNode {
  const { t, formatMoney, formatNumber } = useI18n();

  function describe({ state, total, currency, certain, seller, invoiceNumber }: Reading): string {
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

  const { result, isShared, readings } = check;
  return (
    <>
      {readings.map((reading, index) => (
        <IconNote key={index} icon="receipt-text-outline">
          {describe(reading)}
        </IconNote>
      ))}
      {result && (
        <IconNote {...marks[result]}>
          {t(`findings.receipt.${result}.${isShared ? 'shared' : 'alone'}`)}
        </IconNote>
      )}
      {isDuplicate && <IconNote {...marks.over}>{t('findings.flag.duplicateInvoice')}</IconNote>}
    </>
  );
}
