import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../columns';
import { employees, orgReference } from './organisation';

export const payslips = pgTable(
  'payslips',
  {
    orgId: orgReference(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    period: text().notNull(),
    publishedAt: moment().notNull(),
    lines: document<{ label: string; kind: 'earning' | 'deduction'; amount: number }[]>().notNull(),
  },
  (table) => [primaryKey({ name: 'payslips_key', columns: [table.employeeId, table.period] })],
);
