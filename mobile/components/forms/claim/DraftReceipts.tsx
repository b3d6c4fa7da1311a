import type { ReactNode } from 'react';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { ReceiptsBeside } from '@/components/receipts/ReceiptsBeside';
import { useDraftFiles } from '@/components/receipts/useDraftFiles';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useStableIds } from '@/hooks/forms/useStableIds';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  form: RequestForm<'expense'>;
  openId: string | null;
  children: ReactNode;
}

/** At a desk, puts the open line's receipts beside the form, or with no line open, all of them. */
export function DraftReceipts({ form: { handle, values }, openId, children }: Props): ReactNode {
  const { t } = useI18n();
  const lines = useIsDesk() ? values.lines.filter(({ id }) => openId === null || id === openId) : [];
  const fileIds = useStableIds([...new Set(lines.flatMap((line) => line.receiptFileIds))]);
  const files = useDraftFiles(handle, fileIds);
  return (
    <ReceiptsBeside
      files={files}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('desk.noReceipt')}
          message={t('desk.noReceiptHint')}
        />
      }
    >
      {children}
    </ReceiptsBeside>
  );
}
