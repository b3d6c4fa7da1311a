import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PasswordField } from '@/components/fields/TextField';
import { Button } from '@/components/kit/buttons/Button';
import { Card } from '@/components/kit/cards/Card';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { ApiProblem } from '@/services/http';
import { canUnlockSecret, unlockSecret } from '@/services/payslips/biometrics';
import {
  isVerified,
  isWrongProof,
  verifyWithPassword,
  verifyWithSecret,
} from '@/services/payslips/verification';

interface Props {
  /** Asks for biometrics at once, when the user has just chosen this payslip. */
  prompt: boolean;
  onVerified(): void;
}

export function PayslipLock({ prompt, onVerified }: Props): ReactNode {
  const { t, describeError, describeFault } = useI18n();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [biometrics, setBiometrics] = useState(false);
  const promptDue = useRef(prompt);

  function describeRefusal(failure: unknown): string {
    if (isWrongProof(failure)) return t('payslips.wrongPassword');
    const fault = failure instanceof ApiProblem && failure.problem.errors[0];
    return fault ? describeFault(fault) : describeError(failure);
  }

  async function attempt(verify: () => Promise<void>): Promise<void> {
    if (busy) return;
    setBusy(true);
    setError(undefined);
    try {
      await verify();
      if (isVerified()) onVerified();
    } catch (failure) {
      setError(describeRefusal(failure));
    }
    setBusy(false);
  }

  function submitPassword(): void {
    if (password === '') setError(describeFault({ code: 'required' }));
    else void attempt(() => verifyWithPassword(password));
  }

  function askBiometrics(): void {
    void attempt(async () => {
      const secret = await unlockSecret(t('payslips.locked'), t('common.cancel'));
      if (secret) await verifyWithSecret(secret);
      setBiometrics(await canUnlockSecret());
    });
  }

  useEffect(() => void canUnlockSecret().then(setBiometrics), []);
  useEffect(() => {
    if (!biometrics || !promptDue.current) return;
    promptDue.current = false;
    askBiometrics();
  });

  return (
    <Card style={styles.card}>
      <View style={styles.intro}>
        <Icon name="lock-outline" size={32} color={colors.brand} />
        <Text role="heading" aria-level={2} variant="cardTitle" style={styles.centred}>
          {t('payslips.locked')}
        </Text>
        <Text variant="small" color="secondary" style={styles.centred}>
          {t('payslips.lockedHint')}
        </Text>
      </View>
      <PasswordField
        label={t('payslips.password')}
        value={password}
        error={error}
        enterKeyHint="go"
        onChangeText={(typed) => {
          setPassword(typed);
          setError(undefined);
        }}
        onSubmitEditing={submitPassword}
      />
      <Button label={t('payslips.show')} busy={busy} onPress={submitPassword} />
      {biometrics && (
        <Button
          variant="secondary"
          icon="fingerprint"
          label={t('payslips.useBiometrics')}
          disabled={busy}
          onPress={askBiometrics}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center', gap: space.lg, padding: space.gutter },
  intro: { alignItems: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
});
