import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { colors } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { type Original, exportOriginal, removeExportedCopies } from '@/services/receipts/original';

/** The viewer shows pictures of a document. Finance may need the file itself, with its signature. */
export function OriginalButton({
  original,
  onSettled,
}: {
  original: Original;
  onSettled(failed: boolean): void;
}): ReactNode {
  const { t } = useI18n();
  const { mutate, isPending } = useMutation({
    mutationFn: exportOriginal,
    onSettled: (_done, error) => onSettled(error !== null),
  });
  useEffect(() => removeExportedCopies, []);
  return (
    <IconButton
      icon="download-outline"
      color={colors.onBrand}
      label={t('receipts.files.original')}
      disabled={isPending}
      onPress={() => mutate(original)}
    />
  );
}
