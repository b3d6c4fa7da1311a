import type { Decision } from '@expense-approval/core/contracts/vocabulary';
import { and, eq, sql } from 'drizzle-orm';
import { actions, assignments, requests } from '../schema/requests';
import { statement } from '../statement';

type Assignment = typeof assignments.$inferSelect;
type Holder = Pick<Assignment, 'requestId' | 'approverId'>;

export const openAssignment = statement(
  (orm, _, { requestId, approverId, type, openedAt }: Holder & Pick<Assignment, 'type' | 'openedAt'>) =>
    orm
      .insert(assignments)
      .values({ requestId, approverId, type, openedAt, open: true })
      .onConflictDoUpdate({
        target: [assignments.requestId, assignments.approverId],
        set: { open: true, openedAt },
      }),
);

/** Takes the request out of every inbox, noting the decision on the row of whoever made one. */
export const closeAssignments = statement(
  (
    orm,
    _,
    {
      requestId,
      actorId,
      decision,
      at,
    }: { requestId: string; actorId: string; decision: Decision | null; at: Date },
  ) => {
    const isActor = eq(assignments.approverId, actorId);
    return orm
      .update(assignments)
      .set({
        open: false,
        decision: sql`case when ${isActor} then ${decision} else ${assignments.decision} end`,
        decidedAt: sql`case when ${isActor} then ${at} else ${assignments.decidedAt} end`,
      })
      .where(and(eq(assignments.requestId, requestId), sql`${assignments.open}`));
  },
);

/** Every pending request of the organisation, with who has approved it in this round. */
export const selectPending = statement((orm, orgId, _: object) =>
  orm
    .select({
      id: requests.id,
      employeeId: requests.employeeId,
      type: requests.type,
      serial: requests.serial,
      status: requests.status,
      version: requests.version,
      round: requests.round,
      currentStep: requests.currentStep,
      route: requests.route,
      waitingSince: requests.waitingSince,
      approvedBy: sql<string[]>`array(
        select actor_id::text from ${actions}
        where request_id = requests.id and actions.round = requests.round and action = 'approve')`,
    })
    .from(requests)
    .where(and(eq(requests.orgId, orgId), sql`status = 'pending'`)),
);
export type PendingRow = Awaited<ReturnType<typeof selectPending>>[number];
