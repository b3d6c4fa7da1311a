import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { useQueryClient, type QueryState } from '@tanstack/react-query';
import { useState } from 'react';
import { keepSynced } from '@/services/request-cache';

interface DraftComment {
  round: number;
  text: string;
}

/** A synced copy may hold the bare text, which belongs to this round if it was typed after the submit. */
function readKept(
  state: QueryState<DraftComment | string> | undefined,
  request: AnyRequest,
): DraftComment | undefined {
  if (typeof state?.data !== 'string') return state?.data;
  const isCurrent = state.dataUpdatedAt >= Date.parse(request.submittedAt ?? '');
  return isCurrent ? { round: request.round, text: state.data } : undefined;
}

/**
 * A decision's comment, or a message, as it is typed. It waits in the synced copy, through leaving the screen or the app.
 * It is about one round, and is not offered again after a resubmit.
 */
export function useDraftComment(
  request: AnyRequest,
  kind: 'comment' | 'message' = 'comment',
): [string, (comment: string) => void] {
  const client = useQueryClient();
  const { id, round } = request;
  const queryKey = [kind, id];
  const [kept, setKept] = useState(() => readKept(client.getQueryState(queryKey), request));

  function keep(text: string): void {
    setKept({ round, text });
    if (text) keepSynced(client, queryKey, { round, text });
    else client.removeQueries({ queryKey });
  }

  return [kept?.round === round ? kept.text : '', keep];
}
