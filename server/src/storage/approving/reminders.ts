import type { Headline } from '@expense-approval/core/contracts/requests';
import { type SQL, type SQLWrapper, and, eq, sql } from 'drizzle-orm';
import { preferenceColumns } from '../accounts/accounts';
import type { Scope } from '../database';
import type { ActionRow } from '../requests/timeline';
import { accounts } from '../schema/accounts';
import { employees } from '../schema/organisation';
import { actions, assignments, notifications, requests } from '../schema/requests';

/** Adds the entry, and tells everyone who has the request. */
export async function saveReminder({ orm }: Scope, entry: ActionRow): Promise<void> {
  const { requestId, actorId, round, at } = entry;
  await orm.insert(actions).values(entry);
  await orm.execute(sql`
    insert into ${notifications} (employee_id, request_id, event, actor_id, round, at)
    select approver_id, request_id, 'reminded', ${actorId}, ${round}, ${at.toISOString()}
    from ${assignments} where request_id = ${requestId} and open`);
}

function isOverdue(approverId: SQLWrapper | string, before: Date): SQL {
  return sql`approver_id = ${approverId} and open and opened_at < ${before.toISOString()}`;
}

/** Those who want mail, and have had something in their inbox since before that moment. */
export function selectApproversToRemind({ orm, orgId }: Scope, before: Date): Promise<{ id: string }[]> {
  // Ordered, to keep to the index. For `exists` the planner scans the table, expecting an early match.
  const hasOverdue = sql`(select true from ${assignments} where ${isOverdue(employees.id, before)}
    order by type, opened_at limit 1)`;
  return orm
    .select({ id: employees.id })
    .from(employees)
    .leftJoin(accounts, eq(accounts.employeeId, employees.id))
    .where(and(eq(employees.orgId, orgId), employees.active, preferenceColumns.notifyByEmail, hasOverdue));
}

export interface OverdueRequest extends Pick<typeof requests.$inferSelect, 'id' | 'type' | 'employeeId'> {
  serial: number;
  headline: Headline;
  openedAt: Date;
  /** Of all that are overdue, listed or not. */
  count: number;
}

/** The longest waits in one inbox. */
export function selectOverdue(
  { orm, orgId }: Scope,
  { approverId, before, most }: { approverId: string; before: Date; most: number },
): Promise<OverdueRequest[]> {
  const { requestId, openedAt } = assignments;
  const longest = orm
    .select({ requestId, openedAt, count: sql<number>`(count(*) over ())::int`.as('count') })
    .from(assignments)
    .where(isOverdue(approverId, before))
    .orderBy(openedAt, requestId)
    .limit(most)
    .as('longest');
  const { id, type, employeeId, headline } = requests;
  const serial = sql<number>`${requests.serial}`;
  return orm
    .select({ id, type, employeeId, serial, headline, openedAt: longest.openedAt, count: longest.count })
    .from(longest)
    .innerJoin(requests, and(eq(id, longest.requestId), eq(requests.orgId, orgId)))
    .orderBy(longest.openedAt, serial);
}

export async function selectMailPreferences(
  { orm, orgId }: Scope,
  employeeId: string,
): Promise<Pick<typeof accounts.$inferSelect, 'language' | 'notifyByEmail'> | undefined> {
  const [preferences] = await orm
    .select(preferenceColumns)
    .from(employees)
    .leftJoin(accounts, eq(accounts.employeeId, employees.id))
    .where(and(eq(employees.orgId, orgId), eq(employees.id, employeeId), employees.active));
  return preferences;
}
