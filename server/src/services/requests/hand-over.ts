import type { Person } from '@expense-approval/core/contracts/primitives';
import type { Scope } from '../../storage/database';
import { openAssignment } from '../../storage/requests/assignments';
import { insertNotification } from '../../storage/requests/history';
import type { RequestRow } from '../../storage/requests/records';

/** The writes that put a request in these people's inboxes and tell them so. */
export function handOver(
  scope: Scope,
  { id: requestId, type, round, employeeId }: Pick<RequestRow, 'id' | 'type' | 'round' | 'employeeId'>,
  approvers: readonly Person[],
  at: Date,
): Promise<unknown>[] {
  return approvers.flatMap(({ id }) => [
    openAssignment(scope, { requestId, approverId: id, type, openedAt: at }),
    insertNotification(scope, {
      employeeId: id,
      requestId,
      event: 'assigned',
      actorId: employeeId,
      round,
      comment: null,
      at,
    }),
  ]);
}
