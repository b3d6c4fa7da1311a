import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { employees } from './organisation';

/** What an employee sets for themselves. Imports never touch it. There is no row until something is set. */
export const accounts = pgTable('accounts', {
  employeeId: uuid()
    .primaryKey()
    .references(() => employees.id),
  passwordHash: text(),
  language: text().$type<Language>(),
  notifyByEmail: boolean().notNull().default(true),
  notifyByPush: boolean().notNull().default(true),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    expiresAt: moment().notNull(),
    reverifiedUntil: moment(),
    deviceSecretHash: text(),
  },
  (table) => [index('sessions_by_employee').on(table.employeeId)],
);
