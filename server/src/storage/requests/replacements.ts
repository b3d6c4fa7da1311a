/** The links between an approved trip or leave and its changes, and calling one off. */
import { and, eq, or, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { isReadByFinance } from '../finance/access';
import { actions, assignments, notifications, requests, rounds } from '../schema/requests';
import { type Placeholders, statement } from '../statement';
import { isCounted, leaveCharges } from './counted';
import type { RequestRow } from './records';
import { type ActionRow, nextTimelinePosition } from './timeline';

interface Neighbours extends Pick<RequestRow, 'id' | 'type' | 'employeeId' | 'replacesId'> {
  readerId: string;
  isFinance: boolean;
}

/** The request that one names as replaced, and its own pending or approved change. Only its applicant's are found. */
export const selectVersions = statement((orm, orgId, value: Placeholders<Neighbours>) =>
  orm
    .select({
      id: requests.id,
      serial: sql<number>`${requests.serial}`,
      fields: rounds.fields,
      assessment: rounds.assessment,
      charges: leaveCharges,
      canOpen: sql<boolean>`${requests.employeeId} = ${value('readerId')} or ${isReadByFinance(value('isFinance'))} or exists (
        select from ${assignments} where request_id = requests.id and approver_id = ${value('readerId')})`,
    })
    .from(requests)
    .innerJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, requests.round)))
    .where(
      and(
        or(eq(requests.id, value('replacesId')), and(eq(requests.replacesId, value('id')), isCounted)),
        // `is true` keeps the planner to the ids, and off the indexes of all that the employee has.
        sql`(${requests.orgId} = ${orgId} and ${requests.employeeId} = ${value('employeeId')}
          and ${requests.type} = ${value('type')} and ${isCounted}) is true`,
      ),
    ),
);

interface Replacement {
  oldId: string;
  change: Pick<RequestRow, 'id' | 'type'>;
  number: string;
  at: Date;
}

/** Answers the days of the one that was replaced. */
export async function saveReplacement(
  { orm, orgId }: Scope,
  { oldId, change, number, at }: Replacement,
): Promise<Pick<RequestRow, 'firstDay' | 'lastDay'>> {
  const isOld = and(eq(requests.orgId, orgId), eq(requests.id, oldId));
  const [old] = await orm
    .update(requests)
    .set({ replacedById: change.id, version: sql`${requests.version} + 1` })
    .where(isOld)
    .returning({
      round: requests.round,
      position: nextTimelinePosition,
      firstDay: requests.firstDay,
      lastDay: requests.lastDay,
    });
  if (!old) throw new Error('A change names a request that does not exist');
  const { round, position, ...days } = old;
  await orm
    .insert(actions)
    .values({ round, position, requestId: oldId, action: 'replace', step: 0, detail: { number }, at });
  if (change.type === 'trip') {
    await orm
      .update(requests)
      .set({ tripId: change.id })
      .where(or(isOld, eq(requests.tripId, oldId)));
  }
  return days;
}

export async function saveCancellation(
  { orm, orgId }: Scope,
  { id, employeeId, version, cancelledAt }: RequestRow,
  entry: ActionRow,
  approverIds: readonly string[],
): Promise<void> {
  await orm
    .update(requests)
    .set({ version, cancelledAt })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, id)));
  await orm.insert(actions).values(entry);
  const { round, comment, at } = entry;
  const news = { requestId: id, event: 'cancelled', actorId: employeeId, round, comment, at } as const;
  await orm
    .insert(notifications)
    .values(approverIds.map((approverId) => ({ ...news, employeeId: approverId })));
}
