import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { createContext, useState, type ReactNode } from 'react';
import type { InboxTab } from '@/hooks/approvals/useApprovals';
import { useProvided } from './required';

export interface InboxFilter {
  tab: InboxTab;
  type: RequestType | null;
  /** Null while the search field is put away. */
  search: string | null;
}

type FilterState = [InboxFilter, (change: Partial<InboxFilter>) => void];

const InboxFilterContext = createContext<FilterState | null>(null);

/** Outlives the inbox, which moves between its tab and the desk's queue as the window is resized. */
export function InboxFilterProvider({
  initial,
  children,
}: {
  initial: Partial<InboxFilter> | undefined;
  children: ReactNode;
}): ReactNode {
  const [filter, setFilter] = useState<InboxFilter>({ tab: 'pending', type: null, search: null, ...initial });
  const change: FilterState[1] = (changed) => setFilter((before) => ({ ...before, ...changed }));
  return <InboxFilterContext value={[filter, change]}>{children}</InboxFilterContext>;
}

export function useInboxFilter(): FilterState {
  return useProvided(InboxFilterContext);
}
