import { type SQL, sql } from 'drizzle-orm';
import type { Orm, Scope } from '../database';
import { jsonList } from '../packed';
import { actions } from '../schema/requests';
import { type Placeholders, columnValues } from '../statement';

export type ActionRow = typeof actions.$inferSelect;

/** A column for a query on `requests`. */
export const timelineOfRequest = jsonList(sql`
  select request_id as "requestId", position, action, round, step, role, actor_id as "actorId", comment, detail, at
  from ${actions} where request_id = requests.id order by position`).mapWith(
  (entries: (Omit<ActionRow, 'at'> & { at: string })[]): ActionRow[] =>
    entries.map((entry) => Object.assign(entry, { at: new Date(entry.at) })),
);

/** Likewise, for a submitted request whose timeline is not read. */
export const nextTimelinePosition = sql<number>`(
  select max(position) + 1 from ${actions} where request_id = requests.id)`;

export function positionAfter(timeline: readonly ActionRow[]): number {
  return (timeline.at(-1)?.position ?? 0) + 1;
}

/** Who approved each step of that round, in order. */
export function approverIdsOfRound(timeline: readonly ActionRow[], round: number): string[] {
  return timeline.flatMap(
    (entry) => (entry.round === round && entry.action === 'approve' && entry.actorId) || [],
  );
}

/** The next entry, for something that is done outside the route. */
export function entryOutsideRoute(
  { actor, now }: { actor: { id: string }; now: Date },
  { request, timeline }: { request: { id: string; round: number }; timeline: ActionRow[] },
  action: ActionRow['action'],
  comment?: string | null,
): ActionRow & { actorId: string } {
  return {
    requestId: request.id,
    position: positionAfter(timeline),
    action,
    round: request.round,
    step: 0,
    role: null,
    actorId: actor.id,
    comment: comment || null,
    detail: null,
    at: now,
  };
}

export async function saveEntries({ orm }: Scope, entries: ActionRow[]): Promise<void> {
  if (entries.length > 0) await orm.insert(actions).values(entries);
}

export function insertAction(orm: Orm, entry: Placeholders<ActionRow>): SQL {
  const names = [
    'requestId',
    'position',
    'action',
    'round',
    'step',
    'role',
    'actorId',
    'comment',
    'detail',
    'at',
  ] as const;
  return orm
    .insert(actions)
    .values(columnValues(actions, entry, names))
    .getSQL();
}
