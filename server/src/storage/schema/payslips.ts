import type { PayslipLine } from '@expense-approval/core/contracts/payslips';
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
    lines: document<PayslipLine[]>().notNull(),
  },
  (table) => [primaryKey({ name: 'payslips_key', columns: [table.employeeId, table.period] })],
);
