import type { Employee, SignedIn } from '@expense-approval/core/contracts/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { restoreCredential, saveCredential } from './credential';
import { removeSavedCopies } from '../downloads/save-file';
import { ApiProblem, callApi } from '../http';
import { saveSecret } from '../payslips/biometrics';
import { forgetVerification } from '../payslips/verification';
import { addPendingLogout, dropSupersededLogout, sendPendingLogouts } from './pending-logouts';
import { clearPictureCaches } from '../receipts/picture-caches';
import { restoreServerAddress } from '../server-address';
import { recoverEmployee } from './session-recovery';
import { wipeSyncedCopy } from '../synced-copy';

export const employeeStorageKey = 'signed-in-employee';
const logoutTimeoutMs = 4_000;

export type SignInPath = '/auth/login' | '/auth/code/verify' | '/auth/password/reset';

/** Who was signed in when the app last ran. Needs no network, unless the device has forgotten. */
export async function restoreSession(): Promise<Employee | null> {
  const [stored, hasCredential] = await Promise.all([
    AsyncStorage.getItem(employeeStorageKey),
    restoreCredential(),
    restoreServerAddress(),
  ]);
  if (stored && hasCredential) return JSON.parse(stored) as Employee;
  const recovered = await recoverEmployee();
  // The iOS keychain outlives an uninstall.
  await (recovered ? rememberEmployee(recovered) : saveCredential(null));
  return recovered;
}

export function rememberEmployee(employee: Employee): Promise<void> {
  return AsyncStorage.setItem(employeeStorageKey, JSON.stringify(employee));
}

/** Answers whether the server is rid of the session. */
async function logOut(credential: Record<string, string>): Promise<boolean> {
  try {
    await callApi('POST', '/auth/logout', { credential, timeoutMs: logoutTimeoutMs });
    return true;
  } catch (error) {
    return error instanceof ApiProblem && error.problem.code === 'unauthenticated';
  }
}

const inTurn = pLimit(1);

/** Ends the sessions that were signed out of while offline. One call at a time, so that none overtakes a sign-in. */
export function finishLogout(): Promise<void> {
  return inTurn(() => sendPendingLogouts(logOut));
}

export async function startSession(path: SignInPath, body: object): Promise<Employee> {
  await finishLogout();
  const { token, employee } = await callApi<SignedIn>('POST', path, { body });
  await dropSupersededLogout();
  await saveCredential(token);
  await rememberEmployee(employee);
  return employee;
}

/** Leaves only the user's drafts on the device. */
export async function forgetSession(userId: string): Promise<void> {
  removeSavedCopies();
  await Promise.all([
    forgetVerification(),
    saveCredential(null),
    saveSecret(null),
    AsyncStorage.removeItem(employeeStorageKey),
    wipeSyncedCopy(userId),
    clearPictureCaches(),
  ]);
}

export async function endSession(userId: string): Promise<void> {
  await inTurn(addPendingLogout);
  await forgetSession(userId);
  await finishLogout();
}
