import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Scope } from '../../storage/database';
import { type Dossier, selectForReader } from '../../storage/requests/records';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';
import { view } from './view';

export interface RequestAddress {
  type: RequestType;
  id: string;
}

export async function findDossier(
  scope: Scope,
  readerId: string,
  { type, id }: RequestAddress,
): Promise<Dossier | undefined> {
  const [dossier] = await selectForReader(scope, { id, readerId });
  return dossier?.request.type === type ? dossier : undefined;
}

export function readRequest(backend: Backend, actor: Actor, address: RequestAddress): Promise<AnyRequest> {
  return reading(backend, actor, async (scope) => {
    const dossier = await findDossier(scope, actor.id, address);
    if (!dossier) throw notFound();
    const directory = await backend.directories.at(scope, dossier.revision);
    return view({ scope, actor, directory, now: backend.now() }, dossier);
  });
}
