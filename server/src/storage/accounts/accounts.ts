import type { Preferences } from '@expense-approval/core/contracts/account';
import type { Language, RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, and, eq, sql } from 'drizzle-orm';
import type { Connection } from '../database';
import { owedTo } from '../finance/owed';
import { pendingCountOf } from '../requests/inbox-counts';
import { unfinishedOf } from '../requests/unfinished';
import { accounts } from '../schema/accounts';
import { awayPeriods } from '../schema/away';
import { employees, organisations } from '../schema/organisation';
import { assignments, requests } from '../schema/requests';
import { type Placeholders, statement } from '../statement';

/** An employee who has set nothing has no row, and gets these defaults. */
export const preferenceColumns = {
  language: accounts.language,
  notifyByEmail: sql<boolean>`coalesce(${accounts.notifyByEmail}, true)`,
  notifyByPush: sql<boolean>`coalesce(${accounts.notifyByPush}, true)`,
};

export interface Account {
  id: string;
  orgId: string;
  revision: number;
  name: string;
  passwordHash: string | null;
  language: Language | null;
}

/** Null until they have chosen one. */
export async function selectLanguage({ orm }: Connection, employeeId: string): Promise<Language | null> {
  const [account] = await orm
    .select({ language: accounts.language })
    .from(accounts)
    .where(eq(accounts.employeeId, employeeId));
  return account?.language ?? null;
}

/** Unscoped, because an email is all that sign-in knows. */
export async function selectActiveAccount({ orm }: Connection, email: string): Promise<Account | undefined> {
  const [account] = await orm
    .select({
      id: employees.id,
      orgId: employees.orgId,
      revision: organisations.revision,
      name: employees.name,
      passwordHash: accounts.passwordHash,
      language: accounts.language,
    })
    .from(employees)
    .innerJoin(organisations, eq(organisations.id, employees.orgId))
    .leftJoin(accounts, eq(accounts.employeeId, employees.id))
    .where(and(eq(employees.email, email), employees.active));
  return account;
}

export async function updateAccounts(
  { orm }: Connection,
  employeeIds: readonly string[],
  change: Preferences | { passwordHash: string },
): Promise<void> {
  const rowsAtOnce = 5000;
  for (let start = 0; start < employeeIds.length; start += rowsAtOnce) {
    await orm
      .insert(accounts)
      .values(employeeIds.slice(start, start + rowsAtOnce).map((employeeId) => ({ employeeId, ...change })))
      .onConflictDoUpdate({ target: accounts.employeeId, set: change });
  }
}

/** The conditions are spelled as the partial indexes spell them, or a prepared plan could not use those. */
export const selectProfile = statement((orm, orgId, value: Placeholders<{ employeeId: string }>) => {
  const inProgress = (type: RequestType): SQL<number> =>
    sql`(select count(*)::int from ${requests} where org_id = ${employees.orgId} and employee_id = ${employees.id}
      and type = '${sql.raw(type)}' and status in ('pending', 'returned') and dismissed_at is null)`;
  return orm
    .select({
      ...preferenceColumns,
      trip: inProgress('trip'),
      expense: inProgress('expense'),
      leave: inProgress('leave'),
      period: { from: awayPeriods.firstDay, to: awayPeriods.lastDay, coverId: awayPeriods.coverId },
      approvals: pendingCountOf(employees.id),
      owed: owedTo(employees.id),
      unfinished: unfinishedOf(employees.orgId, employees.id),
      // Ordered, to keep to the index. For `exists` the planner scans the table, expecting an early match.
      hadAssignment: sql<boolean>`(select true from ${assignments} where approver_id = ${employees.id} and not open
        order by decided_at limit 1) is true`,
    })
    .from(employees)
    .leftJoin(accounts, eq(accounts.employeeId, employees.id))
    .leftJoin(awayPeriods, eq(awayPeriods.employeeId, employees.id))
    .where(and(eq(employees.orgId, orgId), eq(employees.id, value('employeeId'))));
});
