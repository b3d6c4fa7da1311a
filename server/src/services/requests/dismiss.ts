import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import { isDismissable } from '@expense-approval/core/rules/status';
import { lockApplicantOf } from '../../storage/locks';
import { saveDismissal } from '../../storage/requests/dismissals';
import { applicantEntry } from '../../storage/requests/timeline';
import type { Actor, Backend } from '../backend';
import { Refusal, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from './change';
import { view } from './view';

/** Sets a returned request aside, out of its applicant's badges and default list, until they edit or submit it. */
export function dismissRequest(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand & ActionBody,
): Promise<AnyRequest> {
  // Named, so that an idempotency key cannot stand for another action with the same body.
  const named = { ...command, action: 'dismiss' };
  return changeRequest(
    backend,
    actor,
    named,
    (scope) => lockApplicantOf(scope, { requestId: command.id }),
    async (context, stored) => {
      if (!stored) throw notFound();
      const { request } = stored;
      if (command.version !== request.version || !isDismissable(request)) throw alreadyProcessed();
      if (request.employeeId !== actor.id)
        throw new Refusal('notYourStep', 'Only its applicant can dismiss a request');
      const entry = applicantEntry(stored, 'dismiss', command.comment, context.now);
      // The version stays, so that an edit still unsent on a device is no conflict and brings the request back.
      const dismissed = { ...request, dismissedAt: entry.at };
      await saveDismissal(context.scope, entry);
      return view(context, { ...stored, request: dismissed, timeline: [...stored.timeline, entry] });
    },
  );
}
