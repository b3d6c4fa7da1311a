import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { Preview, previewFrame } from '@/components/receipts/Preview';
import { useDraftFiles } from '@/components/receipts/useDraftFiles';
import { useViewer } from '@/components/receipts/useViewer';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import type { DraftHandle } from '@/services/drafts/handle';

interface Props {
  handle: DraftHandle;
  fileIds: readonly string[];
  position: number;
  /** The line's values, to compare with the receipt. */
  caption: string;
}

/** A folded line's first receipt, which opens them all full-screen. */
export function LineThumbnail({ handle, fileIds, position, caption }: Props): ReactNode {
  const { t } = useI18n();
  const files = useDraftFiles(handle, fileIds);
  const { viewer, open } = useViewer(files.map((file) => ({ ...file, caption })));
  const [first] = files;
  if (!first) {
    return (
      <View style={styles.tile}>
        {fileIds.length > 0 ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name="receipt-text-outline" color={colors.fieldBorder} />
        )}
      </View>
    );
  }
  return (
    <>
      <Tappable
        aria-label={t('receipts.line.view', { position, count: files.length })}
        style={styles.tile}
        onPress={() => open(0)}
      >
        <Preview key={first.id} file={first} />
        {files.length > 1 && (
          <Text variant="chip" color="onBrand" maxFontSizeMultiplier={1} style={styles.count}>
            {files.length}
          </Text>
        )}
      </Tappable>
      {viewer}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { ...previewFrame, width: sizes.target, height: sizes.target, margin: 9, marginRight: space.md },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 5,
    borderTopLeftRadius: radius.field / 2,
    backgroundColor: colors.muted,
  },
});
