import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Scope } from '../../storage/database';
import { selectActions } from '../../storage/requests/history';
import { selectForReader } from '../../storage/requests/records';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';
import { type Dossier, view } from './view';

export interface RequestAddress {
  type: RequestType;
  id: string;
}

export async function findDossier(
  scope: Scope,
  readerId: string,
  { type, id }: RequestAddress,
): Promise<Dossier | undefined> {
  const [[record], actions] = await Promise.all([
    selectForReader(scope, { id, readerId }),
    selectActions(scope, { requestId: id }),
  ]);
  if (record?.request.type !== type) return undefined;
  // Outside a transaction, an action may have landed between the two statements.
  return { ...record, actions: actions.filter(({ version }) => version <= record.request.version) };
}

export function readRequest(backend: Backend, actor: Actor, address: RequestAddress): Promise<AnyRequest> {
  return reading(backend, actor, async (scope) => {
    const dossier = await findDossier(scope, actor.id, address);
    if (!dossier) throw notFound();
    const directory = await backend.directories.at(scope, dossier.revision);
    return view({ scope, actor, directory, now: backend.now() }, dossier);
  });
}
