import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { useI18n } from '@/hooks/wording/useI18n';
import { type FileToSave, removeSavedCopies, saveFile } from '@/services/downloads/save-file';

/** The viewer shows pictures of a document. Finance may need the file itself, with its signature. */
export function OriginalButton({
  original,
  color,
  onSettled,
}: {
  original: FileToSave;
  color: string;
  onSettled(failed: boolean): void;
}): ReactNode {
  const { t } = useI18n();
  const { mutate, isPending } = useMutation({
    mutationFn: () => saveFile(original),
    onSettled: (_done, error) => onSettled(error !== null),
  });
  useEffect(() => removeSavedCopies, []);
  return (
    <IconButton
      icon="download-outline"
      color={color}
      label={t('receipts.files.original')}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
