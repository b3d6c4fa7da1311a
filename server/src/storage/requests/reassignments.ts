/** Gives many requests to other approvers at once, since one leaver may have thousands waiting. */
import { type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { actions, approvalSteps, assignments, requests } from '../schema/requests';
import { asJson, jsonRows } from '../statement';
import { type Holder, insertAssignments } from './assignments';
import { type StepRow, stepsOfRequest } from './steps';
import { type ActionRow, nextTimelinePosition } from './timeline';

/** The organisation's pending requests, or those in these people's inboxes, with who approved each step so far. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the rows
export function selectPending({ orm, orgId }: Scope, approverIds?: string[]) {
  const { id, employeeId, type, serial, round, currentStep, chainRoles } = requests;
  const isPending = sql`${requests.orgId} = ${orgId} and status = 'pending'`;
  // As an array, so that the planner starts from the inboxes and not from all that is pending.
  const isInInbox = (ids: string[]): SQL => sql`${id} = any(array(
    select request_id from ${assignments} where open and approver_id = any(${sql.param(ids)}::uuid[])))`;
  return orm
    .select({
      request: { id, employeeId, type, serial, round, currentStep, chainRoles },
      steps: stepsOfRequest,
      nextTimelinePosition,
      approvedBy: sql<string[]>`array(
        select actor_id::text from ${actions}
        where request_id = requests.id and actions.round = requests.round and action = 'approve' order by position)`,
    })
    .from(requests)
    .where(approverIds ? sql`${isInInbox(approverIds)} and (${isPending}) is true` : isPending);
}
export type PendingRequest = Awaited<ReturnType<typeof selectPending>>[number];

export interface Reassignment {
  request: PendingRequest['request'];
  /** Those that changed, and a timeline entry for each that went to other approvers. */
  steps: StepRow[];
  entries: ActionRow[];
  /** Whose inboxes it leaves, and whose it enters. */
  removed: Holder[];
  added: Holder[];
  /** Those of the added who are notified. */
  told: Holder[];
}

const requestsAtOnce = 1000;

function approverRows(reassignments: readonly Reassignment[], side: 'removed' | 'added' | 'told'): SQL {
  const rows = reassignments.flatMap(({ request: { id }, [side]: holders }) =>
    holders.map((holder) => ({ id, ...holder })),
  );
  return sql`json_to_recordset(${asJson(rows)}) as given (id uuid, approver uuid, cover_for uuid)`;
}

async function saveTogether({ orm }: Scope, reassignments: readonly Reassignment[], at: Date): Promise<void> {
  const steps = jsonRows(
    approvalSteps,
    reassignments.flatMap(({ steps }) => steps),
  );
  await orm.execute(sql`
    update ${approvalSteps} set approver_ids = given."approverIds", stand_in = given."standIn", covers = given.covers
    from (${steps}) given
    where (request_id, approval_steps.round, approval_steps.position) = (given."requestId", given.round, given.position)`);
  await orm.insert(actions).select(
    jsonRows(
      actions,
      reassignments.flatMap(({ entries }) => entries),
    ),
  );

  const removed = approverRows(reassignments, 'removed');
  const isRemoved = sql`request_id = given.id and approver_id = given.approver`;
  // Whoever once decided on the request keeps it, and so does a cover who had it in their own right before.
  await orm.execute(sql`delete from ${assignments} using ${removed} where ${isRemoved} and decision is null
    and (given.cover_for is null or assignments.cover_for is not null)`);
  await orm.execute(sql`update ${assignments} set open = false from ${removed} where ${isRemoved}`);
  const withRequests = (side: 'added' | 'told'): SQL =>
    sql`${approverRows(reassignments, side)} join ${requests} on requests.id = given.id`;
  for (const write of insertAssignments(withRequests('added'), at, withRequests('told')))
    await orm.execute(write);
}

export async function saveReassignments(
  scope: Scope,
  reassignments: readonly Reassignment[],
  at: Date,
): Promise<void> {
  for (let done = 0; done < reassignments.length; done += requestsAtOnce) {
    await saveTogether(scope, reassignments.slice(done, done + requestsAtOnce), at);
  }
}
