import type { TripSpending } from '@expense-approval/core/contracts/assessment';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { SpendingBar } from './SpendingBar';

/** Each category against its allowance, and all of them against the approved estimate; or `only` one. */
export function TripSpendingBars({ spending, only }: { spending: TripSpending; only?: Category }): ReactNode {
  const { t } = useI18n();
  const shown = spending.categories.filter(({ category }) => !only || category === only);
  if (only && shown.length === 0) return null;
  return (
    <View style={styles.bars}>
      {shown.map(({ category, spent, allowance }) => (
        <SpendingBar
          key={category}
          label={t(`vocabulary.category.${category}`)}
          spent={spent}
          limit={allowance}
        />
      ))}
      {!only && (
        <SpendingBar label={t('findings.bar.estimate')} spent={spending.spent} limit={spending.estimate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bars: { gap: space.md } });
