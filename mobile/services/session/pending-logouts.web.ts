import AsyncStorage from '@react-native-async-storage/async-storage';
import { credentialHeaders } from './credential';
import type * as native from './pending-logouts';

const storageKey = 'unfinished-logout';

export const addPendingLogout: typeof native.addPendingLogout = () =>
  AsyncStorage.setItem(storageKey, 'true');

export async function logoutIsPending(): Promise<boolean> {
  return (await AsyncStorage.getItem(storageKey)) !== null;
}

export const sendPendingLogouts: typeof native.sendPendingLogouts = async (logOut) => {
  if ((await logoutIsPending()) && (await logOut(credentialHeaders()))) {
    await AsyncStorage.removeItem(storageKey);
  }
};

/** A sign-in replaces the cookie, so a logout would now end the new session. */
export const dropSupersededLogout: typeof native.dropSupersededLogout = () =>
  AsyncStorage.removeItem(storageKey);
