import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { requestPaths } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { useDownload } from '@/hooks/device/useDownload';
import { useI18n } from '@/hooks/wording/useI18n';

/** For a trip or claim that has been submitted. */
export function PdfButton({ request: { type, id, number } }: { request: AnyRequest }): ReactNode {
  const { t, language } = useI18n();
  const { download, isDownloading } = useDownload();
  if (type === 'leave' || !number) return null;
  return (
    <Button
      variant="text"
      icon="download-outline"
      label={t('printing.button')}
      busy={isDownloading}
      onPress={() =>
        download({ path: `/${requestPaths[type]}/${id}/pdf`, query: { language }, name: `${number}.pdf` })
      }
    />
  );
}
