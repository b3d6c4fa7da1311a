/** Gives many requests to other approvers at once, since one leaver may have thousands waiting. */
import { type SQL, and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { actions, approvalSteps, assignments, requests } from '../schema/requests';
import { jsonRows, statement } from '../statement';
import { insertAssignments } from './assignments';
import { type StepRow, stepsOfRequest } from './steps';
import { type ActionRow, nextTimelinePosition } from './timeline';

/** Every pending request of the organisation, with who has approved it in this round. */
export const selectPending = statement((orm, orgId) => {
  const { id, employeeId, type, serial, round, currentStep, chainRoles, waitingSince } = requests;
  return orm
    .select({
      request: { id, employeeId, type, serial, round, currentStep, chainRoles, waitingSince },
      steps: stepsOfRequest,
      nextTimelinePosition,
      approvedBy: sql<string[]>`array(
        select actor_id::text from ${actions}
        where request_id = requests.id and actions.round = requests.round and action = 'approve')`,
    })
    .from(requests)
    .where(and(eq(requests.orgId, orgId), sql`status = 'pending'`));
});
export type PendingRequest = Awaited<ReturnType<typeof selectPending>>[number];

export interface Reassignment {
  request: PendingRequest['request'];
  /** Those that changed, and a timeline entry for each. */
  steps: StepRow[];
  entries: ActionRow[];
  /** Whose inboxes it leaves, and whose it enters. */
  removedIds: string[];
  addedIds: string[];
}

const requestsAtOnce = 1000;

function approverRows(reassignments: readonly Reassignment[], side: 'removedIds' | 'addedIds'): SQL {
  const rows = reassignments.flatMap(
    ({ request: { id, type, round, employeeId, waitingSince }, [side]: ids }) =>
      ids.map((approver) => ({
        id,
        type,
        round,
        applicant: employeeId,
        waiting_since: waitingSince,
        approver,
      })),
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}::json)
    as given (id uuid, type request_type, round int, applicant uuid, waiting_since timestamptz, approver uuid)`;
}

async function saveTogether({ orm }: Scope, reassignments: readonly Reassignment[], at: Date): Promise<void> {
  const steps = jsonRows(
    approvalSteps,
    reassignments.flatMap(({ steps }) => steps),
  );
  await orm.execute(sql`
    update ${approvalSteps} set approver_ids = given."approverIds", stand_in = given."standIn" from (${steps}) given
    where (request_id, approval_steps.round, approval_steps.position) = (given."requestId", given.round, given.position)`);
  await orm.insert(actions).select(
    jsonRows(
      actions,
      reassignments.flatMap(({ entries }) => entries),
    ),
  );

  const removed = approverRows(reassignments, 'removedIds');
  const isRemoved = sql`request_id = given.id and approver_id = given.approver`;
  // Whoever once decided on the request keeps it among their done items; anyone else loses it.
  await orm.execute(sql`delete from ${assignments} using ${removed} where ${isRemoved} and decision is null`);
  await orm.execute(sql`update ${assignments} set open = false from ${removed} where ${isRemoved}`);
  for (const write of insertAssignments(approverRows(reassignments, 'addedIds'), at))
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
