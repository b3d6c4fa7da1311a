import { dayIn } from '@expense-approval/core/calendar';
import { unique } from '@expense-approval/core/collections';
import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import { type CancelObstacle, cancelObstacle, isInForce } from '@expense-approval/core/rules/replacement';
import { commentErrors } from '@expense-approval/core/rules/approval/status';
import { saveCancellation } from '../../storage/requests/replacements';
import { approverIdsOfRound, entryOutsideRoute } from '../../storage/requests/timeline';
import { noteLeaveChange } from '../approving/cover';
import type { Actor, Backend } from '../backend';
import { Refusal } from '../refusal';
import { actAsApplicant } from './applicant-action';
import type { ChangeCommand } from './change';
import { view } from './view';

const obstacles: Record<CancelObstacle, string> = {
  changePending: 'A change of this request is pending',
  tripHasClaims: 'A trip with claims on it cannot be cancelled',
  leaveBegun: 'Leave that has begun cannot be cancelled',
};

/** Calls off an approved trip or leave, with no approval, and tells those who approved it. */
export function cancelRequest(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand & ActionBody,
): Promise<AnyRequest> {
  return actAsApplicant(backend, actor, command, {
    name: 'cancel',
    appliesTo: isInForce,
    async perform(context, stored) {
      const { scope, directory, now } = context;
      const { request, timeline } = stored;
      const shown = await view(context, stored);
      const obstacle = cancelObstacle(shown, dayIn(directory.organisation.timeZone, now));
      if (obstacle) throw new Refusal(obstacle, obstacles[obstacle]);
      const errors = commentErrors('cancel', command.comment);
      if (errors.length > 0) throw new Refusal('commentRequired', 'A comment is required', { errors });

      const entry = entryOutsideRoute(context, stored, 'cancel', command.comment);
      const cancelled = { ...request, version: request.version + 1, cancelledAt: now };
      const approverIds = approverIdsOfRound(timeline, request.round);
      await saveCancellation(scope, cancelled, entry, unique(approverIds));
      await noteLeaveChange(context, cancelled);
      return view(context, { ...stored, request: cancelled, timeline: [...timeline, entry] });
    },
  });
}
