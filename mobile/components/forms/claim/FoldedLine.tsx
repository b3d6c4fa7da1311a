import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { flaggedLineIds } from '@expense-approval/core/rules/claim';
import { isReason } from '@expense-approval/core/rules/review';
import { type ReactNode, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { Icon } from '@/components/kit/text/Icon';
import { Pill } from '@/components/kit/cards/Pill';
import { Text } from '@/components/kit/text/Text';
import { colors, space, textGrowth } from '@/constants/theme';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { lineIndexOf } from '@/services/drafts/claim-edits';
import type { LineValues } from '@/services/drafts/values';

/** Plain values only, so that typing in one line draws none of the others again. */
interface LineSummary {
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

export function summariseLines(
  { fields, assessment, shownErrors, draft, upload }: RequestForm<'expense'>,
  baseCurrency: string,
): (line: LineValues, index: number) => LineSummary {
  const flagged = flaggedLineIds(assessment.findings);
  const faulty = new Set(
    shownErrors.filter(({ code }) => code !== 'reasonRequired').map(({ path }) => lineIndexOf(path)),
  );
  const heldUpBy = draft.refusal?.fileId ?? (upload?.isStuck ? upload.fileId : '');
  return (line, index) => ({
    id: line.id,
    position: index + 1,
    category: line.category,
    date: fields.lines[index]?.date ?? null,
    description: line.description,
    amount: fields.lines[index]?.amount ?? null,
    currency: line.currency ?? baseCurrency,
    receiptCount: line.receiptFileIds.length,
    flag: !flagged.has(line.id) ? null : isReason(line.overReason) ? 'explained' : 'unexplained',
    isFaulty: faulty.has(index) || line.receiptFileIds.includes(heldUpBy),
  });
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
