import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { colors, radius } from '@/constants/theme';
import { useOnline } from '@/hooks/device/useOnline';
import type { Size } from '@/services/receipts/types';
import { type ShownFile, useFileSources } from './shown-file';

export const previewFrame = {
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: radius.field,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  backgroundColor: colors.card,
} as const satisfies ViewStyle;

interface Props {
  file: ShownFile;
  /** At full size, for a frame in which it is to be read. */
  legible?: boolean;
  onLoad?(size: Size): void;
}

/** A file's first page, filling the view that it is in. */
export function Preview({ file, legible, onLoad }: Props): ReactNode {
  const sources = useFileSources(file, 1, legible ? undefined : 'thumb');
  const online = useOnline();
  // One that failed offline is tried again when the network is back.
  const [failedWhen, setFailedWhen] = useState<{ online: boolean }>();
  if (!sources) return null;
  if (!sources.picture || failedWhen?.online === online) {
    const icon = sources.document ? 'file-document-outline' : 'image-off-outline';
    return <Icon name={icon} size={24} color={colors.secondary} />;
  }
  return (
    <Image
      source={sources.picture}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      contentPosition="top"
      style={StyleSheet.absoluteFill}
      onLoad={({ source }) => onLoad?.(source)}
      onError={() => setFailedWhen({ online })}
    />
  );
}
