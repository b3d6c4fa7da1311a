import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space } from '@/constants/theme';

/** Someone's own words, set apart from the app's. */
export function Quote({
  label,
  onTint,
  children,
}: {
  label?: string;
  onTint?: boolean;
  children: string;
}): ReactNode {
  return (
    <View style={[styles.quote, onTint && styles.onTint]}>
      {label ? (
        <Text variant="chip" color="muted">
          {label}
        </Text>
      ) : null}
      <Text selectable variant="small">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    borderRadius: radius.field,
    backgroundColor: colors.canvas,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  onTint: { backgroundColor: colors.card },
});
