/** Nothing here is synced: a company's spending is not kept on the device. */
import type {
  Batch,
  BatchOrder,
  BatchPage,
  NewBatch,
  PayablesPage,
  Payment,
  RegisterChoices,
  RegisterFilter,
  RegisterPage,
} from '@expense-approval/core/contracts/finance';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi, type Query } from '@/services/http';
import { pollMs, refreshAfterChange } from '@/services/queries';

const financeKey = ['finance'] as const;

type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

function usePages<Page extends { nextCursor: string | null }>(
  path: string,
  query: Query,
  poll: boolean,
): Pages<Page> {
  const inView = useIsFocused();
  return useInfiniteQuery({
    queryKey: [...financeKey, path, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi<Page>('GET', path, { query: { ...query, cursor }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: poll && inView && pollMs,
    gcTime: 0,
  });
}

export function itemsOf<Item>({ data }: Pages<{ items: Item[] }>): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** It may add up a million requests, which is too much to repeat unasked. */
export function useRegister(filter: RegisterFilter): Pages<RegisterPage> {
  return usePages('/register', filter, false);
}

export function useRegisterChoices(): UseQueryResult<RegisterChoices> {
  return useQuery({
    queryKey: ['register-choices'],
    queryFn: ({ signal }) => callApi<RegisterChoices>('GET', '/register/choices', { signal }),
  });
}

export function usePayables(): Pages<PayablesPage> {
  return usePages('/payables', {}, true);
}

export function useBatches(): Pages<BatchPage> {
  return usePages('/batches', {}, true);
}

export function batchPath(number: number | string): string {
  return `/batches/${encodeURIComponent(number)}`;
}

export function useBatch(number: string): UseQueryResult<Batch> {
  return useQuery({
    queryKey: [...financeKey, batchPath(number)],
    queryFn: ({ signal }) => callApi<Batch>('GET', batchPath(number), { signal }),
    refetchInterval: useIsFocused() && pollMs,
  });
}

/** A refusal, too, means that what is shown is out of date. */
function useBatchChange<Answer extends Batch, Body extends object>(
  path: string,
): UseMutationResult<Answer, Error, Body> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => callApi<Answer>('POST', path, { body }),
    onSuccess: (batch) => client.setQueryData([...financeKey, batchPath(batch.number)], batch),
    onSettled() {
      void client.invalidateQueries({ queryKey: financeKey });
      void refreshAfterChange(client);
    },
  });
}

export function useMakeBatch(): UseMutationResult<NewBatch, Error, BatchOrder> {
  return useBatchChange('/batches');
}

export function useMarkPaid(number: number): UseMutationResult<Batch, Error, Payment> {
  return useBatchChange(`${batchPath(number)}/paid`);
}
