import { type SQL, and, eq, getTableColumns, inArray, isNotNull, ne, notInArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { groupBy } from '@expense-approval/core/collections';
import type { Connection, Scope } from './database';
import type { DirectoryRows } from './directory';
import { exchangeRates } from './schema/exchange-rates';
import { indicatorAccess, indicatorValues } from './schema/indicators';
import {
  chainSteps,
  cities,
  cityStandards,
  departments,
  employees,
  holidays,
  leaveEntitlements,
  leaveTypes,
  organisations,
  standards,
} from './schema/organisation';
import { payslips } from './schema/payslips';
import { requests } from './schema/requests';

export type EntitlementRow = typeof leaveEntitlements.$inferSelect;
export type PayslipRow = typeof payslips.$inferSelect;
export type IndicatorValueRow = typeof indicatorValues.$inferSelect;

export interface Counts {
  added: number;
  updated: number;
  unchanged: number;
  /** Only the steps of a replaced chain are ever removed. */
  removed: number;
}

/** One import at a time, since organisation codes and emails are unique across organisations. */
export async function lockImports({ orm }: Connection): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(hashtext('imports'), 0)`);
}

/** Does the work inside the caller's transaction, then undoes it. */
export async function tentatively<Result>({ orm }: Connection, work: () => Promise<Result>): Promise<Result> {
  await orm.execute(sql`savepoint tentative`);
  const result = await work();
  await orm.execute(sql`rollback to savepoint tentative`);
  return result;
}

export async function raiseRevision({ orm, orgId }: Scope): Promise<void> {
  await orm
    .update(organisations)
    .set({ revision: sql`${organisations.revision} + 1` })
    .where(eq(organisations.id, orgId));
}

export async function hasSubmittedRequests({ orm, orgId }: Scope): Promise<boolean> {
  const found = await orm
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.orgId, orgId), isNotNull(requests.serial)))
    .limit(1);
  return found.length > 0;
}

export async function selectEmailsTakenElsewhere({ orm, orgId }: Scope, emails: string[]): Promise<string[]> {
  const found = await orm
    .select({ email: employees.email })
    .from(employees)
    .where(and(ne(employees.orgId, orgId), sql`${employees.email} = any(${sql.param(emails)}::text[])`));
  return found.map(({ email }) => email);
}

export function selectEntitlements({ orm, orgId }: Scope, years: number[]): Promise<EntitlementRow[]> {
  return orm
    .select()
    .from(leaveEntitlements)
    .where(and(eq(leaveEntitlements.orgId, orgId), inArray(leaveEntitlements.year, years)));
}

/** Removes the other steps of the chains that these steps belong to, and counts them. */
export async function deleteOtherChainSteps(
  { orm, orgId }: Scope,
  kept: DirectoryRows['chainSteps'],
): Promise<number> {
  let count = 0;
  for (const [type, steps] of groupBy(kept, (step) => step.requestType)) {
    const orders = steps.map((step) => step.order);
    const removed = await orm
      .delete(chainSteps)
      .where(
        and(
          eq(chainSteps.orgId, orgId),
          eq(chainSteps.requestType, type),
          notInArray(chainSteps.order, orders),
        ),
      )
      .returning({ order: chainSteps.order });
    count += removed.length;
  }
  return count;
}

type Field<Table extends PgTable> = keyof Table['$inferSelect'] & string;

/**
 * Saves many records in one statement, as one JSON parameter, which is several times faster than a list
 * of values. A record that equals the stored one, its `stamps` aside, is not written.
 */
function upsert<Table extends PgTable>(
  table: Table,
  key: Field<Table>[],
  stamps: Field<Table>[] = [],
): (scope: Scope, records: readonly Table['$inferSelect'][]) => Promise<Counts> {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([field]) => field);
  const list = (names: string[], form: (column: string) => string): SQL =>
    sql.raw(names.map((field) => form(`"${toSnakeCase(field)}"`)).join(', '));
  const written = fields.filter((field) => !key.includes(field));
  const compared = written.filter((field) => !stamps.includes(field));
  const shape = sql.raw(columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(', '));

  return async ({ orm }, records) => {
    const saving = sql`(
      insert into ${table} as stored (${list(fields, (column) => column)})
      select * from json_to_recordset(${JSON.stringify(records)}::text::json) as given(${shape})
      on conflict (${list(key, (column) => column)})
      do update set ${list(written, (column) => `${column} = excluded.${column}`)}
      where row(${list(compared, (column) => `stored.${column}`)})::text
        <> row(${list(compared, (column) => `excluded.${column}`)})::text
      returning xmax = 0 as is_new)`;
    const { rows } = await orm.execute<{ added: number; updated: number }>(sql`
      with saved as ${saving}
      select count(*) filter (where is_new)::int as added, count(*) filter (where not is_new)::int as updated
      from saved`);
    const { added = 0, updated = 0 } = rows[0] ?? {};
    return { added, updated, unchanged: records.length - added - updated, removed: 0 };
  };
}

export const upserts = {
  organisations: upsert(organisations, ['id']),
  departments: upsert(departments, ['id']),
  employees: upsert(employees, ['id']),
  cities: upsert(cities, ['id']),
  standards: upsert(standards, ['orgId', 'grade', 'cityTier', 'category']),
  cityStandards: upsert(cityStandards, ['orgId', 'cityId', 'grade', 'category']),
  exchangeRates: upsert(exchangeRates, ['orgId', 'currency', 'from']),
  chainSteps: upsert(chainSteps, ['orgId', 'requestType', 'order']),
  leaveTypes: upsert(leaveTypes, ['id']),
  holidays: upsert(holidays, ['orgId', 'date']),
  entitlements: upsert(leaveEntitlements, ['employeeId', 'leaveTypeId', 'year']),
  payslips: upsert(payslips, ['employeeId', 'period']),
  indicatorValues: upsert(indicatorValues, ['orgId', 'indicator', 'period'], ['updatedAt']),
  indicatorAccess: upsert(indicatorAccess, ['orgId', 'indicator']),
};
