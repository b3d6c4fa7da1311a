import type { Audience } from '@expense-approval/core/contracts/dashboards';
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

/** An indicator with no row here has the library's audience. */
export const indicatorAccess = pgTable(
  'indicator_access',
  {
    orgId: orgReference(),
    indicator: text().notNull(),
    audience: text().$type<Audience>().notNull(),
  },
  (table) => [primaryKey({ name: 'indicator_access_key', columns: [table.orgId, table.indicator] })],
);
