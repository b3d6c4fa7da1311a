import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, type SQLWrapper, eq, sql } from 'drizzle-orm';
import { revisionIfSignedIn } from '../accounts/sessions';
import type { Connection } from '../database';
import { organisations } from '../schema/organisation';
import { inboxTallies } from '../schema/requests';
import { type Placeholders, statement } from '../statement';

/** One row, which also serves `confirmActor`. */
export const selectPendingCounts = statement(
  (orm, orgId, value: Placeholders<{ approverId: string; tokenHash: string | null }>) =>
    orm
      .select({
        revision: revisionIfSignedIn(value('tokenHash')),
        counts: sql<Partial<Record<RequestType, number>> | null>`(select json_object_agg(type, count) from (
          select type, sum(change) as count from ${inboxTallies} where approver_id = ${value('approverId')} group by type) as sums)`,
      })
      .from(organisations)
      .where(eq(organisations.id, orgId)),
);

export function pendingCountOf(approverId: SQLWrapper): SQL<number> {
  return sql`(select coalesce(sum(change), 0)::int from ${inboxTallies} where approver_id = ${approverId})`;
}

/** One statement, so every reader sees the same sums before and after. */
export async function compactPendingCounts({ orm }: Connection): Promise<void> {
  await orm.execute(sql`
    with compacted as (delete from ${inboxTallies} returning *)
    insert into ${inboxTallies} (approver_id, type, change)
    select approver_id, type, sum(change) from compacted group by approver_id, type having sum(change) <> 0`);
}
