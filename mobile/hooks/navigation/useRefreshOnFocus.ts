import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Screens stay mounted under the one on top, so coming back to one must ask again. */
export function useRefreshOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const justMounted = useRef(true);
  useFocusEffect(
    useCallback(() => {
      if (!justMounted.current) refetch({ cancelRefetch: false });
      justMounted.current = false;
    }, [refetch]),
  );
}
