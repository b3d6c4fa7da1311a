/** The frame around every change to a request: the lock, the idempotency key and the one transaction. */
import { hash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import type { Scope } from '../../storage/database';
import type { Dossier } from '../../storage/requests/records';
import { deleteRepliesBefore, insertReply, selectReply } from '../../storage/requests/replies';
import { isKeyTaken } from '../../storage/statement';
import { type Actor, type Backend, type WritingScope, reading, writing } from '../backend';
import { Refusal, notFound } from '../refusal';
import type { Call } from './examine';
import { type RequestAddress, findDossier } from './read';

const replyDays = 30;

export interface ChangeOrder extends RequestAddress {
  idempotencyKey?: string;
}

export interface WritingCall extends Call {
  scope: WritingScope;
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

/** `lock` answers a row when it took the applicant's lock. `work` gets no dossier when the caller can read none. */
export async function change<Answer>(
  backend: Backend,
  actor: Actor,
  order: ChangeOrder,
  lock: (scope: Scope) => Promise<unknown[]>,
  work: (call: WritingCall, dossier: Dossier | undefined) => Promise<Answer>,
): Promise<Answer> {
  const { idempotencyKey: key, ...content } = order;
  const fingerprint = key === undefined ? '' : hash('sha256', JSON.stringify(content), 'base64');
  try {
    return await writing(backend, actor, async (scope) => {
      // Sent together, and run in this order: the dossier is what the lock's last holder left.
      const [locked, dossier] = await Promise.all([lock(scope), findDossier(scope, actor.id, order)]);
      if (locked.length === 0) throw notFound();
      const now = backend.now();
      const directory = await backend.directories.at(scope, dossier?.revision ?? actor.revision);
      const answer = await work({ scope, actor, directory, now }, dossier);
      if (key !== undefined) {
        const keeping = insertReply(scope, { employeeId: actor.id, key, fingerprint, answer, at: now });
        scope.commitWith(refusingTakenKey(keeping, keyReused));
      }
      return answer;
    });
  } catch (error) {
    // A repeated call is always refused, for its taken key if for nothing else. Only then is the key looked up.
    if (key === undefined || !(error instanceof Refusal)) throw error;
    const [reply] = await reading(backend, actor, (scope) =>
      selectReply(scope, { employeeId: actor.id, key }),
    );
    if (!reply) throw error;
    if (reply.fingerprint !== fingerprint) throw keyReused();
    return reply.answer as Answer;
  }
}

/** After this a repeated call meets the version check, so it still changes nothing. */
export async function pruneReplies(backend: Backend): Promise<void> {
  const before = subDays(backend.now(), replyDays);
  await backend.database.connect((connection) => deleteRepliesBefore(connection, { before }));
}
