import { type SQL, sql } from 'drizzle-orm';
import { applyingNotices } from '../requests/receipt-notices';
import { actions, requests } from '../schema/requests';

/** For a query on `requests`. */
export const lastApprovedAt = sql`(select max(at) from ${actions} where request_id = requests.id and action = 'approve')`;

/** Of their own claims, finance is told what any applicant is. For a `from` in a query on `requests`. */
export function noticesShownTo(readerId: string): SQL {
  return sql`${applyingNotices} and (requests.employee_id <> ${readerId} or notice ->> 'approversOnly' is null)`;
}

/** Whether a claim has a grave notice that no approver can have seen. For a query on `payables`. */
export function hasLateNotice(readerId?: string): SQL {
  return sql`exists (
    select from ${requests}, ${readerId ? noticesShownTo(readerId) : applyingNotices} and requests.id = payables.claim_id
      and kind in ('duplicateInvoice', 'amountOverReceipt') and since > ${lastApprovedAt})`;
}
