import type { Reference } from '@expense-approval/core/contracts/reference';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Card } from '@/components/kit/cards/Card';
import { Icon } from '@/components/kit/text/Icon';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Text } from '@/components/kit/text/Text';
import { ReceiptSources } from '@/components/receipts/ReceiptSources';
import { colors, space } from '@/constants/theme';
import { useOnline } from '@/hooks/device/useOnline';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import type { AddingReceipts } from '@/hooks/receipts/useAddReceipts';
import { useI18n } from '@/hooks/wording/useI18n';
import type { Draft } from '@/services/drafts/draft';
import { roomForLines } from '@/services/drafts/filling/receipt-lines';
import { fieldsToCheck, missingFields, unreadFilesOf } from '@/services/drafts/filling/line-state';

const canDrop = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

const icons = {
  waiting: 'cloud-off-outline',
  toCheck: 'help-circle-outline',
  done: 'check-circle-outline',
} as const;

/** One line that keeps its place, so that the list does not jump as the receipts are read. */
function ReadingProgress({ draft, reference }: { draft: Draft<'expense'>; reference: Reference }): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  const lines = draft.values.lines.filter((line) => line.followsReceipts);
  if (lines.length === 0) return null;
  const unread = lines
    .flatMap((line) => unreadFilesOf(line, draft.readings))
    .filter((id) => id !== draft.refusal?.fileId);
  const toCheck = lines.filter(
    (line) => fieldsToCheck(line).length + missingFields(line, reference).length > 0,
  );
  const state =
    unread.length > 0 ? (online ? 'reading' : 'waiting') : toCheck.length > 0 ? 'toCheck' : 'done';
  return (
    <View role="status" style={styles.progress}>
      {state === 'reading' ? (
        <ActivityIndicator aria-hidden size={16} color={colors.brand} />
      ) : (
        <Icon name={icons[state]} size={16} color={state === 'done' ? colors.success : colors.muted} />
      )}
      <Text variant="meta" color="muted" style={styles.grow}>
        {t(`receipts.progress.${state}`, { count: unread.length || toCheck.length })}
      </Text>
    </View>
  );
}

interface Props {
  form: RequestForm<'expense'>;
  reference: Reference;
  adding: AddingReceipts;
  /** Nothing may come or go above a field that is being typed in. */
  isLineOpen: boolean;
}

export function LinesHeading({ form, reference, adding, isLineOpen }: Props): ReactNode {
  const { t } = useI18n();
  const hasRoom = roomForLines(form.values) > 0;
  const count = form.values.lines.length;
  return (
    <View style={styles.heading}>
      {count > 0 && (
        <SectionTitle
          trailing={
            hasRoom &&
            !adding.isOffered && (
              <Button
                variant="text"
                icon="camera-outline"
                label={t('receipts.add.title')}
                style={styles.add}
                onPress={adding.offer}
              />
            )
          }
        >
          {t('requests.detail.lines', { count })}
        </SectionTitle>
      )}
      {hasRoom && (adding.isOffered || count === 0) && (
        <Card style={styles.offer}>
          <View>
            <Text role="heading" aria-level={2} variant="cardTitle">
              {t('receipts.add.title')}
            </Text>
            <Text variant="small" color="secondary">
              {t('receipts.add.hint')}
            </Text>
          </View>
          <ReceiptSources onPick={adding.pick} />
          {canDrop && (
            <Text variant="meta" color="secondary">
              {t('receipts.add.dropHint')}
            </Text>
          )}
        </Card>
      )}
      {!isLineOpen && <ReadingProgress draft={form.draft} reference={reference} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingBottom: space.sm },
  // The button's target reaches past the title's row, which stays as low as it is without one.
  add: { marginVertical: -space.md, marginRight: -space.sm },
  offer: { gap: space.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  grow: { flex: 1 },
});
