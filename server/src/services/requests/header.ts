import type { RequestHeader } from '@expense-approval/core/contracts/requests';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { paymentStateOf } from '@expense-approval/core/rules/approval/payment';
import { trackedOrigins } from '../../storage/exports/batches';
import type { HeaderRow } from '../../storage/requests/lists';
import type { StoredStep } from '../../storage/requests/steps';
import type { Directory } from '../directory';
import { openStepOf } from './steps';

/** What a request's list row and its detail have in common. `step` is the one that it is at. */
export function headerOf(
  row: HeaderRow,
  step: StoredStep | null | undefined,
  directory: Directory,
): RequestHeader {
  const { id, name, grade } = directory.employee(row.employeeId);
  const { type, status, batch, voidedAt } = row;
  return {
    id: row.id,
    type,
    number: row.serial === null ? null : requestNumber(row.type, row.serial),
    status,
    version: row.version,
    currentStep: row.currentStep,
    employeeId: id,
    applicant: { id, name, grade, department: directory.departmentOf(id).name },
    currency: directory.organisation.baseCurrency,
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
    waitingOn:
      step && row.waitingSince
        ? { since: row.waitingSince.toISOString(), ...openStepOf(step, directory) }
        : null,
    exportedAt: batch && new Date(batch.madeAt).toISOString(),
    payment: paymentStateOf({
      type,
      status,
      voidedAt,
      batch: batch && { paidOn: batch.paidOn, isTracked: trackedOrigins.includes(batch.origin) },
    }),
    paidOn: batch?.paidOn ?? null,
    voidedAt: voidedAt?.toISOString() ?? null,
    dismissedAt: row.dismissedAt?.toISOString() ?? null,
    replacedById: row.replacedById,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
    question: row.question ?? undefined,
    approvedTotal: row.approvedTotal ?? undefined,
  };
}
