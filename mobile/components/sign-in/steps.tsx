import { limits } from '@expense-approval/core/limits';
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PasswordField, TextField } from '@/components/fields/TextField';
import { Button } from '@/components/kit/buttons/Button';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import type { SignInForm } from '@/hooks/account/useSignInForm';

interface Props {
  form: SignInForm;
}

const emailInput = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} as const;

function LinkBelow(button: ComponentProps<typeof Button>): ReactNode {
  return <Button variant="text" style={styles.below} {...button} />;
}

export function PasswordStep({ form }: Props): ReactNode {
  const { t } = useI18n();
  const password = useRef<TextInput>(null);
  return (
    <>
      <TextField
        tall
        label={t('signIn.email')}
        {...emailInput}
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <View>
        <PasswordField
          tall
          ref={password}
          label={t('signIn.password')}
          {...form.field('password')}
          enterKeyHint="go"
          onSubmitEditing={form.signIn}
        />
        <Button
          variant="text"
          label={t('signIn.forgot')}
          onPress={() => form.switchTo('reset')}
          style={styles.forgot}
        />
        <Button label={t('signIn.submit')} busy={form.busy === 'signIn'} onPress={form.signIn} />
        <LinkBelow label={t('signIn.useCode')} onPress={() => form.switchTo('code')} />
      </View>
    </>
  );
}

export function EmailStep({ form }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <TextField
        tall
        label={t('signIn.email')}
        {...emailInput}
        {...form.field('email')}
        enterKeyHint="send"
        onSubmitEditing={form.sendCode}
      />
      <View>
        <Button label={t('signIn.sendCode')} busy={form.busy === 'sendCode'} onPress={form.sendCode} />
        <LinkBelow label={t('signIn.usePassword')} onPress={() => form.switchTo('password')} />
      </View>
    </>
  );
}

export function CodeStep({ form }: Props): ReactNode {
  const { t, describeFault } = useI18n();
  const newPassword = useRef<TextInput>(null);
  const resetting = form.method === 'reset';
  const seconds = form.secondsUntilResend;
  return (
    <>
      <TextField
        tall
        autoFocus
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.field('code')}
        onSubmitEditing={resetting ? () => newPassword.current?.focus() : form.signIn}
      />
      {resetting && (
        <PasswordField
          tall
          ref={newPassword}
          label={t('signIn.newPassword')}
          hint={describeFault({ code: 'weakPassword', limit: limits.shortestPassword })}
          autoComplete="new-password"
          enterKeyHint="go"
          {...form.field('newPassword')}
          onSubmitEditing={form.signIn}
        />
      )}
      <View>
        <Button
          label={t(resetting ? 'signIn.savePassword' : 'signIn.submit')}
          busy={form.busy === 'signIn'}
          onPress={form.signIn}
        />
        <LinkBelow
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          busy={form.busy === 'sendCode'}
          onPress={form.sendCode}
        />
        <Button variant="text" label={t('common.back')} onPress={() => form.switchTo(form.method)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginRight: -space.sm },
  below: { marginTop: space.xs },
});
