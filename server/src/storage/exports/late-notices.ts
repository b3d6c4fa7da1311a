import { sql } from 'drizzle-orm';
import { applyingNotices } from '../requests/receipt-notices';
import { actions, requests } from '../schema/requests';

/** For a query on `requests`. */
export const lastApprovedAt = sql`(select max(at) from ${actions} where request_id = requests.id and action = 'approve')`;

/** Whether a claim has a grave notice that no approver can have seen. For a query on `payables`. */
export const hasLateNotice = sql`exists (
  select from ${requests}, ${applyingNotices} and requests.id = payables.claim_id
    and kind in ('duplicateInvoice', 'amountOverReceipt') and since > ${lastApprovedAt})`;
