import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, textGrowth, typography, type ColorName } from '@/constants/theme';

type Variant = keyof typeof typography;

const titles: Variant[] = ['listTitle', 'heading', 'barTitle'];

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={titles.includes(variant) ? textGrowth.limited : textGrowth.body}
      style={[styles.text, styles[variant], textColors[color], style]}
      {...rest}
    />
  );
});

// Without `minWidth`, a browser lets a long word push its row past the screen's edge.
const styles = StyleSheet.create({ ...typography, text: { minWidth: 0 } });
const textColors = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
