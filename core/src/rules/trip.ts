/** The check before spending. */
import type { Day } from '../calendar';
import { unique } from '../collections';
import { type Finding, type Notice, emptyAssessment } from '../contracts/assessment';
import type { TripFields } from '../contracts/fields';
import type { CountedClaim, CountedTrip, Reference } from '../contracts/reference';
import { type TransportClass, standardCategories, transportLevels } from '../contracts/vocabulary';
import { roundMoney, sum } from '../money';
import { listedCityNotices } from './destinations';
import { arrivalErrors, isNamed, itineraryOf, placeErrors, destinationOf } from './itinerary';
import { perPersonLimitsOf } from './entertainment';
import { countedExpenses, totalOf } from './expenses';
import { findReplaced } from './replacement';
import {
  type Review,
  costCentreErrors,
  missingFields,
  pastDatesNotices,
  reasonErrors,
  spanErrors,
} from './review';
import { type Policy, allowancesOf, lineStandard, stopLimits, tripAllowances } from './standards';

export interface TripContext {
  requestId: string;
  reference: Policy & Pick<Reference, 'costCentres'>;
  trips: readonly CountedTrip[];
  claims: CountedClaim[];
  today: Day;
}

/** Two trips overlap when they share a night; leaving on the day of a return is no overlap, nor is a trip's own change. */
export function overlapNotices(id: string, start: Day, end: Day, trips: readonly CountedTrip[]): Notice[] {
  return trips
    .filter((other) => other.id !== id && other.replacesId !== id && !other.cancelledAt)
    .filter((other) => start < end && other.startDate < other.endDate)
    .filter((other) => other.startDate < end && start < other.endDate)
    .map((other) => ({ kind: 'overlappingTrip', number: other.number }));
}

/** The highest class that any stop's standard allows. */
export function allowedClassOf(
  policy: Policy,
  trip: TripFields,
  replaced?: CountedTrip,
): TransportClass | undefined {
  return stopLimits(policy, trip, 'transport', replaced)
    .flatMap((limit) => limit?.transportClass ?? [])
    .sort((a, b) => transportLevels[b] - transportLevels[a])[0];
}

function rateFindings(policy: Policy, trip: TripFields, replaced?: CountedTrip): Finding[] {
  const nightly = stopLimits(policy, trip, 'hotel', replaced);
  return itineraryOf(trip).flatMap((stop, index): Finding[] => {
    const limit = nightly[index]?.limit ?? Infinity;
    const value = stop.hotelRate ?? 0;
    if (value <= limit) return [];
    const where = nightly.length > 1 && { stop: destinationOf(stop) };
    return [{ kind: 'hotelRate', category: 'hotel', limit, value, lines: [], ...where }];
  });
}

function classFindings(policy: Policy, trip: TripFields, replaced?: CountedTrip): Finding[] {
  const allowedClass = allowedClassOf(policy, trip, replaced);
  const chosenClass = trip.transportClass;
  if (!allowedClass || !chosenClass) return [];
  const [limit, value] = [transportLevels[allowedClass], transportLevels[chosenClass]];
  return value > limit
    ? [{ kind: 'transportClass', category: 'transport', limit, value, lines: [], allowedClass, chosenClass }]
    : [];
}

/** Where the claims so far would pass a change's allowances, were it approved now. */
function claimedFindings(
  { reference, trips, claims }: TripContext,
  replaced: CountedTrip,
  change: Partial<CountedTrip> & { id: string },
): Finding[] {
  const formerIds = [replaced.id, ...(replaced.formerIds ?? [])];
  const approved = { ...replaced, stops: [], ...change, formerIds };
  const expenses = countedExpenses({
    trips: trips.map((trip) => (trip === replaced ? approved : trip)),
    claims,
  });
  return allowancesOf(reference, approved).flatMap(({ category, allowance: limit }): Finding[] => {
    const value = totalOf(
      expenses
        .filter((expense) => expense.trip === approved && expense.category === category)
        .filter(({ date }) => lineStandard(reference, category, approved, null, date)),
    );
    return value > limit ? [{ kind: 'allowance', category, limit, value, lines: [] }] : [];
  });
}

export function tripReason({ reasons }: Pick<TripFields, 'reasons'>, category: string): string {
  return (reasons as Partial<Record<string, string>>)[category] ?? '';
}

export function reviewTrip(trip: TripFields, context: TripContext): Review {
  const { requestId: id, reference, trips, today } = context;
  const { startDate, endDate } = trip;
  const { replaced, errors: replacementErrors } = findReplaced(id, trip.replacesId, trips);
  const itinerary = itineraryOf(trip);
  const dateErrors = spanErrors('endDate', startDate, endDate);
  const stopDateErrors = arrivalErrors(trip);
  const dated = startDate !== null && endDate !== null && dateErrors.length === 0;
  const planned = dated && stopDateErrors.length === 0 && itinerary.every(isNamed);
  const total = trip.estimatedTotal ?? 0;

  const allowances = planned ? tripAllowances(reference, trip, replaced) : [];
  const perPersonLimits = planned && perPersonLimitsOf(reference, trip, replaced);
  const findings = [
    ...rateFindings(reference, trip, replaced),
    ...classFindings(reference, trip, replaced),
    ...(planned && replaced
      ? claimedFindings(context, replaced, {
          ...trip,
          id,
          startDate,
          endDate,
          estimatedTotal: total,
          allowances,
        })
      : []),
  ];
  const noStandard = standardCategories.filter((category) => {
    const limits = stopLimits(reference, trip, category, replaced);
    return itinerary.some((stop, index) => isNamed(stop) && !limits[index]);
  });
  const others = trips.filter((other) => other !== replaced);
  const notices = dated
    ? [...overlapNotices(id, startDate, endDate, others), ...pastDatesNotices(endDate, today)]
    : [];
  notices.push(...listedCityNotices(reference.cities, itinerary));
  const allowed = roundMoney(sum(allowances.map(({ allowance }) => allowance)));
  if (allowances.length > 0 && total > allowed) {
    notices.unshift({ kind: 'estimateOverAllowance', limit: allowed, value: total });
  }
  const routing = replaced && { routedTotal: Math.max(total, replaced.estimatedTotal) };

  return {
    assessment: {
      ...emptyAssessment,
      total,
      ...routing,
      findings,
      notices,
      noStandard,
      allowances,
      ...(perPersonLimits && { perPersonLimits }),
    },
    errors: [
      ...replacementErrors,
      ...itinerary.flatMap((stop, index) =>
        placeErrors(index === 0 ? 'destinationCityId' : `stops.${index - 1}.cityId`, stop, reference.cities),
      ),
      ...missingFields(trip, [
        'purpose',
        'startDate',
        'endDate',
        'transportClass',
        'estimatedTotal',
        'costCentre',
      ]),
      ...dateErrors,
      ...stopDateErrors,
      ...costCentreErrors(trip.costCentre, reference.costCentres),
      ...unique(findings.map(({ category }) => category)).flatMap((category) =>
        reasonErrors(`reasons.${category}`, tripReason(trip, category)),
      ),
    ],
  };
}
