import { type Day, dayIn, localDateToDay } from '@expense-approval/core/calendar';
import { useKnownReference } from '@/contexts/reference';

/** Gives the organisation's day of a moment, or the device's until the reference data has come. */
export function useDayOf(): (moment: Date) => Day {
  const timeZone = useKnownReference()?.timeZone;
  return (moment) => (timeZone ? dayIn(timeZone, moment) : localDateToDay(moment));
}
