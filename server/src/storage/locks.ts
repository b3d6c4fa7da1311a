/**
 * A change to a request takes a shared lock on its organisation and an exclusive one on its applicant, so that two
 * claims or leave requests of one person are checked one after the other. An import locks the organisation exclusively.
 */
import { type SQL, type SQLWrapper, and, eq, sql } from 'drizzle-orm';
import type { Scope } from './database';
import { employees } from './schema/organisation';
import { requests } from './schema/requests';
import { type Placeholders, statement } from './statement';

function keyOf(id: SQLWrapper): SQL {
  return sql`hashtextextended(${id}::text, 0)`;
}

function locksOn(orgId: SQLWrapper, employeeId: SQLWrapper): { organisation: SQL; applicant: SQL } {
  return {
    organisation: sql`pg_advisory_xact_lock_shared(${keyOf(orgId)})`,
    applicant: sql`pg_advisory_xact_lock(${keyOf(employeeId)})`,
  };
}

export const lockApplicant = statement((orm, orgId, value: Placeholders<{ employeeId: string }>) =>
  orm
    .select(locksOn(employees.orgId, employees.id))
    .from(employees)
    .where(and(eq(employees.orgId, orgId), eq(employees.id, value('employeeId')))),
);

/** Answers no row, and locks nothing, when there is no such request. */
export const lockApplicantOf = statement((orm, orgId, value: Placeholders<{ requestId: string }>) =>
  orm
    .select(locksOn(requests.orgId, requests.employeeId))
    .from(requests)
    .where(and(eq(requests.orgId, orgId), eq(requests.id, value('requestId')))),
);

export async function lockOrganisation({ orm, orgId }: Scope): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(${keyOf(sql`${orgId}`)})`);
}
