/** Sessions that were signed out of, and that the server has not yet been told to end. */
import * as SecureStore from 'expo-secure-store';
import { credentialHeaders } from './credential';
import { serverAddress } from '../server-address';

const storageKey = 'pending-logouts';

interface PendingLogout {
  /** The address can be changed at sign-in, and a token goes only to the server that issued it. */
  server: string;
  credential: Record<string, string>;
}

async function load(): Promise<PendingLogout[]> {
  return JSON.parse((await SecureStore.getItemAsync(storageKey)) ?? '[]') as PendingLogout[];
}

function save(pending: PendingLogout[]): Promise<void> {
  if (pending.length === 0) return SecureStore.deleteItemAsync(storageKey);
  return SecureStore.setItemAsync(storageKey, JSON.stringify(pending), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

/** Notes that the current session is to be ended. */
export async function addPendingLogout(): Promise<void> {
  const current = { server: serverAddress(), credential: credentialHeaders() };
  await save([...(await load()), current]);
}

/** `logOut` answers whether the server is rid of the session. */
export async function sendPendingLogouts(
  logOut: (credential: Record<string, string>) => Promise<boolean>,
): Promise<void> {
  const pending = await load();
  const left: PendingLogout[] = [];
  for (const logout of pending) {
    if (logout.server !== serverAddress() || !(await logOut(logout.credential))) left.push(logout);
  }
  if (left.length < pending.length) await save(left);
}

/** After a sign-in. Each token has its own session, so an earlier one can still be ended. */
export function dropSupersededLogout(): Promise<void> {
  return Promise.resolve();
}
