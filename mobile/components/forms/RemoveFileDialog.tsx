import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useI18n } from '@/hooks/wording/useI18n';

export function RemoveFileDialog({ onRemove, onClose }: { onRemove(): void; onClose(): void }): ReactNode {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      destructive
      visible
      title={t('receipts.removeTitle')}
      confirmLabel={t('common.remove')}
      onCancel={onClose}
      onConfirm={() => {
        onRemove();
        onClose();
      }}
    />
  );
}
