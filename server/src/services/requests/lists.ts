import { idSchema } from '@expense-approval/core/contracts/primitives';
import type {
  Headline,
  InboxPage,
  InboxQuery,
  ListQuery,
  RequestPage,
  RequestSummary,
} from '@expense-approval/core/contracts/requests';
import { type RequestType, requestTypes } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import { searchWords } from '@expense-approval/core/search';
import * as z from 'zod';
import { type Position, type HeaderRow, selectInboxPage, selectOwnPage } from '../../storage/requests/lists';
import type { SearchWithNames } from '../../storage/requests/search';
import type { StoredStep } from '../../storage/requests/steps';
import { compactPendingCounts, selectPendingCounts } from '../../storage/requests/inbox-counts';
import { confirmActor } from '../accounts/recent-sessions';
import { type Actor, type Backend, reading } from '../backend';
import { cursorMoment, readCursor, writeCursor } from '../cursor';
import type { Directory } from '../directory';
import { headerOf } from './header';

type Cursor = Position & { type: RequestType };

const cursorSchema = z
  .tuple([z.enum(requestTypes), cursorMoment, idSchema])
  .transform(([type, at, id]): Cursor => ({ type, at, id }));

const nilId = '00000000-0000-0000-0000-000000000000';
const beforeAll: Position = { at: '-infinity', id: nilId };
const afterAll: Position = { at: 'infinity', id: nilId };

interface ListRow {
  request: HeaderRow;
  openStep: StoredStep | null;
  headline: Headline;
  isAtDepth?: boolean;
  isMatch?: boolean;
}

function paged<Row extends ListRow, Item>(
  rows: Row[],
  sortedBy: (row: Row) => Date | null,
  itemOf: (row: Row) => Item,
): { items: Item[]; nextCursor: string | null } {
  const last = rows.length > limits.pageSize ? rows[limits.pageSize - 1] : rows.find((row) => row.isAtDepth);
  return {
    items: rows
      .slice(0, limits.pageSize)
      .filter((row) => row.isMatch !== false)
      .map(itemOf),
    nextCursor: last
      ? writeCursor([last.request.type, sortedBy(last)?.toISOString() ?? '', last.request.id])
      : null,
  };
}

/** Spreading objects this wide would cost a tenth of a page's time. */
function summaryOf(row: ListRow, directory: Directory): RequestSummary {
  return Object.assign(headerOf(row.request, row.openStep, directory), row.headline);
}

function searchWithNames(words: string[], directory: Directory): SearchWithNames {
  const [longest = ''] = words.toSorted((a, b) => b.length - a.length);
  const named = words.map((word) => ({ word, ids: directory.idsOfPeopleNamed(word) }));
  return { words, rarest: longest, named };
}

export function listRequests(
  backend: Backend,
  actor: Actor,
  type: RequestType,
  query: ListQuery,
): Promise<RequestPage> {
  const position = readCursor(cursorSchema, query.cursor) ?? afterAll;
  const filter = {
    ...position,
    words: searchWords(query.q ?? ''),
    employeeId: actor.id,
    type,
    status: query.status ?? null,
    withDismissed: Boolean(query.status || query.q),
  };
  return reading(backend, actor, async (scope) => {
    const rows = await selectOwnPage(scope, filter);
    const directory = await backend.directories.at(scope, rows[0]?.revision ?? actor.revision);
    return paged(
      rows,
      (row) => row.request.createdAt,
      (row) => summaryOf(row, directory),
    );
  });
}

export function listInbox(
  backend: Backend,
  actor: Actor,
  { tab = 'pending', type, cursor, q }: InboxQuery,
): Promise<InboxPage> {
  const from = readCursor(cursorSchema, cursor);
  const pending = tab === 'pending';
  const selectPage = selectInboxPage[pending ? 'pending' : type ? 'decidedOfType' : 'decided'];
  return reading(backend, actor, async (scope) => {
    const search = searchWithNames(searchWords(q ?? ''), await backend.directories.at(scope, actor.revision));
    // In this order, so that the revision is late enough to know everyone on the page.
    const [rows, [pendingCounts]] = await Promise.all([
      selectPage[q ? 'search' : 'browse'](scope, {
        ...(from ?? (pending ? beforeAll : afterAll)),
        ...search,
        approverId: actor.id,
        firstType: type ?? from?.type ?? requestTypes[0],
        lastType: type ?? (requestTypes.at(-1) as RequestType),
      }),
      selectPendingCounts(scope, { approverId: actor.id, tokenHash: actor.unconfirmed ?? null }),
    ]);
    const directory = await backend.directories.at(
      scope,
      confirmActor(actor, pendingCounts?.revision ?? null),
    );
    const counts = { trip: 0, expense: 0, leave: 0, ...pendingCounts?.counts };
    const page = paged(
      rows.map(({ request, inbox }) => Object.assign(inbox, { request })),
      (row) => (pending ? row.openedAt : row.decidedAt),
      (row) =>
        Object.assign(summaryOf(row, directory), {
          decision: row.decision,
          decidedAt: row.decidedAt?.toISOString() ?? null,
          receiptNotices: row.receiptNotices.length > 0 ? row.receiptNotices : undefined,
          clean: pending ? row.isClean : undefined,
        }),
    );
    return { ...page, counts };
  });
}

export function compactInboxCounts(backend: Backend): Promise<void> {
  return backend.database.connect(compactPendingCounts);
}
