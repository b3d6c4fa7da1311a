import { and, eq, exists, or } from 'drizzle-orm';
import type { Scope } from './database';
import { files } from './schema/files';
import { assignments, attachments } from './schema/requests';
import { type Placeholders, columnValues, statement } from './statement';

export type FileRow = typeof files.$inferSelect;

/** Answers no row when the id is taken. */
export const insertFile = statement((orm, orgId, value: Placeholders<Omit<FileRow, 'orgId'>>) =>
  orm
    .insert(files)
    .values({
      orgId,
      ...columnValues(files, value, [
        'id',
        'ownerId',
        'storageId',
        'mime',
        'sizeBytes',
        'sha256',
        'createdAt',
      ]),
    })
    .onConflictDoNothing()
    .returning({ id: files.id }),
);

/** A file is read by its owner, and by whoever has or had in their inbox a request that was sent with it. */
export const selectReadableFile = statement(
  (orm, orgId, value: Placeholders<{ id: string; readerId: string }>) => {
    const [id, readerId] = [value('id'), value('readerId')];
    const sentToReader = orm
      .select({ fileId: attachments.fileId })
      .from(attachments)
      .innerJoin(assignments, eq(assignments.requestId, attachments.requestId))
      .where(and(eq(attachments.fileId, files.id), eq(assignments.approverId, readerId)));
    return orm
      .select()
      .from(files)
      .where(
        and(eq(files.orgId, orgId), eq(files.id, id), or(eq(files.ownerId, readerId), exists(sentToReader))),
      );
  },
);

export async function selectOwnFile(
  { orm, orgId }: Scope,
  ownerId: string,
  id: string,
): Promise<FileRow | undefined> {
  const [file] = await orm
    .select()
    .from(files)
    .where(and(eq(files.orgId, orgId), eq(files.id, id), eq(files.ownerId, ownerId)));
  return file;
}
