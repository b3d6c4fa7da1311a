import { and, eq } from 'drizzle-orm';
import type { Scope } from '../database';
import { actions, requests } from '../schema/requests';
import type { ActionRow } from './timeline';

export async function saveDismissal({ orm, orgId }: Scope, entry: ActionRow): Promise<void> {
  await orm
    .update(requests)
    .set({ dismissedAt: entry.at })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, entry.requestId)));
  await orm.insert(actions).values(entry);
}
