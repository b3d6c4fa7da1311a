import type { InboxPage, InboxQuery, RequestSummary } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryKeys } from '@/services/queries';
import { prefetchDetail } from '@/services/request-cache';
import { useOnline } from '@/hooks/device/useOnline';
import { usePagedList, type PagedList } from '@/hooks/requests/usePagedList';

export type InboxTab = NonNullable<InboxQuery['tab']>;

const inboxKey = (tab: InboxTab): readonly string[] => [...queryKeys.inbox, tab];

export function useInbox(tab: InboxTab, type: RequestType | null, search = ''): PagedList<InboxPage> {
  const isArchive = tab === 'done';
  return usePagedList({
    source: { queryKey: inboxKey(tab), path: '/approvals', query: { tab }, isArchive },
    filter: { type },
    search,
  });
}

export function removeFromPending(client: QueryClient, ids: readonly string[]): void {
  client.setQueriesData<InfiniteData<InboxPage>>(
    { queryKey: inboxKey('pending') },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ id }) => !ids.includes(id)),
        })),
      },
  );
}

interface Queue {
  /** The pending request after this one, or the first after the last. Its detail is fetched ahead. */
  next: RequestSummary | undefined;
  /** Takes this request out of the pending lists at once, so that nothing leads back to it. */
  removeFromInbox(): void;
}

/** The ids from the top of the list down to this request, as of when it was last in the list. */
function usePassedIds(items: readonly RequestSummary[], currentId: string): Set<string> {
  const [passed, setPassed] = useState<string[]>([]);
  const ids = items.map(({ id }) => id);
  const listed = ids.slice(0, ids.indexOf(currentId) + 1);
  if (listed.length > 0 && listed.join() !== passed.join()) setPassed(listed);
  return new Set(passed);
}

/** Follows the inbox as the approver had narrowed it. */
export function useQueue(currentId: string, type: RequestType | null, search = ''): Queue {
  const client = useQueryClient();
  const online = useOnline();
  const { items, query } = useInbox('pending', type, search);
  const { hasNextPage, fetchNextPage, fetchStatus, isError } = query;
  const passed = usePassedIds(items, currentId);
  const following = items[items.findLastIndex(({ id }) => passed.has(id)) + 1];
  const next = following ?? (hasNextPage ? undefined : items.find(({ id }) => id !== currentId));

  const needsPage = !following && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsPage, fetchNextPage]);
  useEffect(() => {
    if (next && online) void prefetchDetail(client, next);
  }, [client, next, online]);

  return { next, removeFromInbox: () => removeFromPending(client, [currentId]) };
}
