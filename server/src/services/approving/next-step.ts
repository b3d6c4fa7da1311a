/** Where an approval takes a request: past the steps that the same person holds alone, and to whom. */
import { afterApproval } from '@expense-approval/core/rules/approval/route';
import { advance } from '@expense-approval/core/rules/approval/status';
import type { RequestRow, StoredRequest } from '../../storage/requests/records';
import type { StoredStep } from '../../storage/requests/steps';
import { type ActionRow, approverIdsOfRound } from '../../storage/requests/timeline';
import type { Context } from '../requests/context';
import { coveredStepOf, progressOf } from '../requests/steps';

export interface RoutedDecision {
  request: RequestRow;
  entry: ActionRow;
  /** One for each further step that the same tap passed. */
  furtherEntries: ActionRow[];
  /** Absent unless the request is still pending. */
  nextStep?: StoredStep;
}

/** Takes the request and the timeline entry of one step's decision, or of a withdrawal. */
export function routeDecision(
  { actor, directory }: Context,
  { steps, timeline }: StoredRequest,
  decided: { request: RequestRow; entry: ActionRow },
): RoutedDecision {
  let { request, entry } = decided;
  const covering = steps[entry.step - 1]?.covers?.find(({ id }) => id === actor.id);
  if (covering) entry = { ...entry, detail: { ...entry.detail, coverFor: directory.person(covering.forId) } };
  if (request.status !== 'pending') return { request, entry, furtherEntries: [] };

  const approvedBy = approverIdsOfRound([...timeline, entry], request.round);
  const { passed, progress, next } = afterApproval(
    progressOf(request, steps, approvedBy, directory),
    directory.approverPool(request.employeeId),
  );
  const furtherEntries = passed.map(({ role }, index): ActionRow => {
    request = { ...request, ...advance(request, 'approve', steps.length) };
    const [position, step] = [entry.position + index + 1, entry.step + index + 1];
    return { ...entry, position, step, role, comment: null, detail: null };
  });
  const nextStep = next && coveredStepOf(next, progress, request.employeeId, directory);
  return { request, entry, furtherEntries, nextStep };
}
