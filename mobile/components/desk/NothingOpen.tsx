import type { ReactNode } from 'react';
import { Screen } from '@/components/frames/Screen';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { useI18n } from '@/hooks/wording/useI18n';

/** Beside the queue, until one of its requests is opened. */
export function NothingOpen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={null}>
      <EmptyState icon="clipboard-check-outline" title={t('desk.choose')} message={t('desk.chooseHint')} />
    </Screen>
  );
}
