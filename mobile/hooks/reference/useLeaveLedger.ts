import type { LeaveLedger } from '@expense-approval/core/contracts/reference';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/services/http';
import { queryKeys, synced } from '@/services/queries';

export function useLeaveLedger(): UseQueryResult<LeaveLedger> {
  return useQuery({
    queryKey: queryKeys.leaveLedger,
    queryFn: ({ signal }) => callApi<LeaveLedger>('GET', '/leave-ledger', { signal }),
    meta: synced,
  });
}
