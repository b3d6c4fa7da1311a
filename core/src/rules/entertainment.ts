/** Entertainment is limited for each person and day, on a trip or off it. It is no part of a trip's allowances. */
import type { Day } from '../calendar';
import { groupBy } from '../collections';
import type { Finding } from '../contracts/assessment';
import type { Line } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { CountedTrip } from '../contracts/reference';
import { Decimal, roundMoney } from '../money';
import { itineraryOf, stopIndexOn } from './itinerary';
import { type Expense, totalOf } from './expenses';
import { type Policy, placeOf, standardFor } from './standards';

/** Where the trip is on that day, or else in the claim's city. */
export function perPersonLimit(
  policy: Policy,
  trip: CountedTrip | null,
  claimCityId: string | null,
  day: Day | null,
): number | undefined {
  const stop = trip && itineraryOf(trip)[stopIndexOn(trip, day ?? trip.startDate)];
  const place = stop ? placeOf(policy, stop.cityId, stop.destinationName) : placeOf(policy, claimCityId);
  return standardFor(policy, place, 'entertainment')?.limitAmount;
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
