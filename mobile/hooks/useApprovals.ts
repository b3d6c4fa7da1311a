import type { InboxPage, InboxQuery, RequestSummary } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/services/queries';
import { prefetchDetail } from '@/services/request-cache';
import { useOnline } from './useOnline';
import { usePagedList, type PagedList } from './usePagedList';

export type InboxTab = NonNullable<InboxQuery['tab']>;

const inboxKey = (tab: InboxTab): readonly string[] => [...queryKeys.inbox, tab];

export function useInbox(tab: InboxTab, type: RequestType | null, search = ''): PagedList<InboxPage> {
  const isArchive = tab === 'done';
  return usePagedList({
    source: { queryKey: inboxKey(tab), path: '/approvals', query: { tab }, poll: true, isArchive },
    filter: { type },
    search,
  });
}

interface Queue {
  /** The pending request after this one, or else the first. Its detail is fetched ahead. */
  next: RequestSummary | undefined;
  /** Takes this request out of the pending lists at once, so that nothing leads back to it. */
  strikeOff(): void;
}

export function useQueue(currentId: string, type: RequestType | null): Queue {
  const client = useQueryClient();
  const { items } = useInbox('pending', type);
  const position = items.findIndex(({ id }) => id === currentId);
  const next = items[position + 1] ?? items.find(({ id }) => id !== currentId);
  const online = useOnline();
  useEffect(() => {
    if (next && online) void prefetchDetail(client, next);
  }, [client, next, online]);

  function strikeOff(): void {
    client.setQueriesData<InfiniteData<InboxPage>>(
      { queryKey: inboxKey('pending') },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter(({ id }) => id !== currentId),
          })),
        },
    );
  }

  return { next, strikeOff };
}
