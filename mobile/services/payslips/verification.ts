import type { Reverified } from '@expense-approval/core/contracts/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { subscribeToConnectivity } from '../connectivity';
import { ApiProblem, callApi } from '../http';
import { hasBiometrics, saveSecret } from './biometrics';

/** Set while the server may count this session as verified. Stored, since a restart locks too. */
const verifiedOnServerKey = 'payslips-verified';

/** A lock that overtook the next verification would undo it. */
const inTurn = pLimit(1);

let verifiedUntil = 0;
let stopWatching: (() => void) | undefined;

/** The server keeps the window. The app also gives it up on going to the background or offline. */
export function isVerified(): boolean {
  return Date.now() < verifiedUntil;
}

function lock(): void {
  verifiedUntil = 0;
  stopWatching?.();
  stopWatching = undefined;
}

/** Tells the server of a lock that it has not heard of. Call it again whenever the server comes back. */
export function reportLock(): Promise<void> {
  return inTurn(async () => {
    if (isVerified() || !(await AsyncStorage.getItem(verifiedOnServerKey))) return;
    await callApi('DELETE', '/auth/reverify');
    await AsyncStorage.removeItem(verifiedOnServerKey);
  }).catch(() => undefined);
}

export function endVerification(): void {
  lock();
  void reportLock();
}

/** For a session that is ending, and takes its verification with it. */
export function forgetVerification(): Promise<void> {
  lock();
  return AsyncStorage.removeItem(verifiedOnServerKey);
}

function lockOnInterruption(): () => void {
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'background' && endVerification(),
  );
  const unsubscribe = subscribeToConnectivity((online) => online || endVerification());
  return () => {
    appState.remove();
    unsubscribe();
  };
}

function reverify(body: object): Promise<Reverified> {
  return inTurn(async () => {
    lock();
    await AsyncStorage.setItem(verifiedOnServerKey, 'true');
    const answer = await callApi<Reverified>('POST', '/auth/reverify', { body });
    if (AppState.currentState === 'background') return answer;
    verifiedUntil = Date.now() + answer.validForSeconds * 1000;
    stopWatching = lockOnInterruption();
    return answer;
  }).finally(() => void reportLock());
}

export function isWrongProof(error: unknown): boolean {
  return error instanceof ApiProblem && error.problem.code === 'wrongPassword';
}

export async function verifyWithPassword(password: string): Promise<void> {
  const { deviceSecret } = await reverify({ password, issueDeviceSecret: await hasBiometrics() });
  if (deviceSecret) await saveSecret(deviceSecret);
}

/** A secret lasts as long as its session. One that is refused is dropped, and the password asked for instead. */
export async function verifyWithSecret(deviceSecret: string): Promise<void> {
  try {
    await reverify({ deviceSecret });
  } catch (error) {
    if (!isWrongProof(error)) throw error;
    await saveSecret(null);
  }
}
