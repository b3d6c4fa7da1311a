import type { InboxItem, InboxPage } from '@expense-approval/core/contracts/requests';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { PagedList } from '@/hooks/requests/usePagedList';
import { useI18n } from '@/hooks/wording/useI18n';
import { showToast } from '@/services/toast';
import { hasDraftReductions } from './useDraftReductions';

/** Selecting looks this far into the inbox: a hundred requests. */
const mostPages = 5;

export interface CleanSelection {
  /** Whether the list may have enough clean requests to select from. */
  isOffered: boolean;
  isLoading: boolean;
  clean: InboxItem[];
  /** Null until selecting begins. */
  selected: InboxItem[] | null;
  selectAll(): Promise<void>;
  selectNone(): void;
  toggle(item: InboxItem): void;
  end(): void;
}

/** A request is selected at a version, so one that comes back changed is not. */
function keyOf({ id, version }: InboxItem): string {
  return `${id} ${version}`;
}

/** `listKey` stands for the tab and its filters. Changing it ends the selection, so that nothing unseen is approved. */
export function useCleanSelection({ query, items }: PagedList<InboxPage>, listKey: string): CleanSelection {
  const { t } = useI18n();
  const client = useQueryClient();
  const [chosen, setChosen] = useState<{ listKey: string; keys: string[] } | null>(null);
  const [isLoading, setLoading] = useState(false);
  if (chosen && chosen.listKey !== listKey) setChosen(null);
  const clean = items.filter((item) => item.clean);
  const choose = (keys: string[]): void => setChosen({ listKey, keys });

  async function selectAll(): Promise<void> {
    setLoading(true);
    let listed = items;
    let page: Pick<typeof query, 'data' | 'hasNextPage' | 'isError'> = query;
    // A refresh of the list can cut a fetch short, so one may add no page.
    for (let tries = 0; tries < 2 * mostPages; tries++) {
      if (!page.hasNextPage || page.isError || (page.data?.pages.length ?? 0) >= mostPages) break;
      page = await query.fetchNextPage();
      listed = page.data?.pages.flatMap((loaded) => loaded.items) ?? listed;
    }
    setLoading(false);
    // Approving together would pay in full what this approver has begun to reduce.
    const keys = listed.filter((item) => item.clean && !hasDraftReductions(client, item)).map(keyOf);
    if (keys.length > 0) choose(keys);
    else showToast(t('together.noneClean'));
  }

  function toggle(item: InboxItem): void {
    const keys = chosen?.keys ?? [];
    const key = keyOf(item);
    if (keys.includes(key)) choose(keys.filter((other) => other !== key));
    else if (hasDraftReductions(client, item)) showToast(t('together.beingReduced'));
    else choose([...keys, key]);
  }

  return {
    isOffered: clean.length > 1 || query.hasNextPage,
    isLoading,
    clean,
    selected: chosen && clean.filter((item) => chosen.keys.includes(keyOf(item))),
    selectAll,
    selectNone: () => choose([]),
    toggle,
    end: () => setChosen(null),
  };
}
