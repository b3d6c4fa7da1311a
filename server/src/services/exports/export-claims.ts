import { setImmediate as pause } from 'node:timers/promises';
import {
  type ExportedClaim,
  type Page,
  addBatchPage,
  lockExports,
  selectBatchPage,
  selectLastBatch,
} from '../../storage/exports';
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

type Owner = { orgId: string };

interface Claims {
  batch: number;
  claims: ExportedClaim[];
}

/** Each transaction and each page is this small, so that an embedded server answers its users in between. */
const claimsAtOnce = 500;

function pageAfter({ batch, claims }: Claims): Page {
  return { batch, afterSerial: claims.at(-1)?.serial ?? 0, limit: claimsAtOnce };
}

/** A new batch grows as it is read. Should that stop halfway, the claims that it did not reach wait for the next. */
async function fillBatch(backend: Backend, owner: Owner, at: Date, previous?: Claims): Promise<Claims> {
  const { batch, adding } = await writing(backend, owner, async (scope) => {
    const locking = lockExports(scope);
    scope.commitWith(locking);
    const lastBatch = (): Promise<number> => locking.then(() => selectLastBatch(scope));
    const page = pageAfter(previous ?? { batch: (await lastBatch()) + 1, claims: [] });
    // The commit travels with it, so that the database waits for its disk while this process is busy.
    const adding = addBatchPage(scope, page, at);
    scope.commitWith(adding);
    return { batch: page.batch, adding };
  });
  return { batch, claims: await adding };
}

function readBatch(backend: Backend, owner: Owner, previous: Claims): Promise<Claims> {
  return reading(backend, owner, async (scope) => ({
    batch: previous.batch,
    claims: await selectBatchPage(scope, pageAfter(previous)),
  }));
}

async function refuseUnknownBatch(backend: Backend, owner: Owner, batch: number): Promise<void> {
  const last = await reading(backend, owner, selectLastBatch);
  if (batch < 1 || batch > last)
    throw new Refusal(
      'notFound',
      `There is no batch ${batch}. ${last ? `The last is ${last}.` : 'None has been made.'}`,
    );
}

/** Sends a batch's lines in claim order, or nothing at all when no approved claim is waiting for one. */
export async function exportClaims(
  backend: Backend,
  { org, batch }: ExportRequest,
  send: (page: ExportPage) => Promise<void>,
): Promise<void> {
  const organisation = chooseOrganisation(await backend.database.connect(selectOrganisations), org);
  if (typeof organisation === 'string') throw new Refusal('notFound', organisation);
  const owner = { orgId: organisation.id };
  if (batch !== undefined) await refuseUnknownBatch(backend, owner, batch);
  const at = backend.now();
  const next = (previous?: Claims): Promise<Claims> =>
    batch === undefined
      ? fillBatch(backend, owner, at, previous)
      : readBatch(backend, owner, previous ?? { batch, claims: [] });

  async function sendLines({ batch, claims }: Claims): Promise<void> {
    const revision = claims[0]?.revision ?? 0;
    const directory = await reading(backend, owner, (scope) => backend.directories.at(scope, revision));
    // Lets the statements for the next page leave, so that the database works on it while this one is written.
    await pause();
    await send({ lines: claims.flatMap((claim) => linesOf(claim, batch, directory)) });
  }

  let page = await next();
  if (page.claims.length > 0) await send({ batch: page.batch });
  while (page.claims.length > 0) {
    const both = [next(page), sendLines(page)] as const;
    // The batch must have stopped growing before a failure is told.
    await Promise.allSettled(both);
    [page] = await Promise.all(both);
  }
}
