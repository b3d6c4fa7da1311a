import type { AnyRequest, RequestOf, RequestSummary } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { QueryClient, QueryFunction, QueryKey } from '@tanstack/react-query';
import { ApiProblem, callApi } from './http';
import { requestPath } from './links';
import { queryKeys, refreshAfterChange, synced } from './queries';

export const requestKeys = {
  detail: (id: string) => ['request', id] as const,
  lists: (type: RequestType) => [...queryKeys.requests, type] as const,
};

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiProblem && error.problem.code === 'notFound';
}

export function requestQuery<Type extends RequestType>(
  type: Type,
  id: string,
): { queryKey: QueryKey; queryFn: QueryFunction<RequestOf[Type]>; meta: typeof synced } {
  return {
    queryKey: requestKeys.detail(id),
    async queryFn({ client, queryKey, signal }) {
      try {
        return await callApi<RequestOf[Type]>('GET', requestPath({ type, id }), { signal });
      } catch (error) {
        // What this user may no longer read must not stay readable offline.
        if (isNotFound(error)) {
          client.getQueryCache().find({ queryKey })?.setState({ data: undefined });
        }
        throw error;
      }
    },
    meta: synced,
  };
}

/** `setQueryData` alone would leave a new entry out of the synced copy. */
export function keepSynced(client: QueryClient, queryKey: QueryKey, data: unknown): void {
  client.getQueryCache().build(client, { queryKey, meta: synced });
  client.setQueryData(queryKey, data);
}

/** Takes the server's answer to a save or an action as the detail, and refreshes what it may have altered. */
export function rememberRequest(client: QueryClient, request: AnyRequest): void {
  const queryKey = requestKeys.detail(request.id);
  void client.cancelQueries({ queryKey });
  keepSynced(client, queryKey, request);
  // A draft is saved at every pause in typing, and shows nowhere but in its list.
  if (request.status === 'draft')
    return void client.invalidateQueries({ queryKey: requestKeys.lists(request.type) });
  void refreshAfterChange(client);
  // A change that is submitted or withdrawn alters what may be done with the request that it names.
  if (request.replaces) void client.invalidateQueries({ queryKey: requestKeys.detail(request.replaces.id) });
  // A claim moves its trips' bars without raising their versions, so nothing else renews their synced copies.
  for (const { tripId } of request.spending) {
    if (tripId !== request.id && client.getQueryData(requestKeys.detail(tripId))) {
      void client.prefetchQuery({ ...requestQuery('trip', tripId), staleTime: 0 });
    }
  }
}

/** For a request that was changed elsewhere. */
export function reloadRequest(client: QueryClient, id: string): void {
  void client.invalidateQueries({ queryKey: requestKeys.detail(id) });
  void refreshAfterChange(client);
}

/** Unless the device already has that version. A question and its answer raise none. */
export async function prefetchDetail(
  client: QueryClient,
  { type, id, version, question }: RequestSummary,
): Promise<void> {
  const query = requestQuery(type, id);
  const known = client.getQueryData<AnyRequest>(query.queryKey);
  const lacksComment = known?.version === version && known.question !== question;
  if (!known || known.version < version || lacksComment) await client.prefetchQuery(query);
}
