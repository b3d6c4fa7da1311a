import type { Connection } from '../../storage/database';
import { type Guard, lockGuard, selectGuard } from '../../storage/accounts/sign-in-guards';
import type { Backend } from '../backend';
import { Refusal } from '../refusal';
import { sha256 } from './secrets';

export function peekAtGuard(connection: Connection, email: string): Promise<Guard | undefined> {
  return selectGuard(connection, sha256(email));
}

/**
 * Decides the tries on one address one at a time, in whichever process they arrive. A refusal is
 * returned rather than thrown, so that the failure it counted is committed.
 */
export async function underGuard<Result>(
  backend: Backend,
  emailHash: string,
  decide: (transaction: Connection, guard: Guard, now: Date) => Promise<Result | Refusal>,
): Promise<Result> {
  const result = await backend.database.transaction(
    async (transaction) => {
      const guard = await lockGuard(transaction, emailHash, backend.now());
      return decide(transaction, guard, backend.now());
    },
    { retry: true },
  );
  if (result instanceof Refusal) throw result;
  return result;
}
