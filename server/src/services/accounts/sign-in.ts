import type { Employee } from '@expense-approval/core/contracts/account';
import { type Account, updateAccounts } from '../../storage/accounts/accounts';
import type { Connection } from '../../storage/database';
import { deleteSessionsOf } from '../../storage/accounts/sessions';
import { updateGuard } from '../../storage/accounts/sign-in-guards';
import type { Backend } from '../backend';
import { withCode } from './codes';
import { noLockout, withPassword } from './passwords';
import { readMe } from './profile';
import { slowHash } from './secrets';
import { issueSession } from './sessions';

export interface NewSession {
  token: string;
  employee: Employee;
}

interface Admission {
  token: string;
  account: Account;
}

async function admit(connection: Connection, account: Account, now: Date): Promise<Admission> {
  return { token: await issueSession(connection, account.id, now), account };
}

async function describe(backend: Backend, { token, account }: Admission): Promise<NewSession> {
  return { token, employee: (await readMe(backend, account)).employee };
}

export async function signInWithPassword(
  backend: Backend,
  credentials: { email: string; password: string },
): Promise<NewSession> {
  return describe(backend, await withPassword(backend, credentials, admit));
}

/** Works during a lockout, as a reset does, so that a stranger's wrong guesses cannot keep anyone out. */
export async function signInWithCode(
  backend: Backend,
  proof: { email: string; code: string },
): Promise<NewSession> {
  return describe(backend, await withCode(backend, proof, admit));
}

export async function resetPassword(
  backend: Backend,
  { newPassword, ...proof }: { email: string; code: string; newPassword: string },
): Promise<NewSession> {
  const passwordHash = await slowHash(newPassword);
  const admission = await withCode(backend, proof, async (connection, account, now, guard) => {
    await updateAccounts(connection, [account.id], { passwordHash });
    await updateGuard(connection, guard, noLockout);
    await deleteSessionsOf(connection, account.id);
    return admit(connection, account, now);
  });
  return describe(backend, admission);
}
