/**
 * Leave follows the calendar: a change of holidays recounts what is pending or approved. The version
 * stays, so that an approver who has the request open can still decide on it.
 */
import type { Day } from '@expense-approval/core/calendar';
import { unique } from '@expense-approval/core/collections';
import type { LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { LeaveFields } from '@expense-approval/core/contracts/fields';
import type { CountedLeave, LeaveType } from '@expense-approval/core/contracts/reference';
import { daysIn, leaveBalance, leaveDaysByYear, totalDays } from '@expense-approval/core/rules/leave';
import type { Scope } from '../../storage/database';
import { type LeaveToRecount, saveRecount, selectLeaveOn } from '../../storage/requests/recounts';
import type { Directory } from '../directory';
import { leaveLedger } from './review/counted';

/** A balance that a recount took more days from. */
interface Debit {
  employeeId: string;
  type: LeaveType;
  year: number;
}

async function remainingOf(scope: Scope, { employeeId, type, year }: Debit): Promise<number> {
  return leaveBalance(type, year, await leaveLedger(scope, employeeId)).remaining;
}

async function recount(
  scope: Scope,
  leave: LeaveToRecount,
  directory: Directory,
  at: Date,
): Promise<Debit[]> {
  const { id: requestId, employeeId, round, charges: before } = leave;
  const { holidays, leaveTypes } = directory.referenceFor(employeeId);
  // Submit made sure of the dates.
  const fields = leave.fields as LeaveFields & Pick<CountedLeave, 'start' | 'end'>;
  const type = leaveTypes.find(({ id }) => id === fields.leaveTypeId);
  const after = leaveDaysByYear(fields, holidays);
  const isSame = [...before, ...after].every(({ year }) => daysIn(year, before) === daysIn(year, after));
  if (!type || isSame) return [];

  const charges: LeaveCharge[] = [];
  for (const { year, days } of after) {
    const atSubmit = before.find((charge) => charge.year === year)?.remaining;
    charges.push({
      year,
      days,
      remaining: atSubmit ?? (await remainingOf(scope, { employeeId, type, year })),
    });
  }
  const days = { before: totalDays(before), after: totalDays(after) };
  const byNobody = { step: 0, role: null, actorId: null, comment: null };
  await saveRecount(
    scope,
    { ...leave.headline, total: days.after },
    {
      ...byNobody,
      requestId,
      position: leave.nextTimelinePosition,
      action: 'recount',
      round,
      detail: { days, charges },
      at,
    },
  );
  return after
    .filter((charge) => charge.days > daysIn(charge.year, before))
    .map(({ year }) => ({ employeeId, type, year }));
}

/** Answers the balances that this overdraws, in words. The caller holds the organisation's lock. */
export async function recountLeave(
  scope: Scope,
  directory: Directory,
  days: readonly Day[],
  now: Date,
): Promise<string[]> {
  const debits: Debit[] = [];
  for (const leave of await selectLeaveOn(scope, days))
    debits.push(...(await recount(scope, leave, directory, now)));
  const overdrawn: string[] = [];
  for (const debit of debits) {
    const remaining = await remainingOf(scope, debit);
    const { code } = directory.employee(debit.employeeId);
    if (remaining < 0) overdrawn.push(`${code} ${debit.type.name} ${debit.year} (${remaining})`);
  }
  return unique(overdrawn);
}
