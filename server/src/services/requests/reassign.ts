import type { Person } from '@expense-approval/core/contracts/primitives';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { staffSteps, withoutEarlierApprovers } from '@expense-approval/core/rules/route';
import type { Scope } from '../../storage/database';
import {
  type PendingRequest,
  type Reassignment,
  saveReassignments,
  selectPending,
} from '../../storage/requests/reassignments';
import type { Directory } from '../directory';
import { routeStepOf, storedStepOf } from './steps';

interface OpenStep {
  position: number;
  /** Who it is stored with. */
  from: Person[];
  /** With today's people. */
  step: RouteStep;
}

function absentFrom(others: readonly Person[], people: readonly Person[]): Person[] {
  return people.filter((person) => !others.some(({ id }) => id === person.id));
}

function openStepsOf({ request, steps, approvedBy }: PendingRequest, directory: Directory): OpenStep[] {
  const route = steps.map((step) => routeStepOf(step, directory));
  const done = route.slice(0, request.currentStep - 1);
  const openRoles = route.slice(done.length).map(({ role }) => role);
  const staffed = staffSteps(
    done,
    openRoles,
    request.chainRoles ?? [],
    directory.approverPool(request.employeeId),
  );
  return route.flatMap((stored, index) => {
    const fresh = staffed[index];
    if (index < done.length || !fresh) return [];
    const from = withoutEarlierApprovers(stored, approvedBy).approvers;
    return { position: index + 1, from, step: withoutEarlierApprovers(fresh, approvedBy) };
  });
}

function hasChanged({ from, step }: OpenStep): boolean {
  return from.length !== step.approvers.length || absentFrom(step.approvers, from).length > 0;
}

/** The request keeps its version and its wait: what people have open stays valid, and inboxes stay in order. */
function reassignmentOf(
  { request, nextTimelinePosition }: PendingRequest,
  changed: OpenStep[],
  at: Date,
): Reassignment {
  const { id: requestId, round } = request;
  const current = changed.find(({ position }) => position === request.currentStep);
  const [before, after] = [current?.from ?? [], current?.step.approvers ?? []];
  return {
    request,
    steps: changed.map(({ position, step }) => ({ requestId, round, position, ...storedStepOf(step) })),
    entries: changed.map(({ position, from, step }, index) => ({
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
    removedIds: absentFrom(after, before).map(({ id }) => id),
    addedIds: absentFrom(before, after).map(({ id }) => id),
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
  for (const pending of await selectPending(scope, {})) {
    const { type, serial } = pending.request;
    const open = openStepsOf(pending, directory);
    const changed = open.filter(hasChanged);
    if (changed.length > 0) reassignments.push(reassignmentOf(pending, changed, now));
    if (serial !== null && open.some(({ step }) => step.approvers.length === 0))
      withoutApprover.push(requestNumber(type, serial));
  }
  await saveReassignments(scope, reassignments, now);
  return { moved: reassignments.length, withoutApprover };
}
