import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import type { Size } from '@/services/receipts/types';
import type { FileSource } from './shown-file';
import { ViewerMessage } from './ViewerMessage';

const closest = 6;
const zoomPerStep = 1.6;

export interface Zoom {
  /** Inwards when positive. */
  step(steps: number): void;
}

function fitted(picture: Size, frame: Size): Size {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Zooms by pinch, double tap, a mouse wheel, or its handle. */
export function ZoomablePicture({
  source,
  label,
  ink,
  ref,
}: {
  source: FileSource;
  label: string;
  ink: ColorName;
  ref: Ref<Zoom>;
}): ReactNode {
  const { t } = useI18n();
  const view = useRef<ReactNativeZoomableView>(null);
  const level = useRef(1);
  const [frame, setFrame] = useState<Size>();
  const [picture, setPicture] = useState<Size>();
  const [failed, setFailed] = useState(false);

  function step(steps: number): void {
    const wanted = Math.min(closest, Math.max(1, level.current * zoomPerStep ** steps));
    // Zooming about the middle leaves the picture where it was dragged, which may be out of view at full size.
    if (wanted === 1 && frame) view.current?.moveTo(frame.width / 2, frame.height / 2);
    view.current?.zoomTo(wanted);
  }
  useImperativeHandle(ref, () => ({ step }));

  if (failed) {
    return (
      <ViewerMessage
        ink={ink}
        icon="image-off-outline"
        message={t('receipts.files.failed')}
        action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
      />
    );
  }

  const size = picture && frame && fitted(picture, frame);
  // React Native's types lack this event, which only a browser sends.
  const wheel = { onWheel: ({ deltaY }: WheelEvent) => step(-Math.sign(deltaY)) };
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} {...wheel}>
      <ReactNativeZoomableView
        ref={view}
        minZoom={1}
        maxZoom={closest}
        zoomStep={1.5}
        visualTouchFeedbackEnabled={false}
        contentWidth={size?.width}
        contentHeight={size?.height}
        onTransform={({ zoomLevel }) => (level.current = zoomLevel)}
      >
        <View style={[styles.untouchable, size ? [size, styles.paper] : StyleSheet.absoluteFill]}>
          <Image
            source={source}
            accessibilityLabel={label}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            style={styles.frame}
            onLoad={({ source: loaded }) => setPicture(loaded)}
            onError={() => setFailed(true)}
          />
        </View>
      </ReactNativeZoomableView>
      {!picture && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors[ink]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // A browser would otherwise drag the picture off as a file.
  untouchable: { pointerEvents: 'none' },
  // A transparent receipt has dark ink.
  paper: { backgroundColor: colors.card },
});
