import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestRow, StoredRequest } from '../../storage/requests/records';
import type { Actor, Backend } from '../backend';
import { Refusal, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from './change';
import type { Context } from './context';

/** What an applicant alone may record beside a request's status. */
export interface ApplicantAction {
  name: 'cancel' | 'dismiss';
  appliesTo(request: RequestRow): boolean;
  perform(context: Context, stored: StoredRequest): Promise<AnyRequest>;
}

export function actAsApplicant(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand & ActionBody,
  { name, appliesTo, perform }: ApplicantAction,
): Promise<AnyRequest> {
  return changeRequest(backend, actor, command, {
    name,
    async work(context, stored) {
      if (!stored) throw notFound();
      const { request } = stored;
      if (command.version !== request.version || !appliesTo(request)) throw alreadyProcessed();
      if (request.employeeId !== actor.id)
        throw new Refusal('notYourStep', `Only its applicant can ${name} a request`);
      return perform(context, stored);
    },
  });
}
