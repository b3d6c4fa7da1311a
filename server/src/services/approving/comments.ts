import { unique } from '@expense-approval/core/collections';
import type { CommentBody } from '@expense-approval/core/contracts/approving';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { limits } from '@expense-approval/core/limits';
import { questionAfterComment, takesComments } from '@expense-approval/core/rules/approval/comments';
import { saveComment } from '../../storage/approving/comments';
import { holdersOf } from '../../storage/requests/assignments';
import type { StoredRequest } from '../../storage/requests/records';
import { entryOutsideRoute } from '../../storage/requests/timeline';
import type { Actor, Backend } from '../backend';
import { invalid, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from '../requests/change';
import type { Context } from '../requests/context';
import { findRequest } from '../requests/read';
import { view } from '../requests/view';

/** Those who have the request or returned it, and those who commented in this round, if they can still read it. */
async function approversToTell(
  backend: Backend,
  { scope, actor }: Context,
  { request, steps, timeline }: StoredRequest,
): Promise<string[]> {
  const step = request.status === 'pending' ? steps[request.currentStep - 1] : undefined;
  const holders = step ? holdersOf(step).map(({ approver }) => approver) : [];
  const others = timeline
    .filter(({ round, action }) => round === request.round && (action === 'comment' || action === 'return'))
    .flatMap(({ actorId }) => (actorId && actorId !== actor.id && !holders.includes(actorId) ? actorId : []));
  const readers = [...holders];
  for (const id of unique(others)) {
    const { stored } = await findRequest(backend, scope, { ...actor, id }, request);
    if (stored) readers.push(id);
  }
  return readers;
}

/** Anyone who may read a request may comment. Its version stays, so that nobody's open screen goes stale. */
export function addComment(
  backend: Backend,
  actor: Actor,
  command: ChangeCommand & CommentBody,
): Promise<AnyRequest> {
  return changeRequest(backend, actor, command, {
    async work(context, stored) {
      if (!stored) throw notFound();
      const { request: before, timeline } = stored;
      if (!takesComments(before.status)) throw alreadyProcessed();
      if (timeline.filter(({ action }) => action === 'comment').length >= limits.commentsPerRequest)
        throw invalid([{ path: 'text', code: 'tooMany', limit: limits.commentsPerRequest }]);

      const byApplicant = before.employeeId === actor.id;
      const request = { ...before, question: questionAfterComment(before.question, byApplicant) };
      const entry = entryOutsideRoute(context, stored, 'comment', command.text);
      await saveComment(context.scope, {
        request,
        entry,
        event: byApplicant ? 'applicantCommented' : 'approverCommented',
        recipientIds: byApplicant ? await approversToTell(backend, context, stored) : [request.employeeId],
      });
      return view(context, { ...stored, request, timeline: [...timeline, entry] });
    },
  });
}
