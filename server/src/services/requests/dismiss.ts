import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import { isDismissable } from '@expense-approval/core/rules/status';
import { lockApplicantOf } from '../../storage/locks';
import { saveDismissal } from '../../storage/requests/dismissals';
import type { ActionRow } from '../../storage/requests/records';
import type { Actor, Backend } from '../backend';
import { Refusal, notFound } from '../refusal';
import { type ChangeOrder, alreadyProcessed, change } from './change';
import { view } from './view';

/** Sets a returned request aside, out of its applicant's badges and default list, until they edit or submit it. */
export function dismissRequest(
  backend: Backend,
  actor: Actor,
  order: ChangeOrder & ActionBody,
): Promise<AnyRequest> {
  // Named, so that an idempotency key cannot stand for another action with the same body.
  const named = { ...order, action: 'dismiss' };
  return change(
    backend,
    actor,
    named,
    (scope) => lockApplicantOf(scope, { requestId: order.id }),
    async (call, dossier) => {
      if (!dossier) throw notFound();
      const { request } = dossier;
      if (order.version !== request.version || !isDismissable(request)) throw alreadyProcessed();
      if (request.employeeId !== actor.id)
        throw new Refusal('notYourStep', 'Only its applicant can dismiss a request');
      const entry: ActionRow = {
        requestId: request.id,
        version: request.version + 1,
        action: 'dismiss',
        round: request.round,
        step: 0,
        role: null,
        actorId: actor.id,
        comment: order.comment || null,
        detail: null,
        at: call.now,
      };
      await saveDismissal(call.scope, entry);
      return view(call, {
        ...dossier,
        request: { ...request, version: entry.version, dismissedAt: entry.at },
        actions: [...dossier.actions, entry],
      });
    },
  );
}
