import type { ReactNode } from 'react';
import type { Tally } from '@/hooks/finance/useTallyWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { TotalCard } from './TotalCard';

export function OwedCard({ count, total }: Tally): ReactNode {
  const { t } = useI18n();
  return <TotalCard title={t('finance.owed')} note={t('finance.owedClaims', { count })} total={total} />;
}
