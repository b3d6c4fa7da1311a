import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/fields/Field';
import { Text } from '@/components/kit/text/Text';
import { ReceiptSources, dashedTile } from '@/components/receipts/ReceiptSources';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { useDraftFiles } from '@/components/receipts/useDraftFiles';
import { colors, space } from '@/constants/theme';
import { useDraftState } from '@/hooks/forms/useDraftState';
import { useI18n } from '@/hooks/wording/useI18n';
import { addFiles } from '@/services/drafts';
import type { PlaceFiles } from '@/services/drafts/attachments';
import type { DraftHandle } from '@/services/drafts/handle';
import { RemoveFileDialog } from './RemoveFileDialog';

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
  const room = limit - fileIds.length;
  const pending = fileIds.flatMap((id) => pendingFiles[id] ?? []);
  const ready = useDraftFiles(handle, fileIds);

  return (
    <Field {...field} error={error}>
      {ready.length > 0 && <Thumbnails files={ready} onRemove={setRemovingId} />}
      {pending.length > 0 && (
        <View role="status" style={styles.preparing}>
          <ActivityIndicator aria-hidden color={colors.brand} />
          <Text variant="small" color="brandText">
            {t(pending.includes('storing') ? 'receipts.adding' : 'receipts.preparing', {
              count: pending.length,
            })}
          </Text>
        </View>
      )}
      {room > 0 && (
        <ReceiptSources
          invalid={Boolean(error)}
          onPick={(source) => void addFiles(handle, source, room, place)}
        />
      )}
      {removingId !== null && (
        <RemoveFileDialog onRemove={() => onRemove(removingId)} onClose={() => setRemovingId(null)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ preparing: { ...dashedTile, flexDirection: 'row', gap: space.sm } });
