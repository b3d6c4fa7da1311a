/** The period away that someone sets in their profile, and the colleagues whom they can name as cover. */
import { dayIn } from '@expense-approval/core/calendar';
import type { Me } from '@expense-approval/core/contracts/account';
import type { AwayBody, Colleague } from '@expense-approval/core/contracts/away';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import { limits } from '@expense-approval/core/limits';
import { awayDaysErrors } from '@expense-approval/core/rules/approval/cover';
import { searchWords } from '@expense-approval/core/search';
import { deleteAwayPeriod, insertAwayPeriod } from '../../storage/approving/away';
import { revisionNow } from '../../storage/directory';
import { lockApplicant } from '../../storage/locks';
import { readMe } from '../accounts/profile';
import { type Actor, type Backend, directoryOf, writing } from '../backend';
import type { Directory } from '../directory';
import { invalid } from '../refusal';
import { keepCoverCurrent, noteDaysAway } from './cover';

function awayErrors(
  { from, to, coverId }: AwayBody,
  actor: Actor,
  directory: Directory,
  now: Date,
): FieldError[] {
  const errors = awayDaysErrors(from, to, dayIn(directory.organisation.timeZone, now));
  if (coverId === actor.id) errors.push({ path: 'coverId', code: 'notAllowed' });
  else if (coverId && !directory.isActive(coverId)) errors.push({ path: 'coverId', code: 'unknown' });
  return errors;
}

/** Replaces the caller's period, or removes it. */
export async function setAway(backend: Backend, actor: Actor, away: AwayBody | null): Promise<Me> {
  const employeeId = actor.id;
  const revision = await writing(backend, actor, async (scope) => {
    await lockApplicant(scope, { employeeId });
    const directory = await backend.directories.at(scope, actor.revision);
    const now = backend.now();
    const errors = away ? awayErrors(away, actor, directory, now) : [];
    if (errors.length > 0) throw invalid(errors);

    const periods = await deleteAwayPeriod(scope, employeeId);
    if (away) {
      const period = { employeeId, firstDay: away.from, lastDay: away.to, coverId: away.coverId ?? null };
      await insertAwayPeriod(scope, period);
      periods.push(period);
    }
    await noteDaysAway({ scope, directory, now }, periods);
    return revisionNow(scope);
  });
  await keepCoverCurrent(backend, { ...actor, revision });
  return readMe(backend, actor);
}

export async function findColleagues(backend: Backend, actor: Actor, search = ''): Promise<Colleague[]> {
  const directory = await directoryOf(backend, actor);
  const [first = '', ...others] = searchWords(search);
  const alsoNamed = others.map((word) => new Set(directory.idsOfPeopleNamed(word)));
  const { departmentId } = directory.employee(actor.id);
  const distance = (id: string): number =>
    (directory.employee(id).departmentId === departmentId ? 0 : 2) + (directory.isApprover(id) ? 0 : 1);
  return directory
    .idsOfPeopleNamed(first)
    .filter((id) => id !== actor.id && directory.isActive(id) && alsoNamed.every((ids) => ids.has(id)))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, limits.pageSize)
    .map((id) => ({ ...directory.person(id), department: directory.departmentOf(id).name }));
}
