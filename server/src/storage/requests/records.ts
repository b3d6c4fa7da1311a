/** Reading and writing one request. */
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { revisionOf } from '../directory';
import { actions, assignments, requests, rounds } from '../schema/requests';
import { type Placeholders, columnValues, statement } from '../statement';

export type RequestRow = typeof requests.$inferSelect;
export type RoundRow = typeof rounds.$inferSelect;
export type ActionRow = typeof actions.$inferSelect;

function timelineFrom(entries: (Omit<ActionRow, 'at'> & { at: string })[]): ActionRow[] {
  return entries.map((entry) => Object.assign(entry, { at: new Date(entry.at) }));
}

const timeline = sql`(
  select coalesce(json_agg(entry), '[]') from (
    select request_id as "requestId", version, action, round, step, role, actor_id as "actorId", comment, detail, at
    from ${actions} where request_id = requests.id order by version) as entry)`.mapWith(timelineFrom);

/** Answers no row unless the reader owns the request or has had it in their inbox. */
export const selectForReader = statement(
  (orm, orgId, value: Placeholders<{ id: string; readerId: string }>) =>
    orm
      .select({
        request: getTableColumns(requests),
        submitted: { fields: rounds.fields, assessment: rounds.assessment, files: rounds.files },
        actions: timeline,
        inInbox: assignments.open,
        revision: revisionOf(orgId),
      })
      .from(requests)
      .leftJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, requests.round)))
      .leftJoin(
        assignments,
        and(eq(assignments.requestId, requests.id), eq(assignments.approverId, value('readerId'))),
      )
      .where(
        and(
          eq(requests.orgId, orgId),
          eq(requests.id, value('id')),
          sql`(${requests.employeeId} = ${value('readerId')} or ${assignments.open} is not null)`,
        ),
      ),
);
/** All that one reader's view of a request is made from. */
export type Dossier = Awaited<ReturnType<typeof selectForReader>>[number];

const contentColumns = ['fields', 'headline', 'searchText', 'firstDay', 'lastDay', 'tripId'] as const;
export type Content = Pick<RequestRow, (typeof contentColumns)[number]>;

export const insertDraft = statement((orm, orgId, value: Placeholders<RequestRow>) =>
  orm.insert(requests).values({
    orgId,
    ...columnValues(requests, value, [
      'id',
      'employeeId',
      'type',
      'status',
      'version',
      'round',
      'currentStep',
      'createdAt',
    ]),
    ...columnValues(requests, value, contentColumns),
  }),
);

export const updateContent = statement((orm, orgId, value: Placeholders<RequestRow>) =>
  orm
    .update(requests)
    .set(columnValues(requests, value, ['version', 'dismissedAt', ...contentColumns]))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, value('id')))),
);

export const deleteDraft = statement((orm, orgId, value: Placeholders<{ id: string }>) =>
  orm
    .delete(requests)
    .where(and(eq(requests.orgId, orgId), eq(requests.id, value('id')), sql`status = 'draft'`)),
);
