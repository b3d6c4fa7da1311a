import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { Text } from '@/components/kit/text/Text';
import type { CleanSelection } from '@/hooks/approvals/useCleanSelection';
import { useOnline } from '@/hooks/device/useOnline';
import { useI18n } from '@/hooks/wording/useI18n';

/** Above the pending requests: the way into selecting, and then what it means. */
export function SelectionOffer({ selection }: { selection: CleanSelection }): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  if (selection.selected) {
    return (
      <Text variant="small" color="muted">
        {t('together.hint')}
      </Text>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="check-all"
      label={t('together.select')}
      busy={selection.isLoading}
      disabled={!online}
      onPress={() => void selection.selectAll()}
    />
  );
}
