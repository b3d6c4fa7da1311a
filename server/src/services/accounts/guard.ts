import type { Connection } from '../../storage/database';
import { type Guard, lockGuard, selectGuard } from '../../storage/sign-in-guards';
import type { Backend } from '../backend';
import { Refusal } from '../refusal';
import { sha256 } from './secrets';

export function peekAtGuard(connection: Connection, email: string): Promise<Guard | undefined> {
  return selectGuard(connection, sha256(email));
}

/**
 * Gives the tries on one address their verdicts one at a time, in whichever process they arrive. A refusal is
 * returned rather than thrown, so that the failure it counted is committed.
 */
export async function underGuard<Result>(
  backend: Backend,
  email: string,
  judge: (connection: Connection, guard: Guard, now: Date) => Promise<Result | Refusal>,
): Promise<Result> {
  const verdict = await backend.database.transaction(async (connection) => {
    const guard = await lockGuard(connection, sha256(email), backend.now());
    return judge(connection, guard, backend.now());
  });
  if (verdict instanceof Refusal) throw verdict;
  return verdict;
}

export function secondsUntil(moment: number, now: Date): number {
  return Math.ceil((moment - now.getTime()) / 1000);
}
