/** The approved claims that are in no batch. */
import { type SQL, and, count, eq, sql } from 'drizzle-orm';
import { approvedTotalOfRequest } from '../approving/reductions';
import type { Scope } from '../database';
import { anyOf, isWaiting } from '../exports/batches';
import { lastApprovedAt } from '../exports/late-notices';
import type { RequestRow } from '../requests/records';
import type { ActionRow } from '../requests/timeline';
import { payables } from '../schema/batches';
import { register } from '../schema/register';
import { actions, notifications, requests } from '../schema/requests';

export interface WaitingTotals {
  employeeId: string;
  count: number;
  total: string;
  /** Of those that are past `afterSerial` and not among `except`. */
  readyCount: number;
  readyTotal: string;
  firstSubmittedAt: Date;
}

export function selectWaitingTotals(
  scope: Scope,
  afterSerial: number,
  except: readonly string[],
): Promise<WaitingTotals[]> {
  const isReady = sql`${payables.serial} > ${afterSerial} and not ${payables.claimId} = ${anyOf(except)}`;
  const countOf = (condition: SQL): SQL<number> =>
    sql`${count()} filter (where ${register.isFirst} and ${condition})`.mapWith(Number);
  return scope.orm
    .select({
      employeeId: register.employeeId,
      count: countOf(sql`true`),
      total: sql<string>`sum(${register.total})`,
      readyCount: countOf(isReady),
      readyTotal: sql<string>`coalesce(sum(${register.total}) filter (where ${isReady}), 0)`,
      firstSubmittedAt: sql`min(${register.submittedAt})`.mapWith(register.submittedAt),
    })
    .from(payables)
    .innerJoin(register, eq(register.requestId, payables.claimId))
    .where(isWaiting(scope))
    .groupBy(register.employeeId);
}

export interface WaitingClaim {
  id: string;
  employeeId: string;
  serial: number;
  title: string;
  total: number;
  approvedAt: Date;
}

export function selectWaitingClaims(scope: Scope, employeeIds: readonly string[]): Promise<WaitingClaim[]> {
  return scope.orm
    .select({
      id: requests.id,
      employeeId: requests.employeeId,
      serial: payables.serial,
      title: sql<string>`${requests.headline} ->> 'title'`,
      total: sql`${approvedTotalOfRequest}`.mapWith(Number),
      approvedAt: sql`${lastApprovedAt}`.mapWith(actions.at),
    })
    .from(payables)
    .innerJoin(requests, eq(requests.id, payables.claimId))
    .where(and(isWaiting(scope), sql`${requests.employeeId} = ${anyOf(employeeIds)}`))
    .orderBy(payables.serial);
}

/** The caller holds the lock on batches, and knows that the claim is in none. */
export async function saveVoid(
  { orm, orgId }: Scope,
  { id, employeeId, version, voidedAt }: RequestRow,
  entry: ActionRow & { actorId: string },
): Promise<void> {
  await orm.delete(payables).where(and(eq(payables.orgId, orgId), eq(payables.claimId, id)));
  await orm
    .update(requests)
    .set({ version, voidedAt })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, id)));
  await orm.insert(actions).values(entry);
  const { actorId, round, comment, at } = entry;
  await orm
    .insert(notifications)
    .values({ employeeId, requestId: id, event: 'voided', actorId, round, comment, at });
}
