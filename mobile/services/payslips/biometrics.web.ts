/** A browser has no secure storage to keep a secret in, so it verifies by password only. */
import type * as native from './biometrics';

export const hasBiometrics: typeof native.hasBiometrics = () => Promise.resolve(false);
export const canUnlockSecret: typeof native.canUnlockSecret = () => Promise.resolve(false);
export const unlockSecret: typeof native.unlockSecret = () => Promise.resolve(null);
export const saveSecret: typeof native.saveSecret = () => Promise.resolve();
