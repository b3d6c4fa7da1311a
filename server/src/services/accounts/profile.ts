import { dayIn } from '@expense-approval/core/calendar';
import type { Me, Preferences } from '@expense-approval/core/contracts/account';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { selectProfile, updateAccounts } from '../../storage/accounts/accounts';
import { type Actor, type Backend, reading, writing } from '../backend';
import { notFound } from '../refusal';

export function readMe(backend: Backend, actor: Actor): Promise<Me> {
  return reading(backend, actor, async (scope) => {
    const directory = await backend.directories.at(scope, actor.revision);
    const [profile] = await selectProfile(scope, { employeeId: actor.id });
    if (!profile) throw notFound();

    const { trip, expense, leave, approvals, hadAssignment, period, owed, unfinished, ...preferences } =
      profile;
    const { id, orgId, name, email, departmentId, grade, managerId, roles, active } = directory.employee(
      actor.id,
    );
    const { name: department, costCentre } = directory.departmentOf(id);
    const { name: orgName, industry, timeZone } = directory.organisation;
    const cover =
      period?.coverId && directory.isActive(period.coverId) ? directory.person(period.coverId) : null;
    const placing = { orgId, orgName, industry, departmentId, department, costCentre, grade, managerId };
    return {
      employee: { id, name, email, roles, active, ...placing, ...preferences },
      isApprover: roles.includes('approver') || approvals > 0 || hadAssignment,
      away:
        period && period.to >= dayIn(timeZone, backend.now())
          ? { from: period.from, to: period.to, cover }
          : null,
      isFinance: directory.isFinance(id),
      owed,
      unfinished: unfinished.map(({ serial, ...request }) => ({
        ...request,
        number: serial === null ? null : requestNumber(request.type, serial),
      })),
      badges: { trip, expense, leave, approvals },
    };
  });
}

export async function changePreferences(backend: Backend, actor: Actor, change: Preferences): Promise<Me> {
  if (Object.keys(change).length > 0) {
    await writing(backend, actor, (scope) => updateAccounts(scope, [actor.id], change));
  }
  return readMe(backend, actor);
}
