/** What `export claims` needs besides a batch: which one to write, and a record that it was written. */
import {
  type BatchRow,
  selectClaimPayments,
  selectLastBatch,
  selectUnwrittenBatch,
  updateUnwrittenBatch,
} from '../../storage/exports/batches';
import type { Scope } from '../../storage/database';
import { selectOrganisations } from '../../storage/directory';
import { type Backend, reading, writing } from '../backend';
import { chooseOrganisation } from '../choose-organisation';
import { Refusal } from '../refusal';
import { type BatchOutcome, type Owner, findBatch, lateNoticesIn, makeBatch } from './batches';
import { claimSerialOf } from './claim-numbers';

/** As typed. */
export interface ExportChoice {
  /** An earlier batch to write again. */
  batch?: string;
  /** The numbers of the claims to make the batch of. */
  claims?: string[];
}

export interface ExportPlan extends Omit<BatchOutcome, 'batch'> {
  /** `unwritten` is one that an earlier run made, and `chosen` one that was asked for by its number. */
  batch: (Pick<BatchRow, 'number' | 'stagedFile'> & { state: 'new' | 'unwritten' | 'chosen' }) | null;
  lastBatch: number;
  /** The claims of an earlier, unpaid batch that got a notice which no approver saw. */
  lateNotices: string[];
}

export interface WriteRecord {
  batch: number;
  /** The whole file, about to be renamed. Without it, the batch has been written. */
  stagedFile?: string;
}

export async function organisationOf(backend: Backend, code: string | undefined): Promise<Owner> {
  const organisation = chooseOrganisation(await backend.database.connect(selectOrganisations), code);
  if (typeof organisation === 'string') throw new Refusal('notFound', organisation);
  return { orgId: organisation.id };
}

function chosenBatch(scope: Scope, typed: string): Promise<BatchRow> {
  if (!/^\d{1,9}$/.test(typed))
    throw new Refusal('invalid', '--batch must be the number of an earlier batch.');
  return findBatch(scope, Number(typed));
}

async function claimIdsOf(scope: Scope, typed: readonly string[]): Promise<string[]> {
  const numbers = typed.flatMap((list) => list.split(/[\s,;，、]+/)).filter(Boolean);
  const claims = await selectClaimPayments(scope, {
    serials: numbers.flatMap((number) => claimSerialOf(number) ?? []),
  });
  const found = new Set<number | undefined>(claims.map(({ serial }) => serial));
  const unknown = numbers.filter((number) => !found.has(claimSerialOf(number)));
  if (unknown.length > 0)
    throw new Refusal('notFound', `There is no claim ${unknown.join(', ')}. No batch was made.`);
  if (claims.length === 0) throw new Refusal('invalid', '--claims needs the numbers of claims.');
  return claims.map(({ id }) => id);
}

/** A batch that was made and never written comes before any new one. The caller holds the export lock. */
export async function planExport(backend: Backend, owner: Owner, choice: ExportChoice): Promise<ExportPlan> {
  const { batch: typed, claims } = choice;
  const lastBatch = await reading(backend, owner, selectLastBatch);
  const earlier = await reading(backend, owner, (scope) =>
    typed === undefined ? selectUnwrittenBatch(scope) : chosenBatch(scope, typed),
  );
  if (earlier) {
    const { number, stagedFile } = earlier;
    const state = typed === undefined ? 'unwritten' : 'chosen';
    const lateNotices = (await reading(backend, owner, (scope) => lateNoticesIn(scope, [earlier])))(earlier);
    return { batch: { number, stagedFile, state }, lastBatch, lateNotices, hold: null, leftOut: [] };
  }
  const claimIds = claims && (await reading(backend, owner, (scope) => claimIdsOf(scope, claims)));
  const { batch, ...rest } = await makeBatch(backend, owner, { origin: 'command', claimIds });
  return {
    batch: batch && { number: batch.number, stagedFile: null, state: 'new' },
    lastBatch,
    lateNotices: [],
    ...rest,
  };
}

export function recordWrite(
  backend: Backend,
  owner: Owner,
  { batch, stagedFile }: WriteRecord,
): Promise<void> {
  const change = stagedFile ? { stagedFile } : { stagedFile: null, writtenAt: backend.now() };
  return writing(backend, owner, (scope) => updateUnwrittenBatch(scope, batch, change));
}
