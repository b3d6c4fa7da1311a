import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { type SQL, and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { exportedAt } from '../exports/batches';
import type { StoredReading } from '../files/readings';
import { files } from '../schema/files';
import { invoiceKeys, readings } from '../schema/readings';
import { attachments, requests, rounds } from '../schema/requests';
import { type Placeholders, isAmong, statement } from '../statement';
import { isCounted } from './counted';
import { fileIdsOfClaim } from './receipt-notices';

/** The employee's own files among `ids`, each with the serial of a counted claim that has the same bytes. */
export const selectOwnFiles = statement(
  (orm, orgId, value: Placeholders<{ employeeId: string; ids: string[] }>) => {
    const claimedBy = (whose: SQL): SQL<number | null> => sql`(
    select serial from ${attachments}
    join ${requests} on requests.id = attachments.request_id and requests.round = attachments.round
    where attachments.sha256 = files.sha256 and attachments.org_id = files.org_id and ${whose}
      and type = 'expense' and ${isCounted}
    limit 1)`;
    return orm
      .select({
        id: files.id,
        ownerId: files.ownerId,
        mime: files.mime,
        sizeBytes: files.sizeBytes,
        sha256: files.sha256,
        pages: files.pages,
        reading: { fileId: readings.fileId, facts: readings.facts },
        inOwnClaim: claimedBy(sql`attachments.owner_id = files.owner_id`),
        inColleaguesClaim: claimedBy(sql`attachments.owner_id <> files.owner_id`),
        /** Seldom true, so it spares most reviews `selectInvoiceMatches`. */
        isInvoiceSubmitted: sql<boolean>`(select true from ${invoiceKeys} own
          join ${invoiceKeys} same on (same.org_id, same.key) = (own.org_id, own.key)
          where own.file_id = files.id and (select true from ${attachments} where file_id = same.file_id limit 1)
          limit 1) is true`,
      })
      .from(files)
      .leftJoin(readings, eq(readings.fileId, files.id))
      .where(
        and(
          isAmong(files.id, value('ids')),
          // `is true` keeps the planner to the ids, and off the index of all the employee's files.
          sql`(${files.orgId} = ${orgId} and ${files.ownerId} = ${value('employeeId')}) is true`,
        ),
      );
  },
);
export type OwnFile = Awaited<ReturnType<typeof selectOwnFiles>>[number];

export type FileReading = StoredReading & { id: string };

export const readingsOfRequest = sql<FileReading[]>`(
  select coalesce(json_agg(json_build_object('id', files.id, 'pages', pages,
    'reading', (select json_build_object('facts', facts) from ${readings} where file_id = files.id))), '[]')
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
