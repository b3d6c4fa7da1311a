import type { Standing } from '@expense-approval/core/contracts/requests';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import type { StandingRow } from '../../storage/requests/lists';
import type { Directory } from '../directory';

export function withCurrentNames(step: RouteStep, directory: Directory): RouteStep {
  return { ...step, approvers: step.approvers.map(({ id }) => ({ id, name: directory.employee(id).name })) };
}

/** Where a request stands, as both its list row and its detail say it. */
export function standingOf(row: StandingRow, directory: Directory): Standing {
  const { id, name, grade } = directory.employee(row.employeeId);
  const step = row.route?.steps[row.currentStep - 1];
  return {
    id: row.id,
    type: row.type,
    number: row.serial === null ? null : requestNumber(row.type, row.serial),
    status: row.status,
    version: row.version,
    currentStep: row.currentStep,
    employeeId: id,
    applicant: { id, name, grade, department: directory.departmentOf(id).name },
    currency: directory.organisation.baseCurrency,
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
    waitingOn:
      step && row.waitingSince
        ? { ...withCurrentNames(step, directory), since: row.waitingSince.toISOString() }
        : null,
    exportedAt: row.exportedAt?.toISOString() ?? null,
    dismissedAt: row.dismissedAt?.toISOString() ?? null,
  };
}
