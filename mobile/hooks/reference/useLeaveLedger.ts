import type { LeaveLedger } from '@expense-approval/core/contracts/reference';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/services/http';
import { pollMs, queryKeys, synced } from '@/services/queries';

export function useLeaveLedger({ poll = false } = {}): UseQueryResult<LeaveLedger> {
  return useQuery({
    queryKey: queryKeys.leaveLedger,
    queryFn: ({ signal }) => callApi<LeaveLedger>('GET', '/leave-ledger', { signal }),
    meta: synced,
    ...(poll && { refetchInterval: pollMs }),
  });
}
