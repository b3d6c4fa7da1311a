import type { Headline, RequestSummary } from '@expense-approval/core/contracts/requests';
import type { RequestType, Status } from '@expense-approval/core/contracts/vocabulary';
import { isEditable } from '@expense-approval/core/rules/approval/status';
import { useDrafts, type DraftRow } from '@/hooks/drafts/useDrafts';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useRequestList } from './useRequests';

export interface RequestRow extends Headline {
  id: string;
  type: RequestType;
  status: Status;
  /** The server's row, once it has one. */
  sent?: RequestSummary;
  /** This device's copy, while the request can be edited. */
  draft?: DraftRow;
}

type Rows = Pick<ReturnType<typeof useRequestList>, 'query' | 'isFiltered'> & { rows: RequestRow[] };

function rowOf(sent: RequestSummary, draft: DraftRow | undefined): RequestRow {
  if (!draft || !isEditable(sent.status)) return { ...sent, sent };
  return { ...sent, ...draft.headline, overStandard: sent.overStandard, sent, draft };
}

/** The server's list with this device's edits laid over it, under the drafts that it does not have yet. */
export function useRequestRows(type: RequestType, status: Status | null, search: string): Rows {
  const { query, items, isFiltered } = useRequestList(type, status, search);
  const drafts = useDrafts(type);
  const { matches } = useHeadlineWords();
  const unlisted = drafts
    .filter((draft) => draft.status === (status ?? draft.status) && matches(draft.headline, search.trim()))
    // Once its edits are sent, only the server knows whether a returned request was dismissed.
    .filter((draft) => draft.status === 'draft' || draft.waiting || draft.refused)
    .filter((draft) => !items.some(({ id }) => id === draft.id))
    .map((draft): RequestRow => ({ ...draft.headline, id: draft.id, type, status: draft.status, draft }));
  const listed = items.map((sent) =>
    rowOf(
      sent,
      drafts.find(({ id }) => id === sent.id),
    ),
  );
  return { query, isFiltered, rows: [...unlisted, ...listed] };
}
