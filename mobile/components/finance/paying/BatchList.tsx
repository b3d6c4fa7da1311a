import type { Batch } from '@expense-approval/core/contracts/finance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListFrame } from '@/components/frames/ListFrame';
import { Card } from '@/components/kit/cards/Card';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { Text } from '@/components/kit/text/Text';
import { IconNote } from '@/components/requests/IconNote';
import { space } from '@/constants/theme';
import { itemsOf, useBatches } from '@/hooks/finance/useFinance';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useI18n } from '@/hooks/wording/useI18n';
import { batchLink } from '@/services/links';
import { BatchPill } from './BatchSummary';
import { someOf } from './claim-numbers';

function BatchCard({ batch }: { batch: Batch }): ReactNode {
  const { t, formatMomentDay } = useI18n();
  const money = useBaseMoney();
  const router = useRouter();
  const { number, count, total, madeAt } = batch;
  return (
    <Card onPress={() => router.push(batchLink(number))}>
      <View style={styles.spread}>
        <Text variant="cardTitle">{t('finance.batch.title', { number })}</Text>
        <Text variant="cardTitle">{money(total)}</Text>
      </View>
      <View style={styles.spread}>
        <Text variant="meta" color="secondary">
          {`${t('finance.count.expense', { count })} · ${t('finance.batch.made', { when: formatMomentDay(madeAt) })}`}
        </Text>
        <View style={styles.pill}>
          <BatchPill batch={batch} />
        </View>
      </View>
      {batch.mayBePaidSince && (
        <IconNote icon="alert-outline" color="warning">
          {t('finance.batch.mayBePaid')}
        </IconNote>
      )}
      {batch.lateNotices.length > 0 && (
        <IconNote icon="alert-outline" color="warning">
          {t('finance.batch.lateNotices', { numbers: someOf(batch.lateNotices) })}
        </IconNote>
      )}
    </Card>
  );
}

export function BatchList({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useI18n();
  const query = useBatches();
  return (
    <ListFrame
      title={t('finance.title')}
      filters={tabs}
      query={query}
      items={itemsOf(query)}
      keyOf={({ number }) => String(number)}
      renderItem={(batch) => <BatchCard batch={batch} />}
      empty={
        <EmptyState
          icon="folder-outline"
          title={t('finance.batch.none')}
          message={t('finance.batch.noneHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  pill: { marginLeft: 'auto' },
});
