import { setImmediate as pause } from 'node:timers/promises';
import { selectOrganisations } from '../../storage/directory';
import {
  type ExportedClaim,
  addBatchPage,
  lockExports,
  selectBatchPage,
  selectLastBatch,
} from '../../storage/exports';
import { type Backend, reading, writing } from '../backend';
import { chooseOrganisation } from '../choose-organisation';
import { Refusal } from '../refusal';
import { type ExportLine, linesOf } from './claim-lines';

/**
 * In this order. The last batch goes before a new one is made, so that none is made for a caller who has gone.
 * The new one goes as soon as it exists, so that whatever fails later the caller knows its number.
 */
export type ExportPage = { lastBatch: number } | { batch: number } | { lines: ExportLine[] };

export interface ExportRequest {
  org?: string;
  /** An earlier batch to write again. */
  batch?: number;
}

type Send = (page: ExportPage) => Promise<void>;
type Owner = { orgId: string };

/** Each transaction and each page is this small, so that an embedded server answers its users in between. */
const claimsAtOnce = 500;

interface Batch {
  batch: number;
  /** Settles when the batch has stopped growing. */
  filled: Promise<void>;
  /** The page that is being added, until the batch is whole. */
  adding?: () => Promise<unknown> | undefined;
}

/** It fills at its own pace, so that neither a slow nor a failed reader leaves it short. */
async function startBatch(backend: Backend, owner: Owner): Promise<Batch | undefined> {
  const at = backend.now();
  const addPage = (afterSerial: number, known?: number): Promise<{ batch: number; last: number | null }> =>
    writing(backend, owner, async (scope) => {
      await lockExports(scope);
      const batch = known ?? (await selectLastBatch(scope)) + 1;
      return { batch, last: await addBatchPage(scope, { batch, afterSerial, limit: claimsAtOnce }, at) };
    });
  const { batch, last } = await addPage(0);
  let adding: ReturnType<typeof addPage> | undefined;
  async function fillAfter(serial: number | null): Promise<void> {
    adding = serial === null ? undefined : addPage(serial, batch);
    if (adding) await fillAfter((await adding).last);
  }
  return last === null ? undefined : { batch, filled: fillAfter(last), adding: () => adding };
}

function findBatch(batch: number, last: number): Batch {
  if (batch < 1 || batch > last)
    throw new Refusal(
      'notFound',
      `There is no batch ${batch}. ${last ? `The last is ${last}.` : 'None has been made.'}`,
    );
  return { batch, filled: Promise.resolve() };
}

async function sendBatch(
  backend: Backend,
  owner: Owner,
  { batch, adding }: Batch,
  send: Send,
): Promise<void> {
  async function pageAfter(afterSerial: number): Promise<ExportedClaim[]> {
    // Asked first, or the last page could be added between the read and the question.
    const underWay = adding?.();
    const claims = await reading(backend, owner, (scope) =>
      selectBatchPage(scope, { batch, afterSerial, limit: claimsAtOnce }),
    );
    return claims.length > 0 || !underWay ? claims : underWay.then(() => pageAfter(afterSerial));
  }

  async function sendLines(claims: ExportedClaim[]): Promise<void> {
    const revision = claims[0]?.revision ?? 0;
    const directory = await reading(backend, owner, (scope) => backend.directories.at(scope, revision));
    // Lets the statement for the next page leave, so that the database works on it while this one is written.
    await pause();
    await send({ lines: claims.flatMap((claim) => linesOf(claim, batch, directory)) });
  }

  await send({ batch });
  for (let claims = await pageAfter(0); claims.length > 0;) {
    [claims] = await Promise.all([pageAfter(claims.at(-1)?.serial ?? 0), sendLines(claims)]);
  }
}

/** Sends a batch's lines in claim order, or none when no approved claim is waiting for one. */
export async function exportClaims(
  backend: Backend,
  { org, batch }: ExportRequest,
  send: Send,
): Promise<void> {
  const organisation = chooseOrganisation(await backend.database.connect(selectOrganisations), org);
  if (typeof organisation === 'string') throw new Refusal('notFound', organisation);
  const owner = { orgId: organisation.id };
  const lastBatch = await reading(backend, owner, selectLastBatch);
  await send({ lastBatch });
  const chosen = batch === undefined ? await startBatch(backend, owner) : findBatch(batch, lastBatch);
  if (!chosen) return;
  const both = [chosen.filled, sendBatch(backend, owner, chosen, send)];
  // The batch must have stopped growing before a failure is told.
  await Promise.allSettled(both);
  await Promise.all(both);
}
