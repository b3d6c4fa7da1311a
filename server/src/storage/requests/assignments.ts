import { type Placeholder, type SQL, and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { assignments, notifications, requests } from '../schema/requests';
import { assignmentSearchText } from './search';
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
 * The writes that put pending requests in inboxes and notify their approvers, or only those of `toldRows`.
 * `rows` is a `from` that joins `requests` to the columns of a `Holder`.
 */
export function insertAssignments(rows: SQL, at: Date | Placeholder, toldRows = rows): SQL[] {
  return [
    // Whoever could read the request in their own right keeps that right after covering it.
    sql`insert into ${assignments} (request_id, approver_id, type, open, opened_at, cover_for, applicant_id, search_text)
      select requests.id, approver, type, true, waiting_since, cover_for, employee_id, ${assignmentSearchText} from ${rows}
      on conflict (request_id, approver_id) do update set open = true, opened_at = excluded.opened_at,
        cover_for = case when assignments.cover_for is not null then excluded.cover_for end`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, at)
      select approver, requests.id, 'assigned', employee_id, round, ${at} from ${toldRows}`,
  ];
}

/** After a further round's submit, for all who have had the request. */
export async function updateInboxSearch({ orm, orgId }: Scope, requestId: string): Promise<void> {
  await orm
    .update(assignments)
    .set({ searchText: assignmentSearchText })
    .from(requests)
    .where(and(eq(assignments.requestId, requestId), eq(requests.id, requestId), eq(requests.orgId, orgId)));
}
