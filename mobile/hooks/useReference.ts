import type { Reference } from '@expense-approval/core/contracts/reference';
import type { Headline } from '@expense-approval/core/contracts/requests';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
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

type Naming = Partial<Pick<Headline, 'destinationCityId' | 'leaveTypeId'>> & { cityId?: string | null };

/** Fetches the reference anew when these name a city or a type of leave that was imported since. */
export function useNamesOf(requests: readonly Naming[]): void {
  const { data, refetch } = useReference();
  const isNew = (id: string): boolean =>
    data !== undefined && ![data.cities, data.leaveTypes].some((all) => all.some((each) => each.id === id));
  const newIds = requests
    .flatMap(({ destinationCityId, leaveTypeId, cityId }) => destinationCityId ?? leaveTypeId ?? cityId ?? [])
    .filter(isNew)
    .join();
  useEffect(() => {
    if (newIds) void refetch();
  }, [newIds, refetch]);
}
