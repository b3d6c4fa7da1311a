import type { Absence } from '@expense-approval/core/rules/approval/cover';
import { date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { document } from '../columns';
import { employees, orgReference } from './organisation';

/** The period that an employee set in their profile. */
export const awayPeriods = pgTable(
  'away_periods',
  {
    employeeId: uuid()
      .primaryKey()
      .references(() => employees.id),
    orgId: orgReference(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    coverId: uuid().references(() => employees.id),
  },
  (table) => [index('away_periods_by_end').on(table.orgId, table.lastDay)],
);

/** Who is away, as last worked out from periods and leave. The covers in `assignments` always agree with it. */
export const awayLists = pgTable('away_lists', {
  orgId: orgReference().primaryKey(),
  /** The organisation's day on which the list last changed. */
  day: date().notNull(),
  absences: document<Absence[]>().notNull(),
});
