/** An employee's pending and approved requests, in the form that core's rules count them. */
import type { Day } from '@expense-approval/core/calendar';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import type {
  CountedClaim,
  CountedLeave,
  CountedTrip,
  LeaveLedger,
  Spending,
} from '@expense-approval/core/contracts/reference';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import type { Scope } from '../../storage/database';
import {
  type CountedRow,
  selectCountedLeave,
  selectCountedTrips,
  selectEntitlements,
  selectLatestClaims,
  selectSurroundings,
} from '../../storage/requests/counted';

/** Enough for any claim still being written, and small enough for a phone's storage. The server counts all. */
const syncedClaims = 200;

function countedTrip({ id, serial, status, fields, allowances }: CountedRow): CountedTrip {
  // Submit made sure of the dates and the estimate.
  return { id, number: requestNumber('trip', serial), status, ...fields, allowances } as CountedTrip;
}

function countedClaim({ id, serial, status, ...row }: CountedRow): CountedClaim {
  const fields = row.fields as ClaimFields;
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

/** What the device counts against. */
export async function latestSpending(scope: Scope, employeeId: string): Promise<Spending> {
  const [trips, claims] = await Promise.all([
    selectCountedTrips(scope, { employeeId }),
    selectLatestClaims(scope, { employeeId, count: syncedClaims }),
  ]);
  return { trips: trips.map(countedTrip), claims: claims.map(countedClaim) };
}

/** What the server counts against: whatever can share a night, a day, a month or a trip with the subject. */
export async function spendingAround(
  scope: Scope,
  employeeId: string,
  { from = null, to = null, tripId = null }: { from?: Day | null; to?: Day | null; tripId?: string | null },
): Promise<Spending> {
  const rows = await selectSurroundings(scope, { employeeId, from, to, tripId });
  return {
    trips: rows.filter(({ type }) => type === 'trip').map(countedTrip),
    claims: rows.filter(({ type }) => type === 'expense').map(countedClaim),
  };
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
