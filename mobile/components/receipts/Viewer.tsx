import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Overlay } from '@/components/kit/overlays/Overlay';
import { Text } from '@/components/kit/text/Text';
import { colors, column, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { PdfPage } from './PdfPage';
import { useFileSource, type ShownFile } from './shown-file';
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
  const found = useFileSource(file);
  const zoom = useRef<Zoom>(null);
  const color = colors.onBrand;
  const noZoom = found?.isPdf !== false;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton icon="close" color={color} label={t('common.close')} onPress={onClose} />
        <Text aria-live="polite" variant="barTitle" color="onBrand">
          {t('receipts.files.position', { position: index + 1, count: files.length })}
        </Text>
        <View style={styles.spacer} />
      </View>
      <View key={index} style={styles.page}>
        {found &&
          (found.isPdf ? (
            <PdfPage source={found.source} />
          ) : (
            <ZoomablePicture
              ref={zoom}
              source={found.source}
              label={file.caption ?? t('receipts.files.viewer')}
            />
          ))}
      </View>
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
          disabled={index === 0}
          onPress={() => onIndex(index - 1)}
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
          disabled={index === files.length - 1}
          onPress={() => onIndex(index + 1)}
        />
      </View>
    </View>
  );
}

/** Receipts and attachments, full-screen and one at a time. */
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
