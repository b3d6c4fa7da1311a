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
  onClose(): void;
}

function Pages({ file, files, index, onIndex, onClose }: Props & { file: ShownFile }): ReactNode {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  const [turned, setTurned] = useState({ index, page: 1 });
  if (turned.index !== index) setTurned({ index, page: 1 });
  const { page } = turned;
  const { picture, document } = useFileSources(file, page) ?? {};
  const pages = usePageCount(file.id, Boolean(picture && document));
  const [exportFailedAt, setExportFailedAt] = useState<number | null>(null);
  const position = { position: index + 1, count: files.length, page, pages };
  const zoom = useRef<Zoom>(null);
  const color = colors.onBrand;
  const noZoom = !picture;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton icon="close" color={color} label={t('common.close')} onPress={onClose} />
        <Text aria-live="polite" variant="barTitle" color="onBrand">
          {t(pages > 1 ? 'receipts.files.pagePosition' : 'receipts.files.position', position)}
        </Text>
        {document ? (
          <OriginalButton
            original={document}
            onSettled={(failed) => setExportFailedAt(failed ? index : null)}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </View>
      <View key={`${index}.${page}`} style={styles.page}>
        {picture && (
          <ZoomablePicture ref={zoom} source={picture} label={file.caption ?? t('receipts.files.viewer')} />
        )}
        {picture === null && (
          <ViewerMessage icon="file-document-outline" message={t('receipts.files.unsent')} />
        )}
      </View>
      {exportFailedAt === index && (
        <Text role="alert" variant="small" color="onBrand" style={styles.caption}>
          {t('receipts.files.failed')}
        </Text>
      )}
      {file.caption ? (
        <Text
          variant="small"
          color="onBrand"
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
          onPress={() => (page > 1 ? setTurned({ index, page: page - 1 }) : onIndex(index - 1))}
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
          onPress={() => (page < pages ? setTurned({ index, page: page + 1 }) : onIndex(index + 1))}
        />
      </View>
    </View>
  );
}

/** Receipts and attachments, full-screen and a page at a time. */
export function Viewer(props: Props): ReactNode {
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
  screen: { flex: 1, backgroundColor: colors.backdrop },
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
