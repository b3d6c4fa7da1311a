import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { useEffect, useState } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { pdfMime } from '@/services/receipts/types';
import type * as ios from './PdfPage';
import type { FileSource } from './shown-file';
import { ViewerMessage } from './ViewerMessage';

const grantReadPermission = 1;

const download = (): File => new File(Paths.cache, 'attachment.pdf');

type Failure = 'failed' | 'noPdfApp';

async function handOver({ uri, headers }: FileSource): Promise<Failure | null> {
  const isOnDevice = uri.startsWith('file:');
  try {
    if (!isOnDevice) await File.downloadFileAsync(uri, download(), { headers, idempotent: true });
  } catch {
    return 'failed';
  }
  const { contentUri } = isOnDevice ? new File(uri) : download();
  return startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    type: pdfMime,
    flags: grantReadPermission,
  }).then(
    () => null,
    () => 'noPdfApp',
  );
}

/** Android's web view draws no PDF, so the system's viewer gets a copy, which lasts as long as this page. */
export const PdfPage: typeof ios.PdfPage = ({ source }) => {
  const { t } = useI18n();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(
    () => () => {
      if (download().exists) download().delete();
    },
    [],
  );

  async function open(): Promise<void> {
    setBusy(true);
    setFailure(await handOver(source));
    setBusy(false);
  }

  return (
    <ViewerMessage
      icon="file-pdf-box"
      message={failure ? t(`receipts.files.${failure}`) : undefined}
      action={{ label: t('receipts.files.openPdf'), busy, onPress: open }}
    />
  );
};
