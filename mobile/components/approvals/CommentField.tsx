import { useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldNote } from '@/components/fields/Field';
import { TextBox } from '@/components/kit/inputs/TextBox';
import { space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  value: string;
  onChangeText(text: string): void;
  error?: string;
  /** Set when an approval needs a comment too. */
  whyNeeded?: string;
  /** Inside the box, on the right. */
  trailing?: ReactNode;
  ref: Ref<TextInput>;
}

/** Grows with its text to three lines at most, so that the action bar leaves room to read. */
export function CommentField({ error, whyNeeded, ...input }: Props): ReactNode {
  const { t } = useI18n();
  const errorId = useId();
  return (
    <View style={styles.field}>
      <TextBox
        multiline
        aria-label={t('approvals.comment')}
        aria-describedby={error || whyNeeded ? errorId : undefined}
        invalid={Boolean(error)}
        placeholder={t(whyNeeded ? 'approvals.commentNeeded' : 'approvals.commentHint')}
        maxFontSizeMultiplier={textGrowth.limited}
        contentStyle={styles.input}
        {...input}
      />
      <FieldNote id={errorId} error={error} hint={whyNeeded} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs }, input: { maxHeight: 96 } });
