import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import { isDismissable } from '@expense-approval/core/rules/approval/status';
import { saveDismissal } from '../../storage/requests/dismissals';
import { entryOutsideRoute } from '../../storage/requests/timeline';
import type { Actor, Backend } from '../backend';
import { actAsApplicant } from './applicant-action';
import type { ChangeCommand } from './change';
import { view } from './view';

/** Sets a returned request aside, out of its applicant's badges and default list, until they edit or submit it. */
export function dismissRequest(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand & ActionBody,
): Promise<AnyRequest> {
  return actAsApplicant(backend, actor, command, {
    name: 'dismiss',
    appliesTo: isDismissable,
    async perform(context, stored) {
      const entry = entryOutsideRoute(context, stored, 'dismiss', command.comment);
      // The version stays, so that an edit still unsent on a device is no conflict and brings the request back.
      const dismissed = { ...stored.request, dismissedAt: entry.at };
      await saveDismissal(context.scope, entry);
      return view(context, { ...stored, request: dismissed, timeline: [...stored.timeline, entry] });
    },
  });
}
