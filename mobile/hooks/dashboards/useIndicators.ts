import type {
  Card,
  Indicator,
  ListedIndicator,
  PeriodChoice,
  Readings,
} from '@expense-approval/core/contracts/dashboards';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/services/http';
import { synced } from '@/services/queries';
import { isNotFound } from '@/services/request-cache';
import { useI18n } from '@/hooks/wording/useI18n';

/** Leaves time for the call itself within the 15 seconds in which a new value must show. */
const readingsPollMs = 10_000;
/** An import can open or close an indicator. */
const libraryFreshMs = 60_000;

export function useIndicators(): UseQueryResult<ListedIndicator[]> {
  return useQuery({
    queryKey: ['indicators'],
    queryFn: async ({ signal }) =>
      (await callApi<{ items: ListedIndicator[] }>('GET', '/indicators', { signal })).items,
    staleTime: libraryFreshMs,
    meta: synced,
  });
}

export function useCardNames(): {
  indicatorOf(code: string): Indicator | undefined;
  titleOf(card: Card): string;
} {
  const { language } = useI18n();
  const library = useIndicators().data;
  const indicatorOf = (code: string): Indicator | undefined => library?.find((each) => each.code === code);
  return {
    indicatorOf,
    titleOf: ({ title, indicatorId }) => title ?? indicatorOf(indicatorId)?.name[language] ?? indicatorId,
  };
}

export function readingsKey(path: string): string[] {
  return ['readings', path];
}

/** How often the screen asks again, while it is the one on top. */
export function useReadingsInterval(): number | false {
  return useIsFocused() && readingsPollMs;
}

/** `path` is a dashboard's or an indicator's. */
export function useReadings(path: string, choice: PeriodChoice): UseQueryResult<Readings> {
  return useQuery({
    queryKey: [...readingsKey(path), choice],
    queryFn: ({ signal }) => callApi<Readings>('GET', `${path}/readings`, { query: choice, signal }),
    refetchInterval: useReadingsInterval(),
    // Periods that were only stepped through would crowd requests out of the synced copy.
    meta: choice.period ? undefined : synced,
  });
}

/** What the whole screen must say. A failure to load a period at all is shown in the place of its figures. */
export function screenErrorOf({ data, error }: UseQueryResult<Readings>): Error | null {
  return data || isNotFound(error) ? error : null;
}
