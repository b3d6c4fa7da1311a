import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { colors, space } from '@/constants/theme';

/** A key, and what it does. */
export function KeyHint({ name, label }: { name: string; label: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <Text variant="chip" color="muted" style={styles.key}>
        {name}
      </Text>
      <Text variant="meta" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  key: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    textAlign: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
});
