/** Reading and writing one request. */
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { type RequestBatch, batchOfRequest } from '../exports/batches';
import { isReadByFinance } from '../finance/access';
import { organisations } from '../schema/organisation';
import { assignments, type claimLines, idempotencyKeys, requests, rounds } from '../schema/requests';
import { type Placeholders, columnValues, statement } from '../statement';
import { receiptNoticesOfRequest } from './receipt-notices';
import { readingsOfRequest } from './receipts';
import { stepsOfRequest } from './steps';
import { timelineOfRequest } from './timeline';

export type RequestRow = typeof requests.$inferSelect & { batch: RequestBatch | null };
export type RoundRow = typeof rounds.$inferSelect;
export type ClaimLineRow = typeof claimLines.$inferSelect;

interface Lookup extends Pick<RequestRow, 'id' | 'type'> {
  readerId: string;
  isFinance: boolean;
  /** A change looks up its key in the same statement. */
  idempotencyKey: string | null;
}

/** Answers one row. Its `request` is null unless the reader owns the request, has had it in their inbox or is finance. */
export const selectRequest = statement((orm, orgId, value: Placeholders<Lookup>) =>
  orm
    .select({
      revision: organisations.revision,
      request: { ...getTableColumns(requests), batch: batchOfRequest },
      submitted: { fields: rounds.fields, assessment: rounds.assessment, files: rounds.files },
      steps: stepsOfRequest,
      timeline: timelineOfRequest,
      readings: readingsOfRequest,
      receiptNotices: receiptNoticesOfRequest,
      inInbox: assignments.open,
      earlierCall: { fingerprint: idempotencyKeys.fingerprint, answer: idempotencyKeys.answer },
    })
    .from(organisations)
    .leftJoin(
      idempotencyKeys,
      and(
        eq(idempotencyKeys.employeeId, value('readerId')),
        eq(idempotencyKeys.key, value('idempotencyKey')),
      ),
    )
    .leftJoin(
      assignments,
      and(eq(assignments.requestId, value('id')), eq(assignments.approverId, value('readerId'))),
    )
    .leftJoin(
      requests,
      and(
        eq(requests.id, value('id')),
        // `is true` keeps the planner to the id, and off the indexes of all that the employee has.
        sql`(${requests.orgId} = ${orgId} and ${requests.type} = ${value('type')}
          and (${requests.employeeId} = ${value('readerId')} or ${assignments.open} is not null
            or ${isReadByFinance(value('isFinance'))})) is true`,
      ),
    )
    .leftJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, requests.round)))
    .where(eq(organisations.id, orgId)),
);
export type LookupRow = Awaited<ReturnType<typeof selectRequest>>[number];

/** All that one reader's view of a request is made from. */
export interface StoredRequest extends Pick<
  LookupRow,
  'submitted' | 'steps' | 'timeline' | 'readings' | 'receiptNotices' | 'inInbox'
> {
  request: RequestRow;
}

const contentColumns = [
  'fields',
  'headline',
  'searchText',
  'firstDay',
  'lastDay',
  'tripId',
  'replacesId',
] as const;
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
