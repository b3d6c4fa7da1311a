import type { Reference } from '@expense-approval/core/contracts/reference';
import type { Headline } from '@expense-approval/core/contracts/requests';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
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

type ReferenceIds = Partial<Pick<Headline, 'destinationCityId' | 'stops' | 'leaveTypeId'>> & {
  cityId?: string | null;
};

/** Fetches the reference anew when these name a city or a type of leave that was imported since. */
export function useReferenceFor(requests: readonly ReferenceIds[]): void {
  const { data, refetch } = useReference();
  const known = useMemo(
    () => data && new Set([...data.cities, ...data.leaveTypes].map(({ id }) => id)),
    [data],
  );
  const newIds = requests
    .flatMap(({ destinationCityId, stops = [], leaveTypeId, cityId }) => [
      destinationCityId ?? leaveTypeId ?? cityId,
      ...stops.map((stop) => stop.cityId),
    ])
    .filter((id) => id && known && !known.has(id))
    .join();
  useEffect(() => {
    if (newIds) void refetch();
  }, [newIds, refetch]);
}
