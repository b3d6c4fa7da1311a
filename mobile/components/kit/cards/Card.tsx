import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '@/constants/theme';
import { Tappable } from '@/components/kit/buttons/Tappable';

/** With `onPress` the whole card is one button, so put no other control inside it. */
export function Card({ style, onPress, ...rest }: ViewProps & { onPress?: () => void }): ReactNode {
  return onPress ? (
    <Tappable style={[styles.card, style]} onPress={onPress} {...rest} />
  ) : (
    <View style={[styles.card, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.sm,
    boxShadow: shadows.card,
  },
});
