import type { Unfinished } from '@expense-approval/core/contracts/unfinished';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { requests } from '../schema/requests';

export type UnfinishedRow = Omit<Unfinished, 'number'> & { serial: number | null };

const mostWaiting = sql.raw('10');
/** Drafts have no index of their own, so they are looked for among this many of the latest claims. */
const latestClaims = sql.raw('20');

/** An employee's requests that wait for them, latest first. A column, for a query that has their ids. */
export function unfinishedOf(orgId: SQLWrapper, employeeId: SQLWrapper): SQL<UnfinishedRow[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', id, 'type', type, 'serial', serial,
      'reason', case status when 'pending' then 'question' else status end,
      'title', headline -> 'title', 'tripId', fields -> 'tripId') order by created_at desc), '[]')
    from ${requests} where id = any(array(
      (select id from ${requests}
        where org_id = ${orgId} and employee_id = ${employeeId} and status in ('pending', 'returned')
          and dismissed_at is null and (status = 'returned' or question = 'open')
        order by submitted_at desc limit ${mostWaiting})
      union all
      select id from (
        select id, status, fields from ${requests} where employee_id = ${employeeId} and type = 'expense'
        order by created_at desc limit ${latestClaims}
      ) latest where status = 'draft' and fields ->> 'tripId' is not null)))`;
}
