import type { ReactNode } from 'react';
import { ListFrame } from '@/components/frames/ListFrame';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { LinkCard } from '@/components/kit/cards/LinkCard';
import { useI18n } from '@/hooks/wording/useI18n';
import { usePayslipMonths } from '@/hooks/payslips/usePayslips';
import { useRouter } from '@/hooks/navigation/useRouter';

export default function Payslips(): ReactNode {
  const { t, formatMonth, formatMomentDay } = useI18n();
  const router = useRouter();
  const query = usePayslipMonths();
  return (
    <ListFrame
      title={t('payslips.list')}
      count={query.data?.items.length}
      query={query}
      items={query.data?.items ?? []}
      keyOf={({ period }) => period}
      renderItem={({ period, publishedAt }) => (
        <LinkCard
          icon="lock-outline"
          title={formatMonth(period)}
          detail={t('payslips.published', { date: formatMomentDay(publishedAt) })}
          onPress={() => router.push({ screen: 'PayslipDetail', params: { period } })}
        />
      )}
      empty={
        <EmptyState icon="wallet-outline" title={t('payslips.empty')} message={t('payslips.emptyHint')} />
      }
    />
  );
}
