import type { AskedReduction } from '@expense-approval/core/contracts/approving';
import type { Line } from '@expense-approval/core/contracts/fields';
import type { Claim } from '@expense-approval/core/contracts/requests';
import { amountWithinStandard, approvedAmount } from '@expense-approval/core/rules/approval/reductions';
import { reducedTo } from '@expense-approval/core/wording/reductions';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Text } from '@/components/kit/text/Text';
import { radius, space, tones } from '@/constants/theme';
import type { DraftReductions } from '@/hooks/approvals/useDraftReductions';
import { useI18n } from '@/hooks/wording/useI18n';
import { ReductionDialog } from './ReductionDialog';

interface Props {
  claim: Claim;
  line: Line;
  /** From 1. */
  position: number;
  draft: DraftReductions;
}

/** What was taken from a line and why and, for its approver, the ways to take more. */
export function LineReduction({ claim, line, position, draft }: Props): ReactNode {
  const words = useI18n();
  const { t } = words;
  const [editing, setEditing] = useState(false);
  const reduction = draft.all.find(({ lineId }) => lineId === line.id);
  const own = draft.asked.find(({ lineId }) => lineId === line.id);
  const others = draft.asked.filter((asked) => asked !== own);
  const canReduce = claim.allowed.includes('approve') && approvedAmount(line, claim.reductions ?? []) > 0;
  const withinStandard = canReduce ? amountWithinStandard(claim, line, draft.all) : null;

  function reduce(to: Omit<AskedReduction, 'lineId'>): void {
    draft.set([...others, { ...to, lineId: line.id }]);
    setEditing(false);
  }

  function button(label: string, onPress: () => void, icon?: 'content-cut'): ReactNode {
    const accessibilityLabel = t('reducing.onLine', { action: label, line: position });
    return <Button variant="text" {...{ label, accessibilityLabel, icon, onPress }} />;
  }

  return (
    <>
      {reduction && (
        <View style={styles.note}>
          <Text variant="label" style={styles.words}>
            {reducedTo(words, reduction, claim.currency)}
          </Text>
          <Text selectable variant="small">
            {reduction.reason}
          </Text>
          {own && (
            <Text variant="meta" color="muted">
              {t('reducing.pending')}
            </Text>
          )}
        </View>
      )}
      {canReduce && (
        <View style={styles.buttons}>
          {withinStandard !== null &&
            button(
              t('reducing.toStandard'),
              () => reduce({ amount: withinStandard, reason: t('reducing.standardReason') }),
              'content-cut',
            )}
          {own && button(t('reducing.undo'), () => draft.set(others))}
          {button(t(own || withinStandard !== null ? 'reducing.other' : 'reducing.reduce'), () =>
            setEditing(true),
          )}
        </View>
      )}
      {canReduce && editing && (
        <ReductionDialog
          {...{ claim, line, position, own, others }}
          onReduce={reduce}
          onCancel={() => setEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 2,
    borderRadius: radius.field,
    backgroundColor: tones.info.fill,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { color: tones.info.text },
  // The buttons' own padding would set their words in from the line's.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.sm, marginBottom: -space.sm },
});
