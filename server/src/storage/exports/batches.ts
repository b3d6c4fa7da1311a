import { type SQL, and, count, eq, gt, inArray, isNull, lte, max, not, sql } from 'drizzle-orm';
import { approvedTotalOfRequest } from '../approving/reductions';
import type { Scope } from '../database';
import { type BatchOrigin, batches, payables } from '../schema/batches';
import { requests } from '../schema/requests';
import { hasLateNotice } from './late-notices';
import { receiptsAsBatched } from './receipts';

export type BatchRow = typeof batches.$inferSelect;

/** When a request's batch was made. For a query on `requests`. */
export const exportedAt = sql`(
  select made_at from payables join batches on (batches.org_id, number) = (payables.org_id, batch)
  where claim_id = requests.id)`.mapWith(batches.madeAt) as SQL<Date | null>;

/** The batches that this store made itself. Of the others, nobody will say when they were paid. */
export const trackedOrigins: readonly BatchOrigin[] = ['command', 'app'];

export function isUnpaid({ origin, paidOn }: BatchRow): boolean {
  return !paidOn && trackedOrigins.includes(origin);
}

export type RequestBatch = Pick<BatchRow, 'number' | 'origin' | 'paidOn'> & { madeAt: string };

/** For a query on `requests`. */
export const batchOfRequest = sql<RequestBatch | null>`case
  when requests.type = 'expense' and requests.status = 'approved' then (
  select json_build_object('number', number, 'origin', origin, 'madeAt', made_at, 'paidOn', paid_on)
  from payables join batches on (batches.org_id, number) = (payables.org_id, batch)
  where claim_id = requests.id) end`;

/** One parameter, however many ids there are. */
export function anyOf(ids: readonly string[]): SQL {
  return sql`any(${sql.param(ids)}::uuid[])`;
}

export function isWaiting({ orgId }: Scope): SQL | undefined {
  return and(eq(payables.orgId, orgId), isNull(payables.batch));
}

function isBatch({ orgId }: Scope, number: number): SQL | undefined {
  return and(eq(batches.orgId, orgId), eq(batches.number, number));
}

/** Held until the transaction ends, by whatever changes which claims are in which batch. */
export async function lockBatches({ orm, orgId }: Scope): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(hashtext('exports'), hashtext(${orgId}))`);
}

/** Zero before the first. */
export async function selectLastBatch({ orm, orgId }: Scope): Promise<number> {
  const [last] = await orm
    .select({ number: max(batches.number) })
    .from(batches)
    .where(eq(batches.orgId, orgId));
  return last?.number ?? 0;
}

export async function selectBatch(scope: Scope, number: number): Promise<BatchRow | undefined> {
  const [batch] = await scope.orm.select().from(batches).where(isBatch(scope, number));
  return batch;
}

/** The one that the command made and has not written. It makes no other meanwhile. */
export async function selectUnwrittenBatch({ orm, orgId }: Scope): Promise<BatchRow | undefined> {
  const [batch] = await orm
    .select()
    .from(batches)
    .where(and(eq(batches.orgId, orgId), eq(batches.origin, 'command'), isNull(batches.writtenAt)))
    .orderBy(batches.number);
  return batch;
}

export async function updateUnwrittenBatch(
  scope: Scope,
  number: number,
  change: Partial<Pick<BatchRow, 'writtenAt' | 'stagedFile'>>,
): Promise<void> {
  await scope.orm
    .update(batches)
    .set(change)
    .where(and(isBatch(scope, number), isNull(batches.writtenAt)));
}

/** Its claims wait again. */
export async function deleteBatch(scope: Scope, number: number): Promise<void> {
  const { orm, orgId } = scope;
  await orm
    .update(payables)
    .set({ batch: null, receipts: null })
    .where(and(eq(payables.orgId, orgId), eq(payables.batch, number)));
  await orm.delete(batches).where(isBatch(scope, number));
}

export async function countWaiting(scope: Scope, throughSerial: number): Promise<number> {
  const [waiting] = await scope.orm
    .select({ count: count() })
    .from(payables)
    .where(and(isWaiting(scope), lte(payables.serial, throughSerial)));
  return waiting?.count ?? 0;
}

export function selectWaitingWithLateNotice(scope: Scope): Promise<{ id: string; serial: number }[]> {
  return scope.orm
    .select({ id: payables.claimId, serial: payables.serial })
    .from(payables)
    .where(and(isWaiting(scope), hasLateNotice()))
    .orderBy(payables.serial);
}

export function selectBatchedWithLateNotice(
  { orm, orgId }: Scope,
  numbers: number[],
  readerId?: string,
): Promise<{ batch: number | null; serial: number }[]> {
  return orm
    .select({ batch: payables.batch, serial: payables.serial })
    .from(payables)
    .where(and(eq(payables.orgId, orgId), inArray(payables.batch, numbers), hasLateNotice(readerId)))
    .orderBy(payables.serial);
}

export interface ClaimChoice {
  afterSerial: number;
  only?: readonly string[];
  except: readonly string[];
}

/** Answers how many claims it took. */
export async function assignWaiting(
  scope: Scope,
  batch: number,
  { afterSerial, only, except }: ClaimChoice,
): Promise<number> {
  const { rowCount } = await scope.orm
    .update(payables)
    .set({ batch, receipts: receiptsAsBatched })
    .where(
      and(
        isWaiting(scope),
        gt(payables.serial, afterSerial),
        // Here, so that a notice which comes while the batch is being made still keeps its claim out.
        only ? sql`${payables.claimId} = ${anyOf(only)}` : not(hasLateNotice()),
        sql`not ${payables.claimId} = ${anyOf(except)}`,
      ),
    );
  return rowCount ?? 0;
}

/** Stores the batch with the count and total of the claims that name it. */
export async function saveBatch(
  scope: Scope,
  batch: { number: number; origin: BatchOrigin; madeAt: Date },
): Promise<BatchRow> {
  const { orm, orgId } = scope;
  // A subquery and not a join, so that no plan reads every request.
  const claimTotal = sql`(select ${approvedTotalOfRequest} from ${requests} where requests.id = claim_id)`;
  const [sums = { count: 0, total: 0 }] = await orm
    .select({ count: count(), total: sql`coalesce(sum(${claimTotal}), 0)`.mapWith(Number) })
    .from(payables)
    .where(and(eq(payables.orgId, orgId), eq(payables.batch, batch.number)));
  const row = { orgId, ...batch, ...sums, writtenAt: null, stagedFile: null, paidOn: null, reference: null };
  await orm
    .insert(batches)
    .values(row)
    .onConflictDoUpdate({ target: [batches.orgId, batches.number], set: sums });
  return row;
}

export interface ClaimPayment {
  id: string;
  serial: number;
  employeeId: string;
  approved: boolean;
  voidedAt: Date | null;
  batch: number | null;
}

/** The submitted claims among these. */
export function selectClaimPayments(
  { orm, orgId }: Scope,
  which: { ids: readonly string[] } | { serials: readonly number[] },
): Promise<ClaimPayment[]> {
  return orm
    .select({
      id: requests.id,
      serial: sql<number>`${requests.serial}`,
      employeeId: requests.employeeId,
      approved: sql<boolean>`${requests.status} = 'approved'`,
      voidedAt: requests.voidedAt,
      batch: payables.batch,
    })
    .from(requests)
    .leftJoin(payables, eq(payables.claimId, requests.id))
    .where(
      and(
        eq(requests.orgId, orgId),
        eq(requests.type, 'expense'),
        'ids' in which
          ? sql`${requests.id} = ${anyOf(which.ids)} and ${requests.serial} is not null`
          : sql`${requests.serial} = any(${sql.param(which.serials)}::integer[])`,
      ),
    );
}
