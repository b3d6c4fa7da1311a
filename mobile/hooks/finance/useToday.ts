import { type Day, dayIn, localDateToDay } from '@expense-approval/core/calendar';
import { useState } from 'react';
import { useKnownReference } from '@/contexts/reference';

/** The organisation's day when the caller was first drawn. */
export function useToday(): Day {
  const [now] = useState(() => new Date());
  const timeZone = useKnownReference()?.timeZone;
  return timeZone ? dayIn(timeZone, now) : localDateToDay(now);
}
