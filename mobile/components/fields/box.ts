import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '@/constants/theme';

/** Suits both a view and a text input. */
type BoxStyle = (typeof styles)[keyof typeof styles];

/** The outline of every field, which also draws its focus ring. */
export function boxStyle({ focused, invalid }: { focused: boolean; invalid: boolean }): BoxStyle[] {
  if (invalid) return [styles.box, focused ? styles.invalidFocused : styles.invalid];
  return focused ? [styles.box, styles.focused] : [styles.box];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  invalidFocused: { borderColor: colors.danger, boxShadow: `0 0 0 2px ${colors.danger}` },
});
