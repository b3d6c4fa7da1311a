import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { showToast } from '@/services/toast';
import { loadViewer } from './load-viewer';
import { useFileSource, type ShownFile } from './shown-file';
import type * as viewer from './Viewer';

const thumbnailSize = 64;

function Preview({ file }: { file: ShownFile }): ReactNode {
  const found = useFileSource(file, 'thumb');
  const online = useOnline();
  // One that failed offline is tried again when the network is back.
  const [failedWhen, setFailedWhen] = useState<{ online: boolean }>();
  if (!found) return null;
  if (found.isPdf) return <Icon name="file-pdf-box" size={36} color={colors.danger} />;
  if (failedWhen?.online === online)
    return <Icon name="image-off-outline" size={24} color={colors.secondary} />;
  return (
    <Image
      source={found.source}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedWhen({ online })}
    />
  );
}

interface Props {
  files: readonly ShownFile[];
  /** What the viewer pages through, when that is more than these files. It must hold these very objects. */
  gallery?: readonly ShownFile[];
  onRemove?(fileId: string): void;
}

/** A wrapping row of small pictures, each of which opens full-screen. */
export function Thumbnails({ files, gallery = files, onRemove }: Props): ReactNode {
  const { t } = useI18n();
  const [opened, setOpened] = useState<{ Viewer: typeof viewer.Viewer; index: number }>();

  function open(file: ShownFile): void {
    loadViewer().then(
      (Viewer) => setOpened({ Viewer, index: gallery.indexOf(file) }),
      () => showToast(t('receipts.files.failed')),
    );
  }

  return (
    <View style={[styles.row, onRemove && styles.roomy]}>
      {files.map((file, index) => (
        <View key={file.id}>
          <Tappable
            aria-label={t('receipts.files.open', { position: index + 1, count: files.length })}
            style={styles.tile}
            onPress={() => open(file)}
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
      {opened && (
        <opened.Viewer
          files={gallery}
          index={opened.index}
          onIndex={(index) => setOpened({ ...opened, index })}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const overhang = 18;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  roomy: { gap: overhang, paddingTop: space.xs },
  tile: {
    width: thumbnailSize,
    height: thumbnailSize,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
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
