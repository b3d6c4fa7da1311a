/** One employee's pending and approved requests: what the rules count a new one against. */
import type { Allowance, LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { LeaveFields, TripFields } from '@expense-approval/core/contracts/fields';
import type { CountedClaim } from '@expense-approval/core/contracts/reference';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type Placeholder, type SQL, and, desc, eq, sql } from 'drizzle-orm';
import { reducedBaseAmount } from '../approving/reductions';
import { leaveEntitlements } from '../schema/organisation';
import { actions, claimLines, requests, rounds } from '../schema/requests';
import { type Placeholders, statement } from '../statement';

interface Owner {
  employeeId: string;
}

export const isCounted = sql`${requests.status} in ('pending', 'approved') and ${requests.voidedAt} is null`;
const isCurrent = sql`${requests.replacedById} is null`;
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
const submittedLines = sql`(
  select json_agg(json_build_object('date', date, 'category', category, 'amount', amount, 'currency', currency,
    'fxRate', fx_rate, 'chargedAmount', charged_amount, 'nights', nights, 'attendees', attendees,
    'tripId', trip_id, 'reducedTo', ${reducedBaseAmount(sql`line_id`)}) order by position)
  from ${claimLines} where request_id = requests.id and claim_lines.round = requests.round)`;

const formerTrips = sql`case when requests.replaces_id is not null then (
  select json_agg(former.id) from requests former where former.trip_id = requests.id and former.type = 'trip') end`;

interface TripRow {
  fields: TripFields;
  allowances: Allowance[];
  perPersonLimits: (number | null)[] | null;
  formerIds: string[] | null;
  cancelledAt: string | null;
}

const tripOrClaim = {
  request: identity,
  trip: sql<TripRow | null>`case when requests.type = 'trip' then
    json_build_object('fields', requests.fields, 'allowances', (select assessment -> 'allowances' from ${submittedRound}),
      'perPersonLimits', (select assessment -> 'perPersonLimits' from ${submittedRound}),
      'formerIds', ${formerTrips}, 'cancelledAt', requests.cancelled_at) end`,
  claim: sql<Pick<CountedClaim, 'title' | 'tripId' | 'lines'> | null>`case when requests.type = 'expense' then
    json_build_object('title', requests.headline -> 'title', 'tripId', requests.trip_id, 'lines', ${submittedLines}) end`,
};
export type CountedRow = Awaited<ReturnType<typeof selectLatestClaims>>[number];

export const selectCountedTrips = statement((orm, orgId, value: Placeholders<Owner>) =>
  orm
    .select(tripOrClaim)
    .from(requests)
    .where(countedOf(orgId, value('employeeId'), 'trip'))
    .orderBy(desc(requests.firstDay)),
);

/**
 * All that can bear on the days from `from` to `to` and on one trip. The trips that they touch widen the days to
 * whole months; then come the trips and claims in those months, the claims on those trips, and each claim's own trip.
 * A trip stands for those that it has replaced, and brings its pending change.
 */
export const selectRelatedRequests = statement(
  (orm, orgId, value: Placeholders<Owner & Record<'from' | 'to' | 'tripId', string | null>>) => {
    const [from, to] = [value('from'), value('to')];
    // Spelled as the partial index spells it.
    const own = sql`employee_id = ${value('employeeId')} and type <> 'leave' and ${isCounted}`;
    const ids = sql`
      with named as (
        select coalesce(trip_id, id) as id from requests
        where ${own} and type = 'trip' and last_day >= ${from} and first_day <= ${to}
        union all select coalesce(trip_id, id) from requests where id = ${value('tripId')}
      ), touched as (
        select id, first_day, last_day from requests where id = any(array(select id from named))
        union all select id, first_day, last_day from requests
        where trip_id = any(array(select id from named)) and (type = 'trip') is true
      ), months as (
        select date_trunc('month', least(${from}::date, min(first_day))::timestamp)::date as first,
          (date_trunc('month', greatest(${to}::date, max(last_day))::timestamp) + interval '1 month')::date as after
        from touched
      ), near as (
        select id, trip_id from requests
        where ${own} and last_day >= (select first from months) and first_day < (select after from months)
        union all select id, trip_id from requests where trip_id = any(array(select id from touched))
        union all select id, trip_id from requests where replaces_id = ${value('tripId')} and ${isCounted}
      )
      select unnest(array[id, trip_id]) from near`;
    // `is true` keeps the planner to the ids, and off the index of all that the employee has.
    return orm
      .select(tripOrClaim)
      .from(requests)
      .where(
        and(sql`id = any(array(${ids}))`, eq(requests.orgId, orgId), sql`(${own} and ${isCurrent}) is true`),
      )
      .orderBy(sql`case when type = 'trip' then first_day end desc, created_at desc`);
  },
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
