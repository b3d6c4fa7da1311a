import { dayIn } from '@expense-approval/core/calendar';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { wasRemindedOn } from '@expense-approval/core/rules/approval/reminders';
import { saveReminder } from '../../storage/approving/reminders';
import { entryOutsideRoute } from '../../storage/requests/timeline';
import type { Actor, Backend } from '../backend';
import { Refusal, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from '../requests/change';
import { view } from '../requests/view';

/** An applicant's reminder to those who have their request. Its version stays, so that no open screen goes stale. */
export function remindApprovers(backend: Backend, actor: Actor, command: ChangeCommand): Promise<AnyRequest> {
  return changeRequest(backend, actor, command, {
    name: 'remind',
    async work(context, stored) {
      if (!stored) throw notFound();
      const { scope, directory, now } = context;
      const { request, timeline } = stored;
      if (request.status !== 'pending') throw alreadyProcessed();
      if (request.employeeId !== actor.id)
        throw new Refusal('notYourStep', 'Only its applicant can send a reminder of a request');
      if (wasRemindedOn(now, timeline, (moment) => dayIn(directory.organisation.timeZone, moment)))
        throw new Refusal('alreadyReminded', 'A reminder of this request was already sent today');

      const entry = entryOutsideRoute(context, stored, 'remind');
      await saveReminder(scope, entry);
      return view(context, { ...stored, timeline: [...timeline, entry] });
    },
  });
}
