import { TZDate } from '@date-fns/tz';
import type { Day } from '@expense-approval/core/calendar';

export function startOfDayIn(timeZone: string, day: Day): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, date, timeZone));
}
