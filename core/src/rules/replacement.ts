/** Changing and cancelling an approved trip or leave. Neither is a move: its status stays approved. */
import { type Day, shiftDay } from '../calendar';
import { unique } from '../collections';
import type { Finding } from '../contracts/assessment';
import type { ClaimFields, Line } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { CountedTrip } from '../contracts/reference';
import type { AnyRequest } from '../contracts/requests';
import { approvedTrips, tripOfLine } from './expenses';

interface Counted {
  id: string;
  status: 'pending' | 'approved';
  replacesId?: string | null;
  cancelledAt?: string;
}

export function pendingChangeOf<Request extends Counted>(
  id: string,
  counted: readonly Request[],
): Request | undefined {
  return counted.find(({ status, replacesId }) => status === 'pending' && replacesId === id);
}

/** What a change would replace, among the applicant's own requests that count, and why it may not. */
export function findReplaced<Request extends Counted>(
  requestId: string,
  replacesId: string | null | undefined,
  counted: readonly Request[],
): { replaced?: Request; errors: FieldError[] } {
  if (!replacesId) return { errors: [] };
  const path = 'replacesId';
  const replaced = counted.find(
    ({ id, status, cancelledAt }) => id === replacesId && status === 'approved' && !cancelledAt,
  );
  if (!replaced) return { errors: [{ path, code: 'notReplaceable' }] };
  const rival = pendingChangeOf(replacesId, counted);
  return { replaced, errors: rival && rival.id !== requestId ? [{ path, code: 'changePending' }] : [] };
}

type Standing = Pick<AnyRequest, 'type' | 'status' | 'replacedById'> & { cancelledAt: string | Date | null };

/** An approved trip or leave that has been neither replaced nor cancelled. */
export function isInForce({ type, status, replacedById, cancelledAt }: Standing): boolean {
  return type !== 'expense' && status === 'approved' && !replacedById && !cancelledAt;
}

export type CancelObstacle = 'changePending' | 'tripHasClaims' | 'leaveBegun';

/** Takes a request that is in force, as its applicant sees it. */
export function cancelObstacle(request: AnyRequest, today: Day): CancelObstacle | null {
  if (request.changedBy) return 'changePending';
  if (request.type === 'leave') return request.start && request.start > today ? null : 'leaveBegun';
  return request.spending.some(({ claims }) => claims.length > 0) ? 'tripHasClaims' : null;
}

/** What its applicant may do about a request once it is approved. */
export function allowedAfterApproval(request: AnyRequest, today: Day): ('change' | 'cancel')[] {
  if (!isInForce(request) || request.changedBy) return [];
  return cancelObstacle(request, today) ? ['change'] : ['change', 'cancel'];
}

/** A hotel's check-out, or else the line's own day. */
function lastDayOf(date: Day, { category, nights }: Line): Day {
  return category === 'hotel' ? shiftDay(date, nights ?? 1) : date;
}

/** The trips that a flagged category has a night or a day beyond, so that a change could bring it within. */
export function tripsToExtend(
  { tripId, lines }: Pick<ClaimFields, 'tripId' | 'lines'>,
  findings: readonly Finding[],
  trips: readonly CountedTrip[],
): CountedTrip[] {
  const approved = approvedTrips(trips);
  const flaggedCategories = new Set(findings.map(({ category }) => category));
  const flaggedIds = new Set(findings.flatMap((finding) => finding.lines));

  function tripOutrunBy(line: Line): CountedTrip | undefined {
    const { id, date, category } = line;
    // Entertainment is limited for each day, however long the trip.
    if (!date || !category || category === 'entertainment' || !flaggedCategories.has(category)) return;
    const trip = tripOfLine(approved, tripId, line);
    if (trip) return date < trip.startDate || lastDayOf(date, line) > trip.endDate ? trip : undefined;
    if (tripId || category !== 'hotel' || !flaggedIds.has(id)) return;
    // An extra night with a line of its own falls on no trip, so it goes by the one that it adjoins.
    const checkOut = lastDayOf(date, line);
    return approved.find(
      ({ startDate, endDate, cancelledAt }) => !cancelledAt && date <= endDate && checkOut >= startDate,
    );
  }

  return unique(lines.flatMap((line) => tripOutrunBy(line) ?? [])).filter(({ cancelledAt }) => !cancelledAt);
}
