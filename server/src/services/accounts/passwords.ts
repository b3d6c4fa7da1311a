import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { type Account, selectActiveAccount, updateAccounts } from '../../storage/accounts/accounts';
import type { Connection } from '../../storage/database';
import { type Guard, updateGuard } from '../../storage/accounts/sign-in-guards';
import type { Backend } from '../backend';
import { Refusal } from '../refusal';
import { isStillAhead, pastMoments, secondsUntil } from './deadlines';
import { peekAtGuard, underGuard } from './guard';
import { matchesSlowHash, sha256, slowHash } from './secrets';

const lockout = { failures: 5, minutes: 15 };

export const noLockout = { failures: [], lockedUntil: null };

export function wrongPassword(): Refusal {
  return new Refusal('wrongPassword', 'The email or password is wrong');
}

function lockoutOf(guard: Guard | undefined, now: Date): Refusal | undefined {
  if (!guard || !isStillAhead(guard.lockedUntil, now, lockout.minutes)) return undefined;
  const retryAfterSeconds = secondsUntil(guard.lockedUntil.getTime(), now);
  return new Refusal('locked', 'Too many wrong passwords', { retryAfterSeconds });
}

function afterFailure(guard: Guard, now: Date): Pick<Guard, 'failures' | 'lockedUntil'> {
  const windowStart = subMinutes(now, lockout.minutes).getTime();
  const failures = [...pastMoments(guard.failures, now).filter((at) => at > windowStart), now.getTime()];
  return {
    failures,
    lockedUntil: failures.length < lockout.failures ? null : addMinutes(now, lockout.minutes),
  };
}

/**
 * Does `grant` if the password is right. The slow comparison comes first and holds nothing; its result is told
 * only under the guard, so of many guesses sent at once no more than five learn anything.
 */
export async function withPassword<Result>(
  backend: Backend,
  { email, password }: { email: string; password: string },
  grant: (connection: Connection, account: Account, now: Date) => Promise<Result>,
): Promise<Result> {
  const comparedHash = await backend.database.connect(async (connection) => {
    const locked = lockoutOf(await peekAtGuard(connection, email), backend.now());
    if (locked) throw locked;
    return (await selectActiveAccount(connection, email))?.passwordHash;
  });
  const matches = await matchesSlowHash(password, comparedHash);

  return underGuard<Result>(backend, sha256(email), async (connection, guard, now) => {
    const locked = lockoutOf(guard, now);
    if (locked) return locked;
    // Read again, as a reset may have replaced the password during the comparison.
    const account = await selectActiveAccount(connection, email);
    if (matches && account && account.passwordHash === comparedHash) {
      await updateGuard(connection, guard, noLockout);
      return grant(connection, account, now);
    }
    const failed = afterFailure(guard, now);
    await updateGuard(connection, guard, failed);
    if (failed.lockedUntil) backend.log.warn({ employeeId: account?.id }, 'Sign-in locked');
    return wrongPassword();
  });
}

/** For the program's own use. The employees share one hash, so that thousands take no longer than one. */
export async function setPassword(
  backend: Backend,
  employeeIds: readonly string[],
  password: string,
): Promise<void> {
  const passwordHash = await slowHash(password);
  await backend.database.transaction((connection) =>
    updateAccounts(connection, employeeIds, { passwordHash }),
  );
}
