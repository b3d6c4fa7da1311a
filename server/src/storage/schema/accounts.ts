import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../columns';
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

/** The lockout and the emailed code of one address, whether or not it is an employee's. */
export const signInGuards = pgTable('sign_in_guards', {
  emailHash: text().primaryKey(),
  /** Moments, in milliseconds. */
  failures: document<number[]>().notNull(),
  lockedUntil: moment(),
  codeRequests: document<number[]>().notNull(),
  codeHash: text(),
  codeExpiresAt: moment(),
  codeTries: integer().notNull(),
  touchedAt: moment().notNull(),
});

export const deviceTokens = pgTable('device_tokens', {
  token: text().primaryKey(),
  employeeId: uuid()
    .notNull()
    .references(() => employees.id),
  platform: text().notNull(),
  updatedAt: moment().notNull(),
});
