import { isWeekend } from 'date-fns/isWeekend';
import { type Day, consecutiveDays, dayToLocalDate, nightsBetween, yearOf } from '../calendar';
import { groupBy } from '../collections';
import { type Assessment, type LeaveCharge, emptyAssessment } from '../contracts/assessment';
import type { LeaveFields } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type {
  CountedLeave,
  Holiday,
  LeaveBalance,
  LeaveLedger,
  LeaveType,
  Reference,
} from '../contracts/reference';
import type { TimelineEntry } from '../contracts/requests';
import type { Half } from '../contracts/vocabulary';
import { sum } from '../money';
import { findReplaced } from './replacement';
import { type Review, missingFields, pastDatesNotices, spanErrors, unknownChoice } from './review';

export interface LeaveContext {
  requestId: string;
  reference: Pick<Reference, 'leaveTypes' | 'holidays'>;
  ledger: LeaveLedger;
  today: Day;
}

interface Span {
  start: Day;
  startHalf: Half;
  end: Day;
  endHalf: Half;
}

/** A span's first and last half-day as `2027-03-01 am`, which orders as text. */
function bounds({ start, startHalf, end, endHalf }: Span): { first: string; last: string } {
  return {
    first: `${start} ${startHalf === 'pm' ? 'pm' : 'am'}`,
    last: `${end} ${endHalf === 'am' ? 'am' : 'pm'}`,
  };
}

export function workingDayTest(holidays: readonly Holiday[]): (day: Day) => boolean {
  const kinds = new Map(holidays.map(({ date, kind }) => [date, kind]));
  return (day) => (kinds.has(day) ? kinds.get(day) === 'workday' : !isWeekend(dayToLocalDate(day)));
}

function workingHalves(span: Span, holidays: readonly Holiday[]): string[] {
  const { first, last } = bounds(span);
  return consecutiveDays(span.start, nightsBetween(span.start, span.end) + 1)
    .filter(workingDayTest(holidays))
    .flatMap((day) => [`${day} am`, `${day} pm`])
    .filter((half) => first <= half && half <= last);
}

/** A span's working days in each year that has any. */
export function leaveDaysByYear(span: Span, holidays: readonly Holiday[]): { year: number; days: number }[] {
  return [...groupBy(workingHalves(span, holidays), yearOf)].map(([year, halves]) => ({
    year,
    days: halves.length / 2,
  }));
}

export function totalDays(charges: readonly { days: number }[]): number {
  return sum(charges.map(({ days }) => days)).toNumber();
}

/** A round's assessment with its days as they were last counted: holidays can be imported after the submit. */
export function asRecounted(
  assessment: Assessment,
  round: number,
  timeline: readonly Pick<TimelineEntry, 'round' | 'charges'>[],
): Assessment {
  const charges = timeline.filter((entry) => entry.round === round && entry.charges).at(-1)?.charges;
  return charges ? { ...assessment, charges, total: totalDays(charges) } : assessment;
}

export function daysIn(year: number, charges: CountedLeave['charges']): number {
  return charges.find((charge) => charge.year === year)?.days ?? 0;
}

/** While a change is pending the old leave still counts, so the change holds only the days that it adds. */
function daysHeld(leave: CountedLeave, year: number, { requests }: LeaveLedger): number {
  const old = requests.find(({ id }) => id === leave.replacesId);
  const alreadyTaken = old?.leaveTypeId === leave.leaveTypeId ? daysIn(year, old.charges) : 0;
  return Math.max(0, daysIn(year, leave.charges) - alreadyTaken);
}

/** As if that leave, and any pending change of it, were gone. */
export function ledgerWithout(ledger: LeaveLedger, goneId: string | null | undefined): LeaveLedger {
  if (!goneId) return ledger;
  const requests = ledger.requests.filter(
    ({ id, status, replacesId }) => id !== goneId && (status !== 'pending' || replacesId !== goneId),
  );
  return { ...ledger, requests };
}

export function leaveBalance(type: LeaveType, year: number, ledger: LeaveLedger): LeaveBalance {
  const imported = ledger.entitlements.find((entry) => entry.leaveTypeId === type.id && entry.year === year);
  const daysThatAre = (status: 'pending' | 'approved'): number[] =>
    ledger.requests
      .filter((request) => request.leaveTypeId === type.id && request.status === status)
      .map((request) => daysHeld(request, year, ledger));
  const entitled = imported?.entitled ?? type.annualDays;
  const used = sum([imported?.used ?? 0, ...daysThatAre('approved')]);
  const pending = sum(daysThatAre('pending'));
  const remaining = used.plus(pending).negated().plus(entitled).toNumber() || 0;
  return {
    leaveTypeId: type.id,
    year,
    entitled,
    used: used.toNumber(),
    pending: pending.toNumber(),
    remaining,
  };
}

function halfErrors(span: Span, type: LeaveType | undefined): FieldError[] {
  const { first, last } = bounds(span);
  if (last < first) return [{ path: 'endHalf', code: 'endBeforeStart' }];
  if (type?.allowHalfDay !== false) return [];
  if (span.startHalf === 'pm') return [{ path: 'startHalf', code: 'halfDayNotAllowed' }];
  return span.endHalf === 'am' ? [{ path: 'endHalf', code: 'halfDayNotAllowed' }] : [];
}

function overlaps(a: Span, b: Span): boolean {
  return bounds(a).first <= bounds(b).last && bounds(b).first <= bounds(a).last;
}

export function reviewLeave(
  leave: LeaveFields,
  { requestId, reference, ledger, today }: LeaveContext,
): Review {
  const type = reference.leaveTypes.find(({ id }) => id === leave.leaveTypeId);
  const { start, end } = leave;
  const dateErrors = spanErrors('end', start, end);
  const { replaced, errors: replacementErrors } = findReplaced(requestId, leave.replacesId, ledger.requests);
  const errors = [
    ...replacementErrors,
    ...missingFields(leave, ['leaveTypeId', 'start', 'end', 'reason']),
    ...unknownChoice('leaveTypeId', leave.leaveTypeId, reference.leaveTypes),
    ...dateErrors,
  ];
  if (type?.requiresAttachment && !leave.attachmentId)
    errors.push({ path: 'attachmentId', code: 'attachmentRequired' });
  if (!start || !end || dateErrors.length > 0) return { assessment: emptyAssessment, errors };

  const span = { ...leave, start, end };
  const others = ledgerWithout(ledgerWithout(ledger, requestId), replaced?.id);
  const byYear = leaveDaysByYear(span, reference.holidays);
  const total = totalDays(byYear);
  const charges = byYear.flatMap(({ year, days }): LeaveCharge[] =>
    type ? [{ year, days, remaining: leaveBalance(type, year, others).remaining }] : [],
  );

  const misuse = halfErrors(span, type);
  errors.push(...misuse);
  if (misuse.length === 0 && total === 0) errors.push({ path: 'end', code: 'noWorkingDays' });
  if (others.requests.some((other) => overlaps(span, other))) errors.push({ path: 'start', code: 'overlap' });
  const overdrawn = charges.find(({ days, remaining }) => days > remaining);
  if (overdrawn) errors.push({ path: 'end', code: 'insufficientBalance', limit: overdrawn.remaining });

  const routing = replaced && { routedTotal: Math.max(total, totalDays(replaced.charges)) };
  const notices = pastDatesNotices(end, today);
  return { assessment: { ...emptyAssessment, total, ...routing, notices, charges }, errors };
}
