import { useMemo } from 'react';

/** The same array for as long as it lists the same ids, though each keystroke lists them anew. */
export function useStableIds(ids: readonly string[]): readonly string[] {
  const joined = ids.join();
  return useMemo(() => (joined ? joined.split(',') : []), [joined]);
}
