import { unique } from '@expense-approval/core/collections';
import type { Allowance, Limit } from '@expense-approval/core/contracts/assessment';
import { roundMoney, sum } from '@expense-approval/core/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useI18n } from '@/hooks/wording/useI18n';
import { Part } from './Section';

/** What the standards allow on a trip, category by category and together. */
export function Allowances({ allowances }: { allowances: readonly Allowance[] }): ReactNode {
  const { t } = useI18n();
  const money = useBaseMoney();

  /** Stop by stop, unless they are all alike. */
  function describe(limits: readonly (Limit | null)[]): string {
    const texts = limits.map((stop) =>
      stop
        ? t('requests.detail.perUnit', { limit: money(stop.limit), unit: t(`vocabulary.unit.${stop.unit}`) })
        : t('findings.noStandard'),
    );
    return (unique(texts).length > 1 ? texts : unique(texts)).join(' → ');
  }

  return (
    <>
      {allowances.map(({ category, allowance, byStop, ...highest }) => (
        <View key={category}>
          <View style={styles.row}>
            <Text variant="small">{t(`vocabulary.category.${category}`)}</Text>
            <Text style={styles.amount}>{money(allowance)}</Text>
          </View>
          <Text variant="meta" color="secondary">
            {describe(highest.unit === 'perTrip' || !byStop ? [highest] : byStop)}
          </Text>
        </View>
      ))}
      <Part>
        <Row
          strong
          label={t('requests.detail.total')}
          value={money(roundMoney(sum(allowances.map(({ allowance }) => allowance))))}
        />
      </Part>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
