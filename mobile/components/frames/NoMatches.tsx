import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';

/** Takes the place of a list that a search or filter has emptied. */
export function NoMatches({ title, onClear }: { title: string; onClear(): void }): ReactNode {
  const { t } = useI18n();
  const hint = useOnline() ? 'noMatchesHint' : 'noMatchesOffline';
  return (
    <EmptyState icon="magnify" title={title} message={t(`common.${hint}`)}>
      <Button variant="secondary" label={t('common.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
