import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { assignments, notifications } from '../schema/requests';

/**
 * The writes that put requests in inboxes and notify their approvers.
 * `rows` has the columns id, type, round, applicant, waiting_since and approver.
 */
export function insertAssignments(rows: SQL, at: Date | Placeholder): SQL[] {
  return [
    sql`insert into ${assignments} (request_id, approver_id, type, open, opened_at)
      select id, approver, type, true, waiting_since from ${rows}
      on conflict (request_id, approver_id) do update set open = true, opened_at = excluded.opened_at`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, at)
      select approver, id, 'assigned', applicant, round, ${at} from ${rows}`,
  ];
}
