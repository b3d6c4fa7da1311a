import { useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Text } from '@/components/kit/text/Text';
import { TextBox, type TextBoxProps } from '@/components/kit/inputs/TextBox';
import { colors, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextBoxProps, 'invalid' | 'minHeight'> {
  /** For a screen that is little more than its fields. */
  tall?: boolean;
}

export function TextField({
  label,
  name,
  error,
  hint,
  optional,
  style,
  tall,
  ...input
}: TextFieldProps): ReactNode {
  const noteId = useId();
  return (
    <Field {...{ label, name, error, hint, optional, style, noteId }}>
      <TextBox
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={Boolean(error)}
        minHeight={input.multiline ? sizes.textArea : tall ? sizes.tallControl : sizes.control}
        {...input}
      />
    </Field>
  );
}

/** Holds the text as typed, for core's parsers to read. */
export function DecimalField({ unit, ...field }: TextFieldProps & { unit?: string }): ReactNode {
  const trailing = unit ? (
    <Text variant="small" color="muted" maxFontSizeMultiplier={textGrowth.limited} style={styles.unit}>
      {unit}
    </Text>
  ) : undefined;
  return (
    <TextField inputMode="decimal" autoCorrect={false} autoComplete="off" trailing={trailing} {...field} />
  );
}

export function PasswordField(field: TextFieldProps): ReactNode {
  const { t } = useI18n();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color={colors.secondary}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingLeft: space.xs, paddingRight: space.md },
});
