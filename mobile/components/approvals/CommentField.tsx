import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { boxStyle } from '@/components/fields/box';
import { FieldNote } from '@/components/fields/Field';
import { colors, space, textGrowth, typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

interface Props {
  value: string;
  onChangeText(text: string): void;
  error?: string;
  ref: Ref<TextInput>;
}

/** Grows with its text to three lines at most, so that the action bar leaves room to read. */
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
        maxFontSizeMultiplier={textGrowth.limited}
        style={[boxStyle({ focused, invalid: Boolean(error) }), styles.input]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      <FieldNote id={errorId} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...typography.input,
    maxHeight: 96,
    color: colors.text,
    padding: space.md,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
