import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { employees, orgReference } from './organisation';

export const files = pgTable('files', {
  id: uuid().primaryKey(),
  orgId: orgReference(),
  ownerId: uuid()
    .notNull()
    .references(() => employees.id),
  storageId: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  sha256: text().notNull(),
  createdAt: moment().notNull(),
});
