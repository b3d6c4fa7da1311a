import type { TripFields } from '@expense-approval/core/contracts/fields';
import { overEstimateNotices } from '@expense-approval/core/rules/claim-notices';
import { itineraryOf, destinationOf } from '@expense-approval/core/rules/itinerary';
import { countedExpenses, tripSpending } from '@expense-approval/core/rules/expenses';
import { reviewTrip, tripReason } from '@expense-approval/core/rules/trip';
import { relatedSpending } from '../review/counted';
import { type RequestKind, namesOf } from './kind';

export const tripKind: RequestKind<TripFields> = {
  complete: (trip) => ({
    ...trip,
    destinationName: trip.destinationCityId ? null : trip.destinationName,
    stops: trip.stops?.map((stop) => (stop.cityId ? { ...stop, destinationName: null } : stop)),
  }),

  summarize: (trip, { cities }) => ({
    title: trip.purpose,
    destinationCityId: trip.destinationCityId,
    destinationName: trip.destinationName,
    stops: trip.stops?.length ? trip.stops.map(destinationOf) : undefined,
    replacesId: trip.replacesId,
    startDate: trip.startDate,
    endDate: trip.endDate,
    words: itineraryOf(trip).flatMap(({ cityId, destinationName }) => [
      destinationName,
      ...namesOf(cities, cityId),
    ]),
  }),

  async review(trip, { scope, employeeId, requestId, reference, today }) {
    const subject = { from: trip.startDate, to: trip.endDate, tripId: trip.replacesId };
    const spending = await relatedSpending(scope, employeeId, subject);
    return reviewTrip(trip, { requestId, reference, today, ...spending });
  },

  async refresh(assessment, { scope, employeeId, requestId, reference, status }) {
    if (status !== 'approved') return assessment;
    const around = await relatedSpending(scope, employeeId, { tripId: requestId });
    const trip = around.trips.find(({ id }) => id === requestId);
    if (!trip) return assessment;
    const spending = tripSpending(reference, trip, countedExpenses(around));
    return {
      ...assessment,
      spending: [spending],
      notices: [...assessment.notices, ...overEstimateNotices(spending)],
    };
  },

  present: (trip, detail) => ({
    ...detail,
    ...trip,
    type: 'trip',
    stops: trip.stops ?? [],
    replacesId: trip.replacesId ?? null,
    overStandard: detail.findings.map((finding) => ({
      ...finding,
      reason: tripReason(trip, finding.category),
    })),
  }),
};
