/** What a batch keeps of a claim's receipts, so that no later reading changes its file. */
import { sql } from 'drizzle-orm';
import { fileIdsOfClaim, receiptNoticesOfRequest } from '../requests/receipt-notices';
import { readings } from '../schema/readings';
import { requests } from '../schema/requests';

// Whole, since taking fields out of each reading would double the time that a batch takes to make.
const readFiles = sql`(
  select coalesce(json_agg(json_build_object('id', file_id, 'reading', facts)), '[]')
  from ${readings} where file_id = any(${fileIdsOfClaim}) and facts is not null)`;

/** A `BatchedReceipts`, for a query on `payables`. */
export const receiptsAsBatched = sql`(
  select json_build_object('files', ${readFiles}, 'notices', ${receiptNoticesOfRequest})
  from ${requests} where requests.id = payables.claim_id)`;
