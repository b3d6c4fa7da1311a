import type { Day } from '../calendar';
import { groupBy } from '../collections';
import type { Notice, TripSpending } from '../contracts/assessment';
import type { CountedTrip } from '../contracts/reference';
import { type Outlay, covers } from './outlays';
import { overlapNotices } from './trip';

function aboutLines(kind: Notice['kind'], outlays: readonly Outlay[], number?: string): Notice[] {
  const lines = outlays.flatMap((outlay) => outlay.lineId ?? []);
  return lines.length > 0 ? [{ kind, lines, ...(number ? { number } : {}) }] : [];
}

function duplicateLineNotices(outlays: readonly Outlay[]): Notice[] {
  const priced = outlays.filter(({ typed }) => typed.amount !== null);
  const alike = groupBy(priced, ({ date, category, typed }) =>
    [date, category, typed.amount, typed.currency].join(),
  );
  return [...alike.values()]
    .filter((twins) => twins.length > 1)
    .flatMap((twins) => aboutLines('duplicateLine', twins, twins.find((twin) => twin.claim)?.claim?.number));
}

export function overEstimateNotices({ spent, estimate, number }: TripSpending): Notice[] {
  return spent > estimate ? [{ kind: 'overEstimate', limit: estimate, value: spent, number }] : [];
}

/** A claim's notices, apart from those about its receipts. */
export function claimNotices(
  outlays: readonly Outlay[],
  spending: readonly TripSpending[],
  trips: readonly CountedTrip[],
  today: Day,
): Notice[] {
  return [
    ...spending.flatMap(overEstimateNotices),
    ...spending.flatMap((trip) =>
      trip.cancelledAt ? [] : overlapNotices(trip.tripId, trip.startDate, trip.endDate, trips),
    ),
    ...aboutLines(
      'dateOutsideTrip',
      outlays.filter(({ trip, date }) => trip && !covers(trip, date)),
    ),
    ...aboutLines(
      'futureDate',
      outlays.filter(({ date }) => date > today),
    ),
    ...duplicateLineNotices(outlays),
  ];
}
