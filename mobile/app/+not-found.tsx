import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/frames/Screen';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { useSession } from '@/contexts/session';
import { useI18n } from '@/hooks/useI18n';

export default function NotFoundScreen(): ReactNode {
  const { t } = useI18n();
  const { employee } = useSession();
  return (
    <Screen header={null}>
      <EmptyState icon="link-variant" title={t('home.notFound')} message={t('home.notFoundHint')}>
        <Button label={t('home.goHome')} onPress={() => router.replace(employee ? '/' : '/sign-in')} />
      </EmptyState>
    </Screen>
  );
}
