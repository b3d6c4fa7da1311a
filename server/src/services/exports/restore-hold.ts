/** A restored store does not know what was numbered, batched or paid after its backup was taken. */
import { groupBy, unique } from '@expense-approval/core/collections';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import {
  type ClaimPayment,
  deleteBatch,
  lockBatches,
  saveBatch,
  selectBatch,
  selectClaimPayments,
  selectUnwrittenBatch,
} from '../../storage/exports/batches';
import type { Connection, Scope } from '../../storage/database';
import { selectOrganisations } from '../../storage/directory';
import { lockImports, raiseRevision } from '../../storage/imports';
import {
  type PaidLine,
  type RestoreRow,
  assignPaid,
  insertPaidLines,
  saveRestore,
  selectBatchNumbers,
  selectLastSerial,
  selectOutsider,
  selectRestore,
  skipSerialsThrough,
} from '../../storage/exports/restores';
import { type Backend, writing } from '../backend';
import { Directory } from '../directory';
import { Refusal } from '../refusal';
import { claimsPaidBefore } from './already-paid';
import { type Owner, nextBatchNumber } from './batches';
import { claimSerialOf } from './claim-numbers';

/**
 * Numbers jump by more than can have been used since the backup. The jump grows with the clock, which is all that two
 * restores of one backup share, so the second also clears the numbers that the first gave out. It grows fastest in the
 * backup's first hour, when a move or a rehearsal may repeat a restore within seconds.
 */
const jumps = {
  request: { least: 10_000, perMinute: { firstHour: 600, later: 60 }, highest: 2 ** 31 - 1 },
  batch: { least: 100, perMinute: { firstHour: 180, later: 1 }, highest: 999_999_999 },
};

function jumpFrom(number: number, kind: keyof typeof jumps, minutes: number): number {
  const { least, perMinute, highest } = jumps[kind];
  const inFirstHour = Math.min(minutes, minutesInHour);
  const jump = least + perMinute.firstHour * inFirstHour + perMinute.later * (minutes - inFirstHour);
  // A clock that is decades wrong must leave numbers to use.
  return number + Math.floor(Math.min(jump, (highest - number) / 2));
}

/** Part of the restore's transaction. */
export async function holdAfterRestore(
  connection: Connection,
  backupTakenAt: Date,
  now: Date,
): Promise<void> {
  const minutes = Math.max(now.getTime() - backupTakenAt.getTime(), 0) / millisecondsInMinute;
  const lastSerial = await selectLastSerial(connection);
  await skipSerialsThrough(connection, jumpFrom(lastSerial, 'request', minutes));

  for (const { id: orgId } of await selectOrganisations(connection)) {
    const scope = { ...connection, orgId };
    const nextBatch = await nextBatchNumber(scope);
    // It may have been written and paid since, so its claims are held like any others.
    const unwritten = await selectUnwrittenBatch(scope);
    if (unwritten) await deleteBatch(scope, unwritten.number);
    const earlier = await selectRestore(scope);
    await saveRestore(scope, {
      // A hold that was never lifted reaches back to its own backup.
      ...(earlier?.heldThroughSerial
        ? earlier
        : { orgId, backupTakenAt, firstLostBatch: unwritten?.number ?? nextBatch }),
      nextBatch: jumpFrom(nextBatch, 'batch', minutes),
      heldThroughSerial: lastSerial,
    });
  }
}

export interface LostPayments {
  /** The rows of the exports written since the backup. None says that there were no more. */
  lines: PaidLine[];
}

interface Repeat<Earlier> {
  claim: string;
  batch: number;
  earlier: Earlier;
}

export interface HoldReport {
  /** How many claims will now never be batched. */
  marked: number;
  /** How many were in that batch already. */
  known: number;
  unmatched: PaidLine[];
  /** Claims of the files that the store has put into another batch. */
  paidTwice: Repeat<number>[];
  /** Claims batched since the restore that repeat a line of a lost one. */
  enteredAgain: Repeat<string>[];
  /** Batches that may have been written since the backup, and that no file had. While there are any, the hold stays. */
  missingBatches: number[];
  released: boolean;
}

/** A line's claim has its number and its employee: a number alone may have been given out twice by an older release. */
async function claimFinder(
  scope: Scope,
  lines: readonly PaidLine[],
): Promise<(line: PaidLine) => ClaimPayment | undefined> {
  const directory = await Directory.load(scope);
  const serials = unique(lines.flatMap(({ claimNumber }) => claimSerialOf(claimNumber) ?? []));
  const claims = await selectClaimPayments(scope, { serials });
  const byNumber = new Map(claims.map((claim) => [requestNumber('expense', claim.serial), claim]));
  return ({ claimNumber, employeeCode, employeeEmail }) => {
    const claim = byNumber.get(claimNumber);
    const employee = claim && directory.employee(claim.employeeId);
    return employee?.email === employeeEmail || employee?.code === employeeCode ? claim : undefined;
  };
}

async function recordPayments(
  scope: Scope,
  lines: readonly PaidLine[],
  madeAt: Date,
): Promise<Pick<HoldReport, 'marked' | 'known' | 'unmatched' | 'paidTwice'>> {
  const outsider = await selectOutsider(scope, unique(lines.map(({ employeeEmail }) => employeeEmail)));
  if (outsider)
    throw new Refusal('invalid', `${outsider} is in another organisation. Check --org. Nothing was changed.`);

  const claimOf = await claimFinder(scope, lines);
  const report = { marked: 0, known: 0, paidTwice: [] as Repeat<number>[] };
  for (const [number, rows] of groupBy(lines, ({ batch }) => batch)) {
    const claims = unique(rows.flatMap((row) => claimOf(row) ?? []));
    for (const { serial, batch } of claims) {
      if (batch === number) report.known++;
      else if (batch !== null)
        report.paidTwice.push({ claim: requestNumber('expense', serial), batch, earlier: number });
    }
    const unbatched = claims.filter(({ batch }) => batch === null);
    const sameNumber = await selectBatch(scope, number);
    // The store's own batch of that number must go on reading as it did.
    const isTaken = sameNumber !== undefined && sameNumber.origin !== 'recovered';
    if (isTaken && unbatched.length === 0) continue;
    const batch = isTaken ? await nextBatchNumber(scope) : number;
    await assignPaid(
      scope,
      batch,
      unbatched.map(({ id }) => id),
    );
    await saveBatch(scope, { number: batch, origin: 'recovered', madeAt });
    for (const claim of unbatched) claim.batch = batch;
    report.marked += unbatched.length;
  }
  // A claim that is not approved here can be withdrawn and entered again, so its lines are kept as well.
  await insertPaidLines(
    scope,
    lines.filter((line) => !claimOf(line)?.approved),
  );
  await raiseRevision(scope);
  const unmatched = new Map(
    lines.filter((line) => !claimOf(line)).map((line) => [`${line.claimNumber} ${line.line}`, line]),
  );
  await skipSerialsThrough(
    scope,
    [...unmatched.values()].reduce(
      (most, { claimNumber }) => Math.max(most, claimSerialOf(claimNumber) ?? 0),
      0,
    ),
  );
  return { ...report, unmatched: [...unmatched.values()] };
}

/** Only before the nearest place where a restore can have jumped to, since a gap there is no missing file. */
async function findMissingBatches(
  scope: Scope,
  { firstLostBatch, nextBatch }: RestoreRow,
  lines: readonly PaidLine[],
): Promise<number[]> {
  // Files from before the backup or after the restore say nothing about the time between.
  if (!lines.some(({ batch }) => batch >= firstLostBatch && batch < nextBatch)) return [firstLostBatch];
  const numbers = await selectBatchNumbers(scope, firstLostBatch, firstLostBatch + jumps.batch.least - 1);
  const expected = Array.from(
    { length: Math.max(firstLostBatch, ...numbers) - firstLostBatch },
    (_, index) => firstLostBatch + index,
  );
  return expected.filter((number) => !numbers.includes(number));
}

/** Marks the claims of these lines as paid, and lets the other held ones be batched. It may be repeated with more. */
export function releaseHold(backend: Backend, owner: Owner, { lines }: LostPayments): Promise<HoldReport> {
  return writing(backend, owner, async (scope) => {
    // Both raise the directory's revision.
    await lockImports(scope);
    await lockBatches(scope);
    const restore = await selectRestore(scope);
    const recorded = await recordPayments(scope, lines, backend.now());
    if (!restore) return { ...recorded, enteredAgain: [], missingBatches: [], released: false };

    const enteredAgain = (await claimsPaidBefore(scope, restore.nextBatch)).map(
      ({ serial, batch, paidIn }) => ({
        claim: requestNumber('expense', serial),
        batch: batch ?? 0,
        earlier: paidIn,
      }),
    );
    const isHeld = restore.heldThroughSerial !== null;
    const missingBatches = isHeld && lines.length > 0 ? await findMissingBatches(scope, restore, lines) : [];
    const released = isHeld && missingBatches.length === 0;
    if (released) await saveRestore(scope, { ...restore, heldThroughSerial: null });
    return { ...recorded, enteredAgain, missingBatches, released };
  });
}
