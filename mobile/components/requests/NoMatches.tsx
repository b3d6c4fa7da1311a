import type { ReactNode } from 'react';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { useI18n } from '@/hooks/useI18n';
import { useOnline } from '@/hooks/useOnline';

export function NoMatches({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useI18n();
  const hint = useOnline() ? 'noMatchesHint' : 'noMatchesOffline';
  return (
    <EmptyState icon="magnify" title={t('requests.list.noMatches')} message={t(`requests.list.${hint}`)}>
      <Button variant="secondary" label={t('requests.list.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
