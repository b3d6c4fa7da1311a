import { type Day, shiftDay } from '../calendar';
import type { CountedTrip, Spending } from '../contracts/reference';
import type { Unfinished } from '../contracts/unfinished';
import { difference } from '../money';
import { approvedTrips, countedExpenses, covers, currentTrip, totalOf } from './expenses';

/** Some trips never have anything to claim, so the reminder ends by itself. */
const remindedDays = 30;

export interface TripsToWatch {
  /** `left` is of the approved estimate, and below zero once that is exceeded. */
  underWay: { trip: CountedTrip; left: number }[];
  unclaimed: { trip: CountedTrip; draftId: string | undefined }[];
}

/** An employee's trips that are under way, and those just finished on which nothing has been claimed. */
export function tripsToWatch(
  spending: Spending,
  unfinished: readonly Unfinished[],
  today: Day,
): TripsToWatch {
  const earliestEnd = shiftDay(today, -remindedDays);
  const recent = approvedTrips(spending.trips).filter(
    ({ startDate, endDate, cancelledAt }) => !cancelledAt && startDate <= today && endDate >= earliestEnd,
  );
  const expenses = recent.length > 0 ? countedExpenses(spending) : [];
  const watched: TripsToWatch = { underWay: [], unclaimed: [] };

  for (const trip of recent) {
    const onTrip = expenses.filter((expense) => expense.trip?.id === trip.id);
    const begun = unfinished.filter(({ tripId }) => currentTrip([trip], tripId));
    if (covers(trip, today)) {
      watched.underWay.push({ trip, left: difference(trip.estimatedTotal, totalOf(onTrip)) });
    } else if (onTrip.length === 0 && begun.every(({ reason }) => reason === 'draft')) {
      watched.unclaimed.push({ trip, draftId: begun[0]?.id });
    }
  }
  return watched;
}
