import { limits } from '@expense-approval/core/limits';
import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { preferenceColumns } from './accounts';
import type { Connection } from './database';
import { accounts } from './schema/accounts';
import { employees, organisations } from './schema/organisation';
import { assignments, notifications, requests, rounds } from './schema/requests';
import { type Placeholders, isAmong, statement, unscopedStatement } from './statement';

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

/** An approver who was replaced has lost the request, and is told no more about it. */
const stillConcerned = sql<boolean>`(${notifications.event} <> 'assigned' or exists (select from ${assignments}
  where ${assignments.requestId} = ${notifications.requestId} and ${assignments.approverId} = ${notifications.employeeId}))`;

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

/**
 * Takes due mail of every organisation by putting it off until `until`. No other process takes it meanwhile,
 * and if this one dies it falls due again.
 */
export const claimDueMail = unscopedStatement(
  (orm, value: Placeholders<{ now: string; until: string; count: number }>) => {
    const due = orm.$with('due').as(
      orm
        .select({ id: notifications.id })
        .from(notifications)
        .where(sql`${notifications.mailDueAt} <= ${value('now')}`)
        .orderBy(notifications.mailDueAt)
        .limit(value('count'))
        .for('update', { skipLocked: true }),
    );
    return orm
      .with(due)
      .update(notifications)
      .set({ mailDueAt: sql`${value('until')}`, mailAttempts: sql`${notifications.mailAttempts} + 1` })
      .where(sql`${notifications.id} = any(array(select id from ${due}))`)
      .returning({ id: notifications.id });
  },
);

export const selectQueuedMail = unscopedStatement((orm, value: Placeholders<{ ids: number[] }>) =>
  orm
    .select({
      ...noticeColumns,
      ...preferenceColumns,
      stillConcerned,
      recipientId: notifications.employeeId,
      orgId: requests.orgId,
      revision: organisations.revision,
      headline: rounds.headline,
      comment: notifications.comment,
      attempts: notifications.mailAttempts,
    })
    .from(notifications)
    .innerJoin(requests, eq(requests.id, notifications.requestId))
    .innerJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, notifications.round)))
    .innerJoin(organisations, eq(organisations.id, requests.orgId))
    .innerJoin(actors, eq(actors.id, notifications.actorId))
    .leftJoin(accounts, eq(accounts.employeeId, notifications.employeeId))
    .where(isAmong(notifications.id, value('ids'), 'bigint'))
    .orderBy(notifications.id),
);
export type QueuedMail = Awaited<ReturnType<typeof selectQueuedMail>>[number];

/** Null takes the mail off the queue. */
export const setMailDue = unscopedStatement(
  (orm, value: Placeholders<{ ids: number[]; dueAt: Date | null }>) =>
    orm
      .update(notifications)
      .set({ mailDueAt: sql`${value('dueAt')}` })
      .where(isAmong(notifications.id, value('ids'), 'bigint')),
);

export async function deleteSentNotificationsBefore({ orm }: Connection, moment: Date): Promise<void> {
  await orm.delete(notifications).where(and(isNull(notifications.mailDueAt), lt(notifications.at, moment)));
}
