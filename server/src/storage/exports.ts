import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { type SQL, and, eq, max, sql } from 'drizzle-orm';
import type { Scope } from './database';
import { revisionOf } from './directory';
import { actions, requests, rounds } from './schema/requests';

export type ExportedClaim = {
  serial: number;
  /** Of the organisation's directory, which must be no older than the claim. */
  revision: number;
  employeeId: string;
  fields: ClaimFields;
  findings: Finding[];
  tripSerial: number | null;
  tripCostCentre: string | null;
  /** Those of its last round, in order, each with the time in seconds since 1970. */
  approvals: [approverId: string, at: number][];
};

export interface Page {
  batch: number;
  afterSerial: number;
  limit: number;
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

/** Ordered as the index of payable claims is, which keeps the planner from walking every request by serial. */
function nextPayable(columns: SQL, { orgId }: Scope, condition: SQL, limit: number): SQL {
  return sql`select ${columns} from ${requests} where org_id = ${orgId} and ${payable} and ${condition}
    order by export_batch, serial limit ${limit}`;
}

/** Puts the next claims that are in no batch into this one, and answers the last one's serial. The caller holds the lock. */
export async function addBatchPage(
  scope: Scope,
  { batch, afterSerial, limit }: Page,
  at: Date,
): Promise<number | null> {
  // By place, which saves a second index search. Only an export changes an approved claim, so none moves.
  const waiting = nextPayable(sql`ctid`, scope, sql`export_batch is null and serial > ${afterSerial}`, limit);
  const { rows } = await scope.orm.execute<{ serial: number | null }>(sql`
    with added as (
      update ${requests} set export_batch = ${batch}, exported_at = ${at.toISOString()}
      where ctid = any(array(${waiting})) and export_batch is null returning serial)
    select max(serial) as serial from added`);
  return rows[0]?.serial ?? null;
}

/** The page is cut before the joins, so that its cost does not depend on the planner's idea of the batch's size. */
export async function selectBatchPage(
  scope: Scope,
  { batch, afterSerial, limit }: Page,
): Promise<ExportedClaim[]> {
  const { orm, orgId } = scope;
  const inBatch = sql`(export_batch, serial) > (${batch}, ${afterSerial}) and export_batch <= ${batch}`;
  const page = nextPayable(sql`id, serial, round, employee_id, trip_id`, scope, inBatch, limit);
  const { rows } = await orm.execute<ExportedClaim>(sql`
    with page as (${page})
    select page.serial, ${revisionOf(orgId)} as revision, page.employee_id as "employeeId", submitted.fields,
      submitted.assessment -> 'findings' as findings,
      trip.serial as "tripSerial", trip.fields ->> 'costCentre' as "tripCostCentre",
      (select coalesce(json_agg(json_build_array(actor_id, date_part('epoch', at)) order by position), '[]')
        from ${actions}
        where request_id = page.id and round = page.round and action = 'approve') as approvals
    from page
    join ${rounds} submitted on submitted.request_id = page.id and submitted.round = page.round
    left join ${requests} trip on trip.id = page.trip_id`);
  // Here, and not in a sort that would carry every document through the database's memory.
  return rows.sort((a, b) => a.serial - b.serial);
}
