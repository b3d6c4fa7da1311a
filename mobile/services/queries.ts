import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiProblem, Unreachable } from './http';

/** The first part of every key that more than one module must know. Add to it: `[...queryKeys.requests, type]`. */
export const queryKeys = {
  me: ['me'],
  reference: ['reference'],
  spending: ['spending'],
  leaveLedger: ['leave-ledger'],
  requests: ['requests'],
  inbox: ['approvals'],
} as const;

/** A query's `meta` that puts it in the synced copy. Without it, an answer is never written to the device. */
export const synced = { synced: true } as const;

/** How often an open screen asks for what other people may have changed. */
export const pollMs = 15_000;

/** Whether asking again later may succeed with nothing changed. */
function isTemporary(error: unknown): boolean {
  if (error instanceof ApiProblem) return error.problem.status >= 500 || error.problem.status === 429;
  return error instanceof Unreachable;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // What leaves memory leaves the synced copy too.
        gcTime: Infinity,
        // The retry waits until the server is back. A refusal or a timeout is shown instead.
        retry: (failures, error) => error instanceof Unreachable && !error.timedOut && failures < 2,
        // So that the failure leaves the screen when its cause does.
        refetchInterval: ({ state }) => isTemporary(state.error) && pollMs,
      },
      // An action fails while offline; it must not fire by itself later.
      // None is collected, since the collector polls one that is pending for as long as it is.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

async function refresh(client: QueryClient, keys: readonly QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
}

/** After any save, action or notification: everything that a request's change can alter. */
export function refreshAfterChange(client: QueryClient): Promise<void> {
  const { me, spending, leaveLedger, requests, inbox } = queryKeys;
  return refresh(client, [me, spending, leaveLedger, requests, inbox]);
}

/** Everything that the forms' live checks read. */
export function refreshRules(client: QueryClient): Promise<void> {
  return refresh(client, [queryKeys.reference, queryKeys.spending, queryKeys.leaveLedger]);
}
