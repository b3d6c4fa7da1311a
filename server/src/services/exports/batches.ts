/** A batch is the claims that finance pays together. A claim is in at most one, for ever. */
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import {
  type BatchRow,
  type ClaimPayment,
  assignWaiting,
  countWaiting,
  isUnpaid,
  lockBatches,
  saveBatch,
  selectBatch,
  selectBatchedWithLateNotice,
  selectClaimPayments,
  selectLastBatch,
  selectWaitingWithLateNotice,
} from '../../storage/exports/batches';
import type { Scope } from '../../storage/database';
import { type PayableClaim, type RestoreRow, selectRestore } from '../../storage/exports/restores';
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
  /** Who chose them, if a colleague could do so instead. */
  chooserId?: string;
  /** What its maker was shown. */
  expected?: Pick<BatchRow, 'count' | 'total'>;
}

/** A waiting claim that joins a batch only when it is chosen, since its approvers lacked a warning. */
export interface LeftOut {
  id: string;
  number: string;
  reason: 'alreadyPaid' | 'lateNotice';
}

export interface BatchOutcome {
  /** Null when no claim was there to take. */
  batch: BatchRow | null;
  hold: Hold | null;
  leftOut: LeftOut[];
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

async function chosenClaims(scope: Scope, ids: readonly string[]): Promise<ClaimPayment[]> {
  const claims = await selectClaimPayments(scope, { ids });
  if (claims.length < new Set(ids).size) throw notFound();
  return claims;
}

function refuseUnlessWaiting(claims: readonly ClaimPayment[], heldThrough: number): void {
  const reasons = claims.flatMap(({ serial, approved, voidedAt, batch }) => {
    const number = requestNumber('expense', serial);
    if (batch !== null) return `${number} is already in batch ${batch}.`;
    if (voidedAt) return `${number} is marked not to be paid.`;
    return approved ? [] : `${number} is not approved.`;
  });
  if (reasons.length > 0) throw new Refusal('alreadyProcessed', `${reasons.join(' ')} No batch was made.`);
  const held = claims.flatMap(({ serial }) =>
    serial <= heldThrough ? requestNumber('expense', serial) : [],
  );
  if (held.length === 0) return;
  throw new Refusal(
    'heldAfterRestore',
    `${held.join(', ')} may have been paid before the store was restored, and ${held.length > 1 ? 'are' : 'is'} held until export claims --already-paid or --none-paid. No batch was made.`,
  );
}

/** An approver who saw the notice has decided on it. One who approved before it was known has not. */
async function paidBeforeUnnoticed(scope: Scope): Promise<PayableClaim[]> {
  const claims = await claimsPaidBefore(scope);
  return claims.filter(({ notices }) => !notices.some(({ kind }) => kind === 'alreadyPaid'));
}

export async function claimsLeftOut(scope: Scope): Promise<LeftOut[]> {
  const found = [
    ...(await selectWaitingWithLateNotice(scope)).map((claim) => ({
      ...claim,
      reason: 'lateNotice' as const,
    })),
    ...(await paidBeforeUnnoticed(scope)).map((claim) => ({ ...claim, reason: 'alreadyPaid' as const })),
  ];
  const once = new Map(
    found.map(({ id, serial, reason }) => [id, { id, number: requestNumber('expense', serial), reason }]),
  );
  return [...once.values()];
}

/** The numbers of an unpaid batch's claims with a notice that no approver saw. */
export async function lateNoticesIn(
  scope: Scope,
  batches: readonly BatchRow[],
  readerId?: string,
): Promise<(batch: BatchRow) => string[]> {
  const unpaid = batches.filter(isUnpaid).map(({ number }) => number);
  const claims = unpaid.length > 0 ? await selectBatchedWithLateNotice(scope, unpaid, readerId) : [];
  return ({ number }) =>
    claims.flatMap(({ batch, serial }) => (batch === number ? requestNumber('expense', serial) : []));
}

/** Choosing a claim that was left out decides on its warning, and nobody decides on their own request. */
async function refuseIfLeftOut(scope: Scope, ownClaims: readonly ClaimPayment[]): Promise<void> {
  if (ownClaims.length === 0) return;
  const ownIds = new Set(ownClaims.map(({ id }) => id));
  const numbers = (await claimsLeftOut(scope)).flatMap(({ id, number }) => (ownIds.has(id) ? number : []));
  if (numbers.length > 0)
    throw new Refusal(
      'ownClaim',
      `A colleague must choose your own ${numbers.join(', ')}. No batch was made.`,
    );
}

export async function holdOf(scope: Scope, restore: RestoreRow | undefined): Promise<Hold | null> {
  if (!restore?.heldThroughSerial) return null;
  return {
    claims: await countWaiting(scope, restore.heldThroughSerial),
    backupTakenAt: restore.backupTakenAt.toISOString(),
    firstLostBatch: restore.firstLostBatch,
  };
}

/** One transaction, so that a batch has all of its claims or does not exist. */
export function makeBatch(
  backend: Backend,
  owner: Owner,
  { origin, claimIds, chooserId, expected }: BatchRequest,
): Promise<BatchOutcome> {
  return writing(backend, owner, async (scope) => {
    await lockBatches(scope);
    const restore = await selectRestore(scope);
    const heldThrough = restore?.heldThroughSerial ?? 0;
    const chosen = claimIds ? await chosenClaims(scope, claimIds) : [];
    refuseUnlessWaiting(chosen, heldThrough);
    await refuseIfLeftOut(
      scope,
      chosen.filter(({ employeeId }) => employeeId === chooserId),
    );

    const number = await nextBatchNumber(scope);
    const taken = await assignWaiting(scope, number, {
      afterSerial: heldThrough,
      only: claimIds,
      except: claimIds ? [] : (await paidBeforeUnnoticed(scope)).map(({ id }) => id),
    });
    const batch = taken > 0 ? await saveBatch(scope, { number, origin, madeAt: backend.now() }) : null;
    if (batch && expected && (batch.count !== expected.count || batch.total !== expected.total))
      throw new Refusal('alreadyProcessed', 'The waiting claims have changed. No batch was made.');
    return {
      batch,
      hold: await holdOf(scope, restore),
      leftOut: claimIds ? [] : await claimsLeftOut(scope),
    };
  });
}
