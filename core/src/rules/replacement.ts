/** Changing and cancelling an approved trip or leave. Neither is a move: its status stays approved. */
import { type Day, shiftDay } from '../calendar';
import type { Assessment, TripSpending } from '../contracts/assessment';
import type { ClaimFields } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { AnyRequest } from '../contracts/requests';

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

/** The trips that a flagged category has a night or a day beyond, so that a change could bring it within. */
export function tripsToExtend(
  { tripId, lines }: Pick<ClaimFields, 'tripId' | 'lines'>,
  { findings, spending }: Pick<Assessment, 'findings' | 'spending'>,
): TripSpending[] {
  const flagged = lines.filter((line) => findings.some(({ category }) => category === line.category));
  return spending.filter(
    ({ startDate, endDate, cancelledAt }) =>
      !cancelledAt &&
      flagged.some(({ date, category, nights }) => {
        // Entertainment is limited for each day, however long the trip.
        if (!date || category === 'entertainment') return false;
        if (date < startDate || date > endDate) return tripId !== null;
        return category === 'hotel' && shiftDay(date, nights ?? 1) > endDate;
      }),
  );
}
