import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { colors, inBrowser, radius, sizes, space, textGrowth, typography } from '@/constants/theme';
import { singleTap } from '@/services/double-tap';
import { Icon, type IconName } from '@/components/kit/text/Icon';

const looks = {
  primary: { mode: 'contained', fill: 'brand', border: 'brand', text: 'onBrand' },
  secondary: { mode: 'outlined', fill: 'card', border: 'fieldBorder', text: 'brandText' },
  destructive: { mode: 'outlined', fill: 'card', border: 'dangerBorder', text: 'danger' },
  text: { mode: 'text', fill: 'transparent', border: 'transparent', text: 'brandText' },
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
  return (
    <PaperButton
      compact
      mode={looks[variant].mode}
      icon={icon && (({ color }) => <Icon name={icon} color={color} />)}
      rippleColor={variant === 'primary' ? colors.brandRipple : undefined}
      loading={busy}
      disabled={disabled || busy}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={textGrowth.limited}
      onPress={singleTap(() => onPress())}
      // As styles, the colours also hold while it is busy.
      style={[styles.button, { backgroundColor: colors[look.fill], borderColor: colors[look.border] }, style]}
      labelStyle={[styles.label, isText && typography.label, { color: colors[look.text] }]}
      contentStyle={isText ? styles.textContent : styles.content}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card, borderWidth: 1 },
  content: { minHeight: sizes.control, paddingHorizontal: space.xs },
  textContent: { minHeight: sizes.target },
  label: { flexShrink: 1, marginVertical: space.xs, ...inBrowser({ whiteSpace: 'normal' }) },
});
