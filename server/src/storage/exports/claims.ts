import type { Reduction } from '@expense-approval/core/contracts/approving';
import type { Finding, Notice } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { revisionOf } from '../directory';
import { type BatchedReceipts, payables } from '../schema/batches';
import { actions, claimLines, requests, rounds } from '../schema/requests';

export type ExportedClaim = {
  serial: number;
  /** Of the organisation's directory, which must be no older than the claim. */
  revision: number;
  employeeId: string;
  fields: ClaimFields;
  findings: Finding[];
  /** Those that were stored with the round. */
  notices: Notice[];
  receipts: BatchedReceipts | null;
  /** By line id. */
  reductions: Record<string, Reduction> | null;
  /** What was stored of each line at submit. */
  charges: [baseAmount: number, department: string, costCentre: string, tripSerial: number | null][];
  /** Those of its last round, in order, each with the time in seconds since 1970. */
  approvals: [approverId: string, at: number][];
};

export interface Page {
  batch: number;
  afterSerial: number;
  limit: number;
}

/** The page is cut before the joins, so that its cost does not depend on the planner's idea of the batch's size. */
export async function selectBatchPage(
  { orm, orgId }: Scope,
  { batch, afterSerial, limit }: Page,
): Promise<ExportedClaim[]> {
  const { rows } = await orm.execute<ExportedClaim>(sql`
    with page as (
      select id, claim.serial, round, employee_id, receipts, reductions
      from (
        select claim_id, receipts from ${payables} where org_id = ${orgId} and batch = ${batch} and serial > ${afterSerial}
        order by serial limit ${limit}
      ) listed join ${requests} claim on claim.id = claim_id)
    select page.serial, ${revisionOf(orgId)} as revision, page.employee_id as "employeeId", submitted.fields,
      submitted.assessment -> 'findings' as findings, submitted.assessment -> 'notices' as notices, receipts, reductions,
      (select json_agg(json_build_array(base_amount, department_name, cost_centre,
          (select serial from ${requests} where id = line.trip_id)) order by position)
        from ${claimLines} line where request_id = page.id and round = page.round) as charges,
      (select coalesce(json_agg(json_build_array(actor_id, date_part('epoch', at)) order by position), '[]')
        from ${actions}
        where request_id = page.id and round = page.round and action = 'approve') as approvals
    from page
    join ${rounds} submitted on submitted.request_id = page.id and submitted.round = page.round`);
  // Here, and not in a sort that would carry every document through the database's memory.
  return rows.sort((a, b) => a.serial - b.serial);
}

export async function selectClaimIdsOfBatch({ orm, orgId }: Scope, batch: number): Promise<string[]> {
  const claims = await orm
    .select({ id: payables.claimId })
    .from(payables)
    .where(and(eq(payables.orgId, orgId), eq(payables.batch, batch)))
    .orderBy(payables.serial);
  return claims.map(({ id }) => id);
}
