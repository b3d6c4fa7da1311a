import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { type ReactNode, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Pill } from '@/components/kit/Pill';
import { Text } from '@/components/kit/Text';
import { colors, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

/** Plain values only, so that typing in one line draws none of the others again. */
export interface LineSummary {
  id: string;
  position: number;
  category: Category | null;
  date: string | null;
  description: string;
  amount: number | null;
  currency: string;
  receiptCount: number;
  flag: 'explained' | 'unexplained' | null;
  isFaulty: boolean;
}

export const FoldedLine = memo(function FoldedLine(
  line: LineSummary & { onOpen(id: string): void },
): ReactNode {
  const { t, formatDay, formatMoney } = useI18n();
  const { category, date, amount, receiptCount, flag, isFaulty } = line;
  const name = category ? t(`vocabulary.category.${category}`) : t('forms.claim.noCategory');
  return (
    <Card style={styles.card} onPress={() => line.onOpen(line.id)}>
      <View style={styles.row}>
        <Text variant="section" numberOfLines={1} style={styles.grow}>
          {`${line.position}. ${name}`}
        </Text>
        <Text variant="section" maxFontSizeMultiplier={textGrowth.limited}>
          {amount === null ? '—' : formatMoney(amount, line.currency)}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="meta" color="secondary" numberOfLines={1} style={styles.grow}>
          {[date && formatDay(date), line.description].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="meta" color={receiptCount > 0 ? 'secondary' : 'warning'}>
          {receiptCount > 0 ? t('forms.claim.receipts', { count: receiptCount }) : t('forms.claim.noReceipt')}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.secondary} />
      </View>
      {(flag || isFaulty) && (
        <View style={styles.pills}>
          {flag && (
            <Pill
              tone="warning"
              icon="alert-outline"
              label={t(flag === 'explained' ? 'findings.overStandard' : 'forms.claim.reasonNeeded')}
            />
          )}
          {isFaulty && <Pill tone="error" icon="alert-circle-outline" label={t('forms.claim.unfinished')} />}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.md, marginBottom: space.sm, width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
