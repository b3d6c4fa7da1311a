/** Batches as finance has them in the app. The command makes and writes them through the same services. */
import type { Readable } from 'node:stream';
import { dayIn } from '@expense-approval/core/calendar';
import {
  type Batch,
  type BatchOrder,
  type BatchPage,
  type NewBatch,
  type Payment,
  batchNumberSchema,
} from '@expense-approval/core/contracts/finance';
import { limits } from '@expense-approval/core/limits';
import * as z from 'zod';
import type { Scope } from '../../storage/database';
import {
  type BatchRow,
  isUnpaid,
  lockBatches,
  selectBatch,
  trackedOrigins,
} from '../../storage/exports/batches';
import { type RestoreRow, selectRestore } from '../../storage/exports/restores';
import { savePayment, selectBatches } from '../../storage/finance/payments';
import { type Actor, type Backend, reading, writing } from '../backend';
import { readCursor, writeCursor } from '../cursor';
import { type BatchFile, batchStream } from '../exports/batch-file';
import { findBatch, lateNoticesIn, makeBatch } from '../exports/batches';
import { Refusal, invalid, notFound } from '../refusal';
import { readingAsFinance, requireFinance } from './access';

function batchOf(row: BatchRow, restore: RestoreRow | undefined, lateNotices: string[]): Batch {
  const { number, count, total, madeAt, origin, paidOn, reference } = row;
  const state = paidOn ? 'paid' : isUnpaid(row) ? 'unpaid' : 'exported';
  // Those made since the restore have higher numbers.
  const wasUnpaidInBackup = restore && state === 'unpaid' && number < restore.nextBatch;
  return {
    number,
    count,
    total,
    madeAt: madeAt.toISOString(),
    state,
    paidOn,
    reference,
    hasFile: origin !== 'recovered',
    mayBePaidSince: wasUnpaidInBackup ? restore.backupTakenAt.toISOString() : null,
    lateNotices,
  };
}

async function viewOf(scope: Scope, reader: Actor, row: BatchRow): Promise<Batch> {
  const lateNoticesOf = await lateNoticesIn(scope, [row], reader.id);
  return batchOf(row, await selectRestore(scope), lateNoticesOf(row));
}

async function existingBatch(scope: Scope, number: number): Promise<BatchRow> {
  const batch = await selectBatch(scope, number);
  if (!batch) throw notFound();
  return batch;
}

export function listBatches(backend: Backend, actor: Actor, cursor: string | undefined): Promise<BatchPage> {
  return readingAsFinance(backend, actor, async (scope) => {
    const [before] = readCursor(z.tuple([batchNumberSchema]), cursor) ?? [];
    const rows = await selectBatches(scope, before, limits.pageSize + 1);
    const restore = await selectRestore(scope);
    const lateNoticesOf = await lateNoticesIn(scope, rows, actor.id);
    const items = rows.slice(0, limits.pageSize).map((row) => batchOf(row, restore, lateNoticesOf(row)));
    const last = rows.length > items.length && items.at(-1);
    return { items, nextCursor: last ? writeCursor([last.number]) : null };
  });
}

export function readBatch(backend: Backend, actor: Actor, number: number): Promise<Batch> {
  return readingAsFinance(backend, actor, async (scope) =>
    viewOf(scope, actor, await existingBatch(scope, number)),
  );
}

export async function createBatch(backend: Backend, actor: Actor, order: BatchOrder = {}): Promise<NewBatch> {
  const { finance } = (await requireFinance(backend, actor)).approverPool(actor.id).byRole;
  const chooserId = finance.length > 1 ? actor.id : undefined;
  const { batch, hold, leftOut } = await makeBatch(backend, actor, { ...order, origin: 'app', chooserId });
  const numbers = leftOut.map(({ number }) => number);
  if (batch)
    return { ...(await reading(backend, actor, (scope) => viewOf(scope, actor, batch))), leftOut: numbers };
  if (hold?.claims)
    throw new Refusal(
      'heldAfterRestore',
      'The waiting claims may have been paid before the store was restored',
    );
  const advice = numbers.length > 0 ? `, but for those that must be chosen: ${numbers.join(', ')}` : '';
  throw new Refusal('nothingToPay', `No approved claim is waiting for a batch${advice}`);
}

export async function openBatchFile(backend: Backend, actor: Actor, file: BatchFile): Promise<Readable> {
  await readingAsFinance(backend, actor, (scope) => findBatch(scope, file.batch));
  return batchStream(backend, actor, { ...file, readerId: actor.id });
}

/** Marks a batch paid, or corrects its day and reference. Sending the same again changes nothing. */
export async function markBatchPaid(
  backend: Backend,
  actor: Actor,
  number: number,
  payment: Payment,
): Promise<Batch> {
  const { timeZone } = (await requireFinance(backend, actor)).organisation;
  const { paidOn } = payment;
  const reference = payment.reference || null;
  return writing(backend, actor, async (scope) => {
    await lockBatches(scope);
    const before = await existingBatch(scope, number);
    const at = backend.now();
    if (!trackedOrigins.includes(before.origin))
      throw new Refusal(
        'alreadyProcessed',
        `Batch ${number} counts as exported, and takes no day of payment`,
      );
    if (paidOn > dayIn(timeZone, at)) throw invalid([{ path: 'paidOn', code: 'inTheFuture' }]);

    // Once it is paid, the command must not offer it as one that it has still to write.
    const batch = { ...before, paidOn, reference, writtenAt: before.writtenAt ?? at };
    if (before.paidOn !== paidOn || before.reference !== reference)
      await savePayment(scope, {
        batch,
        action: before.paidOn ? 'correctPayment' : 'pay',
        actorId: actor.id,
        at,
      });
    return viewOf(scope, actor, batch);
  });
}
