import { subDays } from 'date-fns';
import { deleteSentNotificationsBefore } from '../../storage/notifications';
import { deleteExpiredSessions } from '../../storage/sessions';
import { deleteGuardsUntouchedSince } from '../../storage/sign-in-guards';
import type { Backend } from '../backend';

/** A guard's longest memory is the day over which it counts codes. */
const keptDays = { guards: 2, notifications: 30 };

/** Removes what no rule looks at any more. Unsent mail stays, however old. */
export function pruneAccounts(backend: Backend): Promise<void> {
  const now = backend.now();
  return backend.database.connect(async (connection) => {
    await deleteExpiredSessions(connection, now);
    await deleteGuardsUntouchedSince(connection, subDays(now, keptDays.guards));
    await deleteSentNotificationsBefore(connection, subDays(now, keptDays.notifications));
  });
}
