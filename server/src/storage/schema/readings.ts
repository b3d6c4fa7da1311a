import type { ReceiptFacts } from '@expense-approval/core/contracts/readings';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../columns';
import { files } from './files';

const fileReference = () =>
  uuid()
    .notNull()
    .references(() => files.id, { onDelete: 'cascade' });

/** What each file says. A file with no row is still to be read, and a row never changes. */
export const readings = pgTable('readings', {
  fileId: fileReference().primaryKey(),
  /** Null for a file that could not be read. */
  facts: document<ReceiptFacts>(),
  /** Its seller and invoice number, as core normalises them for search. */
  searchText: text(),
  readAt: moment().notNull(),
});

/** Each reading's `invoiceKeys`, to find the other files of the same invoice. */
export const invoiceKeys = pgTable(
  'invoice_keys',
  { fileId: fileReference(), orgId: uuid().notNull(), key: text().notNull() },
  (table) => [
    primaryKey({ name: 'invoice_keys_key', columns: [table.fileId, table.key] }),
    index('invoice_keys_by_key').on(table.orgId, table.key),
  ],
);
