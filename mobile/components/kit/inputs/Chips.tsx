import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, textGrowth } from '@/constants/theme';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

function Chips<Value>({
  label,
  options,
  value,
  onChange,
  large,
  style,
}: ChoiceProps<Value> & { large?: boolean; style: ViewStyle }): ReactNode {
  const chips = options.map((option) => {
    const on = option.value === value;
    return (
      <Tappable
        key={String(option.value)}
        role="radio"
        aria-checked={on}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, large && styles.large, on && styles.on]}>
          <Text
            variant={large ? 'label' : 'chip'}
            color={on ? 'onBrand' : 'muted'}
            maxFontSizeMultiplier={textGrowth.limited}
          >
            {option.label}
          </Text>
        </View>
      </Tappable>
    );
  });
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {chips}
    </View>
  );
}

/** A few filters, all in view. */
export function ChipGroup<Value>(props: ChoiceProps<Value>): ReactNode {
  return <Chips {...props} style={styles.wrapped} />;
}

/** One sideways row of filters. It scrolls out to the screen's edges, past the gutter that it sits in. */
export function ChipRow<Value>(props: ChoiceProps<Value>): ReactNode {
  // A mouse cannot swipe, so there the chips wrap instead.
  if (Platform.OS === 'web' && matchMedia('(pointer: fine)').matches) return <ChipGroup {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Chips {...props} style={styles.row} />
    </ScrollView>
  );
}

/** A few options, all in view. */
export function OptionPills<Value>(props: ChoiceProps<Value>): ReactNode {
  return <Chips {...props} large style={styles.wrapped} />;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    alignItems: 'center',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  large: {
    borderRadius: radius.sheet,
    borderColor: colors.fieldBorder,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  on: { backgroundColor: colors.brand, borderColor: colors.brand },
});
