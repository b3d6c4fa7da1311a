import { limits } from '@expense-approval/core/limits';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Dialog } from '@/components/kit/overlays/Dialog';
import { Text } from '@/components/kit/text/Text';
import { Preview, previewFrame } from '@/components/receipts/Preview';
import { useDraftFiles } from '@/components/receipts/useDraftFiles';
import { colors, sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { addLines } from '@/services/drafts/values/claim-edits';
import { moveReceipt } from '@/services/drafts/filling/receipt-lines';
import { blankLine } from '@/services/drafts/values/starting-values';
import { showToast } from '@/services/toast';
import type { LineProps } from './line-props';

export function MoveReceiptDialog({
  form: { handle, fields },
  line,
  reference: { baseCurrency },
  onClose,
}: LineProps & { onClose(): void }): ReactNode {
  const { t, formatDay, formatMoney } = useI18n();
  const files = useDraftFiles(handle, line.receiptFileIds);
  const [fileId = '', setFileId] = useState(line.receiptFileIds.at(-1));
  const hasSeveral = line.receiptFileIds.length > 1;

  function moveTo(id: string | null): void {
    const added = id ? [] : [blankLine(null, baseCurrency)];
    const toId = id ?? added[0]?.id ?? '';
    editDraft(handle, (claim) => moveReceipt(addLines(claim, added), fileId, line.id, toId));
    const position = handle.draft.values.lines.findIndex((other) => other.id === toId) + 1;
    showToast(t('receipts.move.done', { position }));
    onClose();
  }

  return (
    <Dialog visible title={t('receipts.move.title')} onCancel={onClose}>
      {hasSeveral && (
        <View role="radiogroup" aria-label={t('requests.fields.receiptFileIds')} style={styles.files}>
          {files.map((file, index) => (
            <Tappable
              key={file.id}
              role="radio"
              aria-checked={file.id === fileId}
              aria-label={t('receipts.move.file', { position: index + 1 })}
              style={[styles.file, file.id === fileId && styles.chosen]}
              onPress={() => setFileId(file.id)}
            >
              <Preview file={file} />
            </Tappable>
          ))}
        </View>
      )}
      <View>
        {fields.lines.map(({ id, category, amount, currency, date, description, receiptFileIds }, index) =>
          id === line.id ? null : (
            <Tappable
              key={id}
              disabled={receiptFileIds.length >= limits.receiptsPerLine}
              style={styles.target}
              onPress={() => moveTo(id)}
            >
              <View style={styles.row}>
                <Text variant="label">
                  {`${index + 1}. ${category ? t(`vocabulary.category.${category}`) : t('forms.claim.noCategory')}`}
                </Text>
                {amount !== null && (
                  <Text variant="label">{formatMoney(amount, currency ?? baseCurrency)}</Text>
                )}
              </View>
              <Text variant="meta" color="secondary" numberOfLines={1}>
                {[date && formatDay(date), description].filter(Boolean).join(' · ')}
              </Text>
            </Tappable>
          ),
        )}
      </View>
      {hasSeveral && fields.lines.length < limits.linesPerClaim && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('receipts.move.toNew')}
          onPress={() => moveTo(null)}
        />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  files: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  file: { ...previewFrame, width: 64, height: 64 },
  chosen: { borderWidth: 3, borderColor: colors.brand },
  target: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
