import { type Placeholder, type SQL, and, eq, sql } from 'drizzle-orm';
import { actions, assignments, notifications, requests } from '../schema/requests';
import { statement } from '../statement';

/** The writes that put requests in inboxes and tell of it. `holders` has id, type, round, applicant and approver. */
export function arrivalsOf(holders: SQL, at: Date | Placeholder): SQL[] {
  return [
    sql`insert into ${assignments} (request_id, approver_id, type, open, opened_at)
      select id, approver, type, true, ${at} from ${holders}
      on conflict (request_id, approver_id) do update set open = true, opened_at = excluded.opened_at`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, at)
      select approver, id, 'assigned', applicant, round, ${at} from ${holders}`,
  ];
}

/** Every pending request of the organisation, with who has approved it in this round. */
export const selectPending = statement((orm, orgId) =>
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
