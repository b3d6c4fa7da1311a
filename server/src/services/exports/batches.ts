/** A batch is the claims that finance pays together. A claim is in at most one, for ever. */
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import {
  type BatchRow,
  assignWaiting,
  countWaiting,
  lockBatches,
  saveBatch,
  selectBatch,
  selectClaimPayments,
  selectLastBatch,
} from '../../storage/exports/batches';
import type { Scope } from '../../storage/database';
import { selectRestore } from '../../storage/exports/restores';
import { type Backend, writing } from '../backend';
import { Refusal, notFound } from '../refusal';
import { claimsPaidBefore } from './already-paid';

export interface Owner {
  orgId: string;
}

/** After a restore, until the operator has said what was paid since the backup. */
export interface Hold {
  /** How many approved claims it keeps out of batches. */
  claims: number;
  backupTakenAt: string;
  firstLostBatch: number;
}

export interface BatchRequest {
  origin: 'command' | 'app';
  /** These claims alone, in place of all that are waiting. */
  claimIds?: readonly string[];
}

export interface BatchOutcome {
  /** Null when no claim was there to take. */
  batch: BatchRow | null;
  hold: Hold | null;
  /** The numbers of claims that join a batch only when chosen. */
  leftOut: string[];
}

export async function nextBatchNumber(scope: Scope): Promise<number> {
  return Math.max((await selectLastBatch(scope)) + 1, (await selectRestore(scope))?.nextBatch ?? 1);
}

/** A batch whose file can be written. */
export async function findBatch(scope: Scope, number: number): Promise<BatchRow> {
  const batch = await selectBatch(scope, number);
  if (batch?.origin === 'recovered') {
    throw new Refusal(
      'notFound',
      `Batch ${number} was made after the backup that this store was restored from, so only its own file has all of it.`,
    );
  }
  if (batch) return batch;
  const last = await selectLastBatch(scope);
  throw new Refusal(
    'notFound',
    `There is no batch ${number}. ${last ? `The last is ${last}.` : 'None has been made.'}`,
  );
}

async function refuseUnlessWaiting(scope: Scope, ids: readonly string[], heldThrough: number): Promise<void> {
  const claims = await selectClaimPayments(scope, { ids });
  if (claims.length < new Set(ids).size) throw notFound();
  const reasons = claims.flatMap(({ serial, approved, batch }) => {
    const number = requestNumber('expense', serial);
    if (batch !== null) return `${number} is already in batch ${batch}.`;
    if (!approved) return `${number} is not approved.`;
    return serial <= heldThrough
      ? `${number} may have been paid before the store was restored, and is held until export claims --already-paid or --none-paid.`
      : [];
  });
  if (reasons.length > 0) throw new Refusal('alreadyProcessed', `${reasons.join(' ')} No batch was made.`);
}

/** One transaction, so that a batch has all of its claims or does not exist. */
export function makeBatch(
  backend: Backend,
  owner: Owner,
  { origin, claimIds }: BatchRequest,
): Promise<BatchOutcome> {
  return writing(backend, owner, async (scope) => {
    await lockBatches(scope);
    const restore = await selectRestore(scope);
    const heldThrough = restore?.heldThroughSerial ?? 0;
    if (claimIds) await refuseUnlessWaiting(scope, claimIds, heldThrough);

    // An approver who saw the notice has decided on it. One who approved before it was known has not.
    const unnoticed = claimIds
      ? []
      : (await claimsPaidBefore(scope)).filter(
          ({ notices }) => !notices.some(({ kind }) => kind === 'alreadyPaid'),
        );
    const number = await nextBatchNumber(scope);
    const taken = await assignWaiting(scope, number, {
      afterSerial: heldThrough,
      only: claimIds,
      except: unnoticed.map(({ id }) => id),
    });
    return {
      batch: taken > 0 ? await saveBatch(scope, { number, origin, madeAt: backend.now() }) : null,
      hold:
        restore && heldThrough > 0
          ? {
              claims: await countWaiting(scope, heldThrough),
              backupTakenAt: restore.backupTakenAt.toISOString(),
              firstLostBatch: restore.firstLostBatch,
            }
          : null,
      leftOut: unnoticed.map(({ serial }) => requestNumber('expense', serial)),
    };
  });
}
