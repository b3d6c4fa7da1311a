import type { TripFields } from '@expense-approval/core/contracts/fields';
import { overEstimateNotices } from '@expense-approval/core/rules/claim-notices';
import { countedOutlays, tripSpending } from '@expense-approval/core/rules/outlays';
import { reviewTrip, tripReason } from '@expense-approval/core/rules/trip';
import { claimsAround, countedTrips } from '../counted';
import { type RequestKind, namesOf } from './kind';

export const tripKind: RequestKind<TripFields> = {
  complete: (trip) => (trip.destinationCityId ? { ...trip, destinationName: null } : trip),

  outline: ({ purpose, destinationCityId, destinationName, startDate, endDate }, { cities }) => ({
    title: purpose,
    destinationCityId,
    destinationName,
    startDate,
    endDate,
    words: [destinationName, ...namesOf(cities, destinationCityId)],
  }),

  review: async (trip, { scope, employeeId, requestId, reference }) =>
    reviewTrip(trip, { requestId, reference, trips: await countedTrips(scope, employeeId) }),

  async follow(assessment, { scope, employeeId, requestId, reference }) {
    const trips = await countedTrips(scope, employeeId);
    const trip = trips.find(({ id }) => id === requestId);
    if (!trip) return assessment;
    const claims = await claimsAround(scope, employeeId, [], [trip]);
    const spending = tripSpending(reference, trip, countedOutlays({ trips, claims }));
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
    overStandard: detail.findings.map((finding) => ({
      ...finding,
      reason: tripReason(trip, finding.category),
    })),
  }),
};
