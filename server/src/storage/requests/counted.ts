/** One employee's pending and approved requests: what the rules count a new one against. */
import type { Day } from '@expense-approval/core/calendar';
import type { Allowance, LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { LeaveFields, TripFields } from '@expense-approval/core/contracts/fields';
import type { CountedClaim } from '@expense-approval/core/contracts/reference';
import type { Category, RequestType } from '@expense-approval/core/contracts/vocabulary';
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
function submittedLines(isWanted: SQL): SQL {
  return sql`(
  select coalesce(json_agg(json_build_object('date', date, 'category', category, 'amount', amount, 'currency', currency,
    'fxRate', fx_rate, 'chargedAmount', charged_amount, 'nights', nights, 'attendees', attendees,
    'tripId', trip_id, 'reducedTo', ${reducedBaseAmount(sql`line_id`)}) order by position), '[]')
  from ${claimLines} where request_id = requests.id and claim_lines.round = requests.round and ${isWanted})`;
}

const formerTrips = sql`case when requests.replaces_id is not null then (
  select json_agg(former.id) from requests former where former.trip_id = requests.id and former.type = 'trip') end`;

interface TripRow {
  fields: TripFields;
  allowances: Allowance[];
  perPersonLimits: (number | null)[] | null;
  formerIds: string[] | null;
  cancelledAt: string | null;
}

const tripColumns = {
  request: identity,
  trip: sql<TripRow | null>`case when requests.type = 'trip' then
    json_build_object('fields', requests.fields, 'allowances', (select assessment -> 'allowances' from ${submittedRound}),
      'perPersonLimits', (select assessment -> 'perPersonLimits' from ${submittedRound}),
      'formerIds', ${formerTrips}, 'cancelledAt', requests.cancelled_at) end`,
};

function claimWith(isLineWanted: SQL): SQL<Pick<CountedClaim, 'title' | 'tripId' | 'lines'> | null> {
  return sql`case when requests.type = 'expense' then json_build_object(
    'title', requests.headline -> 'title', 'tripId', requests.trip_id, 'lines', ${submittedLines(isLineWanted)}) end`;
}

const tripOrClaim = { ...tripColumns, claim: claimWith(sql`true`) };
export type CountedRow = Awaited<ReturnType<typeof selectLatestClaims>>[number];

export const selectCountedTrips = statement((orm, orgId, value: Placeholders<Owner>) =>
  orm
    .select(tripOrClaim)
    .from(requests)
    .where(countedOf(orgId, value('employeeId'), 'trip'))
    .orderBy(desc(requests.firstDay)),
);

export interface RelatedTo {
  from: Day | null;
  to: Day | null;
  tripId: string | null;
  /** The categories whose limit holds for each calendar month. */
  monthly: Category[];
}

/**
 * All that can bear on the days from `from` to `to` and on one trip. The trips that they touch widen the days; then
 * come the trips and claims on those days, the claims on those trips, and each claim's own trip. With `monthly`
 * categories the days widen again to whole months, for the lines of those alone.
 * A trip stands for those that it has replaced, and brings its pending change.
 */
export const selectRelatedRequests = statement((orm, orgId, value: Placeholders<Owner & RelatedTo>) => {
  const [from, to, monthly] = [value('from'), value('to'), sql`(select ${value('monthly')}::text[])::text[]`];
  // Spelled as the partial index spells it.
  const own = sql`employee_id = ${value('employeeId')} and type <> 'leave' and ${isCounted}`;
  const steps = {
    named: sql`select coalesce(trip_id, id) as id from requests
      where ${own} and type = 'trip' and last_day >= ${from} and first_day <= ${to}
      union all select coalesce(trip_id, id) from requests where id = ${value('tripId')}`,
    touched: sql`select id, first_day, last_day from requests where id = any(array(select id from named))
      union all select id, first_day, last_day from requests
      where trip_id = any(array(select id from named)) and (type = 'trip') is true`,
    days: sql`select first, last,
        case when ${monthly} = '{}' then first else date_trunc('month', first::timestamp)::date end as earliest,
        case when ${monthly} = '{}' then last
          else (date_trunc('month', last::timestamp) + interval '1 month')::date - 1 end as latest
      from (select least(${from}::date, min(first_day)) as first, greatest(${to}::date, max(last_day)) as last
        from touched) as span`,
    near: sql`select id, trip_id from requests
      where ${own} and last_day >= (select earliest from days) and first_day <= (select latest from days)
      union all select id, trip_id from requests where trip_id = any(array(select id from touched))
      union all select id, trip_id from requests where replaces_id = ${value('tripId')} and ${isCounted}`,
  };
  const isLineWanted = sql`(category = any(${monthly}) or requests.trip_id is not null
    or requests.last_day >= (select first from days) and requests.first_day <= (select last from days))`;
  // `is true` keeps the planner to the ids, and off the index of all that the employee has.
  return orm
    .with(...Object.entries(steps).map(([name, query]) => orm.$with(name, {}).as(query)))
    .select({ ...tripColumns, claim: claimWith(isLineWanted) })
    .from(requests)
    .where(
      and(
        sql`id = any(array(select unnest(array[id, trip_id]) from near))`,
        eq(requests.orgId, orgId),
        sql`(${own} and ${isCurrent}) is true`,
      ),
    )
    .orderBy(sql`case when type = 'trip' then first_day end desc, created_at desc`);
});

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
