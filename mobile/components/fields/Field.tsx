import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HelperText } from 'react-native-paper';
import { Text } from '@/components/kit/text/Text';
import { space, textGrowth, typography, unanimated } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { FieldAnchor } from './anchors';

export interface FieldProps {
  label: string;
  /** What the form frame's `scrollToField` knows it by. */
  name?: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  optional?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A control's error, which is announced, or else its hint. */
export function FieldNote({
  id,
  error,
  hint,
}: Pick<FieldProps, 'error' | 'hint'> & { id?: string }): ReactNode {
  if (!error && !hint) return null;
  const type = error ? 'error' : 'info';
  return (
    <HelperText
      key={type}
      id={id}
      type={type}
      role={error ? 'alert' : undefined}
      aria-live={error ? 'polite' : undefined}
      padding="none"
      theme={unanimated}
      maxFontSizeMultiplier={textGrowth.body}
      style={styles.note}
    >
      {error || hint}
    </HelperText>
  );
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  name,
  error,
  hint,
  optional,
  style,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  const { t } = useI18n();
  return (
    <FieldAnchor name={name} style={[styles.field, style]}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="meta" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      <FieldNote id={noteId} error={error} hint={hint} />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  note: { ...typography.meta, paddingVertical: 0 },
  label: { flexShrink: 1 },
});
