import type { Status } from '@expense-approval/core/contracts/vocabulary';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { exact, moment } from '../columns';
import { requestType } from './requests';

/**
 * Each submitted trip and claim, in rows narrow enough to add up a million of them. A request has a row for each cost
 * centre that it is charged to. A trigger on `requests` keeps them, from the SQL function `register_rows`.
 */
export const register = pgTable(
  'register',
  {
    requestId: uuid().notNull(),
    orgId: uuid().notNull(),
    employeeId: uuid().notNull(),
    /** At submit. */
    departmentId: uuid().notNull(),
    submittedAt: moment().notNull(),
    type: requestType().notNull(),
    /** Of its request's rows, the one that is listed and counted. */
    isFirst: boolean().notNull(),
    /** False once void, replaced or cancelled. */
    inForce: boolean().notNull(),
    overStandard: boolean().notNull(),
    reduced: boolean().notNull(),
    /** False while it is owed. Null for what was never owed. */
    paid: boolean(),
    status: text().$type<Status>().notNull(),
    costCentre: text().notNull(),
    /** After reductions, as are the categories. */
    total: exact().notNull(),
    hotel: exact(),
    transport: exact(),
    meal: exact(),
    other: exact(),
    entertainment: exact(),
    /** Its number, its own search text and that of its receipts' readings. */
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'register_key', columns: [table.requestId, table.costCentre] }),
    // None holds what an approval changes, so that it rewrites no index.
    index('register_by_time').on(table.orgId, table.submittedAt, table.requestId),
    index('register_by_employee').on(table.employeeId, table.submittedAt),
  ],
);
