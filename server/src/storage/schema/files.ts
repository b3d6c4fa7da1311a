import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { employees, orgReference } from './organisation';

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    ownerId: uuid()
      .notNull()
      .references(() => employees.id),
    storageId: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    /** Null for a file from before 0.3.0, until it is read. */
    pages: integer(),
    createdAt: moment().notNull(),
    /** When it is cleared, unless a request names it by then. Null once it is known to have been submitted. */
    checkAt: moment().default(sql`now() + interval '30 days'`),
  },
  (table) => [
    index('files_by_owner').on(table.ownerId, table.createdAt),
    index('files_to_check')
      .on(table.checkAt)
      .where(sql`check_at is not null`),
  ],
);
