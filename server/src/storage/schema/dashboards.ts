import type { Card } from '@expense-approval/core/contracts/dashboards';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../columns';
import { employees, orgReference } from './organisation';

export const dashboards = pgTable(
  'dashboards',
  {
    orgId: orgReference(),
    ownerId: uuid()
      .notNull()
      .references(() => employees.id),
    /** Chosen by the device, so it is unique only among its owner's. */
    id: uuid().notNull(),
    name: text().notNull(),
    cards: document<Card[]>().notNull(),
    version: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ name: 'dashboards_key', columns: [table.ownerId, table.id] })],
);
