import type { TripFields } from '@expense-approval/core/contracts/fields';
import { overEstimateNotices } from '@expense-approval/core/rules/claim-notices';
import { countedOutlays, tripSpending } from '@expense-approval/core/rules/outlays';
import { reviewTrip, tripReason } from '@expense-approval/core/rules/trip';
import { relatedSpending } from '../counted';
import { type RequestKind, namesOf } from './kind';

export const tripKind: RequestKind<TripFields> = {
  complete: (trip) => (trip.destinationCityId ? { ...trip, destinationName: null } : trip),

  summarize: ({ purpose, destinationCityId, destinationName, startDate, endDate }, { cities }) => ({
    title: purpose,
    destinationCityId,
    destinationName,
    startDate,
    endDate,
    words: [destinationName, ...namesOf(cities, destinationCityId)],
  }),

  async review(trip, { scope, employeeId, requestId, reference }) {
    const { trips } = await relatedSpending(scope, employeeId, { from: trip.startDate, to: trip.endDate });
    return reviewTrip(trip, { requestId, reference, trips });
  },

  async refresh(assessment, { scope, employeeId, requestId, reference, status }) {
    if (status !== 'approved') return assessment;
    const around = await relatedSpending(scope, employeeId, { tripId: requestId });
    const trip = around.trips.find(({ id }) => id === requestId);
    if (!trip) return assessment;
    const spending = tripSpending(reference, trip, countedOutlays(around));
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
