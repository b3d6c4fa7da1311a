/** What a form or a line starts with, so that people type only what the app cannot know. */
import { type Day, dayIn, localDateToDay } from '@expense-approval/core/calendar';
import { lineSchema } from '@expense-approval/core/contracts/fields';
import type { CountedTrip, Reference, Spending } from '@expense-approval/core/contracts/reference';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { countedExpenses, covers, unclaimedStay } from '@expense-approval/core/rules/expenses';
import { randomUUID } from 'expo-crypto';
import { type LineValues, type ValuesOf, asTyped, emptyFieldsOf, lineValues, valuesOf } from './values';

/** The organisation's day, which the rules go by. */
export function todayFor({ timeZone }: Reference): Day {
  return dayIn(timeZone, new Date());
}

/** The day where the traveller is, which is the day on their receipt. */
export function deviceToday(): Day {
  return localDateToDay(new Date());
}

export function blankLine(date: Day | null, currency: string | null): LineValues {
  return { ...lineValues(lineSchema.parse({ id: randomUUID() })), date, currency };
}

/** Today, unless the claim is for a trip that today is not part of. */
export function likelyDate(trip: CountedTrip | undefined, today: Day): Day {
  return trip && !covers(trip, today) ? trip.startDate : today;
}

/** The hotel bill when the trip planned one and nights are still unclaimed. */
export function firstLineFor(
  trip: CountedTrip,
  spending: Spending,
  currency: string,
  today: Day,
): LineValues {
  const stay = trip.hotelRate === null ? null : unclaimedStay(trip, countedExpenses(spending));
  return stay
    ? { ...blankLine(stay.date, currency), category: 'hotel', nights: String(stay.nights) }
    : blankLine(likelyDate(trip, today), currency);
}

/** Without the receipts and the reason, which belong to the one expense. */
export function copyOfLine(line: LineValues): LineValues {
  const { date, category, amount, currency, fxRate, nights, description } = line;
  const { chargedAmount, attendees } = line;
  const copied = { date, category, amount, currency, fxRate, nights, description };
  return {
    ...blankLine(date, currency),
    ...copied,
    chargedAmount,
    attendees,
    untouched: emptyFieldsOf(line),
  };
}

export function copyOfRequest(request: AnyRequest): ValuesOf[RequestType] {
  const fields =
    request.type === 'expense'
      ? { ...request, lines: request.lines.map((line) => ({ ...line, id: randomUUID() })) }
      : request;
  return valuesOf(request.type, fields);
}

/** From this claim's latest line in that currency, or else from the latest claim that had one. */
export function lastRateFor(currency: string, lines: readonly LineValues[], spending: Spending): string {
  const here = lines.filter((line) => line.currency === currency && line.fxRate !== '').at(-1);
  const earlier = spending.claims
    .flatMap((claim) => [...claim.lines].reverse())
    .find((line) => line.currency === currency);
  return here?.fxRate ?? asTyped(earlier?.fxRate ?? null);
}
