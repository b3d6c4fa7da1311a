import type { Employee } from '@expense-approval/core/contracts/account';

/** Who is signed in though the device has no record of it. On a phone, that means a fresh install: nobody. */
export function recoverEmployee(): Promise<Employee | null> {
  return Promise.resolve(null);
}
