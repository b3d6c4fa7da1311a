import type { ReceiptFacts } from '@expense-approval/core/contracts/readings';
import { and, eq, isNull } from 'drizzle-orm';
import type { Connection, Scope } from './database';
import type { FileRow } from './files';
import { files } from './schema/files';
import { invoiceKeys, readings } from './schema/readings';

export type ReadingRow = typeof readings.$inferSelect;

/** Undefined once the file has been read or cleared. */
export async function selectUnreadFile({ orm }: Connection, id: string): Promise<FileRow | undefined> {
  const [found] = await orm
    .select({ file: files })
    .from(files)
    .leftJoin(readings, eq(readings.fileId, files.id))
    .where(and(eq(files.id, id), isNull(readings.fileId)));
  return found?.file;
}

/** False when the file has a reading already, or was cleared meanwhile. */
export async function insertReading(
  { orm, orgId }: Scope,
  { id: fileId, pages }: Pick<FileRow, 'id' | 'pages'>,
  facts: ReceiptFacts | null,
  readAt: Date,
): Promise<boolean> {
  const held = await orm
    .update(files)
    .set({ pages })
    .where(and(eq(files.orgId, orgId), eq(files.id, fileId)));
  if (held.rowCount === 0) return false;
  const inserted = await orm.insert(readings).values({ fileId, facts, readAt }).onConflictDoNothing();
  if (inserted.rowCount === 0) return false;
  const keys = facts?.invoiceKeys.map((key) => ({ fileId, orgId, key })) ?? [];
  if (keys.length > 0) await orm.insert(invoiceKeys).values(keys);
  return true;
}
