import type { Notice, ReceiptNoticeKind } from '@expense-approval/core/contracts/assessment';
import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { receiptNotices } from '../schema/receipt-notices';
import { claimLines, requests } from '../schema/requests';
import { isCounted } from './counted';

export type ReceiptNoticeRow = typeof receiptNotices.$inferSelect;

/** The files of a claim's latest round, as an array, for a query on `requests`. */
export const fileIdsOfClaim = sql`array(
  select unnest(receipt_file_ids) from ${claimLines} where request_id = requests.id and claim_lines.round = requests.round)`;

/** The notices that apply to a request's latest round, for a `from` in a query on `requests`. */
export const applyingNotices = sql`${receiptNotices}
  where receipt_notices.request_id = requests.id and receipt_notices.round = requests.round
    and (other_id is null or (select ${isCounted} and requests.round = other_round from ${requests} where id = other_id))`;

export const receiptNoticesOfRequest = sql<Notice[]>`(
  select coalesce(json_agg(notice order by kind, subject), '[]') from ${applyingNotices})`;

export const receiptNoticeKindsOfRequest = sql<
  ReceiptNoticeKind[]
>`array(select distinct kind from ${applyingNotices})`;

/** A notice that is stored already keeps the time at which it first applied. */
export async function saveReceiptNotices({ orm }: Scope, rows: ReceiptNoticeRow[]): Promise<void> {
  if (rows.length === 0) return;
  const { requestId, round, kind, subject } = receiptNotices;
  await orm
    .insert(receiptNotices)
    .values(rows)
    .onConflictDoUpdate({
      target: [requestId, round, kind, subject],
      set: {
        notice: sql`excluded.notice`,
        otherRound: sql`excluded.other_round`,
      },
    });
}

/** A reading can clear what a claim's lines say of each other, but nothing that names another claim. */
export async function deleteClearedNotices(
  { orm }: Scope,
  claim: { id: string; round: number },
  remaining: readonly ReceiptNoticeRow[],
): Promise<void> {
  const kept = remaining.map(({ kind, subject }) => `${kind} ${subject}`);
  await orm
    .delete(receiptNotices)
    .where(
      and(
        eq(receiptNotices.requestId, claim.id),
        eq(receiptNotices.round, claim.round),
        sql`notice ->> 'number' is null and kind || ' ' || subject <> all(${sql.param(kept)}::text[])`,
      ),
    );
}
