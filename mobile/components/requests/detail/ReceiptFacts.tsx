import type { Reading } from '@expense-approval/core/contracts/readings';
import type { ReceiptCheck } from '@expense-approval/core/rules/receipts/receipt-notices';
import { describeAgreement, describeReading } from '@expense-approval/core/wording/lines';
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
  const words = useI18n();
  const { result, readings } = check;
  const agreement = describeAgreement(words, check);
  return (
    <>
      {readings.map((reading, index) => (
        <IconNote key={index} icon="receipt-text-outline">
          {describeReading(words, reading)}
        </IconNote>
      ))}
      {result && agreement && <IconNote {...marks[result]}>{agreement}</IconNote>}
      {isDuplicate && <IconNote {...marks.over}>{words.t('findings.flag.duplicateInvoice')}</IconNote>}
    </>
  );
}
