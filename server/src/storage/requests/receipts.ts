import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { type Placeholder, type SQL, and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { exportedAt } from '../exports/batches';
import type { StoredReading } from '../files/readings';
import { type Unpacked, jsonList, named } from '../packed';
import { files } from '../schema/files';
import { invoiceKeys, readings } from '../schema/readings';
import { attachments, requests, rounds } from '../schema/requests';
import { type Placeholders, isAmong, statement, valueStatement } from '../statement';
import { isCounted } from './counted';
import { fileIdsOfClaim } from './receipt-notices';

const readingOfFile = sql<StoredReading['reading']>`(
  select json_build_object('facts', facts) from ${readings} where file_id = files.id)`;

function claimedBy(whose: SQL): SQL<number | null> {
  return sql`(select serial from ${attachments}
    join ${requests} on requests.id = attachments.request_id and requests.round = attachments.round
    where attachments.sha256 = files.sha256 and attachments.org_id = files.org_id and ${whose}
      and type = 'expense' and ${isCounted}
    limit 1)`;
}

const ownFileFields = {
  id: files.id,
  ownerId: files.ownerId,
  mime: files.mime,
  sizeBytes: files.sizeBytes,
  sha256: files.sha256,
  pages: files.pages,
  reading: readingOfFile,
  /** This and the next are the serial of a counted claim that has the same bytes. */
  inOwnClaim: claimedBy(sql`attachments.owner_id = files.owner_id`),
  inColleaguesClaim: claimedBy(sql`attachments.owner_id <> files.owner_id`),
  /** Seldom true, so it spares most reviews `selectInvoiceMatches`. */
  isInvoiceSubmitted: sql<boolean>`(select true from ${invoiceKeys} own
    join ${invoiceKeys} same on (same.org_id, same.key) = (own.org_id, own.key)
    where own.file_id = files.id and (select true from ${attachments} where file_id = same.file_id limit 1)
    limit 1) is true`,
};
export type OwnFile = Unpacked<typeof ownFileFields>;

export interface NamedFiles {
  employeeId: string;
  fileIds: string[];
}

/** Those that are the employee's own. */
export function ownFiles(orgId: Placeholder, value: Placeholders<NamedFiles>): SQL<OwnFile[]> {
  // `is true` keeps the planner to the ids, and off the index of all the employee's files.
  return jsonList(sql`select ${named(ownFileFields)} from ${files} where ${isAmong(files.id, value('fileIds'))}
    and (${files.orgId} = ${orgId} and ${files.ownerId} = ${value('employeeId')}) is true`);
}

export const selectOwnFiles = valueStatement(ownFiles);

export type FileReading = StoredReading & { id: string };

export const readingsOfRequest = sql<FileReading[]>`(
  select coalesce(json_agg(json_build_object('id', files.id, 'pages', pages, 'reading', ${readingOfFile})), '[]')
  from ${files} where files.id = any(${fileIdsOfClaim}))`;

const claimColumns = {
  id: requests.id,
  round: requests.round,
  serial: sql<number>`${requests.serial}`,
  employeeId: requests.employeeId,
  submittedAt: requests.submittedAt,
  exportedAt,
};

const isInLatestRound = and(
  eq(requests.id, attachments.requestId),
  eq(requests.round, attachments.round),
  eq(requests.type, 'expense'),
);

export const selectClaimsWithFile = statement((orm, orgId, value: Placeholders<{ fileId: string }>) =>
  orm
    .select({ id: requests.id })
    .from(attachments)
    .innerJoin(requests, isInLatestRound)
    .where(and(eq(attachments.fileId, value('fileId')), eq(attachments.orgId, orgId))),
);

export const selectSubmittedClaim = statement((orm, orgId, value: Placeholders<{ id: string }>) =>
  orm
    .select({ ...claimColumns, status: requests.status, fields: sql<ClaimFields>`${rounds.fields}` })
    .from(requests)
    .innerJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, requests.round)))
    .where(and(eq(requests.id, value('id')), sql`(${requests.orgId} = ${orgId}) is true`)),
);
export type SubmittedClaim = Awaited<ReturnType<typeof selectSubmittedClaim>>[number];

/** A bound for a number that is misread alike on every slip of a shop. */
const mostMatches = 2000;

/** Each counted claim that has the invoice of one of these files, the earliest first. */
export const selectInvoiceMatches = statement((orm, orgId, value: Placeholders<{ fileIds: string[] }>) => {
  const same = alias(invoiceKeys, 'same');
  return orm
    .select({
      fileId: invoiceKeys.fileId,
      claim: claimColumns,
      /** When both files had been read. */
      readAt: sql`(select max(read_at) from ${readings}
        where readings.file_id in (invoice_keys.file_id, same.file_id))`.mapWith(readings.readAt),
    })
    .from(invoiceKeys)
    .innerJoin(same, and(eq(same.orgId, invoiceKeys.orgId), eq(same.key, invoiceKeys.key)))
    .innerJoin(attachments, eq(attachments.fileId, same.fileId))
    .innerJoin(requests, isInLatestRound)
    .where(
      and(
        isAmong(invoiceKeys.fileId, value('fileIds')),
        // `is true` keeps the planner to these files, and off the indexes of all that the organisation has.
        sql`(${invoiceKeys.orgId} = ${orgId} and ${isCounted}) is true`,
      ),
    )
    .orderBy(requests.submittedAt, requests.serial)
    .limit(mostMatches);
});
export type InvoiceMatch = Awaited<ReturnType<typeof selectInvoiceMatches>>[number];
