import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/fields/Field';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { colors, radius, space, textGrowth } from '@/constants/theme';
import { useDraftState } from '@/hooks/forms/useDraftState';
import { useI18n } from '@/hooks/wording/useI18n';
import { addFiles } from '@/services/drafts';
import type { PlaceFiles } from '@/services/drafts/attachments';
import type { DraftHandle } from '@/services/drafts/handle';
import { type ReceiptSource, receiptSources } from '@/services/receipts/pick';
import { RemoveFileDialog } from './RemoveFileDialog';

const sourceIcons: Record<ReceiptSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-outline',
  pdf: 'file-pdf-box',
};

function Sources({ invalid, onPick }: { invalid: boolean; onPick(source: ReceiptSource): void }): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.sources}>
      {receiptSources.map((source) => (
        <Tappable
          key={source}
          style={[styles.source, styles.share, invalid && styles.invalid]}
          onPress={() => onPick(source)}
        >
          <Icon name={sourceIcons[source]} size={22} color={colors.brandText} />
          <Text variant="chip" color="brandText" maxFontSizeMultiplier={textGrowth.limited}>
            {t(`receipts.source.${source}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

interface Props<Type extends RequestType> extends FieldProps {
  handle: DraftHandle<Type>;
  fileIds: readonly string[];
  limit: number;
  place: PlaceFiles<Type>;
  onRemove(fileId: string): void;
}

export function ReceiptsField<Type extends RequestType>({
  handle,
  fileIds,
  limit,
  place,
  onRemove,
  error,
  ...field
}: Props<Type>): ReactNode {
  const { t } = useI18n();
  const [removingId, setRemovingId] = useState<string | null>(null);
  const pendingFiles = useDraftState(handle, (state) => state.pendingFiles);
  const serverFiles = useDraftState(handle, (state) => state.draft.serverFiles);
  const room = limit - fileIds.length;
  const pending = fileIds.flatMap((id) => pendingFiles[id] ?? []);
  const ready = fileIds
    .filter((id) => !pendingFiles[id])
    .map((id) => ({ id, mime: serverFiles.find((file) => file.id === id)?.mime }));

  return (
    <Field {...field} error={error}>
      {ready.length > 0 && <Thumbnails files={ready} onRemove={setRemovingId} />}
      {pending.length > 0 && (
        <View role="status" style={[styles.source, styles.preparing]}>
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text variant="small" color="brandText">
            {t(pending.includes('storing') ? 'receipts.adding' : 'receipts.preparing', {
              count: pending.length,
            })}
          </Text>
        </View>
      )}
      {room > 0 && (
        <Sources invalid={Boolean(error)} onPick={(source) => void addFiles(handle, source, room, place)} />
      )}
      {removingId !== null && (
        <RemoveFileDialog onRemove={() => onRemove(removingId)} onClose={() => setRemovingId(null)} />
      )}
    </Field>
  );
}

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
