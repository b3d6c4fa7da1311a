/** An employee's pending and approved requests, in the form that core's rules count them. */
import { type Day, monthOf, shiftDay } from '@expense-approval/core/calendar';
import type {
  CountedClaim,
  CountedLeave,
  CountedTrip,
  LeaveLedger,
} from '@expense-approval/core/contracts/reference';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import type { Scope } from '../../storage/database';
import {
  type CountedClaimRow,
  selectCountedLeave,
  selectCountedTrips,
  selectEntitlements,
  selectRelatedClaims,
} from '../../storage/requests/counted';

export async function countedTrips(scope: Scope, employeeId: string): Promise<CountedTrip[]> {
  const rows = await selectCountedTrips(scope, { employeeId });
  // Submit made sure of the dates and the estimate.
  return rows.map(
    ({ id, serial, status, fields }) =>
      ({ id, number: requestNumber('trip', serial), status, ...fields }) as CountedTrip,
  );
}

export function countedClaim({ id, serial, status, fields }: CountedClaimRow): CountedClaim {
  const lines = fields.lines.map(({ date, category, amount, currency, fxRate, nights }) => ({
    date,
    category,
    amount,
    currency,
    fxRate,
    nights,
  }));
  return {
    id,
    number: requestNumber('expense', serial),
    status,
    title: fields.title,
    tripId: fields.tripId,
    lines,
  };
}

function firstOfMonth(day: Day): Day {
  return `${monthOf(day)}-01`;
}

/** Every claim that can share a night, a day, a month or one of these trips with these days. */
export async function claimsAround(
  scope: Scope,
  employeeId: string,
  days: readonly Day[],
  trips: readonly CountedTrip[],
): Promise<CountedClaim[]> {
  const edges = [...days, ...trips.flatMap((trip) => [trip.startDate, trip.endDate])].sort();
  const [first, last] = [edges[0], edges.at(-1)];
  if (!first || !last) return [];
  const nextMonth = firstOfMonth(shiftDay(firstOfMonth(last), 31));
  const window = {
    from: firstOfMonth(first),
    to: shiftDay(nextMonth, -1),
    tripIds: trips.map(({ id }) => id),
  };
  return (await selectRelatedClaims(scope, { employeeId, ...window })).map(countedClaim);
}

export async function leaveLedger(scope: Scope, employeeId: string): Promise<LeaveLedger> {
  const [entitlements, rows] = await Promise.all([
    selectEntitlements(scope, { employeeId }),
    selectCountedLeave(scope, { employeeId }),
  ]);
  const requests = rows.map(({ id, serial, status, charges, fields: { reason, attachmentId, ...span } }) => {
    const days = charges.map(({ year, days }) => ({ year, days }));
    return { id, number: requestNumber('leave', serial), status, ...span, charges: days } as CountedLeave;
  });
  return { entitlements, requests };
}
