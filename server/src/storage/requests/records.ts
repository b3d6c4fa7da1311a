/** A request's rows, and the writes of its working copy. */
import type { Notice } from '@expense-approval/core/contracts/assessment';
import { and, eq, sql } from 'drizzle-orm';
import type { RequestBatch } from '../exports/batches';
import { type claimLines, requests, type rounds } from '../schema/requests';
import { type Placeholders, asCtes, columnValues, nested, statement } from '../statement';
import { type KeyedCall, insertKeyIfAny } from './idempotency-keys';
import type { FileReading } from './receipts';
import type { StoredStep } from './steps';
import type { ActionRow } from './timeline';

export type RequestRow = typeof requests.$inferSelect & { batch: RequestBatch | null };
export type RoundRow = typeof rounds.$inferSelect;
export type SubmittedRound = Pick<RoundRow, 'fields' | 'assessment' | 'files'>;
export type ClaimLineRow = typeof claimLines.$inferSelect;

/** All that one reader's view of a request is made from. */
export interface StoredRequest {
  request: RequestRow;
  submitted: SubmittedRound | null;
  steps: StoredStep[];
  timeline: ActionRow[];
  readings: FileReading[];
  receiptNotices: Notice[];
  inInbox: boolean | null;
}

export function storedDraft(request: RequestRow): StoredRequest {
  return {
    request,
    submitted: null,
    steps: [],
    timeline: [],
    readings: [],
    receiptNotices: [],
    inInbox: null,
  };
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

interface SavedCopy {
  request: RequestRow;
  call: KeyedCall;
}

export const insertDraft = statement((orm, orgId, value: Placeholders<SavedCopy>) => {
  const request = nested(value, 'request');
  const newColumns = [
    'id',
    'employeeId',
    'type',
    'status',
    'version',
    'round',
    'currentStep',
    'createdAt',
  ] as const;
  return orm
    .with(...asCtes(orm, [insertKeyIfAny(nested(value, 'call'))]))
    .insert(requests)
    .values({ orgId, ...columnValues(requests, request, [...newColumns, ...contentColumns]) });
});

export const updateContent = statement((orm, orgId, value: Placeholders<SavedCopy>) => {
  const request = nested(value, 'request');
  return orm
    .with(...asCtes(orm, [insertKeyIfAny(nested(value, 'call'))]))
    .update(requests)
    .set(columnValues(requests, request, ['version', 'dismissedAt', ...contentColumns]))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, request('id'))));
});

export const deleteDraft = statement((orm, orgId, value: Placeholders<{ id: string }>) =>
  orm
    .delete(requests)
    .where(and(eq(requests.orgId, orgId), eq(requests.id, value('id')), sql`status = 'draft'`)),
);
