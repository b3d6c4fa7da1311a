import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { mimeOf } from '@/services/receipts/file-types';
import { showToast } from '@/services/toast';
import type * as native from './useFileDrop';

const carriesFiles = ({ dataTransfer }: DragEvent): boolean => dataTransfer?.types.includes('Files') === true;

export const useFileDrop: typeof native.useFileDrop = (onFiles) => {
  const { t } = useI18n();
  const isFocused = useIsFocused();

  const take = useEffectEvent((event: Event, data: DataTransfer | null) => {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(
      Array.from(data.files, (file) => ({
        uri: URL.createObjectURL(file),
        mime: mimeOf(file.name, file.type),
        bytes: file.size,
      })),
    );
  });
  const invite = useEffectEvent((event: DragEvent) => {
    // Without a related target, the drag has just come into the window.
    if (carriesFiles(event) && !event.relatedTarget) showToast(t('receipts.add.drop'));
  });

  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('dragenter', (event) => invite(event), { signal });
    window.addEventListener('dragover', (event) => carriesFiles(event) && event.preventDefault(), { signal });
    window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
    window.addEventListener(
      'paste',
      (event) => {
        // Cells that are copied from a spreadsheet come with a picture of themselves.
        const isTyping =
          event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
        if (!isTyping || !event.clipboardData?.types.includes('text/plain')) take(event, event.clipboardData);
      },
      { signal },
    );
    return () => listening.abort();
  }, [isFocused]);
};
