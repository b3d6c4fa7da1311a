/** What the device needs in order to run the same checks while someone types, also offline. */
import { dayIn, yearOf } from '@expense-approval/core/calendar';
import type {
  LeaveBalance,
  LeaveLedger,
  Reference,
  Spending,
} from '@expense-approval/core/contracts/reference';
import { leaveBalance } from '@expense-approval/core/rules/leave';
import { type Actor, type Backend, reading } from '../backend';
import { latestSpending, leaveLedger } from './review/counted';

export function readReference(backend: Backend, actor: Actor): Promise<Reference> {
  return reading(backend, actor, async (scope) => {
    const directory = await backend.directories.at(scope, actor.revision);
    return { ...directory.referenceFor(actor.id), exchangeRates: directory.recentRates };
  });
}

export function readSpending(backend: Backend, actor: Actor): Promise<Spending> {
  return reading(backend, actor, (scope) => latestSpending(scope, actor.id));
}

export function readLeaveLedger(backend: Backend, actor: Actor): Promise<LeaveLedger> {
  return reading(backend, actor, (scope) => leaveLedger(scope, actor.id));
}

export function readLeaveBalances(
  backend: Backend,
  actor: Actor,
  year?: number,
): Promise<{ items: LeaveBalance[] }> {
  return reading(backend, actor, async (scope) => {
    const { leaveTypes, timeZone } = (await backend.directories.at(scope, actor.revision)).referenceFor(
      actor.id,
    );
    const ledger = await leaveLedger(scope, actor.id);
    const chosen = year ?? yearOf(dayIn(timeZone, backend.now()));
    return { items: leaveTypes.map((type) => leaveBalance(type, chosen, ledger)) };
  });
}
