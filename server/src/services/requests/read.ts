import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Scope } from '../../storage/database';
import { type LookupRow, type StoredRequest, selectRequest } from '../../storage/requests/records';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';
import type { Context, RequestAddress } from './context';
import { view } from './view';

interface Found extends Pick<LookupRow, 'earlierCall'> {
  context: Context;
  /** Absent when the caller can read no such request. */
  stored?: StoredRequest;
}

export async function findRequest(
  backend: Backend,
  scope: Scope,
  actor: Actor,
  { type, id, idempotencyKey }: RequestAddress & { idempotencyKey?: string },
): Promise<Found> {
  const [row] = await selectRequest(scope, {
    id,
    type,
    readerId: actor.id,
    isFinance: (await backend.directories.at(scope, actor.revision)).isFinance(actor.id),
    idempotencyKey: idempotencyKey ?? null,
  });
  if (!row) throw notFound();
  const { revision, request, earlierCall, ...related } = row;
  const directory = await backend.directories.at(scope, revision);
  return {
    context: { scope, actor, directory, now: backend.now() },
    stored: request ? { request, ...related } : undefined,
    earlierCall,
  };
}

export function readRequest(backend: Backend, actor: Actor, address: RequestAddress): Promise<AnyRequest> {
  return reading(backend, actor, async (scope) => {
    const { context, stored } = await findRequest(backend, scope, actor, address);
    if (!stored) throw notFound();
    return view(context, stored);
  });
}
