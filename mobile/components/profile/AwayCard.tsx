import { awayLeaveDays } from '@expense-approval/core/rules/approval/cover';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { Card } from '@/components/kit/cards/Card';
import { Row } from '@/components/kit/cards/Row';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Text } from '@/components/kit/text/Text';
import { useMe } from '@/hooks/account/useMe';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';

/** For approvers alone. */
export function AwayCard(): ReactNode {
  const { t, formatDayRange } = useI18n();
  const router = useRouter();
  const { isApprover, away } = useMe().data ?? {};
  if (!isApprover && !away) return null;
  return (
    <>
      <SectionTitle>{t('away.title')}</SectionTitle>
      <Card>
        {away ? (
          <>
            <Row label={t('away.days')} value={formatDayRange(away.from, away.to)} />
            <Row label={t('away.cover')} value={away.cover?.name ?? t('away.nearestManager')} />
          </>
        ) : (
          <Text variant="meta" color="secondary">
            {t('away.explanation', { days: awayLeaveDays })}
          </Text>
        )}
        <Button
          variant="secondary"
          label={t(away ? 'away.change' : 'away.set')}
          onPress={() => router.push({ screen: 'Away' })}
        />
      </Card>
    </>
  );
}
