import { StyleSheet } from 'react-native';
import type { FieldProps } from '@/components/fields/Field';
import { radius, tones } from '@/constants/theme';

/** The props that mark a field whose proposed value deserves a look. */
export function markIf(isUncertain: boolean, hint: string): Pick<FieldProps, 'hint' | 'style'> {
  return isUncertain ? { hint, style: styles.marked } : {};
}

const styles = StyleSheet.create({
  marked: { margin: -5, padding: 5, borderRadius: radius.field, backgroundColor: tones.info.fill },
});
