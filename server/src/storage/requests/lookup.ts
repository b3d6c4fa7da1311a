/** The first statement of a call about one request. It also confirms the session and looks up the idempotency key. */
import { type SQL, and, eq, getTableColumns, sql } from 'drizzle-orm';
import { revisionIfSignedIn } from '../accounts/sessions';
import type { Scope } from '../database';
import { batchOfRequest } from '../exports/batches';
import { isReadByFinance } from '../finance/access';
import { packed, packedIfJoined } from '../packed';
import { organisations } from '../schema/organisation';
import { assignments, idempotencyKeys, requests, rounds } from '../schema/requests';
import { type Placeholders, statement } from '../statement';
import type { KeyedCall } from './idempotency-keys';
import { receiptNoticesOfRequest } from './receipt-notices';
import { readingsOfRequest } from './receipts';
import { type RequestRow, type StoredRequest, storedDraft } from './records';
import { stepsOfRequest } from './steps';
import { timelineOfRequest } from './timeline';

export interface Lookup extends Pick<RequestRow, 'id' | 'type'> {
  readerId: string;
  isFinance: boolean;
  /** Of a session to confirm. */
  tokenHash: string | null;
  idempotencyKey: string | null;
}

interface Caller {
  revision: number | null;
  earlierCall: Pick<KeyedCall, 'fingerprint' | 'answer'> | null;
}

export interface Found extends Caller {
  /** Absent unless the reader owns the request, has had it in their inbox or is finance. */
  stored?: StoredRequest;
}

function callerFields(value: Placeholders<Lookup>): { [Name in keyof Caller]: SQL<Caller[Name]> } {
  return {
    revision: revisionIfSignedIn(value('tokenHash')),
    earlierCall: sql`(select json_build_object('fingerprint', fingerprint, 'answer', answer) from ${idempotencyKeys}
      where employee_id = ${value('readerId')} and key = ${value('idempotencyKey')})`,
  };
}

const selectWhole = statement((orm, orgId, value: Placeholders<Lookup>) =>
  orm
    .select({
      ...callerFields(value),
      request: packedIfJoined({ ...getTableColumns(requests), batch: batchOfRequest }, requests.id),
      submitted: packedIfJoined(
        { fields: rounds.fields, assessment: rounds.assessment, files: rounds.files },
        rounds.round,
      ),
      timeline: timelineOfRequest,
      others: packed({
        steps: stepsOfRequest,
        readings: readingsOfRequest,
        receiptNotices: receiptNoticesOfRequest,
        inInbox: sql<boolean | null>`${assignments.open}`,
      }),
    })
    .from(organisations)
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

export async function selectRequest(scope: Scope, lookup: Lookup): Promise<Found> {
  const [row] = await selectWhole(scope, lookup);
  if (!row) return { revision: null, earlierCall: null };
  const { revision, earlierCall, request, submitted, timeline, others } = row;
  return { revision, earlierCall, stored: request ? { request, submitted, timeline, ...others } : undefined };
}

const selectBare = statement((orm, orgId, value: Placeholders<Lookup>) =>
  orm
    .select({
      ...callerFields(value),
      request: packedIfJoined({ ...getTableColumns(requests), batch: sql<null>`null` }, requests.id),
    })
    .from(organisations)
    .leftJoin(requests, and(eq(requests.id, value('id')), sql`(${requests.orgId} = ${orgId}) is true`))
    .where(eq(organisations.id, orgId)),
);

/** Answers as `selectRequest` does. It is quicker for the reader's own draft or a new one, and slower otherwise. */
export async function selectLikelyDraft(scope: Scope, lookup: Lookup): Promise<Found> {
  const [row] = await selectBare(scope, lookup);
  const request = row?.request;
  const isOwnDraft =
    request?.round === 0 && request.employeeId === lookup.readerId && request.type === lookup.type;
  if (!row || (request && !isOwnDraft)) return selectRequest(scope, lookup);
  return {
    revision: row.revision,
    earlierCall: row.earlierCall,
    stored: request ? storedDraft(request) : undefined,
  };
}
