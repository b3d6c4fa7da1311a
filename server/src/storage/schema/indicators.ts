import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { exact, moment } from '../columns';
import { orgReference } from './organisation';

export const indicatorValues = pgTable(
  'indicator_values',
  {
    orgId: orgReference(),
    /** A code of the built-in library. */
    indicator: text().notNull(),
    period: text().notNull(),
    value: exact().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ name: 'indicator_values_key', columns: [table.orgId, table.indicator, table.period] }),
  ],
);
