/**
 * Keeps the covers in people's inboxes in step with who is away. Covers are stored like any approver, so lists and
 * the right to read cost nothing extra. In return, each call first makes sure that they are today's.
 */
import { isDeepStrictEqual } from 'node:util';
import { type Day, dayIn, shiftDay } from '@expense-approval/core/calendar';
import { unique } from '@expense-approval/core/collections';
import { type Absence, awayLeaveDays } from '@expense-approval/core/rules/approval/cover';
import { addMinutes } from 'date-fns/addMinutes';
import { deleteClosedCover, saveAwayList, selectAbsences } from '../../storage/approving/away';
import type { Scope } from '../../storage/database';
import { raiseRevision } from '../../storage/imports';
import { lockOrganisation } from '../../storage/locks';
import type { RequestRow } from '../../storage/requests/records';
import { type Backend, directoryOf, reading, writing } from '../backend';
import { Directory } from '../directory';
import type { Context } from '../requests/context';
import { reassignCovers } from '../requests/reassign';

/** A server whose clock is a little behind keeps the new day that another has begun, or they would take turns. */
function coverDay({ organisation: { timeZone }, awayList }: Directory, now: Date): Day {
  const today = dayIn(timeZone, now);
  const isAhead = awayList && awayList.day > today && awayList.day === dayIn(timeZone, addMinutes(now, 1));
  return isAhead ? awayList.day : today;
}

async function changedAbsences(scope: Scope, directory: Directory, day: Day): Promise<Absence[] | null> {
  const absences = await selectAbsences(scope, day);
  return isDeepStrictEqual(absences, directory.awayList?.absences ?? []) ? null : absences;
}

async function updateCovers(scope: Scope, clock: () => Date): Promise<void> {
  await lockOrganisation(scope);
  const [directory, now] = [await Directory.load(scope), clock()];
  const day = coverDay(directory, now);
  const absences = await changedAbsences(scope, directory, day);
  if (!absences) return;

  await saveAwayList(scope, { day, absences });
  await raiseRevision(scope);
  const before = directory.awayList?.absences ?? [];
  const approverIds = unique([...before, ...absences].map(({ employeeId }) => employeeId));
  await reassignCovers(scope, await Directory.load(scope), approverIds, now);
  const coverIds = new Map(absences.map(({ employeeId, coverId }) => [employeeId, coverId]));
  const ended = before.filter(({ employeeId, coverId }) => coverIds.get(employeeId) !== coverId);
  await deleteClosedCover(
    scope,
    ended.map(({ employeeId }) => employeeId),
  );
}

/** Whatever can change who is away today raises the revision, so one check holds for a directory and a day. */
const checks = new WeakMap<Directory, { day: Day; done: Promise<boolean> }>();

/**
 * Call it before reading or changing requests. It asks the database once a day, and after a new revision.
 * Answers whether what was read at that revision is out of date.
 */
export async function keepCoverCurrent(
  backend: Backend,
  organisation: { orgId: string; revision: number },
): Promise<boolean> {
  const directory = await directoryOf(backend, organisation);
  const day = coverDay(directory, backend.now());
  const earlier = checks.get(directory);
  if (earlier?.day === day) return earlier.done;

  const check = async (): Promise<boolean> => {
    const changed = await reading(backend, organisation, (scope) => changedAbsences(scope, directory, day));
    if (changed) await writing(backend, organisation, (scope) => updateCovers(scope, backend.now));
    return changed !== null;
  };
  const done = check();
  checks.set(directory, { day, done });
  done.catch(() => checks.delete(directory));
  return done;
}

/** Call it when days away are added or removed. A day to either side counts, since midnight may fall before the commit. */
export async function noteDaysAway(
  { scope, directory, now }: Pick<Context, 'scope' | 'directory' | 'now'>,
  periods: readonly Pick<RequestRow, 'firstDay' | 'lastDay'>[],
): Promise<void> {
  const today = dayIn(directory.organisation.timeZone, now);
  const isNear = periods.some(
    ({ firstDay, lastDay }) =>
      firstDay && lastDay && firstDay <= shiftDay(today, 1) && lastDay >= shiftDay(today, -1),
  );
  if (isNear) await raiseRevision(scope);
}

/** Call it after a decision or a cancellation. */
export async function noteLeaveChange(context: Context, request: RequestRow): Promise<void> {
  if (request.type !== 'leave' || request.status !== 'approved') return;
  if (request.headline.total >= awayLeaveDays) await noteDaysAway(context, [request]);
}
