import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Scope } from '../../storage/database';
import { type Found, selectRequest } from '../../storage/requests/lookup';
import { confirmActor } from '../accounts/recent-sessions';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';
import type { Context, RequestAddress } from './context';
import { view } from './view';

export async function findRequest(
  backend: Backend,
  scope: Scope,
  actor: Actor,
  { type, id, idempotencyKey }: RequestAddress & { idempotencyKey?: string },
  select = selectRequest,
): Promise<Omit<Found, 'revision'> & { context: Context }> {
  const { revision, stored, earlierCall } = await select(scope, {
    id,
    type,
    readerId: actor.id,
    isFinance: (await backend.directories.at(scope, actor.revision)).isFinance(actor.id),
    tokenHash: actor.unconfirmed ?? null,
    idempotencyKey: idempotencyKey ?? null,
  });
  const directory = await backend.directories.at(scope, confirmActor(actor, revision));
  return { context: { scope, actor, directory, now: backend.now() }, stored, earlierCall };
}

export function readRequest(backend: Backend, actor: Actor, address: RequestAddress): Promise<AnyRequest> {
  return reading(backend, actor, async (scope) => {
    const { context, stored } = await findRequest(backend, scope, actor, address);
    if (!stored) throw notFound();
    return view(context, stored);
  });
}
