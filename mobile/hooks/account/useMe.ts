import type { Employee, Me, Preferences } from '@expense-approval/core/contracts/account';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { AccountContext } from '@/contexts/account';
import { useProvided } from '@/contexts/required';
import { callApi } from '@/services/http';
import { pollMs, queryKeys, synced } from '@/services/queries';

const meQuery = queryOptions({
  queryKey: queryKeys.me,
  queryFn: ({ signal }) => callApi<Me>('GET', '/me', { signal }),
  meta: synced,
  refetchOnMount: false,
});

export function useMe({ poll = false } = {}): UseQueryResult<Me> {
  return useQuery({ ...meQuery, refetchInterval: poll && pollMs, refetchOnMount: poll });
}

/** The signed-in employee, known from the first render, also offline. */
export function useEmployee(): Employee {
  const atSignIn = useProvided(AccountContext);
  return useQuery({ ...meQuery, select: ({ employee }) => employee }).data ?? atSignIn;
}

export function useSavePreferences(): UseMutationResult<Me, Error, Preferences> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: Preferences) => callApi<Me>('PATCH', '/me', { body }),
    scope: { id: 'preferences' },
    async onSuccess(me) {
      await client.cancelQueries({ queryKey: queryKeys.me });
      client.setQueryData(queryKeys.me, me);
    },
  });
}
