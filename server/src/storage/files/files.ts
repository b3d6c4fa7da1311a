import { and, eq, exists, gt, inArray, isNotNull, lte, min, not, or, sql } from 'drizzle-orm';
import type { Connection, Scope } from '../database';
import { isReadByFinance } from '../finance/access';
import { files } from '../schema/files';
import { readings } from '../schema/readings';
import { assignments, attachments, requests } from '../schema/requests';
import { type Placeholders, columnValues, statement } from '../statement';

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
        'pages',
        'createdAt',
        'checkAt',
      ]),
    })
    .onConflictDoNothing()
    .returning({ id: files.id }),
);

/** A file is read by its owner, and by whoever may read a request that was sent with it. */
export const selectReadableFile = statement(
  (orm, orgId, value: Placeholders<{ id: string; readerId: string; isFinance: boolean }>) => {
    const [id, readerId] = [value('id'), value('readerId')];
    const sentToReader = orm
      .select({ fileId: attachments.fileId })
      .from(attachments)
      .innerJoin(requests, eq(requests.id, attachments.requestId))
      .leftJoin(
        assignments,
        and(eq(assignments.requestId, requests.id), eq(assignments.approverId, readerId)),
      )
      .where(
        and(
          eq(attachments.fileId, files.id),
          or(isNotNull(assignments.open), isReadByFinance(value('isFinance'))),
        ),
      );
    return orm
      .select({ file: files, reading: readings })
      .from(files)
      .leftJoin(readings, eq(readings.fileId, files.id))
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

export function selectFiles({ orm, orgId }: Scope, ids: string[]): Promise<FileRow[]> {
  return orm
    .select()
    .from(files)
    .where(and(eq(files.orgId, orgId), inArray(files.id, ids)));
}

export async function selectUploadedSince(
  { orm, orgId }: Scope,
  ownerId: string,
  since: Date,
  leastBytesPerFile: number,
): Promise<{ bytes: number; firstAt: Date | null }> {
  const [uploaded] = await orm
    .select({
      bytes: sql`coalesce(sum(greatest(${files.sizeBytes}, ${leastBytesPerFile})), 0)`.mapWith(Number),
      firstAt: min(files.createdAt),
    })
    .from(files)
    .where(and(eq(files.orgId, orgId), eq(files.ownerId, ownerId), gt(files.createdAt, since)));
  return uploaded ?? { bytes: 0, firstAt: null };
}

export async function hasAnyFile({ orm }: Connection): Promise<boolean> {
  return (await orm.select({ id: files.id }).from(files).limit(1)).length > 0;
}

export function selectFilesToCheck(
  { orm }: Connection,
  now: Date,
  count: number,
): Promise<Pick<FileRow, 'id' | 'orgId' | 'ownerId'>[]> {
  return orm
    .select({ id: files.id, orgId: files.orgId, ownerId: files.ownerId })
    .from(files)
    .where(lte(files.checkAt, now))
    .orderBy(files.checkAt)
    .limit(count);
}

const wasSubmitted = sql`exists (select from ${attachments} where ${attachments.fileId} = ${files.id})`;

/** By text, so that a new field which holds a file's id cannot be forgotten here. */
const isInWorkingCopy = sql`exists (select from ${requests}
  where ${requests.employeeId} = ${files.ownerId} and strpos(lower(${requests.fields}::text), ${files.id}::text) > 0)`;

/** Answers those of `ids` that were submitted. They are not checked again. */
export async function keepSubmittedFiles({ orm }: Connection, ids: string[]): Promise<string[]> {
  const kept = await orm
    .update(files)
    .set({ checkAt: null })
    .where(and(inArray(files.id, ids), wasSubmitted))
    .returning({ id: files.id });
  return kept.map(({ id }) => id);
}

export function deleteUnusedFiles(
  { orm, orgId }: Scope,
  ids: string[],
  now: Date,
): Promise<Pick<FileRow, 'storageId'>[]> {
  const isUnused = and(lte(files.checkAt, now), not(wasSubmitted), not(isInWorkingCopy));
  return orm
    .delete(files)
    .where(and(eq(files.orgId, orgId), inArray(files.id, ids), isUnused))
    .returning({ storageId: files.storageId });
}

/** Answers how many of them exist. */
export async function setFilesCheck(
  { orm, orgId }: Scope,
  ids: string[],
  checkAt: Date | null,
): Promise<number> {
  const { rowCount } = await orm
    .update(files)
    .set({ checkAt })
    .where(and(eq(files.orgId, orgId), inArray(files.id, ids)));
  return rowCount ?? 0;
}
