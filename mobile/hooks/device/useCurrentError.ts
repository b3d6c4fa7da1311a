import { useEffect, useState } from 'react';
import { subscribeToConnectivity } from '@/services/connectivity';
import { Unreachable } from '@/services/http';

/** A call's error for as long as it is worth showing. Having been offline is not, once the connection is back. */
export function useCurrentError(error: unknown): unknown {
  const [resolved, setResolved] = useState<unknown>();
  useEffect(() => {
    if (error instanceof Unreachable)
      return subscribeToConnectivity((online) => online && setResolved(error));
  }, [error]);
  return error === resolved ? null : error;
}
