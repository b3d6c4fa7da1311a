import type { InboxItem, InboxPage } from '@expense-approval/core/contracts/requests';
import { CommonActions, NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useInboxFilter } from '@/contexts/inbox';
import { useKeys } from '@/hooks/device/useKeys';
import { useRouter } from '@/hooks/navigation/useRouter';
import type { PagedList } from '@/hooks/requests/usePagedList';
import { reviewLink } from '@/services/links';

/** The next page is fetched when the open request is this near the end of the list. */
const rowsAhead = 3;

/**
 * Opens a row's request, by a press or by the keys for next and previous. At a desk it takes the place of the
 * one that is open, so that back leads out of the queue and not through it.
 */
export function useInboxOpener(
  { items, query }: PagedList<InboxPage>,
  openId: string | undefined,
): (item: InboxItem) => void {
  const router = useRouter();
  const { dispatch } = useNavigation();
  const [{ tab, type, search }] = useInboxFilter();
  const q = (tab === 'pending' && search?.trim()) || undefined;
  const index = items.findIndex(({ id }) => id === openId);

  function open(item: InboxItem | undefined): void {
    if (!item) return;
    const link = reviewLink(item, type, q);
    if (openId) dispatch(CommonActions.setParams({ ...link.params }));
    else router.push(link);
  }

  useKeys({ j: () => open(items[index + 1]), k: () => open(items[Math.max(0, index - 1)]) });

  // The address tells which request follows a decision, and brings the filter back after a reload.
  const isOpen = openId !== undefined;
  const root = use(NavigationContainerRefContext);
  useEffect(() => {
    // Until the navigator is ready, the filter is the one that came from the address.
    if (isOpen && root?.isReady()) dispatch(CommonActions.setParams({ only: type ?? undefined, q }));
  }, [dispatch, root, isOpen, type, q]);

  const { hasNextPage, fetchNextPage, fetchStatus, isError } = query;
  const needsPage =
    index >= 0 && index >= items.length - rowsAhead && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsPage, fetchNextPage]);

  return open;
}
