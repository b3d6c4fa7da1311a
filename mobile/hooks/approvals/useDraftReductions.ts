import type { AskedReduction, Reduction } from '@expense-approval/core/contracts/approving';
import type { AnyRequest, RequestSummary } from '@expense-approval/core/contracts/requests';
import {
  approvedTotal,
  describeReductions,
  mergeReductions,
} from '@expense-approval/core/rules/approval/reductions';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { synced } from '@/services/queries';

interface Kept {
  version: number;
  asked: AskedReduction[];
}

export interface DraftReductions {
  /** What the approval is to send. */
  asked: AskedReduction[];
  /** Those of earlier approvers, with these laid over them. */
  all: Reduction[];
  /** What the approval would leave of the claim. */
  total: number;
  set(asked: AskedReduction[]): void;
}

const keyOf = (id: string): string[] => ['reductions', id];

export function hasDraftReductions(client: QueryClient, { id, version }: RequestSummary): boolean {
  return client.getQueryData<Kept>(keyOf(id))?.version === version;
}

/**
 * The reductions that an approver has made and not yet sent, shared by the lines and the decision bar. They wait in
 * the synced copy, through leaving the screen or the app, and lapse when the claim moves on.
 */
export function useDraftReductions(request: AnyRequest): DraftReductions {
  const client = useQueryClient();
  const { id, version, total, allowed, reductions: earlier = [] } = request;
  const queryKey = keyOf(id);
  const { data: kept } = useQuery<Kept>({ queryKey, queryFn: skipToken, meta: synced });

  function set(asked: AskedReduction[]): void {
    if (asked.length > 0) client.setQueryData<Kept>(queryKey, { version, asked });
    else void client.resetQueries({ queryKey });
  }

  if (request.type !== 'expense' || kept?.version !== version || !allowed.includes('approve'))
    return { asked: [], all: earlier, total: request.approvedTotal ?? total, set };
  const all = mergeReductions(earlier, describeReductions(request.lines, kept.asked));
  return { asked: kept.asked, all, total: approvedTotal(request.lines, all), set };
}
