/** Reading and writing one request. */
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { revisionOf } from '../directory';
import { assignments, requests, rounds } from '../schema/requests';
import { statement } from '../statement';

export type RequestRow = typeof requests.$inferSelect;
export type RoundRow = typeof rounds.$inferSelect;

const earlierRounds = alias(rounds, 'earlier_rounds');

/** Answers no row unless the reader owns the request or has had it in their inbox. */
export const selectForReader = statement((orm, orgId, { id, readerId }: { id: string; readerId: string }) =>
  orm
    .select({
      request: getTableColumns(requests),
      submitted: { fields: rounds.fields, assessment: rounds.assessment, files: rounds.files },
      earlierFields: earlierRounds.fields,
      inInbox: assignments.open,
      revision: revisionOf(orgId),
    })
    .from(requests)
    .leftJoin(rounds, and(eq(rounds.requestId, requests.id), eq(rounds.round, requests.round)))
    .leftJoin(
      earlierRounds,
      and(eq(earlierRounds.requestId, requests.id), eq(earlierRounds.round, sql`${requests.round} - 1`)),
    )
    .leftJoin(assignments, and(eq(assignments.requestId, requests.id), eq(assignments.approverId, readerId)))
    .where(
      and(
        eq(requests.orgId, orgId),
        eq(requests.id, id),
        sql`(${requests.employeeId} = ${readerId} or ${assignments.open} is not null)`,
      ),
    ),
);
export type RequestRecord = Awaited<ReturnType<typeof selectForReader>>[number];

export type Content = Pick<
  RequestRow,
  'fields' | 'headline' | 'searchText' | 'firstDay' | 'lastDay' | 'tripId'
>;

function contentOf({ fields, headline, searchText, firstDay, lastDay, tripId }: Content): Content {
  return { fields, headline, searchText, firstDay, lastDay, tripId };
}

export const insertDraft = statement((orm, orgId, row: RequestRow) =>
  orm.insert(requests).values({
    id: row.id,
    orgId,
    employeeId: row.employeeId,
    type: row.type,
    status: row.status,
    version: row.version,
    round: row.round,
    currentStep: row.currentStep,
    createdAt: row.createdAt,
    ...contentOf(row),
  }),
);

export const updateContent = statement((orm, orgId, row: RequestRow) =>
  orm
    .update(requests)
    .set({ version: row.version, ...contentOf(row) })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, row.id))),
);

export type Progress = Pick<
  RequestRow,
  'id' | 'status' | 'version' | 'currentStep' | 'route' | 'waitingSince'
>;

function progressOf({ status, version, currentStep, route, waitingSince }: Progress): Omit<Progress, 'id'> {
  return { status, version, currentStep, route, waitingSince };
}

export const updateProgress = statement((orm, orgId, row: Progress) =>
  orm
    .update(requests)
    .set(progressOf(row))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, row.id))),
);

/** Starts a round, and numbers the request if it is the first. */
export const updateSubmitted = statement((orm, orgId, row: RequestRow) =>
  orm
    .update(requests)
    .set({
      ...progressOf(row),
      round: row.round,
      headline: row.headline,
      submittedAt: row.submittedAt,
      serial: sql`coalesce(${requests.serial}, nextval('request_serials'))`,
    })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, row.id)))
    .returning({ serial: requests.serial }),
);

export const deleteDraft = statement((orm, orgId, { id }: { id: string }) =>
  orm.delete(requests).where(and(eq(requests.orgId, orgId), eq(requests.id, id), sql`status = 'draft'`)),
);
