/** The few of an employee's counted requests that can bear on a trip or a claim. */
import type { Day } from '@expense-approval/core/calendar';
import type { CountedClaim } from '@expense-approval/core/contracts/reference';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { jsonList, named } from '../packed';
import { claimLines } from '../schema/requests';
import { type Placeholders, valueStatement } from '../statement';
import { type CountedRow, isCounted, isCurrent, isSubmittedLine, lineColumns, tripOrClaim } from './counted';
import { type NamedFiles, type OwnFile, ownFiles } from './receipts';

export interface RelatedTo {
  employeeId: string;
  from: Day | null;
  to: Day | null;
  tripId: string | null;
}

/** Spelled as the partial index spells it. */
function isOwn(value: Placeholders<RelatedTo>): SQL {
  return sql`employee_id = ${value('employeeId')} and type <> 'leave' and ${isCounted}`;
}

/**
 * The one row of `touched` has the given trip and those on the given days, and the days from `first` to `last` that
 * they widen these to. A trip stands for those that it has replaced.
 */
function touchedTrips(value: Placeholders<RelatedTo>): SQL {
  return sql`named as materialized (
      select array(select coalesce(trip_id, id) from requests
        where ${isOwn(value)} and type = 'trip' and last_day >= ${value('from')} and first_day <= ${value('to')}
        union all select coalesce(trip_id, id) from requests where id = ${value('tripId')}) as ids),
    touched as materialized (
      select array_agg(id) as ids, least(${value('from')}::date, min(first_day)) as first,
        greatest(${value('to')}::date, max(last_day)) as last
      from requests where id = any((select ids from named)::uuid[])
        or trip_id = any((select ids from named)::uuid[]) and (type = 'trip') is true)`;
}

/** The requests of `found`, the claims on the touched trips, and the trip of each. */
function withTheirTrips(orgId: Placeholder, value: Placeholders<RelatedTo>, found: SQL): SQL<CountedRow[]> {
  // `is true` keeps the planner to the ids, and off the index of all that the employee has.
  return jsonList(sql`select ${named(tripOrClaim)} from requests
    where id = any(array(select unnest(array[id, trip_id]) from (${found}
        union all select id, trip_id from requests where trip_id = any((select ids from touched)::uuid[])) as near))
      and (org_id = ${orgId} and ${isOwn(value)} and ${isCurrent}) is true
    order by case when type = 'trip' then first_day end desc, created_at desc`);
}

/** All on the widened days and on the touched trips, and the given trip's pending change. */
export const selectRelatedRequests = valueStatement((orgId, value: Placeholders<RelatedTo>) => {
  const found = sql`select id, trip_id from requests
    where ${isOwn(value)} and last_day >= (select first from touched) and first_day <= (select last from touched)
    union all select id, trip_id from requests where replaces_id = ${value('tripId')} and ${isCounted}`;
  return sql<CountedRow[]>`(with ${touchedTrips(value)} select ${withTheirTrips(orgId, value, found)})`;
});

export interface ClaimSubject extends RelatedTo, NamedFiles {
  /** The categories whose limit holds for each calendar month. */
  monthly: Category[];
}

interface ClaimBasis {
  /** With `monthly` categories, this has all the trips of the months that the days touch. */
  related: CountedRow[];
  /** The lines of those categories from these months' other claims. */
  restOfMonths: CountedClaim['lines'];
  files: OwnFile[];
}

/** All that a claim's review reads, in one statement, since every save and submit needs it. */
export const selectClaimBasis = valueStatement((orgId, value: Placeholders<ClaimSubject>) => {
  const monthly = sql`(select ${value('monthly')}::text[])::text[]`;
  const dated = sql`select id, round, trip_id, reductions,
      type = 'trip' or last_day >= first and first_day <= last as is_near
    from touched, lateral (select * from requests where ${isOwn(value)}
      and last_day >= case when ${monthly} = '{}' then first else date_trunc('month', first::timestamp)::date end
      and first_day <= case when ${monthly} = '{}' then last
        else (date_trunc('month', last::timestamp) + interval '1 month')::date - 1 end offset 0) as requests`;
  // A linked claim's lines count on its trip, and never in a month.
  const restOfMonths = sql`select line.* from dated as requests, lateral (
      select ${lineColumns} from ${claimLines} where ${isSubmittedLine} and category = any(${monthly}) offset 0) as line
    where not is_near and requests.trip_id is null`;
  return sql<ClaimBasis>`(with ${touchedTrips(value)}, dated as (${dated}) select json_build_object(
    'related', ${withTheirTrips(orgId, value, sql`select id, trip_id from dated where is_near`)},
    'restOfMonths', ${jsonList(restOfMonths)}, 'files', ${ownFiles(orgId, value)}))`;
});
