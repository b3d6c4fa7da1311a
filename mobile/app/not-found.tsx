import type { ReactNode } from 'react';
import { Screen } from '@/components/frames/Screen';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouter } from '@/hooks/navigation/useRouter';
import { homeLink } from '@/services/links';

export default function NotFoundScreen(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <Screen header={null}>
      <EmptyState icon="link-variant" title={t('home.notFound')} message={t('home.notFoundHint')}>
        <Button label={t('home.goHome')} onPress={() => router.popTo(homeLink)} />
      </EmptyState>
    </Screen>
  );
}
