import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/kit/Text';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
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
      {error ? (
        <Text key="error" id={noteId} role="alert" aria-live="polite" variant="meta" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="meta" color="muted">
          {hint}
        </Text>
      ) : null}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
