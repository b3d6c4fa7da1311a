import type { AnyRequest, RequestSummary } from '@expense-approval/core/contracts/requests';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { requestQuery } from '@/services/request-cache';
import { useOnline } from './useOnline';

/** Fetches the details that this device lacks, one at a time, so that they open at once and offline. */
export function usePrefetchedDetails(items: readonly RequestSummary[] | undefined): void {
  const client = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    let isWanted = online;
    async function prefetch(): Promise<void> {
      for (const { type, id, version } of items ?? []) {
        if (!isWanted) return;
        const query = requestQuery(type, id);
        const known = client.getQueryData<AnyRequest>(query.queryKey);
        if (!known || known.version < version) await client.prefetchQuery(query);
      }
    }
    void prefetch();
    return () => {
      isWanted = false;
    };
  }, [client, items, online]);
}
