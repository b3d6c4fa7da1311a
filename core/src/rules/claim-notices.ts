import { type Day, shiftDay } from '../calendar';
import { groupBy } from '../collections';
import type { Notice, TripSpending } from '../contracts/assessment';
import type { CountedTrip } from '../contracts/reference';
import { type Expense, covers } from './expenses';
import { overlapNotices } from './trip';

function aboutLines(kind: Notice['kind'], expenses: readonly Expense[], number?: string): Notice[] {
  const lines = expenses.flatMap((expense) => expense.lineId ?? []);
  return lines.length > 0 ? [{ kind, lines, ...(number ? { number } : {}) }] : [];
}

function duplicateLineNotices(expenses: readonly Expense[]): Notice[] {
  const priced = expenses.filter(({ typed }) => typed.amount !== null);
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

/** A traveller east of the office may be in its tomorrow already. */
function isInFuture({ date, trip, typed }: Expense, today: Day, baseCurrency: string): boolean {
  if (date <= today) return false;
  const isAway = (trip && covers(trip, date)) || typed.currency !== baseCurrency;
  return !isAway || date > shiftDay(today, 1);
}

/** A claim's notices, apart from those about its receipts. */
export function claimNotices(
  expenses: readonly Expense[],
  spending: readonly TripSpending[],
  trips: readonly CountedTrip[],
  today: Day,
  baseCurrency: string,
): Notice[] {
  return [
    ...spending.flatMap(overEstimateNotices),
    ...spending.flatMap((trip) =>
      trip.cancelledAt ? [] : overlapNotices(trip.tripId, trip.startDate, trip.endDate, trips),
    ),
    ...aboutLines(
      'dateOutsideTrip',
      expenses.filter(({ trip, date }) => trip && !covers(trip, date)),
    ),
    ...aboutLines(
      'futureDate',
      expenses.filter((expense) => isInFuture(expense, today, baseCurrency)),
    ),
    ...duplicateLineNotices(expenses),
  ];
}
