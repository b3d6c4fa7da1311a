import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

const tickMs = 15 * millisecondsInMinute;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, millisecondsInMinute);
  return () => clearInterval(timer);
}

const latestTick = (): number => Math.floor(Date.now() / tickMs) * tickMs;

/** The latest quarter of an hour, which is exact enough to tell the day in any time zone. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(subscribe, latestTick));
}
