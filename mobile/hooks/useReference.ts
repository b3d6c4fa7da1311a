import type { Reference } from '@expense-approval/core/contracts/reference';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/services/http';
import { queryKeys, synced } from '@/services/queries';

export function useReference(): UseQueryResult<Reference> {
  return useQuery({
    queryKey: queryKeys.reference,
    queryFn: ({ signal }) => callApi<Reference>('GET', '/reference', { signal }),
    meta: synced,
    // Every list, detail and form asks as it opens.
    staleTime: 10_000,
  });
}
