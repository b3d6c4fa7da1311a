import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { assignments, notifications } from '../schema/requests';
import type { StoredStep } from './steps';

/** Someone who has an open step in their inbox. */
export interface Holder {
  approver: string;
  cover_for: string | null;
}

export function holdersOf({ approverIds, covers }: StoredStep): Holder[] {
  return [
    ...approverIds.map((approver) => ({ approver, cover_for: null })),
    ...(covers ?? []).map(({ id, forId }) => ({ approver: id, cover_for: forId })),
  ];
}

/**
 * The writes that put requests in inboxes and notify their approvers, or only those of `toldRows`.
 * `rows` has the columns id, type, round, applicant, waiting_since and those of a `Holder`.
 */
export function insertAssignments(rows: SQL, at: Date | Placeholder, toldRows = rows): SQL[] {
  return [
    // Whoever could read the request in their own right keeps that right after covering it.
    sql`insert into ${assignments} (request_id, approver_id, type, open, opened_at, cover_for)
      select id, approver, type, true, waiting_since, cover_for from ${rows}
      on conflict (request_id, approver_id) do update set open = true, opened_at = excluded.opened_at,
        cover_for = case when assignments.cover_for is not null then excluded.cover_for end`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, at)
      select approver, id, 'assigned', applicant, round, ${at} from ${toldRows}`,
  ];
}
