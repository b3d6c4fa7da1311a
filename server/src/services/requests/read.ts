import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Scope } from '../../storage/database';
import { type StoredRequest, selectRequest } from '../../storage/requests/records';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';
import type { RequestAddress } from './context';
import { view } from './view';

export async function findRequest(
  scope: Scope,
  readerId: string,
  { type, id }: RequestAddress,
): Promise<StoredRequest | undefined> {
  const [stored] = await selectRequest(scope, { id, readerId });
  return stored?.request.type === type ? stored : undefined;
}

export function readRequest(backend: Backend, actor: Actor, address: RequestAddress): Promise<AnyRequest> {
  return reading(backend, actor, async (scope) => {
    const stored = await findRequest(scope, actor.id, address);
    if (!stored) throw notFound();
    const directory = await backend.directories.at(scope, stored.revision);
    return view({ scope, actor, directory, now: backend.now() }, stored);
  });
}
