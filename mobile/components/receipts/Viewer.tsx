import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Overlay } from '@/components/kit/overlays/Overlay';
import { Text } from '@/components/kit/text/Text';
import { colors, column, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { usePageCount } from '@/hooks/receipts/usePageCount';
import { OriginalButton } from './OriginalButton';
import { useFileSources, type ShownFile } from './shown-file';
import { ViewerMessage } from './ViewerMessage';
import { ZoomablePicture, type Zoom } from './ZoomablePicture';

interface Props {
  files: readonly ShownFile[];
  index: number;
  onIndex(index: number): void;
}

/** Full-screen it can be closed, and in a pane it can be enlarged. */
type Corner = { onClose(): void } | { onEnlarge(): void };

export function Pages({
  file,
  files,
  index,
  onIndex,
  ...corner
}: Props & Corner & { file: ShownFile }): ReactNode {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  const place = `${index}.${file.id}`;
  const [turned, setTurned] = useState({ place, page: 1 });
  if (turned.place !== place) setTurned({ place, page: 1 });
  const { page } = turned;
  const { picture, document } = useFileSources(file, page) ?? {};
  const pages = usePageCount(file.id, Boolean(picture && document));
  const [exportFailedAt, setExportFailedAt] = useState<number | null>(null);
  const position = { position: index + 1, count: files.length, page, pages };
  const zoom = useRef<Zoom>(null);
  const isFullScreen = 'onClose' in corner;
  const ink = isFullScreen ? 'onBrand' : 'text';
  const color = colors[ink];
  const noZoom = !picture;
  return (
    <View style={[styles.page, isFullScreen && styles.dark, { paddingTop: top, paddingBottom: bottom }]}>
      {isFullScreen && <StatusBar style="light" />}
      <View style={styles.bar}>
        {isFullScreen ? (
          <IconButton icon="close" color={color} label={t('common.close')} onPress={corner.onClose} />
        ) : (
          <IconButton
            icon="arrow-expand"
            size={20}
            color={color}
            label={t('receipts.line.enlarge')}
            onPress={corner.onEnlarge}
          />
        )}
        <Text aria-live="polite" variant="barTitle" color={ink}>
          {t(pages > 1 ? 'receipts.files.pagePosition' : 'receipts.files.position', position)}
        </Text>
        {document ? (
          <OriginalButton
            color={color}
            original={document}
            onSettled={(failed) => setExportFailedAt(failed ? index : null)}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </View>
      <View key={`${place}.${page}`} style={[styles.page, !isFullScreen && styles.inset]}>
        {picture && (
          <ZoomablePicture
            ref={zoom}
            source={picture}
            ink={ink}
            label={file.caption ?? t('receipts.files.viewer')}
          />
        )}
        {picture === null && (
          <ViewerMessage ink={ink} icon="file-document-outline" message={t('receipts.files.unsent')} />
        )}
      </View>
      {exportFailedAt === index && (
        <Text role="alert" variant="small" color={ink} style={styles.caption}>
          {t('receipts.files.failed')}
        </Text>
      )}
      {file.caption ? (
        <Text
          variant="small"
          color={ink}
          numberOfLines={3}
          maxFontSizeMultiplier={textGrowth.limited}
          style={styles.caption}
        >
          {file.caption}
        </Text>
      ) : null}
      <View style={styles.bar}>
        <IconButton
          repeatable
          icon="chevron-left"
          size={30}
          color={color}
          label={t('receipts.files.previous')}
          disabled={index === 0 && page === 1}
          onPress={() => (page > 1 ? setTurned({ place, page: page - 1 }) : onIndex(index - 1))}
        />
        <IconButton
          repeatable
          icon="magnify-minus-outline"
          color={color}
          label={t('receipts.files.zoomOut')}
          disabled={noZoom}
          onPress={() => zoom.current?.step(-1)}
        />
        <IconButton
          repeatable
          icon="magnify-plus-outline"
          color={color}
          label={t('receipts.files.zoomIn')}
          disabled={noZoom}
          onPress={() => zoom.current?.step(1)}
        />
        <IconButton
          repeatable
          icon="chevron-right"
          size={30}
          color={color}
          label={t('receipts.files.next')}
          disabled={index === files.length - 1 && page >= pages}
          onPress={() => (page < pages ? setTurned({ place, page: page + 1 }) : onIndex(index + 1))}
        />
      </View>
    </View>
  );
}

/** Receipts and attachments, full-screen and a page at a time. */
export function Viewer(props: Props & { onClose(): void }): ReactNode {
  const { t } = useI18n();
  const file = props.files[props.index];
  if (!file) return null;
  return (
    <Overlay label={t('receipts.files.viewer')} onClose={props.onClose}>
      <Pages {...props} file={file} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dark: { backgroundColor: colors.backdrop },
  inset: { marginHorizontal: space.lg },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: space.sm,
  },
  spacer: { width: sizes.target },
  page: { flex: 1 },
  caption: { ...column, paddingHorizontal: space.gutter, paddingTop: space.md, textAlign: 'center' },
});
