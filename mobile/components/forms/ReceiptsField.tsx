import type { FileRef } from '@expense-approval/core/contracts/requests';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/fields/Field';
import { ConfirmDialog } from '@/components/kit/Dialog';
import { Icon, type IconName } from '@/components/kit/Icon';
import { Tappable } from '@/components/kit/Tappable';
import { Text } from '@/components/kit/Text';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { colors, radius, space, textGrowth } from '@/constants/theme';
import type { Capturing } from '@/hooks/forms/useReceiptCapture';
import { useI18n } from '@/hooks/useI18n';
import { type ReceiptSource, receiptSources } from '@/services/receipts/pick';
import { memoByValue } from '@/components/kit/memo-by-value';

const sourceIcons: Record<ReceiptSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-outline',
  pdf: 'file-pdf-box',
};

interface Props extends FieldProps {
  fileIds: readonly string[];
  limit: number;
  /** What the server knows of the files that are not on this device. */
  uploaded: readonly FileRef[] | undefined;
  refusedId: string | null | undefined;
  receipts: Capturing;
  onAdd(fileId: string): void;
  onRemove(fileId: string): void;
}

export const ReceiptsField = memoByValue(function ReceiptsField({
  fileIds,
  limit,
  uploaded,
  refusedId,
  receipts,
  onAdd,
  onRemove,
  error,
  ...field
}: Props): ReactNode {
  const { t } = useI18n();
  const [removingId, setRemovingId] = useState<string | null>(null);
  const room = limit - fileIds.length;
  const refusedAt = fileIds.findIndex((id) => id === refusedId);
  const files = fileIds.map((id) => ({ id, mime: uploaded?.find((file) => file.id === id)?.mime }));

  return (
    <Field {...field} error={refusedAt >= 0 ? t('receipts.refusedFile', { position: refusedAt + 1 }) : error}>
      {files.length > 0 && <Thumbnails files={files} onRemove={setRemovingId} />}
      {receipts.filesLeft > 0 ? (
        <View role="status" style={[styles.source, styles.preparing]}>
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text variant="small" color="brandText">
            {t('receipts.preparing', { count: receipts.filesLeft })}
          </Text>
        </View>
      ) : (
        room > 0 && (
          <View style={styles.sources}>
            {receiptSources.map((source) => (
              <Tappable
                key={source}
                style={[styles.source, styles.share, Boolean(error) && styles.invalid]}
                onPress={() => void receipts.capture(source, room, onAdd)}
              >
                <Icon name={sourceIcons[source]} size={22} color={colors.brandText} />
                <Text variant="chip" color="brandText" maxFontSizeMultiplier={textGrowth.limited}>
                  {t(`receipts.source.${source}`)}
                </Text>
              </Tappable>
            ))}
          </View>
        )
      )}
      <ConfirmDialog
        destructive
        visible={removingId !== null}
        title={t('receipts.removeTitle')}
        confirmLabel={t('common.remove')}
        onCancel={() => setRemovingId(null)}
        onConfirm={() => {
          if (removingId) onRemove(removingId);
          setRemovingId(null);
        }}
      />
    </Field>
  );
});

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: space.sm },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.tint,
  },
  share: { flex: 1 },
  preparing: { flexDirection: 'row', gap: space.sm },
  invalid: { borderColor: colors.danger },
});
