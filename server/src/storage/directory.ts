import { type Placeholder, type SQL, eq, sql } from 'drizzle-orm';
import type { Connection, Scope } from './database';
import {
  chainSteps,
  cities,
  cityStandards,
  departments,
  employees,
  holidays,
  leaveTypes,
  organisations,
  standards,
} from './schema/organisation';

export type OrganisationRow = typeof organisations.$inferSelect;
export type DepartmentRow = typeof departments.$inferSelect;
export type EmployeeRow = typeof employees.$inferSelect;

export interface DirectoryRows {
  organisation: OrganisationRow;
  departments: DepartmentRow[];
  employees: EmployeeRow[];
  cities: (typeof cities.$inferSelect)[];
  standards: (typeof standards.$inferSelect)[];
  cityStandards: (typeof cityStandards.$inferSelect)[];
  chainSteps: (typeof chainSteps.$inferSelect)[];
  leaveTypes: (typeof leaveTypes.$inferSelect)[];
  holidays: (typeof holidays.$inferSelect)[];
}

/** Read beside rows that name people, so that the directory used to show them is no older than they are. */
export function revisionOf(orgId: string | Placeholder): SQL<number> {
  return sql`(select revision from ${organisations} where organisations.id = ${orgId})`;
}

export async function revisionNow({ orm, orgId }: Scope): Promise<number> {
  const { rows } = await orm.execute<{ revision: number }>(sql`select ${revisionOf(orgId)} as revision`);
  return rows[0]?.revision ?? 0;
}

export async function selectDirectory({ orm, orgId }: Scope): Promise<DirectoryRows> {
  const [organisation] = await orm.select().from(organisations).where(eq(organisations.id, orgId));
  if (!organisation) throw new Error(`There is no organisation ${orgId}`);
  return {
    organisation,
    departments: await orm.select().from(departments).where(eq(departments.orgId, orgId)),
    employees: await orm.select().from(employees).where(eq(employees.orgId, orgId)).orderBy(employees.code),
    cities: await orm.select().from(cities).where(eq(cities.orgId, orgId)).orderBy(cities.tier, cities.name),
    standards: await orm.select().from(standards).where(eq(standards.orgId, orgId)),
    cityStandards: await orm.select().from(cityStandards).where(eq(cityStandards.orgId, orgId)),
    chainSteps: await orm
      .select()
      .from(chainSteps)
      .where(eq(chainSteps.orgId, orgId))
      .orderBy(chainSteps.order),
    leaveTypes: await orm
      .select()
      .from(leaveTypes)
      .where(eq(leaveTypes.orgId, orgId))
      .orderBy(leaveTypes.name),
    holidays: await orm.select().from(holidays).where(eq(holidays.orgId, orgId)).orderBy(holidays.date),
  };
}

export function selectOrganisations({ orm }: Connection): Promise<OrganisationRow[]> {
  return orm.select().from(organisations).orderBy(organisations.code);
}
