import type { Employee, SignedIn } from '@expense-approval/core/contracts/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { credentialOutlivesSignOut, restoreCredential, saveCredential } from './credential';
import { ApiProblem, callApi } from './http';
import { saveSecret } from './payslips/biometrics';
import { endVerification } from './payslips/verification';
import { restoreServerAddress } from './server-address';
import { wipeSyncedCopy } from './synced-copy';

export const employeeStorageKey = 'signed-in-employee';
const unfinishedLogoutKey = 'unfinished-logout';
const logoutTimeoutMs = 4_000;

export type SignInPath = '/auth/login' | '/auth/code/verify' | '/auth/password/reset';

/** Who was signed in when the app last ran. Needs no network. */
export async function restoreSession(): Promise<Employee | null> {
  const [stored, hasCredential] = await Promise.all([
    AsyncStorage.getItem(employeeStorageKey),
    restoreCredential(),
    restoreServerAddress(),
  ]);
  if (stored && hasCredential) return JSON.parse(stored) as Employee;
  // The iOS keychain outlives an uninstall.
  await saveCredential(null);
  return null;
}

export function rememberEmployee(employee: Employee): Promise<void> {
  return AsyncStorage.setItem(employeeStorageKey, JSON.stringify(employee));
}

/** Answers whether the server is rid of the session. */
async function logOut(): Promise<boolean> {
  try {
    await callApi('POST', '/auth/logout', { timeoutMs: logoutTimeoutMs });
    return true;
  } catch (error) {
    return error instanceof ApiProblem && error.problem.code === 'unauthenticated';
  }
}

let finishing: Promise<void> = Promise.resolve();

/** Ends a session that was signed out of while offline. One at a time, so that none overtakes a sign-in. */
export function finishLogout(): Promise<void> {
  const finish = async (): Promise<void> => {
    if ((await AsyncStorage.getItem(unfinishedLogoutKey)) && (await logOut())) {
      await AsyncStorage.removeItem(unfinishedLogoutKey);
    }
  };
  finishing = finishing.then(finish, finish);
  return finishing;
}

export async function startSession(path: SignInPath, body: object): Promise<Employee> {
  await finishLogout();
  const { token, employee } = await callApi<SignedIn>('POST', path, { body });
  await AsyncStorage.removeItem(unfinishedLogoutKey);
  await saveCredential(token);
  await rememberEmployee(employee);
  return employee;
}

/** Leaves only the user's drafts on the device. */
export async function forgetSession(userId: string): Promise<void> {
  endVerification();
  await Promise.all([
    saveCredential(null),
    saveSecret(null),
    AsyncStorage.removeItem(employeeStorageKey),
    wipeSyncedCopy(userId),
    // Receipts that were looked at.
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

export async function endSession(userId: string): Promise<void> {
  if (credentialOutlivesSignOut) {
    await AsyncStorage.setItem(unfinishedLogoutKey, 'true');
    await forgetSession(userId);
    await finishLogout();
  } else {
    await logOut();
    await forgetSession(userId);
  }
}
