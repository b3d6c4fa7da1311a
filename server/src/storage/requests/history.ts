/** The records that only ever grow. Callers hold a request that they read within their scope. */
import { and, eq, sql } from 'drizzle-orm';
import { files } from '../schema/files';
import { actions, attachments, notifications, rounds } from '../schema/requests';
import { isAmong, statement } from '../statement';
import type { RoundRow } from './records';

export type ActionRow = typeof actions.$inferSelect;
export type NotificationRow = Omit<typeof notifications.$inferSelect, 'id' | 'mailDueAt' | 'mailAttempts'>;

export const selectActions = statement((orm, _, { requestId }: { requestId: string }) =>
  orm.select().from(actions).where(eq(actions.requestId, requestId)).orderBy(actions.version),
);

export const insertAction = statement(
  (orm, _, { requestId, version, action, round, step, role, actorId, comment, detail, at }: ActionRow) =>
    orm
      .insert(actions)
      .values({ requestId, version, action, round, step, role, actorId, comment, detail, at }),
);

export const insertRound = statement(
  (orm, _, { requestId, round, fields, headline, searchText, assessment, files }: RoundRow) =>
    orm.insert(rounds).values({ requestId, round, fields, headline, searchText, assessment, files }),
);

export const insertAttachments = statement(
  (orm, orgId, { requestId, round, fileIds }: { requestId: string; round: number; fileIds: string[] }) =>
    orm.insert(attachments).select(
      orm
        .select({
          fileId: files.id,
          requestId: sql`${requestId}::uuid`.as('request_id'),
          round: sql`${round}::int`.as('round'),
          orgId: files.orgId,
          ownerId: files.ownerId,
          sha256: files.sha256,
        })
        .from(files)
        .where(and(eq(files.orgId, orgId), isAmong(files.id, fileIds))),
    ),
);

export const insertNotification = statement(
  (orm, _, { employeeId, requestId, event, actorId, round, comment, at }: NotificationRow) =>
    orm
      .insert(notifications)
      .values({ employeeId, requestId, event, actorId, round, comment, at, mailDueAt: at }),
);
