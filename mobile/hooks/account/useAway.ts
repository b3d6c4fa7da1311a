import type { Me } from '@expense-approval/core/contracts/account';
import type { AwayBody, Colleague } from '@expense-approval/core/contracts/away';
import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounced } from '@/hooks/requests/useDebounced';
import { callApi } from '@/services/http';
import { useChangeMe } from './useMe';

const typingPauseMs = 200;

/** Null removes the period. */
export function useSaveAway(): UseMutationResult<Me, Error, AwayBody | null> {
  return useChangeMe((body: AwayBody | null) =>
    body ? callApi<Me>('PUT', '/me/away', { body }) : callApi<Me>('DELETE', '/me/away'),
  );
}

export function useColleagues(search: string): UseQueryResult<{ items: Colleague[] }> {
  const q = useDebounced(search.trim(), typingPauseMs);
  return useQuery({
    queryKey: ['colleagues', q],
    queryFn: ({ signal }) =>
      callApi<{ items: Colleague[] }>('GET', `/colleagues?q=${encodeURIComponent(q)}`, { signal }),
    placeholderData: keepPreviousData,
  });
}
