import { Children, type PropsWithChildren, type ReactNode, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { Tappable } from '@/components/kit/Tappable';
import { Text } from '@/components/kit/Text';
import { colors, radius, sizes, space, tones } from '@/constants/theme';
import { memoByValue } from './memo-by-value';

export function FormSection({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle trailing={trailing}>{title}</SectionTitle>
      {children}
    </View>
  );
}

/** Fields side by side. With `narrow`, the first takes most of the width. */
export function FieldRow({ narrow, children }: PropsWithChildren<{ narrow?: boolean }>): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field, index) => (
          <View key={field.key} style={narrow && index > 0 ? styles.narrow : styles.wide}>
            {field}
          </View>
        ))}
    </View>
  );
}

/** The amber panel that holds over-standard findings and their reasons. */
export function OverStandardPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <View role="alert" aria-live="polite" style={styles.panel}>
      {children}
    </View>
  );
}

/** Something the app can fill in with one tap. */
export const Suggestion = memoByValue(function Suggestion({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Tappable style={styles.suggestion} onPress={onPress}>
      <Icon name="plus" size={16} color={colors.brandText} />
      <Text variant="meta" color="brandText" numberOfLines={3} style={styles.wide}>
        {label}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  wide: { flex: 1 },
  narrow: { width: '36%' },
  panel: { gap: space.md, padding: space.md, borderRadius: radius.card, backgroundColor: tones.warning.fill },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
});
