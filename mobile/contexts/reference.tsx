import type { Reference } from '@expense-approval/core/contracts/reference';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useReference } from '@/hooks/reference/useReference';

const ReferenceContext = createContext<Reference | undefined>(undefined);

export function ReferenceProvider({ children }: PropsWithChildren): ReactNode {
  return <ReferenceContext value={useReference().data}>{children}</ReferenceContext>;
}

/** For wording names and amounts. Unlike a query, it costs a list's rows nothing, and fetches nothing. */
export function useKnownReference(): Reference | undefined {
  return use(ReferenceContext);
}
