import type { NotificationEvent } from '@expense-approval/core/contracts/account';
import { and, eq, sql } from 'drizzle-orm';
import type { RequestRow } from '../requests/records';
import { type ActionRow, insertAction } from '../requests/timeline';
import { notifications, requests } from '../schema/requests';
import { type Placeholders, asCtes, columnValues, nested, statement } from '../statement';

interface SavedComment {
  request: RequestRow;
  entry: ActionRow;
  event: NotificationEvent;
  recipientIds: string[];
}

export const saveComment = statement((orm, orgId, value: Placeholders<SavedComment>) => {
  const [request, entry] = [nested(value, 'request'), nested(value, 'entry')];
  const writes = [
    insertAction(orm, entry),
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, comment, at)
      select unnest(${value('recipientIds')}::uuid[]), ${request('id')}, ${value('event')}, ${entry('actorId')},
        ${entry('round')}, ${entry('comment')}, ${entry('at')}`,
  ];
  return orm
    .with(...asCtes(orm, writes))
    .update(requests)
    .set(columnValues(requests, request, ['question']))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, request('id'))));
});
