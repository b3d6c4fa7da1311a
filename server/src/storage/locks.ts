/**
 * A change to a request takes a shared lock on its organisation and an exclusive one on its applicant, so that two
 * claims or leave requests of one person are checked one after the other. An import locks the organisation exclusively,
 * and so does storing a reading.
 */
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import pg from 'pg';
import type { Scope } from './database';
import { files } from './schema/files';
import { invoiceKeys } from './schema/readings';
import { type Placeholders, isAmong, statement } from './statement';

/** As in the SQL function `lock_applicant`. */
function keyOf(id: SQLWrapper): SQL {
  return sql`hashtextextended(${id}::text, 0)`;
}

export async function lockApplicant(
  { orm, orgId }: Scope,
  { employeeId }: { employeeId: string },
): Promise<void> {
  await orm.execute(sql`select lock_applicant(${orgId}, ${employeeId})`);
}

/** A transaction's opening. A request that does not exist yet can only become the caller's. */
export function applicantLockOf(requestId: string, caller: { id: string; orgId: string }): string {
  return `select lock_applicant(${[caller.orgId, caller.id, requestId].map(pg.escapeLiteral).join()})`;
}

export async function lockOrganisation({ orm, orgId }: Scope): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(${keyOf(sql`${orgId}`)})`);
}

/** PostgreSQL has room for some 64 locks a connection, and a file takes up to five. */
const mostFilesLockedSingly = 10;

function allReceiptsKey(orgId: SQLWrapper): SQL {
  return sql`hashtext('receipts'), hashtext(${orgId}::uuid::text)`;
}

const lockEachReceipt = statement((orm, orgId, value: Placeholders<{ fileIds: string[] }>) =>
  // In one order, so that two claims cannot wait for each other.
  orm.select({
    all: sql`pg_advisory_xact_lock_shared(${allReceiptsKey(orgId)})`,
    each: sql`pg_advisory_xact_lock(key)`,
  }).from(sql`(
      select ${keyOf(files.sha256)} as key from ${files} where ${isAmong(files.id, value('fileIds'))}
      union select ${keyOf(invoiceKeys.key)} from ${invoiceKeys} where ${isAmong(invoiceKeys.fileId, value('fileIds'))}
      order by key) as keys`),
);

/** Makes colleagues who submit the same file or invoice at once take turns, so that the second sees the first. */
export async function lockReceipts(scope: Scope, fileIds: string[]): Promise<void> {
  if (fileIds.length <= mostFilesLockedSingly) await lockEachReceipt(scope, { fileIds });
  else await scope.orm.execute(sql`select pg_advisory_xact_lock(${allReceiptsKey(sql`${scope.orgId}`)})`);
}
