/** Pages of requests, by keyset, so that a page costs the same however much lies behind it. */
import type { Headline } from '@expense-approval/core/contracts/requests';
import type { RequestType, Status } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import { type SQL, type SQLWrapper, and, desc, eq, or, sql } from 'drizzle-orm';
import { isClean } from '../approving/clean';
import { batchOfRequest } from '../exports/batches';
import { revisionOf } from '../directory';
import { packed } from '../packed';
import { assignments, requests, rounds } from '../schema/requests';
import { type Placeholders, statement } from '../statement';
import { receiptNoticeKindsOfRequest } from './receipt-notices';
import type { RequestRow } from './records';
import {
  type Search,
  type SearchWithNames,
  matchesSearch,
  matchesSearchOrApplicant,
  mayMatchSearch,
  namedEmployees,
} from './search';
import { openStepOfRequest } from './steps';

const headerColumns = {
  id: requests.id,
  type: requests.type,
  serial: requests.serial,
  status: requests.status,
  version: requests.version,
  currentStep: requests.currentStep,
  employeeId: requests.employeeId,
  createdAt: requests.createdAt,
  submittedAt: requests.submittedAt,
  waitingSince: requests.waitingSince,
  batch: batchOfRequest,
  voidedAt: requests.voidedAt,
  dismissedAt: requests.dismissedAt,
  replacedById: requests.replacedById,
  cancelledAt: requests.cancelledAt,
  question: requests.question,
  approvedTotal: requests.approvedTotal,
};
export const headerOfRequest = packed(headerColumns);
export type HeaderRow = Pick<RequestRow, keyof typeof headerColumns>;

/** A count written into the SQL, since a plan made for an unknown limit expects to read far more. */
function literal(count: number): number {
  return sql.raw(String(count)) as unknown as number;
}

/** One row more than a page tells whether another page follows. */
const pageAndOne = literal(limits.pageSize + 1);

export interface Position {
  at: string;
  id: string;
}

interface OwnFilter extends Search, Position {
  employeeId: string;
  type: RequestType;
  status: Status | null;
  withDismissed: boolean;
}

export const selectOwnPage = statement((orm, orgId, value: Placeholders<OwnFilter>) =>
  orm
    .select({
      request: headerOfRequest,
      openStep: openStepOfRequest,
      headline: requests.headline,
      revision: revisionOf(orgId),
    })
    .from(requests)
    .where(
      and(
        eq(requests.orgId, orgId),
        eq(requests.employeeId, value('employeeId')),
        eq(requests.type, value('type')),
        sql`(${requests.createdAt}, ${requests.id}) < (${value('at')}, ${value('id')})`,
        sql`${requests.status} = coalesce(${value('status')}, ${requests.status})`,
        sql`(${requests.dismissedAt} is null or ${value('withDismissed')})`,
        matchesSearch(value, requests.searchText),
      ),
    )
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(pageAndOne),
);

export interface InboxFilter extends SearchWithNames, Position {
  approverId: string;
  /** The types from the first to the last, in the inbox's order. */
  firstType: RequestType;
  lastType: RequestType;
}

type OrderColumns = Record<'type' | 'openedAt' | 'decidedAt' | 'requestId', SQLWrapper>;

interface InboxList {
  holds: (value: Placeholders<InboxFilter>) => SQL;
  order: (columns: OrderColumns) => SQL;
}

const decided: InboxList = {
  holds: (value) =>
    sql`not open and decided_at is not null and (decided_at, request_id) < (${value('at')}, ${value('id')})`,
  order: ({ decidedAt, requestId }) => sql`${decidedAt} desc, ${requestId} desc`,
};

const inboxLists = {
  pending: {
    holds: (value) =>
      sql`open and (type, opened_at, request_id) > (${value('firstType')}, ${value('at')}, ${value('id')}) and type <= ${value('lastType')}`,
    order: ({ type, openedAt, requestId }) => sql`${type}, ${openedAt}, ${requestId}`,
  },
  decided,
  decidedOfType: {
    ...decided,
    holds: (value) => sql`${decided.holds(value)} and type = ${value('firstType')}`,
  },
} satisfies Record<string, InboxList>;

/** One call searches no further into an inbox than this, so that years of decisions cannot make it slow. */
const searchDepth = literal(10_000);

/** The owner of a returned request may be editing it, and those edits are theirs alone. */
export function asSubmitted<Value>(column: 'headline' | 'searchText'): SQL<Value> {
  return sql`case when ${requests.status} = 'returned'
    then (select ${rounds[column]} from ${rounds} where request_id = requests.id and rounds.round = requests.round)
    else ${requests[column]} end`;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the rows
function inboxStatement(list: InboxList, searching: boolean) {
  return statement((orm, orgId, value: Placeholders<InboxFilter>) => {
    const { requestId, type, openedAt, decision, decidedAt } = assignments;
    const position = sql`row_number() over (order by ${list.order(assignments)} rows unbounded preceding)`;
    const held = orm
      .select({
        requestId,
        type,
        openedAt,
        decision,
        decidedAt,
        isAtDepth: (searching ? sql`${position} = ${searchDepth}` : sql`false`).as('is_at_depth'),
        mayMatch: (searching ? mayMatchSearch(value) : sql`true`).as('may_match'),
      })
      .from(assignments)
      .where(and(eq(assignments.approverId, value('approverId')), list.holds(value)))
      .orderBy(list.order(assignments))
      .limit(searching ? searchDepth : pageAndOne)
      .as('held');
    const isMatch = searching
      ? sql`(${matchesSearchOrApplicant(value, asSubmitted('searchText'))})`
      : sql`true`;
    // The row at the depth comes whether it matches or not, to say where the search can go on.
    return orm
      .with(orm.$with('named', {}).as(namedEmployees(value)))
      .select({
        request: headerOfRequest,
        inbox: packed({
          openStep: openStepOfRequest,
          headline: asSubmitted<Headline>('headline'),
          receiptNotices: receiptNoticeKindsOfRequest,
          isClean: list === inboxLists.pending ? isClean : sql<boolean>`false`,
          openedAt: held.openedAt,
          decision: held.decision,
          decidedAt: held.decidedAt,
          isAtDepth: sql<boolean>`${held.isAtDepth}`,
          isMatch: sql<boolean>`not ${held.isAtDepth} or ${isMatch} is true`,
        }),
      })
      .from(held)
      .innerJoin(requests, eq(requests.id, held.requestId))
      .where(
        and(
          or(held.mayMatch, held.isAtDepth),
          or(isMatch, held.isAtDepth),
          // `is true` keeps the planner to the ids, and off the indexes of all that the organisation has.
          sql`(${requests.orgId} = ${orgId}) is true`,
        ),
      )
      .orderBy(list.order(held))
      .limit(pageAndOne);
  });
}

function inboxStatements(list: InboxList): Record<'browse' | 'search', ReturnType<typeof inboxStatement>> {
  return { browse: inboxStatement(list, false), search: inboxStatement(list, true) };
}

export const selectInboxPage = {
  pending: inboxStatements(inboxLists.pending),
  decided: inboxStatements(inboxLists.decided),
  decidedOfType: inboxStatements(inboxLists.decidedOfType),
};
