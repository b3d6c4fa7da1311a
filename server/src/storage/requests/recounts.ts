import type { Day } from '@expense-approval/core/calendar';
import type { LeaveCharge } from '@expense-approval/core/contracts/assessment';
import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { actions, requests } from '../schema/requests';
import { isCounted, isInForce, leaveCharges } from './counted';
import type { RequestRow } from './records';
import { type ActionRow, nextTimelinePosition } from './timeline';

export type LeaveToRecount = Pick<RequestRow, 'id' | 'employeeId' | 'round' | 'fields' | 'headline'> & {
  charges: LeaveCharge[];
  nextTimelinePosition: number;
};

/** The organisation's pending and approved leave that takes in any of those days, oldest first. */
export async function selectLeaveOn({ orm, orgId }: Scope, days: readonly Day[]): Promise<LeaveToRecount[]> {
  const { id, employeeId, round, fields, headline, firstDay, lastDay } = requests;
  const list = sql`${sql.param(days)}::date[]`;
  return orm
    .select({ id, employeeId, round, fields, headline, charges: leaveCharges, nextTimelinePosition })
    .from(requests)
    .where(
      and(
        eq(requests.orgId, orgId),
        sql`${requests.type} = 'leave' and ${isCounted} and ${isInForce} and ${lastDay} >= (select min(day) from unnest(${list}) as day)`,
        sql`exists (select from unnest(${list}) as day where day between ${firstDay} and ${lastDay})`,
      ),
    )
    .orderBy(requests.serial);
}

export async function saveRecount(
  { orm, orgId }: Scope,
  headline: RequestRow['headline'],
  entry: ActionRow,
): Promise<void> {
  await orm
    .update(requests)
    .set({ headline })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, entry.requestId)));
  await orm.insert(actions).values(entry);
}
