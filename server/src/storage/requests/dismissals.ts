import { and, eq } from 'drizzle-orm';
import type { Scope } from '../database';
import { actions, requests } from '../schema/requests';
import type { RequestRow } from './records';
import type { ActionRow } from './timeline';

export async function saveDismissal(
  { orm, orgId }: Scope,
  { version, dismissedAt }: RequestRow,
  entry: ActionRow,
): Promise<void> {
  await orm
    .update(requests)
    .set({ version, dismissedAt })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, entry.requestId)));
  await orm.insert(actions).values(entry);
}
