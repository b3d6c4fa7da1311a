/** On each working day, one mail to every approver who has requests that have waited two working days or more. */
import { TZDate } from '@date-fns/tz';
import { type Day, dayIn, nightsBetween } from '@expense-approval/core/calendar';
import { requestNumber, requestPaths } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import { overdueBefore } from '@expense-approval/core/rules/approval/reminders';
import { reminderMail } from '../../mail/reminder-mail';
import {
  selectApproversToRemind,
  selectMailPreferences,
  selectOverdue,
} from '../../storage/approving/reminders';
import { revisionNow, selectOrganisations } from '../../storage/directory';
import { type Backend, directoryOf, reading, writing } from '../backend';
import type { Directory } from '../directory';
import { type JobPayloads, addJob } from '../job-queue';
import { appLink, sendMail } from '../notifications/send';
import { startOfDayIn } from '../start-of-day';
import { keepCoverCurrent } from './cover';

/** In the organisation's time zone. */
const firstHour = 8;

async function todaysDirectory(backend: Backend, orgId: string): Promise<Directory> {
  const revision = await reading(backend, { orgId }, revisionNow);
  await keepCoverCurrent(backend, { orgId, revision });
  return directoryOf(backend, { orgId, revision });
}

/** The moment before which a request must have arrived to be in that day's mail. Null on a day off. */
function overdueMoment({ organisation, holidays }: Directory, today: Day): Date | null {
  const day = overdueBefore(today, holidays);
  return day === null ? null : startOfDayIn(organisation.timeZone, day);
}

/** Brings cover up to date although nobody calls, so that covers are told, and queues the day's reminders. */
export async function startApprovalDay(backend: Backend): Promise<void> {
  for (const { id: orgId, timeZone, demo } of await backend.database.connect(selectOrganisations)) {
    const directory = await todaysDirectory(backend, orgId);
    const now = backend.now();
    const day = dayIn(timeZone, now);
    const before = overdueMoment(directory, day);
    // The demo's people do not exist.
    if (demo || !before || new TZDate(now, timeZone).getHours() < firstHour) continue;
    const approvers = await reading(backend, { orgId }, (scope) => selectApproversToRemind(scope, before));
    if (approvers.length === 0) continue;
    await writing(backend, { orgId }, async (scope) => {
      for (const { id: employeeId } of approvers) {
        const payload = { orgId, employeeId, day };
        await addJob(backend, scope, { kind: 'reminderMail', payload, key: `${employeeId} ${day}` });
      }
    });
  }
}

/** It lists what waits at the moment of sending, and is dropped if its day has passed. */
export async function sendDailyReminder(
  backend: Backend,
  { orgId, employeeId, day }: JobPayloads['reminderMail'],
): Promise<void> {
  const directory = await todaysDirectory(backend, orgId);
  const { timeZone, baseCurrency } = directory.organisation;
  const before = overdueMoment(directory, day);
  if (!before || day !== dayIn(timeZone, backend.now())) return;
  const { preferences, overdue } = await reading(backend, { orgId }, async (scope) => ({
    preferences: await selectMailPreferences(scope, employeeId),
    overdue: await selectOverdue(scope, { approverId: employeeId, before, most: limits.pageSize }),
  }));
  if (!preferences?.notifyByEmail || !overdue[0]) return;

  const wording = reminderMail(preferences.language, {
    count: overdue[0].count,
    currency: baseCurrency,
    inboxLink: appLink(backend, 'approvals'),
    requests: overdue.map(({ id, type, serial, employeeId: applicantId, headline, openedAt }) => ({
      type,
      number: requestNumber(type, serial),
      applicantName: directory.employee(applicantId).name,
      total: headline.total,
      daysWaiting: nightsBetween(dayIn(timeZone, openedAt), day),
      link: appLink(backend, `approvals/${requestPaths[type]}/${id}`),
    })),
  });
  const { name, email } = directory.employee(employeeId);
  const id = `${employeeId}.reminder.${day}`;
  await sendMail(backend, employeeId, { id, to: { name, address: email }, ...wording });
}
