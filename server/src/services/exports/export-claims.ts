import { setImmediate as pause } from 'node:timers/promises';
import { addToBatch, lockExports, selectBatchPage, selectLastBatch } from '../../storage/exports';
import { selectOrganisations } from '../../storage/imports';
import { type Backend, reading, writing } from '../backend';
import { chooseOrganisation } from '../choose-organisation';
import { Refusal } from '../refusal';
import { type ExportLine, linesOf } from './claim-lines';

/** The batch comes first, as soon as it exists, so that whatever fails later the caller knows its number. */
export type ExportPage = { batch: number } | { lines: ExportLine[] };

export interface ExportRequest {
  org?: string;
  /** An earlier batch to write again. */
  batch?: number;
}

type Send = (page: ExportPage) => Promise<void>;

/** Each transaction and each page is this small, so that an embedded server answers its users in between. */
const claimsAtOnce = 500;

/** Null when no claim is waiting. Should it stop halfway, the claims that it did not reach wait for the next. */
async function makeBatch(backend: Backend, owner: { orgId: string }, send: Send): Promise<number | null> {
  const at = backend.now();
  const fill = (known?: number): Promise<{ batch: number; added: number }> =>
    writing(backend, owner, async (scope) => {
      await lockExports(scope);
      const batch = known ?? (await selectLastBatch(scope)) + 1;
      return { batch, added: await addToBatch(scope, { batch, at, limit: claimsAtOnce }) };
    });

  const first = await fill();
  if (first.added === 0) return null;
  await send({ batch: first.batch });
  for (let { added } = first; added === claimsAtOnce; { added } = await fill(first.batch)) await pause();
  return first.batch;
}

async function findBatch(
  backend: Backend,
  owner: { orgId: string },
  batch: number,
  send: Send,
): Promise<number> {
  const last = await reading(backend, owner, selectLastBatch);
  if (batch < 1 || batch > last)
    throw new Refusal(
      'notFound',
      `There is no batch ${batch}. ${last ? `The last is ${last}.` : 'None has been made.'}`,
    );
  await send({ batch });
  return batch;
}

/** Sends a batch's lines in claim order, or nothing at all when no approved claim is waiting for one. */
export async function exportClaims(backend: Backend, request: ExportRequest, send: Send): Promise<void> {
  const organisation = chooseOrganisation(await backend.database.connect(selectOrganisations), request.org);
  if (typeof organisation === 'string') throw new Refusal('notFound', organisation);
  const owner = { orgId: organisation.id };
  const batch =
    request.batch === undefined
      ? await makeBatch(backend, owner, send)
      : await findBatch(backend, owner, request.batch, send);
  if (batch === null) return;

  const directory = await reading(backend, owner, async (scope) => {
    // Read again, so that the directory knows everyone who has a claim in the batch.
    const current = (await selectOrganisations(scope)).find(({ id }) => id === scope.orgId) ?? organisation;
    return backend.directories.at(scope, current.revision);
  });
  for (let afterSerial = 0; ; await pause()) {
    const claims = await reading(backend, owner, (scope) =>
      selectBatchPage(scope, { batch, afterSerial, limit: claimsAtOnce }),
    );
    const last = claims.at(-1);
    if (!last) return;
    await send({ lines: claims.flatMap((claim) => linesOf(claim, batch, directory)) });
    afterSerial = last.serial;
  }
}
