/** The frame around every change to a request: the lock, the idempotency key and the one transaction. */
import { hash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import type { Scope } from '../../storage/database';
import { applicantLockOf } from '../../storage/locks';
import type { StoredRequest } from '../../storage/requests/records';
import { deleteIdempotencyKeysBefore, insertIdempotencyKey } from '../../storage/requests/idempotency-keys';
import { isKeyTaken } from '../../storage/statement';
import { type Actor, type Backend, writing } from '../backend';
import { Refusal } from '../refusal';
import type { Context, RequestAddress } from './context';
import { findRequest } from './read';

const keyLifetimeDays = 30;

export interface ChangeCommand extends RequestAddress {
  idempotencyKey?: string;
}

/** For an insert whose key may be taken. */
export function refusingTakenKey(insert: Promise<unknown>, refusal: () => Refusal): Promise<unknown> {
  return insert.catch((error: Error) => {
    throw isKeyTaken(error) ? refusal() : error;
  });
}

export function alreadyProcessed(): Refusal {
  return new Refusal('alreadyProcessed', 'This request was already processed');
}

function keyReused(): Refusal {
  return new Refusal('invalid', 'This idempotency key was used for a different call', {
    errors: [{ path: 'Idempotency-Key', code: 'repeated' }],
  });
}

/** `work` gets no request when the caller can read none. `alsoLock` comes before the request is read. */
export async function changeRequest<Answer>(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand,
  work: (context: Context, stored: StoredRequest | undefined) => Promise<Answer>,
  alsoLock?: (scope: Scope) => Promise<void>,
): Promise<Answer> {
  const { idempotencyKey: key, ...content } = command;
  const fingerprint = key === undefined ? '' : hash('sha256', JSON.stringify(content), 'base64');
  const change = async (scope: Scope): Promise<Answer> => {
    await alsoLock?.(scope);
    const { context, stored, earlierCall } = await findRequest(backend, scope, actor, command);
    if (earlierCall && earlierCall.fingerprint !== fingerprint) throw keyReused();
    if (earlierCall) return earlierCall.answer as Answer;

    const answer = await work(context, stored);
    if (key !== undefined) {
      const call = { employeeId: actor.id, key, fingerprint, answer, at: context.now };
      // A call about another applicant's request may have taken the key meanwhile, under another lock.
      await refusingTakenKey(insertIdempotencyKey(scope, call), keyReused);
    }
    return answer;
  };
  return writing(backend, actor, change, applicantLockOf(command.id, actor));
}

/** After this a repeated call meets the version check, so it still changes nothing. */
export async function pruneIdempotencyKeys(backend: Backend): Promise<void> {
  const before = subDays(backend.now(), keyLifetimeDays);
  await backend.database.connect((connection) => deleteIdempotencyKeysBefore(connection, before));
}
