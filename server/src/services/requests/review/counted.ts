/** An employee's pending and approved requests, in the form that core's rules count them. */
import type {
  CountedLeave,
  CountedTrip,
  LeaveLedger,
  Spending,
} from '@expense-approval/core/contracts/reference';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import type { Scope } from '../../../storage/database';
import {
  type CountedRow,
  selectCountedLeave,
  selectCountedTrips,
  selectEntitlements,
  selectLatestClaims,
} from '../../../storage/requests/counted';
import type { OwnFile } from '../../../storage/requests/receipts';
import {
  type ClaimSubject,
  type RelatedTo,
  selectClaimBasis,
  selectRelatedRequests,
} from '../../../storage/requests/related';

/** Enough for any claim still being written, and small enough for a phone's storage. The server counts all. */
const syncedClaims = 200;

function spendingOf(rows: readonly CountedRow[]): Spending {
  const spending: Spending = { trips: [], claims: [] };
  for (const { id, serial, status, trip, claim } of rows) {
    if (claim) spending.claims.push({ id, number: requestNumber('expense', serial), status, ...claim });
    if (trip) {
      const { fields, allowances, perPersonLimits, formerIds, cancelledAt } = trip;
      // Submit made sure of the dates and the estimate.
      spending.trips.push({
        id,
        number: requestNumber('trip', serial),
        status,
        ...fields,
        allowances,
        ...(perPersonLimits && { perPersonLimits }),
        ...(formerIds && { formerIds }),
        ...(cancelledAt && { cancelledAt: new Date(cancelledAt).toISOString() }),
      } as CountedTrip);
    }
  }
  return spending;
}

/** What the device counts against. */
export async function latestSpending(scope: Scope, employeeId: string): Promise<Spending> {
  const [trips, claims] = await Promise.all([
    selectCountedTrips(scope, { employeeId }),
    selectLatestClaims(scope, { employeeId, count: syncedClaims }),
  ]);
  return spendingOf([...trips, ...claims]);
}

/** What the server counts against: whatever can share a night, a day or a trip with the subject. */
export async function relatedSpending(
  scope: Scope,
  employeeId: string,
  { from = null, to = null, tripId = null }: Partial<RelatedTo>,
): Promise<Spending> {
  return spendingOf(await selectRelatedRequests(scope, { employeeId, from, to, tripId }));
}

/** The same for a claim, which can also share a month, with its files. */
export async function claimBasis(
  scope: Scope,
  subject: ClaimSubject,
): Promise<{ spending: Spending; files: OwnFile[] }> {
  const { related, restOfMonths: lines, files } = await selectClaimBasis(scope, subject);
  const spending = spendingOf(related);
  // They only add to a month's total, so no notice or bar names their claims.
  spending.claims.push({ id: '', number: '', title: '', status: 'approved', tripId: null, lines });
  return { spending, files };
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
