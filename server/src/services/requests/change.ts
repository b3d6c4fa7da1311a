/** The frame around every change to a request: the lock, the idempotency key and the one transaction. */
import { hash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import type { Scope } from '../../storage/database';
import type { Dossier } from '../../storage/requests/records';
import { deleteRepliesBefore, insertReply, selectReply } from '../../storage/requests/replies';
import { isKeyTaken } from '../../storage/statement';
import { type Actor, type Backend, writing } from '../backend';
import { Refusal, notFound } from '../refusal';
import type { Call } from './examine';
import { type RequestAddress, findDossier } from './read';

const replyDays = 30;

export interface ChangeOrder extends RequestAddress {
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

/** `lock` answers a row when it took the applicant's lock. `work` gets no dossier when the caller can read none. */
export async function change<Answer>(
  backend: Backend,
  actor: Actor,
  order: ChangeOrder,
  lock: (scope: Scope) => Promise<unknown[]>,
  work: (call: Call, dossier: Dossier | undefined) => Promise<Answer>,
): Promise<Answer> {
  const { idempotencyKey: key, ...content } = order;
  const fingerprint = key === undefined ? '' : hash('sha256', JSON.stringify(content), 'base64');
  return writing(backend, actor, async (scope) => {
    if ((await lock(scope)).length === 0) throw notFound();
    const [reply] = key === undefined ? [] : await selectReply(scope, { employeeId: actor.id, key });
    if (reply && reply.fingerprint !== fingerprint) throw keyReused();
    if (reply) return reply.answer as Answer;

    const dossier = await findDossier(scope, actor.id, order);
    const now = backend.now();
    const directory = await backend.directories.at(scope, dossier?.revision ?? actor.revision);
    const answer = await work({ scope, actor, directory, now }, dossier);
    if (key !== undefined) {
      const keeping = insertReply(scope, { employeeId: actor.id, key, fingerprint, answer, at: now });
      await refusingTakenKey(keeping, keyReused);
    }
    return answer;
  });
}

/** After this a repeated call meets the version check, so it still changes nothing. */
export async function pruneReplies(backend: Backend): Promise<void> {
  const before = subDays(backend.now(), replyDays);
  await backend.database.connect((connection) => deleteRepliesBefore(connection, { before }));
}
