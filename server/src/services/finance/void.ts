import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import { commentErrors } from '@expense-approval/core/rules/approval/status';
import { lockBatches } from '../../storage/exports/batches';
import { selectRestore } from '../../storage/exports/restores';
import { saveVoid } from '../../storage/finance/payables';
import { entryOutsideRoute } from '../../storage/requests/timeline';
import type { Actor, Backend } from '../backend';
import { Refusal, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from '../requests/change';
import { view } from '../requests/view';

/** Marks an approved claim that is in no batch not to be paid, and tells its applicant why. */
export function voidClaim(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand & ActionBody,
): Promise<AnyRequest> {
  return changeRequest(backend, actor, command, {
    name: 'void',
    async alsoLock(scope) {
      if ((await backend.directories.at(scope, actor.revision)).isFinance(actor.id)) await lockBatches(scope);
    },
    async work(context, stored) {
      if (!stored) throw notFound();
      const { scope, directory, now } = context;
      const { request, timeline } = stored;
      if (!directory.isFinance(actor.id) || request.employeeId === actor.id)
        throw new Refusal(
          'notYourStep',
          "Only finance can mark a claim not to be paid, and not a claim of one's own",
        );
      const isWaiting = request.status === 'approved' && !request.batch && !request.voidedAt;
      if (command.version !== request.version || !isWaiting) throw alreadyProcessed();
      if ((request.serial ?? 0) <= ((await selectRestore(scope))?.heldThroughSerial ?? 0))
        throw new Refusal('heldAfterRestore', 'This claim may have been paid before the store was restored');
      const errors = commentErrors('void', command.comment);
      if (errors.length > 0) throw new Refusal('commentRequired', 'A reason is required', { errors });

      const entry = entryOutsideRoute(context, stored, 'void', command.comment);
      const voided = { ...request, version: request.version + 1, voidedAt: now };
      await saveVoid(scope, voided, entry);
      return view(context, { ...stored, request: voided, timeline: [...timeline, entry] });
    },
  });
}
