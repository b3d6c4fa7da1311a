/** Reading and writing one request. */
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { exportedAt } from '../batches';
import { revisionOf } from '../directory';
import { assignments, type claimLines, requests, rounds } from '../schema/requests';
import { type Placeholders, columnValues, statement } from '../statement';
import { stepsOfRequest } from './steps';
import { timelineOfRequest } from './timeline';

export type RequestRow = typeof requests.$inferSelect & { exportedAt: Date | null };
export type RoundRow = typeof rounds.$inferSelect;
export type ClaimLineRow = typeof claimLines.$inferSelect;

/** Answers no row unless the reader owns the request or has had it in their inbox. */
export const selectRequest = statement((orm, orgId, value: Placeholders<{ id: string; readerId: string }>) =>
  orm
    .select({
      request: { ...getTableColumns(requests), exportedAt },
      submitted: { fields: rounds.fields, assessment: rounds.assessment, files: rounds.files },
      steps: stepsOfRequest,
      timeline: timelineOfRequest,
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
export type StoredRequest = Awaited<ReturnType<typeof selectRequest>>[number];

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
