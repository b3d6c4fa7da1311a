import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** More lines or a button, under the message. */
  children?: ReactNode;
}

/** Warnings and errors are announced as they appear. */
export function Banner({ tone, title, message, icon = icons[tone], children }: Props): ReactNode {
  const { fill, text: color } = tones[tone];
  const urgent = tone === 'warning' || tone === 'error';
  return (
    <Surface elevation={0} style={[styles.surface, { backgroundColor: fill }]}>
      <View role={urgent ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.body}>
          {title ? (
            <Text variant="label" style={{ color }}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" style={{ color }}>
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.card },
  row: { flexDirection: 'row', gap: space.sm, padding: space.md },
  body: { flex: 1, gap: space.xs },
});
