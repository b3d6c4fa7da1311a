import { unique } from '@expense-approval/core/collections';
import { requestTypes } from '@expense-approval/core/contracts/vocabulary';
import type { DirectoryRows, EmployeeRow } from '../../../storage/directory';
import type { Plan } from './plan';
import type { Remarks } from '../report';

const labels = (employees: readonly EmployeeRow[]): string[] =>
  employees.map(({ code, name }) => `${code} ${name}`);

/** Gaps that stop nothing. Only the files concerned raise them, so that an indicator feed stays quiet. */
export function warnOfGaps({ people, policy }: Plan, stored: DirectoryRows, remarks: Remarks): void {
  const active = people.everyone.filter((employee) => employee.active);
  const hasPeople = people.employees.length > 0;

  if (hasPeople || policy.standards.length > 0) {
    const covered = new Set([...stored.standards, ...policy.standards].map(({ grade }) => grade));
    const grades = unique(active.map(({ grade }) => grade)).filter((grade) => !covered.has(grade));
    remarks.warnOf('Grades with no spending standard', grades.sort());
  }
  if (hasPeople || policy.chainSteps.length > 0) {
    const covered = new Set([...stored.chainSteps, ...policy.chainSteps].map((step) => step.requestType));
    remarks.warnOf(
      'Request types with no approval chain',
      requestTypes.filter((type) => !covered.has(type)),
    );
  }
  if (!hasPeople) return;

  const listed = new Set(people.employees.map(({ record }) => record.id));
  const activeIds = new Set(active.map(({ id }) => id));
  const leaverIds = new Set(stored.employees.filter((employee) => !employee.active).map(({ id }) => id));
  remarks.warnOf('Leavers whose accounts open again', labels(active.filter(({ id }) => leaverIds.has(id))));
  remarks.warnOf('Employees with no manager', labels(active.filter(({ managerId }) => !managerId)));
  remarks.warnOf(
    'Employees whose manager is not active',
    labels(active.filter(({ managerId }) => managerId && !activeIds.has(managerId))),
  );
  remarks.warnOf(
    'Active employees who are not in the file, and stay active',
    labels(active.filter(({ id }) => !listed.has(id))),
  );
}
