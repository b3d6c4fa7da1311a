import type { Person } from '@expense-approval/core/contracts/primitives';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import { staffOpenSteps, withoutEarlierApprovers } from '@expense-approval/core/rules/approval/route';
import type { Scope } from '../../storage/database';
import { type Holder, holdersOf } from '../../storage/requests/assignments';
import {
  type PendingRequest,
  type Reassignment,
  saveReassignments,
  selectPending,
} from '../../storage/requests/reassignments';
import type { Directory } from '../directory';
import { coveredStepOf, progressOf, routeStepOf, storedStepOf } from './steps';

interface MovedStep {
  position: number;
  /** Who it is stored with. */
  from: Person[];
  /** With today's people. */
  step: RouteStep;
}

function haveSamePeople(some: readonly Person[], others: readonly Person[]): boolean {
  return some.length === others.length && some.every((person) => others.some(({ id }) => id === person.id));
}

function movedStepsOf({ request, steps, approvedBy }: PendingRequest, directory: Directory): MovedStep[] {
  const progress = progressOf(request, steps, approvedBy, directory);
  return staffOpenSteps(progress, directory.approverPool(request.employeeId)).flatMap((step, index) => {
    const position = request.currentStep + index;
    const from = withoutEarlierApprovers(progress.steps[position - 1] ?? step, approvedBy).approvers;
    return haveSamePeople(from, step.approvers) ? [] : { position, from, step };
  });
}

/**
 * Null when nothing changes. The request keeps its version and its wait: what people have open stays valid, and
 * inboxes stay in order. A change of cover alone adds nothing to the timeline.
 */
function reassignmentOf(
  { request, steps, approvedBy, nextTimelinePosition }: PendingRequest,
  moved: MovedStep[],
  directory: Directory,
  at: Date,
): Reassignment | null {
  const { id: requestId, round, currentStep } = request;
  const stored = steps[currentStep - 1];
  if (!stored) return null;
  const movedTo = (position: number): RouteStep | undefined =>
    moved.find((step) => step.position === position)?.step;
  const progress = progressOf(request, steps, approvedBy, directory);
  const current = coveredStepOf(
    movedTo(currentStep) ?? routeStepOf(stored, directory),
    { ...progress, steps: progress.steps.map((step, index) => movedTo(index + 1) ?? step) },
    request.employeeId,
    directory,
  );
  const [before, after] = [holdersOf(stored), holdersOf(current)];
  const holds = (holders: Holder[], { approver }: Holder): Holder | undefined =>
    holders.find((holder) => holder.approver === approver);
  const removed = before.filter((holder) => !holds(after, holder));
  const added = after.filter((holder) => holds(before, holder)?.cover_for !== holder.cover_for);
  if (moved.length + removed.length + added.length === 0) return null;

  const later = moved.filter(({ position }) => position > currentStep);
  return {
    request,
    steps: [
      { requestId, round, position: currentStep, ...current },
      ...later.map(({ position, step }) => ({ requestId, round, position, ...storedStepOf(step) })),
    ],
    entries: moved.map(({ position, from, step }, index) => ({
      requestId,
      position: nextTimelinePosition + index,
      action: 'reassign',
      round,
      step: position,
      role: step.role,
      actorId: null,
      comment: null,
      detail: { from, to: step.approvers },
      at,
    })),
    removed,
    added,
    told: added,
  };
}

/** Moves open steps to the right people after a change of people. The caller holds the organisation's lock. */
export async function reassignOpenSteps(
  scope: Scope,
  directory: Directory,
  now: Date,
): Promise<{ moved: number; withoutApprover: string[] }> {
  const reassignments: Reassignment[] = [];
  const withoutApprover: string[] = [];
  for (const pending of await selectPending(scope)) {
    const { type, serial } = pending.request;
    const reassignment = reassignmentOf(pending, movedStepsOf(pending, directory), directory, now);
    if (reassignment) reassignments.push(reassignment);
    const isUnstaffed = pending.steps.some((stored, index) => {
      const step = reassignment?.steps.find(({ position }) => position === index + 1) ?? stored;
      return index >= pending.approvedBy.length && step.approverIds.length === 0;
    });
    if (serial !== null && isUnstaffed) withoutApprover.push(requestNumber(type, serial));
  }
  await saveReassignments(scope, reassignments, now);
  return { moved: reassignments.filter(({ entries }) => entries.length > 0).length, withoutApprover };
}

/** Gives what is in these people's inboxes the directory's covers. The caller holds the organisation's lock. */
export async function reassignCovers(
  scope: Scope,
  directory: Directory,
  approverIds: string[],
  now: Date,
): Promise<void> {
  const waiting = await selectPending(scope, approverIds);
  const reassignments = waiting.flatMap((pending) => reassignmentOf(pending, [], directory, now) ?? []);
  // A long inbox must not become as many mails: a cover is told of the first few, and the daily reminder counts the rest.
  const toldCounts = new Map<string, number>();
  for (const reassignment of reassignments) {
    reassignment.told = reassignment.added.filter(({ approver }) => {
      const count = (toldCounts.get(approver) ?? 0) + 1;
      toldCounts.set(approver, count);
      return count <= limits.pageSize;
    });
  }
  await saveReassignments(scope, reassignments, now);
}
