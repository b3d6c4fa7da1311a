import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { exact } from '../columns';
import { orgReference } from './organisation';

/** A rate holds from its day until the currency's next one. */
export const exchangeRates = pgTable(
  'exchange_rates',
  {
    orgId: orgReference(),
    currency: text().notNull(),
    from: date().notNull(),
    /** The base currency for one unit. */
    rate: exact().notNull(),
  },
  (table) => [primaryKey({ name: 'exchange_rates_key', columns: [table.orgId, table.currency, table.from] })],
);
