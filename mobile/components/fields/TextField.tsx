import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { colors, radius, sizes, space, textGrowth, typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { boxStyle } from './box';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Inside the box, on the right. */
  trailing?: ReactNode;
  /** For a screen that is little more than its fields. */
  tall?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  name,
  error,
  hint,
  optional,
  style,
  trailing,
  tall,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Field {...{ label, name, error, hint, optional, style, noteId }}>
      <View style={[boxStyle({ focused, invalid: Boolean(error) }), tall && styles.tall]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={textGrowth.body}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            Boolean(trailing) && styles.beforeTrailing,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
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
  tall: { minHeight: sizes.tallControl },
  input: {
    ...typography.input,
    // iOS sets a single line off centre when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 80,
    lineHeight: typography.input.lineHeight,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  beforeTrailing: { paddingRight: 0 },
  unit: { paddingLeft: space.xs, paddingRight: space.md },
});
