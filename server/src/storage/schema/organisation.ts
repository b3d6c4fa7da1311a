import type {
  ApproverRole,
  Category,
  EmployeeRole,
  Office,
  RequestType,
  TransportClass,
  Unit,
} from '@expense-approval/core/contracts/vocabulary';
import { boolean, date, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { exact } from '../columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey(),
  code: text().notNull().unique(),
  name: text().notNull(),
  industry: text().notNull(),
  baseCurrency: text().notNull(),
  timeZone: text().notNull(),
  /** Raised by every import that touches the directory, which tells each process to reload its copy. */
  revision: integer().notNull().default(1),
  demo: boolean().notNull().default(false),
});

export const orgReference = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

export const departments = pgTable(
  'departments',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    code: text().notNull(),
    name: text().notNull(),
    parentId: uuid(),
    costCentre: text().notNull(),
    headId: uuid(),
  },
  (table) => [unique('departments_code').on(table.orgId, table.code)],
);

export const employees = pgTable(
  'employees',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    code: text().notNull(),
    name: text().notNull(),
    /** Lower case, and unique across organisations because sign-in asks for nothing else. */
    email: text().notNull(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    grade: text().notNull(),
    managerId: uuid(),
    roles: text().array().$type<EmployeeRole[]>().notNull(),
    approvesAs: text().array().$type<Office[]>().notNull(),
    active: boolean().notNull(),
  },
  (table) => [
    unique('employees_code').on(table.orgId, table.code),
    unique('employees_email').on(table.email),
  ],
);

export const cities = pgTable(
  'cities',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    name: text().notNull(),
    nameZh: text(),
    tier: integer().notNull(),
  },
  (table) => [unique('cities_name').on(table.orgId, table.name)],
);

export const standards = pgTable(
  'standards',
  {
    orgId: orgReference(),
    grade: text().notNull(),
    cityTier: integer().notNull(),
    category: text().$type<Category>().notNull(),
    limitAmount: exact().notNull(),
    unit: text().$type<Unit>().notNull(),
    transportClass: text().$type<TransportClass>(),
  },
  (table) => [
    primaryKey({
      name: 'standards_key',
      columns: [table.orgId, table.grade, table.cityTier, table.category],
    }),
  ],
);

/** A city's own limit, in the unit that the grade's standards have for the category. */
export const cityStandards = pgTable(
  'city_standards',
  {
    orgId: orgReference(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    grade: text().notNull(),
    category: text().$type<Category>().notNull(),
    limitAmount: exact().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'city_standards_key',
      columns: [table.orgId, table.cityId, table.grade, table.category],
    }),
  ],
);

export const chainSteps = pgTable(
  'chain_steps',
  {
    orgId: orgReference(),
    requestType: text().$type<RequestType>().notNull(),
    order: integer().notNull(),
    approverRole: text().$type<ApproverRole>().notNull(),
    amountOver: exact(),
  },
  (table) => [
    primaryKey({ name: 'chain_steps_key', columns: [table.orgId, table.requestType, table.order] }),
  ],
);

export const leaveTypes = pgTable(
  'leave_types',
  {
    id: uuid().primaryKey(),
    orgId: orgReference(),
    name: text().notNull(),
    nameZh: text(),
    annualDays: exact().notNull(),
    allowHalfDay: boolean().notNull(),
    requiresAttachment: boolean().notNull(),
  },
  (table) => [unique('leave_types_name').on(table.orgId, table.name)],
);

/** As imported. Days requested in the app are added from the requests, so the two cannot drift apart. */
export const leaveEntitlements = pgTable(
  'leave_entitlements',
  {
    orgId: orgReference(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    leaveTypeId: uuid()
      .notNull()
      .references(() => leaveTypes.id),
    year: integer().notNull(),
    entitled: exact().notNull(),
    used: exact().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'leave_entitlements_key',
      columns: [table.employeeId, table.leaveTypeId, table.year],
    }),
  ],
);

export const holidays = pgTable(
  'holidays',
  {
    orgId: orgReference(),
    date: date().notNull(),
    name: text().notNull(),
    kind: text().$type<'holiday' | 'workday'>().notNull(),
  },
  (table) => [primaryKey({ name: 'holidays_key', columns: [table.orgId, table.date] })],
);
