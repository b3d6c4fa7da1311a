import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { useDownload } from '@/hooks/device/useDownload';
import { useOnline } from '@/hooks/device/useOnline';
import type { Download } from '@/services/downloads/download';

interface Props extends Download {
  label: string;
  variant: 'secondary' | 'text';
}

export function DownloadButton({ label, variant, ...file }: Props): ReactNode {
  const online = useOnline();
  const { download, isDownloading } = useDownload();
  return (
    <Button
      variant={variant}
      icon="download-outline"
      label={label}
      busy={isDownloading}
      disabled={!online}
      onPress={() => download(file)}
    />
  );
}
