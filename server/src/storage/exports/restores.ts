/** What a restored store keeps, so that it pays nothing again that was paid after its backup. */
import { groupBy } from '@expense-approval/core/collections';
import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { and, between, eq, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import { anyOf, trackedOrigins } from './batches';
import type { Connection, Scope } from '../database';
import { batches, paidLines, payables, restores } from '../schema/batches';
import { employees } from '../schema/organisation';
import { register } from '../schema/register';
import { requests, rounds } from '../schema/requests';

export type RestoreRow = typeof restores.$inferSelect;
export type PaidLine = Omit<typeof paidLines.$inferSelect, 'orgId'>;

const rowsPerInsert = 1000;

export async function selectRestore({ orm, orgId }: Scope): Promise<RestoreRow | undefined> {
  const [restore] = await orm.select().from(restores).where(eq(restores.orgId, orgId));
  return restore;
}

export async function saveRestore({ orm }: Connection, restore: RestoreRow): Promise<void> {
  await orm.insert(restores).values(restore).onConflictDoUpdate({ target: restores.orgId, set: restore });
}

export async function selectLastSerial({ orm }: Connection): Promise<number> {
  const { rows } = await orm.execute<{ last: number }>(
    sql`select last_value::integer as last from request_serials`,
  );
  return rows[0]?.last ?? 0;
}

/** New requests get higher serials than this. */
export async function skipSerialsThrough({ orm }: Connection, serial: number): Promise<void> {
  await orm.execute(
    sql`select setval('request_serials', ${serial}) from request_serials where last_value < ${serial}`,
  );
}

export async function selectBatchNumbers({ orm, orgId }: Scope, from: number, to: number): Promise<number[]> {
  const rows = await orm
    .select({ number: batches.number })
    .from(batches)
    .where(and(eq(batches.orgId, orgId), between(batches.number, from, to)));
  return rows.map(({ number }) => number);
}

/** Puts claims into the batch whether or not they are approved, so that approving one later does not make it wait. */
export async function assignPaid({ orm, orgId }: Scope, batch: number, claimIds: string[]): Promise<void> {
  await orm.execute(sql`
    insert into ${payables} (claim_id, org_id, serial, batch)
    select id, org_id, serial, ${batch} from ${requests} where org_id = ${orgId} and id = ${anyOf(claimIds)}
    on conflict (claim_id) do update set batch = excluded.batch where payables.batch is null`);
  await orm
    .update(register)
    .set({ paid: null })
    .where(sql`${register.requestId} = ${anyOf(claimIds)}`);
}

export async function insertPaidLines({ orm, orgId }: Scope, lines: readonly PaidLine[]): Promise<void> {
  for (let start = 0; start < lines.length; start += rowsPerInsert) {
    const rows = lines.slice(start, start + rowsPerInsert).map((line) => ({ ...line, orgId }));
    await orm.insert(paidLines).values(rows).onConflictDoNothing();
  }
}

/** By code or by address, since either may have been lost or changed since. */
const ofEmployee = and(
  eq(paidLines.orgId, employees.orgId),
  or(eq(paidLines.employeeCode, employees.code), eq(paidLines.employeeEmail, employees.email)),
);

/** By the employee's id. */
export async function selectPaidLines({ orm, orgId }: Scope): Promise<Map<string, PaidLine[]>> {
  const rows = await orm
    .select({ employeeId: employees.id, paid: paidLines })
    .from(paidLines)
    .innerJoin(employees, ofEmployee)
    .where(eq(paidLines.orgId, orgId));
  const groups = [...groupBy(rows, ({ employeeId }) => employeeId)];
  return new Map(groups.map(([employeeId, group]) => [employeeId, group.map(({ paid }) => paid)]));
}

/** Any one of these addresses that is another organisation's. */
export async function selectOutsider({ orm, orgId }: Scope, emails: string[]): Promise<string | undefined> {
  const [outsider] = await orm
    .select({ email: employees.email })
    .from(employees)
    .where(sql`${employees.orgId} <> ${orgId} and ${employees.email} = any(${sql.param(emails)}::text[])`)
    .limit(1);
  return outsider?.email;
}

export interface PayableClaim {
  id: string;
  serial: number;
  employeeId: string;
  batch: number | null;
  fields: ClaimFields;
  notices: Notice[];
}

/** These employees' claims that wait for a batch or, given a number, are in that batch or a later one. */
export function selectPayableClaims(
  { orm, orgId }: Scope,
  employeeIds: string[],
  fromBatch?: number,
): Promise<PayableClaim[]> {
  const madeHere = orm
    .select({ number: batches.number })
    .from(batches)
    .where(and(eq(batches.orgId, orgId), inArray(batches.origin, trackedOrigins)));
  return orm
    .select({
      id: payables.claimId,
      serial: payables.serial,
      employeeId: requests.employeeId,
      batch: payables.batch,
      fields: sql<ClaimFields>`${rounds.fields}`,
      notices: sql<Notice[]>`${rounds.assessment} -> 'notices'`,
    })
    .from(payables)
    .innerJoin(requests, eq(requests.id, payables.claimId))
    .innerJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, requests.round)))
    .where(
      and(
        eq(payables.orgId, orgId),
        fromBatch === undefined
          ? isNull(payables.batch)
          : and(gte(payables.batch, fromBatch), inArray(payables.batch, madeHere)),
        sql`${requests.employeeId} = ${anyOf(employeeIds)}`,
      ),
    )
    .orderBy(payables.serial);
}
