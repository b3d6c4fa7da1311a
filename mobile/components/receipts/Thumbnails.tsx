import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Icon } from '@/components/kit/text/Icon';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { Preview, previewFrame } from './Preview';
import { isSameReceipt, ShownBesideContext } from './shown-beside';
import type { ShownFile } from './shown-file';
import { useViewer } from './useViewer';

const thumbnailSize = 64;

interface Props {
  files: readonly ShownFile[];
  /** What the viewer pages through, when that is more than these files. It must hold these very objects. */
  gallery?: readonly ShownFile[];
  onRemove?(fileId: string): void;
}

/** A wrapping row of small pictures, each of which opens in the pane beside it, or else full-screen. */
export function Thumbnails({ files, gallery = files, onRemove }: Props): ReactNode {
  const { t } = useI18n();
  const { viewer, open } = useViewer(gallery);
  const pane = use(ShownBesideContext);

  return (
    <View style={[styles.row, onRemove && styles.roomy]}>
      {files.map((file, index) => (
        <View key={file.id}>
          <Tappable
            aria-label={t('receipts.files.open', { position: index + 1, count: files.length })}
            aria-current={isSameReceipt(file, pane?.shown) || undefined}
            style={[styles.tile, isSameReceipt(file, pane?.shown) && styles.shown]}
            onPress={() => pane?.show(file) || open(gallery.indexOf(file))}
          >
            <Preview file={file} />
          </Tappable>
          {onRemove && (
            <Tappable
              aria-label={t('receipts.files.remove', { position: index + 1 })}
              style={styles.remove}
              onPress={() => onRemove(file.id)}
            >
              <View style={styles.cross}>
                <Icon name="close" size={14} color={colors.onBrand} />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {viewer}
    </View>
  );
}

const overhang = 18;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  roomy: { gap: overhang, paddingTop: space.xs },
  tile: { ...previewFrame, width: thumbnailSize, height: thumbnailSize },
  shown: { borderWidth: 2, borderColor: colors.brand },
  remove: {
    position: 'absolute',
    top: -overhang,
    right: -overhang,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.muted },
});
