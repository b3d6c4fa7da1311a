/** Between core's steps, which name people, and stored ones, which hold their ids. */
import type { RouteStep } from '@expense-approval/core/contracts/route';
import type { StoredStep } from '../../storage/requests/steps';
import type { Directory } from '../directory';

export function routeStepOf({ role, approverIds, standIn }: StoredStep, directory: Directory): RouteStep {
  return { role, approvers: approverIds.map((id) => ({ id, name: directory.employee(id).name })), standIn };
}

export function storedStepOf({ role, approvers, standIn }: RouteStep): StoredStep {
  return { role, approverIds: approvers.map(({ id }) => id), standIn };
}
