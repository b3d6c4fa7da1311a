import type { Dashboard } from '@expense-approval/core/contracts/dashboards';
import { type Placeholder, type SQL, and, desc, eq } from 'drizzle-orm';
import type { Scope } from '../database';
import { dashboards } from '../schema/dashboards';
import { type Placeholders, statement } from '../statement';

interface Key {
  ownerId: string;
  id: string;
}

const columns = {
  id: dashboards.id,
  name: dashboards.name,
  cards: dashboards.cards,
  version: dashboards.version,
};

function ownedBy(orgId: Placeholder, ownerId: Placeholder): SQL | undefined {
  return and(eq(dashboards.orgId, orgId), eq(dashboards.ownerId, ownerId));
}

export const selectDashboards = statement((orm, orgId, value: Placeholders<{ ownerId: string }>) =>
  orm
    .select(columns)
    .from(dashboards)
    .where(ownedBy(orgId, value('ownerId')))
    .orderBy(desc(dashboards.createdAt), dashboards.id),
);

export const selectDashboard = statement((orm, orgId, value: Placeholders<Key>) =>
  orm
    .select(columns)
    .from(dashboards)
    .where(and(ownedBy(orgId, value('ownerId')), eq(dashboards.id, value('id')))),
);

export const deleteDashboardRow = statement((orm, orgId, value: Placeholders<Key>) =>
  orm
    .delete(dashboards)
    .where(and(ownedBy(orgId, value('ownerId')), eq(dashboards.id, value('id'))))
    .returning({ id: dashboards.id }),
);

export async function upsertDashboard(
  { orm, orgId }: Scope,
  ownerId: string,
  { id, ...content }: Dashboard,
  now: Date,
): Promise<void> {
  await orm
    .insert(dashboards)
    .values({ orgId, ownerId, id, createdAt: now, ...content })
    .onConflictDoUpdate({ target: [dashboards.ownerId, dashboards.id], set: content });
}
