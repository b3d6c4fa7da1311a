import type { Reading } from '@expense-approval/core/contracts/dashboards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/kit/cards/Pill';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useReadingWords } from '@/hooks/dashboards/useReadingWords';

function ChangePill({
  percent,
  higherIsBetter,
}: {
  percent: number | null;
  higherIsBetter: boolean;
}): ReactNode {
  const { t, formatNumber } = useI18n();
  if (percent === null) return <Pill label="—" />;
  if (percent === 0) return <Pill label="0%" />;
  const rose = percent > 0;
  const better = rose === higherIsBetter;
  const direction = t(better ? 'dashboards.reading.better' : 'dashboards.reading.worse');
  return (
    <Pill
      tone={better ? 'success' : 'error'}
      icon={rose ? 'arrow-up' : 'arrow-down'}
      label={`${rose ? '+' : ''}${formatNumber(percent, 2)}% · ${direction}`}
    />
  );
}

function comparisonOf({
  current,
  previous,
  sameMonths,
}: Reading): `against${'' | 'SameMonths' | 'Partial' | 'Average'}` {
  if (sameMonths) return 'againstSameMonths';
  if (previous.partial) return 'againstPartial';
  return previous.averaged && !current.averaged ? 'againstAverage' : 'against';
}

export function Change({
  reading,
  higherIsBetter,
}: {
  reading: Reading;
  higherIsBetter: boolean;
}): ReactNode {
  const { t } = useI18n();
  const { periodName } = useReadingWords();
  return (
    <View style={styles.row}>
      <ChangePill percent={reading.changePercent} higherIsBetter={higherIsBetter} />
      <Text variant="meta" color="secondary">
        {t(`dashboards.reading.${comparisonOf(reading)}`, {
          period: periodName(reading.previous.period),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
