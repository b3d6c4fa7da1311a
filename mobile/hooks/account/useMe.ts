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

/** For a call that answers the changed `Me`. They run one at a time, so that the last answer is the latest. */
export function useChangeMe<Change>(
  send: (change: Change) => Promise<Me>,
): UseMutationResult<Me, Error, Change> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    scope: { id: 'me' },
    async onSuccess(me) {
      await client.cancelQueries({ queryKey: queryKeys.me });
      client.setQueryData(queryKeys.me, me);
    },
  });
}

export function useSavePreferences(): UseMutationResult<Me, Error, Preferences> {
  return useChangeMe((body: Preferences) => callApi<Me>('PATCH', '/me', { body }));
}
