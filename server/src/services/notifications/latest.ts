import type { Notification } from '@expense-approval/core/contracts/account';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { selectLatestNotifications } from '../../storage/notifications';
import { type Actor, type Backend, reading } from '../backend';

export async function latestNotifications(backend: Backend, actor: Actor): Promise<Notification[]> {
  const rows = await reading(backend, actor, (scope) =>
    selectLatestNotifications(scope, { employeeId: actor.id }),
  );
  return rows.map(({ serial, at, ...row }) => ({
    ...row,
    number: requestNumber(row.type, serial),
    at: at.toISOString(),
  }));
}
