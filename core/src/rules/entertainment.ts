/** Entertainment is limited for each person and day, on a trip or off it. It is no part of a trip's allowances. */
import type { Day } from '../calendar';
import { groupBy } from '../collections';
import type { Destination, Finding } from '../contracts/assessment';
import type { Line, TripFields } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { CountedTrip } from '../contracts/reference';
import { Decimal, roundMoney } from '../money';
import { isSamePlace, itineraryOf, stopIndexOn } from './itinerary';
import { type Expense, totalOf } from './expenses';
import { type Place, type Policy, placeOf, standardFor } from './standards';

function currentLimit(policy: Policy, place: Place | null): number | undefined {
  return standardFor(policy, place, 'entertainment')?.limitAmount;
}

/** The limit that a trip has stored for a place, or else today's. */
function limitAt(policy: Policy, stop: Destination, trip?: CountedTrip): number | undefined {
  const kept = trip?.perPersonLimits?.[itineraryOf(trip).findIndex((was) => isSamePlace(was, stop))];
  return kept ?? currentLimit(policy, placeOf(policy, stop.cityId, stop.destinationName));
}

/** For a trip to store, one for each stop. A change keeps those of the cities that it keeps. */
export function perPersonLimitsOf(
  policy: Policy,
  trip: TripFields,
  replaced?: CountedTrip,
): (number | null)[] | undefined {
  const limits = itineraryOf(trip).map((stop) => limitAt(policy, stop, replaced) ?? null);
  return limits.some((limit) => limit !== null) ? limits : undefined;
}

/** Where the trip is on that day, or else in the claim's city. */
export function perPersonLimit(
  policy: Policy,
  trip: CountedTrip | null,
  claimCityId: string | null,
  day: Day | null,
): number | undefined {
  if (trip?.cancelledAt) return undefined;
  const stop = trip && itineraryOf(trip)[stopIndexOn(trip, day ?? trip.startDate)];
  return stop ? limitAt(policy, stop, trip) : currentLimit(policy, placeOf(policy, claimCityId));
}

/** A day's lines, of every claim, against the limit times their largest number of people. */
function dayFindings(
  expenses: readonly Expense[],
  limitOf: (expense: Expense) => number | undefined,
): Finding[] {
  const attendees = Math.max(...expenses.map((expense) => expense.attendees ?? 0));
  const value = totalOf(expenses);
  const own = expenses.filter(({ lineId }) => lineId !== null);
  return [...groupBy(own, limitOf)].flatMap(([each, checked]) => {
    if (each === undefined || attendees === 0) return [];
    const limit = roundMoney(new Decimal(each).times(attendees));
    const lines = checked.flatMap(({ lineId }) => lineId ?? []);
    const from = checked[0]?.date;
    return value > limit
      ? { kind: 'day', category: 'entertainment', limit, value, lines, from, attendees }
      : [];
  });
}

function guestErrors({ attendees, description }: Line, index: number): FieldError[] {
  const errors: FieldError[] = [];
  if (!attendees) errors.push({ path: `lines.${index}.attendees`, code: 'required' });
  if (!description) errors.push({ path: `lines.${index}.description`, code: 'required' });
  return errors;
}

/** Takes the entertainment expenses alone. */
export function checkEntertainment(
  policy: Policy,
  expenses: readonly Expense[],
  { cityId, lines }: { cityId: string | null; lines: readonly Line[] },
): { findings: Finding[]; errors: FieldError[]; lacksStandard: boolean } {
  const limitOf = ({ trip, date }: Expense): number | undefined => perPersonLimit(policy, trip, cityId, date);
  const own = expenses.filter(({ lineId }) => lineId !== null);
  const limited = new Set(
    own.filter((expense) => limitOf(expense) !== undefined).map(({ lineId }) => lineId),
  );
  return {
    findings: [...groupBy(expenses, ({ date }) => date).values()].flatMap((day) => dayFindings(day, limitOf)),
    errors: lines.flatMap((line, index) => (limited.has(line.id) ? guestErrors(line, index) : [])),
    lacksStandard: limited.size < own.length,
  };
}
