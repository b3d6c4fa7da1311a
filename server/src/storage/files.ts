import { and, eq, exists, or } from 'drizzle-orm';
import type { Scope } from './database';
import { files } from './schema/files';
import { assignments, attachments } from './schema/requests';
import { statement } from './statement';

export type FileRow = typeof files.$inferSelect;

/** Answers no row when the id is taken. */
export const insertFile = statement((orm, orgId, file: Omit<FileRow, 'orgId'>) =>
  orm
    .insert(files)
    .values({
      id: file.id,
      orgId,
      ownerId: file.ownerId,
      storageId: file.storageId,
      mime: file.mime,
      sizeBytes: file.sizeBytes,
      sha256: file.sha256,
      createdAt: file.createdAt,
    })
    .onConflictDoNothing()
    .returning({ id: files.id }),
);

/** A file is read by its owner, and by whoever has or had in their inbox a request that was sent with it. */
export const selectReadableFile = statement(
  (orm, orgId, { id, readerId }: { id: string; readerId: string }) => {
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
