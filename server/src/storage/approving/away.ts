import type { Day } from '@expense-approval/core/calendar';
import { type Absence, awayLeaveDays } from '@expense-approval/core/rules/approval/cover';
import { and, eq, gte, inArray, isNull, lte, not, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { isCounted, isInForce } from '../requests/counted';
import { awayLists, awayPeriods } from '../schema/away';
import { assignments, requests } from '../schema/requests';

export type AwayPeriod = Omit<typeof awayPeriods.$inferSelect, 'orgId'>;
export type AwayList = Omit<typeof awayLists.$inferSelect, 'orgId'>;

export async function insertAwayPeriod({ orm, orgId }: Scope, period: AwayPeriod): Promise<void> {
  await orm.insert(awayPeriods).values({ ...period, orgId });
}

export function deleteAwayPeriod({ orm, orgId }: Scope, employeeId: string): Promise<AwayPeriod[]> {
  return orm
    .delete(awayPeriods)
    .where(and(eq(awayPeriods.orgId, orgId), eq(awayPeriods.employeeId, employeeId)))
    .returning();
}

/** Who is away on that day, by a period of their own or by leave, in the order of their ids. */
export async function selectAbsences({ orm, orgId }: Scope, day: Day): Promise<Absence[]> {
  const { employeeId, coverId, firstDay, lastDay } = awayPeriods;
  const periods = await orm
    .select({ employeeId, coverId })
    .from(awayPeriods)
    .where(and(eq(awayPeriods.orgId, orgId), lte(firstDay, day), gte(lastDay, day)));
  const onLeave = await orm
    .select({ employeeId: requests.employeeId, coverId: sql<null>`null` })
    .from(requests)
    .where(
      and(
        eq(requests.orgId, orgId),
        gte(requests.lastDay, day),
        // Spelled as the index of leave spells it. `is true` keeps the planner off the other indexes.
        sql`${requests.type} = 'leave' and ${isCounted}`,
        sql`(${requests.status} = 'approved' and ${isInForce} and ${requests.firstDay} <= ${day}
          and (${requests.headline} ->> 'total')::numeric >= ${awayLeaveDays}) is true`,
      ),
    );
  const byEmployee = new Map([...onLeave, ...periods].map((absence) => [absence.employeeId, absence]));
  return [...byEmployee.values()].sort((a, b) => (a.employeeId < b.employeeId ? -1 : 1));
}

export async function selectAwayList({ orm, orgId }: Scope): Promise<AwayList | undefined> {
  const [list] = await orm.select().from(awayLists).where(eq(awayLists.orgId, orgId));
  return list;
}

export async function saveAwayList({ orm, orgId }: Scope, list: AwayList): Promise<void> {
  await orm
    .insert(awayLists)
    .values({ ...list, orgId })
    .onConflictDoUpdate({ target: awayLists.orgId, set: list });
}

/** Ends the right to read what these people's covers had, but somebody else decided. */
export async function deleteClosedCover({ orm }: Scope, approverIds: string[]): Promise<void> {
  await orm
    .delete(assignments)
    .where(
      and(inArray(assignments.coverFor, approverIds), not(assignments.open), isNull(assignments.decision)),
    );
}
