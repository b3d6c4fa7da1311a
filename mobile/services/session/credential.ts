import * as SecureStore from 'expo-secure-store';

const storageKey = 'session-token';
let token: string | null = null;

export function credentialHeaders(): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Answers whether this device may still hold a session. */
export async function restoreCredential(): Promise<boolean> {
  token = await SecureStore.getItemAsync(storageKey);
  return token !== null;
}

export async function saveCredential(issued: string | null): Promise<void> {
  token = issued;
  if (issued === null) return SecureStore.deleteItemAsync(storageKey);
  await SecureStore.setItemAsync(storageKey, issued, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
