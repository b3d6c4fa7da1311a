import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useSyncExternalStore } from 'react';
import type { DraftHandle, DraftState } from '@/services/drafts/handle';

/** Part of a draft's state. `select` must answer something that the state holds, not a new object. */
export function useDraftState<Type extends RequestType, Part>(
  handle: DraftHandle<Type>,
  select: (state: DraftState<Type>) => Part,
): Part {
  return useSyncExternalStore(handle.subscribe, () => select(handle.getState()));
}
