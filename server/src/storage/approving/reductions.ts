/** What was approved of a claim, for queries on `requests`. Without reductions it is what was claimed. */
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/** Of a claim; for a trip or leave, its total. */
export const approvedTotalOfRequest = sql<number>`coalesce(
  requests.approved_total, (requests.headline ->> 'total')::numeric)`;

/** In the base currency, and null for a line that was not reduced. `lineId` is of a line in the latest round. */
export function reducedBaseAmount(lineId: SQLWrapper): SQL<number | null> {
  return sql`(requests.reductions -> ${lineId}::text ->> 'baseAmount')::numeric`;
}

/** For `claim_lines` joined to the latest round of `requests`. */
export const approvedBaseAmountOfLine = sql<number>`coalesce(
  ${reducedBaseAmount(sql`claim_lines.line_id`)}, claim_lines.base_amount)`;
