/** Between core's steps, which name people, and stored ones, which hold their ids. */
import type { Person } from '@expense-approval/core/contracts/primitives';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import { coversOf } from '@expense-approval/core/rules/approval/cover';
import type { RouteProgress } from '@expense-approval/core/rules/approval/route';
import type { RequestRow } from '../../storage/requests/records';
import type { StoredStep } from '../../storage/requests/steps';
import type { Directory } from '../directory';

export function routeStepOf({ role, approverIds, standIn }: StoredStep, directory: Directory): RouteStep {
  return { role, approvers: approverIds.map((id) => directory.person(id)), standIn };
}

/** The step that a request is at, with its covers among the approvers. */
export function openStepOf(step: StoredStep, directory: Directory): RouteStep {
  const shown = routeStepOf(step, directory);
  for (const { id, forId } of step.covers ?? [])
    shown.approvers.push({ ...directory.person(id), coverFor: directory.person(forId) });
  return shown;
}

export function storedStepOf({ role, approvers, standIn }: RouteStep): StoredStep {
  return { role, approverIds: approvers.map(({ id }) => id), standIn, covers: null };
}

export function progressOf(
  { type, chainRoles }: Pick<RequestRow, 'type' | 'chainRoles'>,
  steps: readonly StoredStep[],
  approvedByIds: readonly string[],
  directory: Directory,
): RouteProgress {
  return {
    type,
    chainRoles: chainRoles ?? [],
    steps: steps.map((step) => routeStepOf(step, directory)),
    approvedBy: approvedByIds.map((id): Person => directory.person(id)),
  };
}

/** The step that a request is at, as it is stored: with today's covers. */
export function coveredStepOf(
  step: RouteStep,
  progress: RouteProgress,
  applicantId: string,
  directory: Directory,
): StoredStep {
  const covers = coversOf(step, progress, directory.approverPool(applicantId), directory);
  return { ...storedStepOf(step), covers: covers.length > 0 ? covers : null };
}
