import { type Day, shiftDay } from '../../calendar';
import type { Holiday } from '../../contracts/reference';
import type { TimelineEntry } from '../../contracts/requests';
import { workingDayTest } from '../leave';

/** An applicant can remind a request's approvers once on each of the organisation's days. */
export function wasRemindedOn(
  now: Date,
  timeline: readonly { action: TimelineEntry['action']; at: Date | string }[],
  dayOf: (moment: Date) => Day,
): boolean {
  return timeline.some(({ action, at }) => action === 'remind' && dayOf(new Date(at)) === dayOf(now));
}

/**
 * What arrived before the day that this answers has waited two working days or more: Monday's request has on
 * Wednesday. Null on a day off, when nobody is reminded.
 */
export function overdueBefore(today: Day, holidays: readonly Holiday[]): Day | null {
  const isWorkingDay = workingDayTest(holidays);
  if (!isWorkingDay(today)) return null;
  let day = shiftDay(today, -1);
  while (!isWorkingDay(day)) day = shiftDay(day, -1);
  return day;
}
