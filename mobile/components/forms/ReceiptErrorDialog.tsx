import { limits } from '@expense-approval/core/limits';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { ConfirmDialog, Dialog } from '@/components/kit/overlays/Dialog';
import { useI18n } from '@/hooks/wording/useI18n';
import type { ReceiptError } from '@/services/receipts/types';

const figures = {
  receipts: limits.receiptsPerLine,
  lines: limits.linesPerClaim,
  megabytes: limits.pdfBytes / 1024 / 1024,
};

export function ReceiptErrorDialog({
  errors,
  onClose,
}: {
  errors: readonly ReceiptError[];
  onClose(): void;
}): ReactNode {
  const { t } = useI18n();
  const [first] = errors;
  if (!first) return null;
  const message = errors.map((error) => t(`receipts.errors.${error}`, figures)).join('\n\n');

  if (first === 'cameraDenied') {
    return (
      <ConfirmDialog
        visible
        title={t('receipts.deniedTitle')}
        message={message}
        confirmLabel={t('common.openSettings')}
        onCancel={onClose}
        onConfirm={() => {
          onClose();
          void openSettings();
        }}
      />
    );
  }
  return (
    <Dialog visible title={t('receipts.errorTitle')} message={message} onCancel={onClose}>
      <Button label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
