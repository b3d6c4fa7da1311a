import { StyleSheet } from 'react-native';
import type { FieldProps } from '@/components/fields/Field';
import { radius, tones } from '@/constants/theme';
import type { Translate } from '@/i18n/translate';
import { fieldsToCheck } from '@/services/drafts/filling/line-state';
import type { FillableField, LineValues } from '@/services/drafts/values/values';

/** The props that mark a field whose proposed value deserves a look. */
export function markIfUncertain(
  line: LineValues,
  name: FillableField,
  t: Translate,
): Pick<FieldProps, 'hint' | 'style'> {
  return fieldsToCheck(line).includes(name)
    ? {
        hint: t(name === 'fxRate' ? 'receipts.line.checkRate' : 'receipts.line.checkField'),
        style: styles.marked,
      }
    : {};
}

const styles = StyleSheet.create({
  marked: { margin: -5, padding: 5, borderRadius: radius.field, backgroundColor: tones.info.fill },
});
