import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

const storageKey = 'server-address';
const configured: string = (Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');
let address = configured;

export const serverAddressIsEditable: boolean = true;

/** Without a closing slash. Empty until the build or the user names a server. */
export function serverAddress(): string {
  return address;
}

/** A phone refuses a release build plain HTTP, and the refusal looks like a dead network. */
export function serverNeedsHttps(): boolean {
  return !__DEV__ && address.startsWith('http://');
}

export async function restoreServerAddress(): Promise<void> {
  address = (await AsyncStorage.getItem(storageKey)) ?? configured;
}

/** Null goes back to the address that the app was built with. */
export async function saveServerAddress(chosen: string | null): Promise<void> {
  await (chosen ? AsyncStorage.setItem(storageKey, chosen) : AsyncStorage.removeItem(storageKey));
  address = chosen ?? configured;
}
