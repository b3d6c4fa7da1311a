import type { Person } from '@expense-approval/core/contracts/primitives';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { type Route, staffSteps, withoutEarlierApprovers } from '@expense-approval/core/rules/route';
import type { Scope } from '../../storage/database';
import { type PendingRow, selectPending } from '../../storage/requests/assignments';
import { type Move, saveMoves } from '../../storage/requests/moves';
import type { Directory } from '../directory';

interface Replacement {
  position: number;
  from: Person[];
  step: RouteStep;
}

function absentFrom(others: readonly Person[], people: readonly Person[]): Person[] {
  return people.filter((person) => !others.some(({ id }) => id === person.id));
}

/** The open steps whose people today are not the stored ones. */
function replacementsFor(request: PendingRow, route: Route, directory: Directory): Replacement[] {
  const done = route.steps.slice(0, request.currentStep - 1);
  const openRoles = route.steps.slice(done.length).map(({ role }) => role);
  const staffed = staffSteps(done, openRoles, route.chainRoles, directory.approverPool(request.employeeId));
  return route.steps.flatMap((stored, index) => {
    const fresh = staffed[index];
    if (index < done.length || !fresh) return [];
    const from = withoutEarlierApprovers(stored, request.approvedBy).approvers;
    const step = withoutEarlierApprovers(fresh, request.approvedBy);
    const same = from.length === step.approvers.length && absentFrom(step.approvers, from).length === 0;
    return same ? [] : { position: index + 1, from, step };
  });
}

function moveOf(request: PendingRow, route: Route, replacements: Replacement[], at: Date): Move {
  const current = replacements.find(({ position }) => position === request.currentStep);
  const holders = current?.step.approvers ?? [];
  const leaving = absentFrom(holders, current?.from ?? []);
  const arriving = absentFrom(current?.from ?? [], holders);
  const changedHands = current !== undefined && arriving.length === holders.length;
  return {
    request: {
      ...request,
      route,
      version: request.version + replacements.length,
      waitingSince: changedHands ? at : request.waitingSince,
    },
    actions: replacements.map(({ position, from, step }, index) => ({
      version: request.version + index + 1,
      step: position,
      role: step.role,
      detail: { from, to: step.approvers },
    })),
    leaving: leaving.map(({ id }) => id),
    arriving: arriving.map(({ id }) => id),
  };
}

/** Moves open steps to the right people after a change of people. The caller holds the organisation's lock. */
export async function reassignOpenSteps(
  scope: Scope,
  directory: Directory,
  now: Date,
): Promise<{ moved: number; withoutApprover: string[] }> {
  const moves: Move[] = [];
  const withoutApprover: string[] = [];
  for (const request of await selectPending(scope, {})) {
    const { route, type, serial } = request;
    if (!route || serial === null) continue;
    const replacements = replacementsFor(request, route, directory);
    const steps = route.steps.map(
      (stored, index) => replacements.find(({ position }) => position === index + 1)?.step ?? stored,
    );
    if (replacements.length > 0) moves.push(moveOf(request, { ...route, steps }, replacements, now));
    if (steps.some(({ approvers }) => approvers.length === 0))
      withoutApprover.push(requestNumber(type, serial));
  }
  await saveMoves(scope, moves, now);
  return { moved: moves.length, withoutApprover };
}
