import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { and, eq, gt, inArray, isNull, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from './database';
import { actions, requests, rounds } from './schema/requests';

export interface ExportedClaim {
  serial: number;
  employeeId: string;
  fields: ClaimFields;
  findings: Finding[];
  tripSerial: number | null;
  tripCostCentre: string | null;
  /** Those of its last round, in order, each with the time in seconds since 1970. */
  approvals: [approverId: string, at: number][];
}

/** Literals, not parameters, or the planner could not use the partial index. */
const payable = sql`${requests.type} = 'expense' and ${requests.status} = 'approved'`;

export async function lockExports({ orm, orgId }: Scope): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(hashtext('exports'), hashtext(${orgId}))`);
}

/** Zero before the first export. */
export async function selectLastBatch({ orm, orgId }: Scope): Promise<number> {
  const [found] = await orm
    .select({ batch: max(requests.exportBatch) })
    .from(requests)
    .where(and(eq(requests.orgId, orgId), payable));
  return found?.batch ?? 0;
}

/** Puts up to `limit` claims that are in no batch into this one, and counts them. The caller holds the lock. */
export async function addToBatch(
  { orm, orgId }: Scope,
  { batch, at, limit }: { batch: number; at: Date; limit: number },
): Promise<number> {
  const waiting = orm
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.orgId, orgId), payable, isNull(requests.exportBatch)))
    .orderBy(requests.exportBatch, requests.serial)
    .limit(limit);
  const added = await orm
    .update(requests)
    .set({ exportBatch: batch, exportedAt: at })
    .where(inArray(requests.id, waiting))
    .returning({ serial: requests.serial });
  return added.length;
}

export function selectBatchPage(
  { orm, orgId }: Scope,
  { batch, afterSerial, limit }: { batch: number; afterSerial: number; limit: number },
): Promise<ExportedClaim[]> {
  // The page is cut before the joins, so that its cost does not depend on the planner's idea of the batch's size.
  const page = orm
    .select({
      id: requests.id,
      serial: requests.serial,
      round: requests.round,
      employeeId: requests.employeeId,
      tripId: requests.tripId,
    })
    .from(requests)
    .where(
      and(
        eq(requests.orgId, orgId),
        payable,
        eq(requests.exportBatch, batch),
        gt(requests.serial, afterSerial),
      ),
    )
    .orderBy(requests.serial)
    .limit(limit)
    .as('page');
  const trips = alias(requests, 'trips');
  return orm
    .select({
      serial: sql<number>`${page.serial}`,
      employeeId: page.employeeId,
      fields: sql<ClaimFields>`${rounds.fields}`,
      findings: sql<Finding[]>`${rounds.assessment} -> 'findings'`,
      tripSerial: trips.serial,
      tripCostCentre: sql<string | null>`${trips.fields} ->> 'costCentre'`,
      approvals: sql<ExportedClaim['approvals']>`(
        select coalesce(
          json_agg(json_build_array(${actions.actorId}, extract(epoch from ${actions.at})) order by ${actions.version}),
          '[]')
        from ${actions}
        where ${actions.requestId} = ${page.id} and ${actions.round} = ${page.round}
          and ${actions.action} = 'approve')`,
    })
    .from(page)
    .innerJoin(rounds, and(eq(rounds.requestId, page.id), eq(rounds.round, page.round)))
    .leftJoin(trips, eq(trips.id, page.tripId))
    .orderBy(page.serial);
}
