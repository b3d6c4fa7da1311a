import { type SQL, type SQLWrapper, eq, sql } from 'drizzle-orm';
import type { Connection } from '../database';
import { inboxTallies } from '../schema/requests';
import { type Placeholders, statement } from '../statement';

export const selectPendingCounts = statement((orm, _, value: Placeholders<{ approverId: string }>) =>
  orm
    .select({ type: inboxTallies.type, count: sql<number>`sum(change)::int` })
    .from(inboxTallies)
    .where(eq(inboxTallies.approverId, value('approverId')))
    .groupBy(inboxTallies.type),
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
