import { Children, type PropsWithChildren, type ReactNode, isValidElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, sizes, space, tones } from '@/constants/theme';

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

/** The least that shows a whole date, and a whole currency code. */
const dateWidth = 148;
const currencyWidth = 96;

/** Fields side by side. With `narrow`, the first takes most of the width. Large text stacks them. */
export function FieldRow({ narrow, children }: PropsWithChildren<{ narrow?: boolean }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const wide = { flexGrow: 2, flexShrink: 1, flexBasis: dateWidth * fontScale };
  const slim = { flexGrow: 1, flexShrink: 1, flexBasis: currencyWidth * fontScale };
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field, index) => (
          <View key={field.key} style={narrow && index > 0 ? slim : wide}>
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
export function Suggestion({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Tappable style={styles.suggestion} onPress={onPress}>
      <Icon name="plus" size={16} color={colors.brandText} />
      <Text variant="meta" color="brandText" numberOfLines={3} style={styles.wide}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  wide: { flex: 1 },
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
