/** One employee's pending and approved requests: what the rules count a new one against. */
import type { Allowance, LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { LeaveFields, TripFields } from '@expense-approval/core/contracts/fields';
import type { CountedClaim } from '@expense-approval/core/contracts/reference';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type Placeholder, type SQL, and, desc, eq, sql } from 'drizzle-orm';
import { reducedBaseAmount } from '../approving/reductions';
import { jsonList } from '../packed';
import { leaveEntitlements } from '../schema/organisation';
import { actions, claimLines, requests, rounds } from '../schema/requests';
import { type Placeholders, statement } from '../statement';

interface Owner {
  employeeId: string;
}

export const isCounted = sql`${requests.status} in ('pending', 'approved') and ${requests.voidedAt} is null`;
export const isCurrent = sql`${requests.replacedById} is null`;
/** A cancelled trip still takes the lines that are linked to it, but cancelled leave counts nowhere. */
export const isInForce = sql`${isCurrent} and ${requests.cancelledAt} is null`;

function countedOf(orgId: Placeholder, employeeId: Placeholder, type: RequestType): SQL | undefined {
  return and(
    eq(requests.orgId, orgId),
    eq(requests.employeeId, employeeId),
    eq(requests.type, type),
    isCounted,
    type === 'leave' ? isInForce : isCurrent,
  );
}

const identity = {
  id: requests.id,
  serial: sql<number>`${requests.serial}`,
  status: sql<'pending' | 'approved'>`${requests.status}`,
};
const submittedRound = sql`${rounds} where request_id = requests.id and rounds.round = requests.round`;
export const lineColumns = sql`date, category, amount, currency, fx_rate as "fxRate", charged_amount as "chargedAmount",
  nights, attendees, claim_lines.trip_id as "tripId", ${reducedBaseAmount(sql`line_id`)} as "reducedTo"`;
export const isSubmittedLine = sql`request_id = requests.id and claim_lines.round = requests.round`;

const formerTrips = sql`case when requests.replaces_id is not null then (
  select json_agg(former.id) from requests former where former.trip_id = requests.id and former.type = 'trip') end`;

interface TripRow {
  fields: TripFields;
  allowances: Allowance[];
  perPersonLimits: (number | null)[] | null;
  formerIds: string[] | null;
  cancelledAt: string | null;
}

export const tripOrClaim = {
  ...identity,
  trip: sql<TripRow | null>`case when requests.type = 'trip' then (
    select json_build_object('fields', requests.fields, 'allowances', assessment -> 'allowances',
      'perPersonLimits', assessment -> 'perPersonLimits', 'formerIds', ${formerTrips}, 'cancelledAt', requests.cancelled_at)
    from ${submittedRound}) end`,
  claim: sql<Pick<CountedClaim, 'title' | 'tripId' | 'lines'> | null>`case when requests.type = 'expense' then
    json_build_object('title', requests.headline -> 'title', 'tripId', requests.trip_id,
      'lines', ${jsonList(sql`select ${lineColumns} from ${claimLines} where ${isSubmittedLine} order by position`)}) end`,
};
export type CountedRow = Awaited<ReturnType<typeof selectLatestClaims>>[number];

export const selectCountedTrips = statement((orm, orgId, value: Placeholders<Owner>) =>
  orm
    .select(tripOrClaim)
    .from(requests)
    .where(countedOf(orgId, value('employeeId'), 'trip'))
    .orderBy(desc(requests.firstDay)),
);

export const selectLatestClaims = statement((orm, orgId, value: Placeholders<Owner & { count: number }>) =>
  orm
    .select(tripOrClaim)
    .from(requests)
    .where(countedOf(orgId, value('employeeId'), 'expense'))
    .orderBy(desc(requests.createdAt))
    .limit(value('count')),
);

/** A leave request's days by year, as core's `asRecounted` has them. */
export const leaveCharges = sql<LeaveCharge[]>`coalesce(
  (select detail -> 'charges' from ${actions} where request_id = requests.id and actions.round = requests.round
    and action = 'recount' order by actions.position desc limit 1),
  (select assessment -> 'charges' from ${submittedRound}))`;

export const selectCountedLeave = statement((orm, orgId, value: Placeholders<Owner>) =>
  orm
    .select({
      ...identity,
      fields: sql<LeaveFields>`${requests.fields}`,
      charges: leaveCharges,
    })
    .from(requests)
    .where(countedOf(orgId, value('employeeId'), 'leave')),
);

export const selectEntitlements = statement((orm, orgId, value: Placeholders<Owner>) =>
  orm
    .select({
      leaveTypeId: leaveEntitlements.leaveTypeId,
      year: leaveEntitlements.year,
      entitled: leaveEntitlements.entitled,
      used: leaveEntitlements.used,
    })
    .from(leaveEntitlements)
    .where(and(eq(leaveEntitlements.orgId, orgId), eq(leaveEntitlements.employeeId, value('employeeId')))),
);
