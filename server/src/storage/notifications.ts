import { limits } from '@expense-approval/core/limits';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { preferenceColumns } from './accounts/accounts';
import type { Connection } from './database';
import { deleteInBatches } from './delete-in-batches';
import { accounts } from './schema/accounts';
import { jobs } from './schema/jobs';
import { employees, organisations } from './schema/organisation';
import { assignments, notifications, requests, rounds } from './schema/requests';
import { type Placeholders, statement, unscopedStatement } from './statement';

const actors = alias(employees, 'actors');

const noticeColumns = {
  id: notifications.id,
  event: notifications.event,
  requestId: notifications.requestId,
  type: requests.type,
  // Only a submitted request is notified of, and that has a serial.
  serial: sql<number>`${requests.serial}`,
  actorName: actors.name,
};

const recipientsAssignment = sql`select from ${assignments}
  where ${assignments.requestId} = ${notifications.requestId} and ${assignments.approverId} = ${notifications.employeeId}`;

/**
 * An approver who was replaced, or whose cover has ended, has lost the request and is told no more about it.
 * Finance can comment on a trip or claim with no assignment, and hears the answer.
 */
const stillConcerned = sql<boolean>`(${notifications.event} not in ('assigned', 'reminded', 'applicantCommented')
  or exists (${recipientsAssignment})
  or ${notifications.event} = 'applicantCommented' and ${requests.type} <> 'leave' and exists (
    select from ${employees} as recipients
    where recipients.id = ${notifications.employeeId} and 'finance' = any(recipients.approves_as)))`;

/** Whether what a mail would ask for has been done, or overtaken, before it could be sent. */
const hasMovedOn = sql<boolean>`case
  when ${notifications.event} in ('assigned', 'reminded')
    then ${requests.round} <> ${notifications.round} or not exists (${recipientsAssignment} and ${assignments.open})
  when ${notifications.event} = 'returned' then ${requests.round} <> ${notifications.round}
  when ${notifications.event} in ('approverCommented', 'applicantCommented')
    then ${requests.status} not in ('pending', 'returned')
  else false end`;

export const selectLatestNotifications = statement(
  (orm, orgId, value: Placeholders<{ employeeId: string }>) =>
    orm
      .select({ ...noticeColumns, at: notifications.at })
      .from(notifications)
      .innerJoin(requests, eq(requests.id, notifications.requestId))
      .innerJoin(actors, eq(actors.id, notifications.actorId))
      .leftJoin(accounts, eq(accounts.employeeId, notifications.employeeId))
      .where(
        and(
          eq(notifications.employeeId, value('employeeId')),
          eq(requests.orgId, orgId),
          preferenceColumns.notifyByPush,
          stillConcerned,
        ),
      )
      .orderBy(desc(notifications.id))
      .limit(limits.pageSize),
);

export const selectQueuedMail = unscopedStatement((orm, value: Placeholders<{ id: number }>) =>
  orm
    .select({
      ...noticeColumns,
      ...preferenceColumns,
      stillConcerned,
      hasMovedOn,
      recipientId: notifications.employeeId,
      orgId: requests.orgId,
      revision: organisations.revision,
      // The request's own follows a recount of leave, but is the working copy once it has been returned.
      headline: sql`case when ${requests.round} = ${rounds.round} and ${requests.status} <> 'returned'
        then ${requests.headline} else ${rounds.headline} end`.mapWith(rounds.headline),
      comment: notifications.comment,
      approval: {
        round: requests.round,
        reductions: requests.reductions,
        approvedTotal: requests.approvedTotal,
      },
      round: notifications.round,
    })
    .from(notifications)
    .innerJoin(requests, eq(requests.id, notifications.requestId))
    .innerJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, notifications.round)))
    .innerJoin(organisations, eq(organisations.id, requests.orgId))
    .innerJoin(actors, eq(actors.id, notifications.actorId))
    .leftJoin(accounts, eq(accounts.employeeId, notifications.employeeId))
    .where(eq(notifications.id, value('id'))),
);
export type QueuedMail = Awaited<ReturnType<typeof selectQueuedMail>>[number];

export function deleteSentNotificationsBefore(connection: Connection, moment: Date): Promise<void> {
  const isQueued = sql`exists (select from ${jobs} where kind = 'requestMail' and key = ${notifications.id}::text)`;
  return deleteInBatches(connection, notifications, sql`${lt(notifications.at, moment)} and not ${isQueued}`);
}
