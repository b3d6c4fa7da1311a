import type { RequestPage, RequestSummary } from '@expense-approval/core/contracts/requests';
import type { RequestType, Status } from '@expense-approval/core/contracts/vocabulary';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { callApi } from '@/services/http';
import { pollMs, synced } from '@/services/queries';
import { useDebounced } from './useDebounced';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useOnline } from '@/hooks/device/useOnline';
import { usePrefetchedDetails } from './usePrefetchedDetails';
import { useReferenceFor } from '@/hooks/reference/useReference';

const typingPauseMs = 250;

interface Source {
  queryKey: QueryKey;
  path: string;
  query?: Record<string, string | null>;
  /** A search of it can read through years of requests, which is too much to repeat unasked. */
  isArchive?: boolean;
}

interface ListOptions {
  source: Source;
  filter: { status?: Status | null; type?: RequestType | null };
  search: string;
}

type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export interface PagedList<Page extends RequestPage> {
  query: Pages<Page>;
  items: Page['items'];
  /** The first page of the list with no filter or search. */
  firstPage: Page | undefined;
  isFiltered: boolean;
}

/** A search of a long inbox can go through pages with nothing on them. */
async function nextFilledPage<Page extends RequestPage>(
  fetchPage: (cursor: string | null) => Promise<Page>,
  cursor: string | null,
): Promise<Page> {
  const page = await fetchPage(cursor);
  return page.items.length === 0 && page.nextCursor ? nextFilledPage(fetchPage, page.nextCursor) : page;
}

function usePages<Page extends RequestPage>(
  { queryKey, path, query }: Source,
  { poll = true, ...options }: { poll?: boolean; enabled?: boolean; gcTime?: number; meta?: typeof synced },
): Pages<Page> {
  const inView = useIsFocused();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      nextFilledPage(
        (from) => callApi<Page>('GET', path, { query: { ...query, cursor: from }, signal }),
        cursor,
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: poll && inView ? pollMs : false,
    // A list under another screen is kept current, and drawn again when it comes back into view.
    notifyOnChangeProps: inView ? undefined : [],
    ...options,
  });
}

/** A request that moves between the fetches of two pages can be on both. */
function itemsOf<Page extends RequestPage>(data: InfiniteData<Page> | undefined): Page['items'] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/**
 * A list of requests, asked for again every so often while in view. Only the whole list is synced. A filter or
 * search is answered from that copy at once, and offline, and by the server as soon as it can.
 */
export function usePagedList<Page extends RequestPage>({
  source,
  filter,
  search,
}: ListOptions): PagedList<Page> {
  const online = useOnline();
  const { matches } = useHeadlineWords();
  const typed = search.trim();
  const q = useDebounced(typed, typingPauseMs);
  const isFiltered = Boolean(typed || filter.status || filter.type);
  const asked = { ...filter, q: typed };

  const whole = usePages<Page>(source, { meta: synced });
  const filtered = usePages<Page>(
    {
      ...source,
      queryKey: [...source.queryKey, asked],
      query: { ...source.query, ...asked },
    },
    { poll: !(typed && source.isArchive), enabled: isFiltered && q === typed, gcTime: 0 },
  );
  const firstPage = whole.data?.pages[0];
  usePrefetchedDetails(source.queryKey);

  const fits = (item: RequestSummary): boolean =>
    item.status === (filter.status ?? item.status) &&
    item.type === (filter.type ?? item.type) &&
    matches(item, typed);
  const answered = isFiltered && filtered.data;
  const items = answered ? itemsOf(answered) : itemsOf(whole.data).filter(fits);
  useReferenceFor(items);
  return { query: isFiltered && (online || answered) ? filtered : whole, items, firstPage, isFiltered };
}
