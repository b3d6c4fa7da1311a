import type { Day } from '@expense-approval/core/calendar';
import { useSyncExternalStore } from 'react';
import { deviceToday } from '@/services/drafts/values/starting-values';

function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

/** The device's day, for a screen that may stay open past midnight. */
export function useToday(): Day {
  return useSyncExternalStore(everyMinute, deviceToday);
}
