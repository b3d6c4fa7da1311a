import { and, eq, sql } from 'drizzle-orm';
import { fileIdsOfClaim, receiptNoticeKindsOfRequest } from '../requests/receipt-notices';
import { readings } from '../schema/readings';
import { requests, rounds } from '../schema/requests';
import { type Placeholders, statement } from '../statement';

/** A trip has no lines. What is checked of it is its hotel rate and its class of transport. */
const lacksStandard = sql`case when requests.type = 'trip'
  then (assessment -> 'noStandard')::jsonb ?| array['hotel', 'transport']
  else json_array_length(assessment -> 'noStandard') > 0 end`;

const hasUnreadReceipt = sql`exists (select from unnest(${fileIdsOfClaim}) as receipt (id)
  where (select facts is not null from ${readings} where file_id = receipt.id) is not true)`;

/**
 * Whether a pending request may be approved without being opened. A column for a query on `requests`, which the
 * inbox and the approval both read. The cheap tests come first, and `case` keeps them first.
 */
export const isClean = sql<boolean>`case
  when requests.status <> 'pending' or requests.round > 1 or requests.replaces_id is not null
    or requests.reductions is not null or requests.question = 'open' then false
  when (select json_array_length(assessment -> 'findings') + json_array_length(assessment -> 'notices') > 0 or ${lacksStandard}
    from ${rounds} where rounds.request_id = requests.id and rounds.round = requests.round) then false
  when requests.type <> 'expense' then true
  else cardinality(${receiptNoticeKindsOfRequest}) = 0 and not ${hasUnreadReceipt} end`;

export const selectIsClean = statement((orm, orgId, value: Placeholders<{ id: string }>) =>
  orm
    .select({ isClean })
    .from(requests)
    .where(and(eq(requests.id, value('id')), sql`(${requests.orgId} = ${orgId}) is true`)),
);
