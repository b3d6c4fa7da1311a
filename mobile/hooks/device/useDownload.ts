import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { type Download, download } from '@/services/downloads/download';
import { showToast } from '@/services/toast';

/** Saves a file from the server, and shows a failure as a toast. On a phone, leaving the screen cancels it. */
export function useDownload(): { download(file: Download): void; isDownloading: boolean } {
  const { describeError } = useI18n();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const { mutate, isPending } = useMutation({
    mutationFn(file: Download) {
      running.current = new AbortController();
      return download(file, running.current.signal);
    },
  });
  return {
    download: (file) => mutate(file, { onError: (error) => showToast(describeError(error)) }),
    isDownloading: isPending,
  };
}
