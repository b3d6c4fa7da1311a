import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { colors, radius, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FieldScrollView } from './FieldScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onCancel(): void;
  children?: ReactNode;
}

export function Dialog({ visible, title, message, onCancel, children }: DialogProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay transparent label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <FieldScrollView contentContainerStyle={styles.centre}>
          <Surface elevation={3} style={styles.surface}>
            <Text role="heading" aria-level={2} variant="barTitle" maxFontSizeMultiplier={textGrowth.body}>
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
            {children}
          </Surface>
        </FieldScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  onConfirm(): void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** Its children, such as a comment field, go between the message and the buttons. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  disabled,
  children,
  ...dialog
}: ConfirmProps): ReactNode {
  const { t } = useI18n();
  return (
    <Dialog {...dialog}>
      {children}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={dialog.onCancel} />
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    paddingVertical: sizes.control,
  },
  surface: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.sheet,
  },
});
