import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { approvedTotalOfRequest } from '../approving/reductions';
import type { Scope } from '../database';
import type { BatchRow } from '../exports/batches';
import { nextTimelinePosition } from '../requests/timeline';
import { batches, payables } from '../schema/batches';
import { register } from '../schema/register';
import { actions, notifications, requests } from '../schema/requests';

export function selectBatches(
  { orm, orgId }: Scope,
  before: number | undefined,
  limit: number,
): Promise<BatchRow[]> {
  return orm
    .select()
    .from(batches)
    .where(and(eq(batches.orgId, orgId), before ? lt(batches.number, before) : undefined))
    .orderBy(desc(batches.number))
    .limit(limit);
}

interface PaymentRecord {
  batch: BatchRow;
  action: 'pay' | 'correctPayment';
  actorId: string;
  at: Date;
}

/** Puts the batch's payment in each claim's timeline. The first time, each applicant is told of all theirs at once. */
export async function savePayment(
  { orm, orgId }: Scope,
  { batch, action, actorId, at }: PaymentRecord,
): Promise<void> {
  const { number, paidOn, reference, writtenAt } = batch;
  await orm
    .update(batches)
    .set({ paidOn, reference, writtenAt })
    .where(and(eq(batches.orgId, orgId), eq(batches.number, number)));
  const ids = sql`any(array(select claim_id from ${payables} where org_id = ${orgId} and batch = ${number}))`;
  await orm.execute(sql`
    insert into ${actions} (request_id, position, action, round, step, actor_id, detail, at)
    select id, ${nextTimelinePosition}, ${action}, round, 0, ${actorId},
      ${JSON.stringify({ payment: { paidOn, reference } })}, ${at.toISOString()}
    from ${requests} where id = ${ids}`);
  if (action !== 'pay') return;
  await orm.execute(sql`update ${register} set paid = true where request_id = ${ids}`);
  await orm.execute(sql`
    insert into ${notifications} (employee_id, request_id, event, actor_id, round, at)
    select distinct on (employee_id) employee_id, id, 'paid', ${actorId}::uuid, round, ${at.toISOString()}::timestamptz
    from ${requests} where id = ${ids} order by employee_id, serial`);
}

export interface PaidClaim extends Pick<BatchRow, 'paidOn' | 'reference'> {
  serial: number;
  title: string;
  total: number;
}

/** The employee's claims in the batch that has this one of theirs. */
export function selectPaidTogether(
  { orm, orgId }: Scope,
  employeeId: string,
  claimId: string,
): Promise<PaidClaim[]> {
  return orm
    .select({
      paidOn: batches.paidOn,
      reference: batches.reference,
      serial: payables.serial,
      title: sql<string>`${requests.headline} ->> 'title'`,
      total: sql`${approvedTotalOfRequest}`.mapWith(Number),
    })
    .from(requests)
    .innerJoin(payables, eq(payables.claimId, requests.id))
    .innerJoin(batches, and(eq(batches.orgId, orgId), eq(batches.number, payables.batch)))
    .where(
      and(
        eq(requests.employeeId, employeeId),
        eq(requests.type, 'expense'),
        // `is true` keeps the planner to the employee's claims, and off the index of all that the batch has.
        sql`(${payables.batch} = (select batch from ${payables} where claim_id = ${claimId})) is true`,
      ),
    )
    .orderBy(payables.serial);
}
