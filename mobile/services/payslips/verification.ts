import type { Reverified } from '@expense-approval/core/contracts/account';
import { AppState, type NativeEventSubscription } from 'react-native';
import { ApiProblem, callApi } from '../http';
import { hasBiometrics, saveSecret } from './biometrics';

let verifiedUntil = 0;
let watch: NativeEventSubscription | undefined;

/** The server keeps the window. The app also gives it up on going to the background. */
export function isVerified(): boolean {
  return Date.now() < verifiedUntil;
}

export function endVerification(): void {
  verifiedUntil = 0;
  watch?.remove();
  watch = undefined;
}

async function reverify(body: object): Promise<Reverified> {
  const answer = await callApi<Reverified>('POST', '/auth/reverify', { body });
  if (AppState.currentState === 'background') return answer;
  verifiedUntil = Date.now() + answer.validForSeconds * 1000;
  watch ??= AppState.addEventListener('change', (state) => state === 'background' && endVerification());
  return answer;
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
