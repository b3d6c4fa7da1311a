/** Puts the lines of one employee's claims on their trips, so that totals ignore how lines were filed. */
import { type Day, consecutiveDays, monthOf, nightsBetween, shiftDay } from '../calendar';
import { groupBy } from '../collections';
import type { TripSpending } from '../contracts/assessment';
import type { Line } from '../contracts/fields';
import type { CountedClaim, CountedTrip, Spending } from '../contracts/reference';
import { type Category, categories } from '../contracts/vocabulary';
import { Decimal, baseAmount, roundMoney, sum } from '../money';
import { destinationOf, stopIndexOn } from './itinerary';
import { type Policy, allowancesOf } from './standards';

export interface Expense {
  /** Set on the lines of the claim under review. */
  lineId: string | null;
  /** Set on the lines of every other claim. */
  claim: CountedClaim | null;
  trip: CountedTrip | null;
  date: Day;
  category: Category;
  /** A hotel line's nights, or else 1: how many days from `date` its amount is spread over. */
  dayCount: number;
  base: Decimal;
  attendees?: number | null;
  typed: { amount: number | null; currency: string | null };
}

/** Earliest first, which is the order in which trips take an unlinked line. */
export function approvedTrips(trips: readonly CountedTrip[]): CountedTrip[] {
  return trips
    .filter((trip) => trip.status === 'approved')
    .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? -1 : 1));
}

export function covers(trip: CountedTrip, date: Day): boolean {
  return trip.startDate <= date && date <= trip.endDate;
}

function spanOf(dated: readonly { date: Day | null }[]): { first: Day; last: Day } | undefined {
  const dates = dated
    .map(({ date }) => date)
    .filter((date) => date !== null)
    .sort();
  const [first, last] = [dates[0], dates.at(-1)];
  return first && last ? { first, last } : undefined;
}

/** Spares each line of a long claim the search through years of trips. */
export function tripsDuring(lines: readonly Line[], trips: readonly CountedTrip[]): CountedTrip[] {
  const span = spanOf(lines);
  return span
    ? trips.filter(({ startDate, endDate }) => startDate <= span.last && endDate >= span.first)
    : [];
}

/** The trip with that id, or the one that has replaced it. */
export function currentTrip(trips: readonly CountedTrip[], id: string | null): CountedTrip | undefined {
  return id ? trips.find((trip) => trip.id === id || trip.formerIds?.includes(id)) : undefined;
}

/**
 * The claim's linked trip, or else the first that has the line's day or, for a hotel, its first night.
 * A line that was submitted on a trip follows it through a change, whatever the new dates.
 */
export function tripOfLine(
  approved: readonly CountedTrip[],
  linkedId: string | null,
  { date, category, tripId }: Pick<Line, 'date' | 'category'> & { tripId?: string | null },
): CountedTrip | null {
  if (linkedId) return currentTrip(approved, linkedId) ?? null;
  const successor = tripId && approved.find((trip) => trip.formerIds?.includes(tripId));
  if (successor) return successor;
  if (!date) return null;
  return (
    approved.find(
      (trip) => !trip.cancelledAt && covers(trip, date) && (category !== 'hotel' || date < trip.endDate),
    ) ?? null
  );
}

type Filed = { tripId: string | null; lines: readonly (CountedClaim['lines'][number] & { id?: string })[] };

/** A line with no date or category yet is left out. */
export function expensesOf(
  filed: Filed,
  approved: readonly CountedTrip[],
  claim: CountedClaim | null,
): Expense[] {
  return filed.lines.flatMap((line) => {
    const { date, category } = line;
    if (!date || !category) return [];
    return {
      lineId: claim ? null : (line.id ?? null),
      claim,
      trip: tripOfLine(approved, filed.tripId, line),
      date,
      category,
      dayCount: category === 'hotel' ? (line.nights ?? 1) : 1,
      base: typeof line.reducedTo === 'number' ? new Decimal(line.reducedTo) : baseAmount(line),
      attendees: line.attendees,
      typed: line,
    };
  });
}

export function countedExpenses(spending: Spending, exceptClaimId?: string): Expense[] {
  const approved = approvedTrips(spending.trips);
  return spending.claims.flatMap((claim) =>
    claim.id === exceptClaimId ? [] : expensesOf(claim, approved, claim),
  );
}

/** Leaves out of `counted` what is too far off to share a night, a month or a trip with the claim. */
export function relatedExpenses(
  own: readonly Expense[],
  trips: readonly CountedTrip[],
  counted: readonly Expense[],
): Expense[] {
  const span = spanOf(own);
  const longest = [...own, ...counted].reduce((most, { dayCount }) => Math.max(most, dayCount), 0);
  const from = span && `${monthOf(shiftDay(span.first, -longest))}-01`;
  const to = span && `${monthOf(shiftDay(span.last, longest))}-31`;
  return counted.filter(
    ({ trip, date }) => (from && to && from <= date && date <= to) || (trip && trips.includes(trip)),
  );
}

/** The day after the last one that a line covers: a hotel's check-out. */
export function dayAfter({ date, dayCount }: Expense): Day {
  return shiftDay(date, dayCount);
}

export function totalOf(expenses: readonly Expense[]): number {
  return roundMoney(sum(expenses.map((expense) => expense.base)));
}

/** Spent against allowed on one trip, for its bars. */
export function tripSpending(policy: Policy, trip: CountedTrip, expenses: readonly Expense[]): TripSpending {
  const onTrip = expenses.filter((expense) => expense.trip?.id === trip.id);
  const allowances = allowancesOf(policy, trip);
  return {
    tripId: trip.id,
    number: trip.number,
    destinationCityId: trip.destinationCityId,
    destinationName: trip.destinationName,
    ...(trip.stops?.length ? { stops: trip.stops.map(destinationOf) } : {}),
    ...(trip.cancelledAt ? { cancelledAt: trip.cancelledAt } : {}),
    startDate: trip.startDate,
    endDate: trip.endDate,
    estimate: trip.estimatedTotal,
    spent: totalOf(onTrip),
    categories: categories
      .map((category) => ({
        category,
        spent: totalOf(onTrip.filter((expense) => expense.category === category)),
        allowance: allowances.find((entry) => entry.category === category)?.allowance ?? null,
      }))
      .filter(({ spent, allowance }) => spent > 0 || (allowance !== null && !trip.cancelledAt)),
    claims: [...groupBy(onTrip, (expense) => expense.claim)].flatMap(([claim, ofClaim]) =>
      claim
        ? {
            id: claim.id,
            number: claim.number,
            title: claim.title,
            status: claim.status,
            spent: totalOf(ofClaim),
          }
        : [],
    ),
  };
}

/** The first run of a trip's nights that no hotel line covers yet, within one stop, for the form to offer. */
export function unclaimedStay(
  trip: CountedTrip,
  expenses: readonly Expense[],
): { date: Day; nights: number } | null {
  const stays = expenses
    .filter(({ category }) => category === 'hotel')
    .map((expense) => ({ checkIn: expense.date, checkOut: dayAfter(expense) }));
  const isClaimed = (night: Day): boolean =>
    stays.some(({ checkIn, checkOut }) => checkIn <= night && night < checkOut);
  const nights = consecutiveDays(trip.startDate, nightsBetween(trip.startDate, trip.endDate));
  const date = nights.find((night) => !isClaimed(night));
  if (!date || trip.cancelledAt) return null;
  return {
    date,
    nights: nightsBetween(
      date,
      nights.find(
        (night) => night > date && (isClaimed(night) || stopIndexOn(trip, night) > stopIndexOn(trip, date)),
      ) ?? trip.endDate,
    ),
  };
}
