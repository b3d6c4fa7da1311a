import type { Spending } from '@expense-approval/core/contracts/reference';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/services/http';
import { queryKeys, synced } from '@/services/queries';

export function useSpending(): UseQueryResult<Spending> {
  return useQuery({
    queryKey: queryKeys.spending,
    queryFn: ({ signal }) => callApi<Spending>('GET', '/spending', { signal }),
    meta: synced,
  });
}
