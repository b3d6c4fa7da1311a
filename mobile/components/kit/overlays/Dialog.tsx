import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { radius, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { FieldScrollView } from '@/components/kit/scrolling/FieldScrollView';
import { Overlay } from './Overlay';
import { Text } from '@/components/kit/text/Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onCancel(): void;
  children?: ReactNode;
}

/** A tap beside it does not close it, since that would lose what was typed in it. */
export function Dialog({ visible, title, message, onCancel, children }: DialogProps): ReactNode {
  const window = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState<number>();
  if (!visible) return null;
  const size = {
    width: Math.min(sizes.dialog, window.width - 2 * space.gutter),
    maxHeight: (heightAboveKeyboard ?? window.height) - 2 * sizes.control,
  };
  return (
    <Overlay transparent label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setHeightAboveKeyboard(nativeEvent.layout.height)}
        >
          <PaperDialog visible dismissable={false} onDismiss={onCancel} style={[styles.dialog, size]}>
            {/* The title and the buttons scroll too, so that a keyboard leaves room for a field. */}
            <PaperDialog.ScrollArea style={styles.scrollArea}>
              <FieldScrollView>
                <PaperDialog.Title
                  aria-level={2}
                  maxFontSizeMultiplier={textGrowth.body}
                  style={styles.title}
                >
                  {title}
                </PaperDialog.Title>
                <PaperDialog.Content style={styles.content}>
                  {message ? <Text color="muted">{message}</Text> : null}
                  {children}
                </PaperDialog.Content>
              </FieldScrollView>
            </PaperDialog.ScrollArea>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  /** For when “Cancel” could be taken for the action itself. */
  cancelLabel?: string;
  onConfirm(): void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** Its children, such as a comment field, go between the message and the buttons. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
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
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={dialog.onCancel} />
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
  fill: { flex: 1 },
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, borderRadius: radius.sheet },
  scrollArea: {
    marginTop: 0,
    marginBottom: 0,
    paddingHorizontal: 0,
    borderTopWidth: 0,
    borderBottomWidth: 0,
  },
  title: { marginTop: space.xl },
  content: { gap: space.lg },
});
