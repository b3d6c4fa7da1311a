import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { boxStyles } from '@/components/fields/TextField';
import { Text } from '@/components/kit/Text';
import { colors, radius, sizes, space, typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

interface Props {
  value: string;
  onChangeText(text: string): void;
  error?: string;
  ref: Ref<TextInput>;
}

/** One line high until it has text, so that the action bar leaves room to read. */
export function CommentField({ error, ...input }: Props): ReactNode {
  const { t } = useI18n();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        multiline
        aria-label={t('approvals.comment')}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        placeholder={t('approvals.commentHint')}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={1.5}
        style={[
          boxStyles.box,
          styles.input,
          focused && !error && boxStyles.focused,
          input.value !== '' && styles.grown,
          Boolean(error) && boxStyles.invalid,
        ]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {error ? (
        <Text id={errorId} role="alert" aria-live="polite" variant="meta" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...typography.input,
    height: sizes.control,
    color: colors.text,
    padding: space.md,
    borderRadius: radius.field,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  grown: { height: 80 },
});
