import type { RequestPage } from '@expense-approval/core/contracts/requests';
import { hashKey, useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { prefetchDetail } from '@/services/request-cache';
import { useOnline } from '@/hooks/device/useOnline';

/**
 * Fetches the details of a list's first page that this device lacks, one at a time, so that they open at once and
 * offline. It listens to the cache, since a list under another screen is not redrawn.
 */
export function usePrefetchedDetails(listKey: QueryKey): void {
  const client = useQueryClient();
  const online = useOnline();
  const listHash = hashKey(listKey);
  useEffect(() => {
    if (!online) return;
    const cache = client.getQueryCache();
    let latestRun = 0;
    async function prefetch(): Promise<void> {
      const run = ++latestRun;
      const list = cache.get<InfiniteData<RequestPage>>(listHash)?.state.data;
      for (const item of list?.pages[0]?.items ?? []) {
        if (run !== latestRun) return;
        await prefetchDetail(client, item);
      }
    }
    void prefetch();
    const unsubscribe = cache.subscribe((event) => {
      if (event.query.queryHash === listHash && event.type === 'updated' && event.action.type === 'success')
        void prefetch();
    });
    return () => {
      latestRun++;
      unsubscribe();
    };
  }, [client, listHash, online]);
}
