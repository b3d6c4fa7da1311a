import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, sizes, space, textGrowth } from '@/constants/theme';
import type { ChoiceProps } from './Chips';

interface Props<Value> extends Omit<ChoiceProps<Value>, 'label'> {
  /** For tabs that are drawn anew with each one's content, so that a keyboard keeps its place. */
  autoFocus?: boolean;
}

function focus(tab: View | null): void {
  tab?.focus();
}

export function Tabs<Value extends string>({ options, value, onChange, autoFocus }: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(({ value: tab, label }) => (
        <Tappable
          key={tab}
          ref={autoFocus && tab === value ? focus : undefined}
          role="tab"
          aria-selected={tab === value}
          style={[styles.tab, tab === value && styles.selected]}
          onPress={() => onChange(tab)}
        >
          <Text
            variant="section"
            color={tab === value ? 'brandText' : 'muted'}
            maxFontSizeMultiplier={textGrowth.limited}
          >
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.brand },
});
