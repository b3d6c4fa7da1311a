import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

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

function chipsOf<Value>({ options, value, onChange }: ChoiceProps<Value>, large: boolean): ReactNode {
  return options.map((option) => {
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
          <Text variant={large ? 'label' : 'chip'} color={on ? 'onBrand' : 'muted'}>
            {option.label}
          </Text>
        </View>
      </Tappable>
    );
  });
}

/** One sideways row of filters. It scrolls out to the screen's edges, past the gutter that it sits in. */
export function ChipRow<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        {chipsOf(props, false)}
      </View>
    </ScrollView>
  );
}

/** A few options, all in view. */
export function OptionPills<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.wrapped}>
      {chipsOf(props, true)}
    </View>
  );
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
