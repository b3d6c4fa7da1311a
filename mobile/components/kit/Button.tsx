import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { colors, radius, sizes, space, textGrowth } from '@/constants/theme';
import { singleTap } from '@/services/double-tap';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const looks = {
  primary: { fill: 'brand', border: 'brand', text: 'onBrand' },
  secondary: { fill: 'card', border: 'fieldBorder', text: 'brandText' },
  destructive: { fill: 'card', border: 'dangerBorder', text: 'danger' },
  text: { fill: 'transparent', border: 'transparent', text: 'brandText' },
} as const;

const disabledLook = { fill: 'border', border: 'border', text: 'muted' } as const;
const disabledTextLook = { ...looks.text, text: 'secondary' } as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof looks;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** When the visible label alone does not say what the button acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's ripple without Paper's Button, which cuts a long or enlarged label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const isText = variant === 'text';
  const look = disabled ? (isText ? disabledTextLook : disabledLook) : looks[variant];
  const ink = colors[look.text];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={singleTap(() => onPress())}
      style={[styles.button, { backgroundColor: colors[look.fill], borderColor: colors[look.border] }, style]}
    >
      <View style={[styles.content, isText && styles.compact]}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={ink} />
        ) : (
          icon && <Icon name={icon} color={ink} />
        )}
        <Text
          variant={isText ? 'label' : 'cardTitle'}
          color={look.text}
          maxFontSizeMultiplier={textGrowth.limited}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card, borderWidth: 1, justifyContent: 'center' },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
