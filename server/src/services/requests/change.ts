/** The frame around every change to a request: the lock, the idempotency key and the one transaction. */
import { hash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import type { Scope } from '../../storage/database';
import { applicantLockOf } from '../../storage/locks';
import { selectLikelyDraft, selectRequest } from '../../storage/requests/lookup';
import type { StoredRequest } from '../../storage/requests/records';
import {
  type KeyedCall,
  deleteIdempotencyKeysBefore,
  insertIdempotencyKey,
} from '../../storage/requests/idempotency-keys';
import { tableOfTakenKey } from '../../storage/statement';
import { type Actor, type Backend, writing } from '../backend';
import { Refusal } from '../refusal';
import type { Context, RequestAddress } from './context';
import { findRequest } from './read';

const keyLifetimeDays = 30;

export interface ChangeCommand extends RequestAddress {
  idempotencyKey?: string;
}

export function alreadyProcessed(): Refusal {
  return new Refusal('alreadyProcessed', 'This request was already processed');
}

function keyReused(): Refusal {
  return new Refusal('invalid', 'This idempotency key was used for a different call', {
    errors: [{ path: 'Idempotency-Key', code: 'repeated' }],
  });
}

export interface Change<Answer> {
  /** So that an idempotency key cannot stand for another call with the same body. */
  name?: string;
  /** Most such calls are about the caller's own draft, which is quicker to read. */
  expectsDraft?: boolean;
  /** Comes before the request is read. */
  alsoLock?: (scope: Scope) => Promise<void>;
  /**
   * Gets no request when the caller can read none. If it has the answer before its last write, it can save a statement
   * by storing `callWith(answer)` in that write.
   */
  work: (
    context: Context,
    stored: StoredRequest | undefined,
    callWith: (answer: Answer) => KeyedCall,
  ) => Promise<Answer>;
}

export async function changeRequest<Answer>(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand,
  { name, expectsDraft, alsoLock, work }: Change<Answer>,
): Promise<Answer> {
  const { idempotencyKey: key = null, ...content } = command;
  const named = name ? { ...content, action: name } : content;
  const fingerprint = key === null ? '' : hash('sha256', JSON.stringify(named), 'base64');
  const change = async (scope: Scope): Promise<Answer> => {
    await alsoLock?.(scope);
    const select = expectsDraft ? selectLikelyDraft : selectRequest;
    const { context, stored, earlierCall } = await findRequest(backend, scope, actor, command, select);
    if (earlierCall && earlierCall.fingerprint !== fingerprint) throw keyReused();
    if (earlierCall) return earlierCall.answer as Answer;

    let isKeyDue = key !== null;
    const callWith = (answer: Answer): KeyedCall => {
      isKeyDue = false;
      return {
        employeeId: actor.id,
        key,
        fingerprint,
        answer: key === null ? null : answer,
        at: context.now,
      };
    };
    const answer = await work(context, stored, callWith);
    if (isKeyDue) await insertIdempotencyKey(scope, callWith(answer));
    return answer;
  };
  return writing(backend, actor, change, applicantLockOf(command.id, actor)).catch((error: Error) => {
    // A call about another applicant's request may have taken the key meanwhile, under another lock.
    throw tableOfTakenKey(error) === 'idempotency_keys' ? keyReused() : error;
  });
}

/** After this a repeated call meets the version check, so it still changes nothing. */
export async function pruneIdempotencyKeys(backend: Backend): Promise<void> {
  const before = subDays(backend.now(), keyLifetimeDays);
  await backend.database.connect((connection) => deleteIdempotencyKeysBefore(connection, before));
}
