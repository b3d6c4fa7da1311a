import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useFileDrop } from '@/hooks/receipts/useFileDrop';
import { useI18n } from '@/hooks/wording/useI18n';
import { formLink } from '@/services/links';
import { holdDroppedFiles } from '@/services/receipts/dropped-files';

/** Starts a claim from receipts. Its screen takes dropped and pasted files too. */
export function AddReceiptsButton({ tripId }: { tripId?: string }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const start = (): void => router.push(formLink('expense', { from: 'receipts', ...(tripId && { tripId }) }));
  useFileDrop((files) => {
    holdDroppedFiles(files);
    start();
  });
  return <Button icon="camera-outline" label={t('receipts.add.title')} onPress={start} />;
}
