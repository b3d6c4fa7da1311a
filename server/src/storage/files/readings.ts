import {
  type Reading,
  type ReceiptFacts,
  allInvoiceKeys,
  noFacts,
} from '@expense-approval/core/contracts/readings';
import { searchableText } from '@expense-approval/core/search';
import { and, eq, isNull } from 'drizzle-orm';
import type { Connection, Scope } from '../database';
import type { FileRow } from './files';
import { addToRegisterSearch } from '../finance/register-search';
import { files } from '../schema/files';
import { invoiceKeys, readings } from '../schema/readings';

/** A file's pages, and its row of `readings` once it has one. */
export interface StoredReading {
  pages: number | null;
  reading: { facts: ReceiptFacts | null } | null;
}

export function readingOf({ pages, reading }: StoredReading): Reading {
  const state = reading ? (reading.facts ? 'done' : 'unreadable') : 'pending';
  return { ...(reading?.facts ?? noFacts), state, pages: pages ?? 1 };
}

/** Undefined once the file has been read or cleared. */
export async function selectUnreadFile({ orm }: Connection, id: string): Promise<FileRow | undefined> {
  const [found] = await orm
    .select({ file: files })
    .from(files)
    .leftJoin(readings, eq(readings.fileId, files.id))
    .where(and(eq(files.id, id), isNull(readings.fileId)));
  return found?.file;
}

/** PostgreSQL stores a NUL or half a character in JSON, and then fails every query that looks inside it. */
function withPlainText(facts: ReceiptFacts): ReceiptFacts {
  const plain = (text: string | null): string | null => text && text.replace(/[\p{Cc}\p{Cs}]/gu, '');
  return { ...facts, seller: plain(facts.seller), invoiceNumber: plain(facts.invoiceNumber) };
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
  const plain = facts && withPlainText(facts);
  const searchText = searchableText([plain?.seller, plain?.invoiceNumber]) || null;
  const inserted = await orm
    .insert(readings)
    .values({ fileId, facts: plain, searchText, readAt })
    .onConflictDoNothing();
  if (inserted.rowCount === 0) return false;
  const keys = facts ? allInvoiceKeys(facts).map((key) => ({ fileId, orgId, key })) : [];
  if (keys.length > 0) await orm.insert(invoiceKeys).values(keys);
  if (searchText) await addToRegisterSearch({ orm, orgId }, fileId, searchText);
  return true;
}
