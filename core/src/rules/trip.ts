/** The check before spending. */
import type { Day } from '../calendar';
import { type Finding, type Notice, emptyAssessment } from '../contracts/assessment';
import type { TripFields } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { CountedTrip, Reference } from '../contracts/reference';
import { standardCategories, transportLevels } from '../contracts/vocabulary';
import { roundMoney, sum } from '../money';
import {
  type Review,
  costCentreErrors,
  missingFields,
  reasonErrors,
  spanErrors,
  unknownChoice,
} from './review';
import { type Place, type Policy, standardFor, tripAllowances, tripPlace } from './standards';

export interface TripContext {
  requestId: string;
  reference: Policy & Pick<Reference, 'costCentres'>;
  trips: readonly CountedTrip[];
}

/** Two trips overlap when they share a night; leaving on the day of a return is no overlap. */
export function overlapNotices(id: string, start: Day, end: Day, trips: readonly CountedTrip[]): Notice[] {
  return trips
    .filter((other) => other.id !== id && start < end && other.startDate < other.endDate)
    .filter((other) => other.startDate < end && start < other.endDate)
    .map((other) => ({ kind: 'overlappingTrip', number: other.number }));
}

function tripFindings(trip: TripFields, policy: Policy, place: Place): Finding[] {
  const findings: Finding[] = [];
  const nightly = standardFor(policy, place, 'hotel')?.limitAmount;
  if (nightly !== undefined && trip.hotelRate !== null && trip.hotelRate > nightly) {
    findings.push({ kind: 'hotelRate', category: 'hotel', limit: nightly, value: trip.hotelRate, lines: [] });
  }
  const allowedClass = standardFor(policy, place, 'transport')?.transportClass;
  const chosenClass = trip.transportClass;
  if (allowedClass && chosenClass && transportLevels[chosenClass] > transportLevels[allowedClass]) {
    findings.push({
      kind: 'transportClass',
      category: 'transport',
      limit: transportLevels[allowedClass],
      value: transportLevels[chosenClass],
      lines: [],
      allowedClass,
      chosenClass,
    });
  }
  return findings;
}

export function tripReason(trip: Pick<TripFields, 'reasons'>, category: string): string {
  return (category === 'hotel' || category === 'transport' ? trip.reasons[category] : undefined) ?? '';
}

function destinationErrors(trip: TripFields, policy: Policy): FieldError[] {
  if (trip.destinationCityId)
    return unknownChoice('destinationCityId', trip.destinationCityId, policy.cities);
  return trip.destinationName ? [] : [{ path: 'destinationCityId', code: 'required' }];
}

export function reviewTrip(trip: TripFields, { requestId, reference, trips }: TripContext): Review {
  const { startDate, endDate } = trip;
  const place = tripPlace(reference, trip);
  const dateErrors = spanErrors('endDate', startDate, endDate);
  const dated = startDate !== null && endDate !== null && dateErrors.length === 0;
  const total = trip.estimatedTotal ?? 0;

  const findings = place === null ? [] : tripFindings(trip, reference, place);
  const allowances = place !== null && dated ? tripAllowances(reference, place, startDate, endDate) : [];
  const noStandard = standardCategories.filter(
    (category) => place && !standardFor(reference, place, category),
  );
  const notices = dated ? overlapNotices(requestId, startDate, endDate, trips) : [];
  const allowed = roundMoney(sum(allowances.map(({ allowance }) => allowance)));
  if (allowances.length > 0 && total > allowed) {
    notices.unshift({ kind: 'estimateOverAllowance', limit: allowed, value: total });
  }

  return {
    assessment: { ...emptyAssessment, total, findings, notices, noStandard, allowances },
    errors: [
      ...destinationErrors(trip, reference),
      ...missingFields(trip, [
        'purpose',
        'startDate',
        'endDate',
        'transportClass',
        'estimatedTotal',
        'costCentre',
      ]),
      ...dateErrors,
      ...costCentreErrors(trip.costCentre, reference.costCentres),
      ...findings.flatMap(({ category }) => reasonErrors(`reasons.${category}`, tripReason(trip, category))),
    ],
  };
}
