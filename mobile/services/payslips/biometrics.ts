/** The secret that the server issues after a password check, handed out only after a biometric one. */
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const storageKey = 'device-secret';

export function hasBiometrics(): Promise<boolean> {
  return LocalAuthentication.isEnrolledAsync();
}

export async function canUnlockSecret(): Promise<boolean> {
  return (await hasBiometrics()) && (await SecureStore.getItemAsync(storageKey)) !== null;
}

/** Null when the user cancels or is not recognised. */
export async function unlockSecret(promptMessage: string, cancelLabel: string): Promise<string | null> {
  // The way out is the account's password, not the phone's passcode.
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel,
    disableDeviceFallback: true,
  });
  return success ? SecureStore.getItemAsync(storageKey) : null;
}

export function saveSecret(secret: string | null): Promise<void> {
  if (secret === null) return SecureStore.deleteItemAsync(storageKey);
  return SecureStore.setItemAsync(storageKey, secret, {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
}
