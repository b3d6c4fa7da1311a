import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { deleteDeviceTokensBefore } from '../../storage/accounts/device-tokens';
import { deleteSentNotificationsBefore } from '../../storage/notifications';
import { deleteExpiredSessions } from '../../storage/accounts/sessions';
import { deleteGuardsUntouchedSince } from '../../storage/accounts/sign-in-guards';
import type { Backend } from '../backend';
import { sessionSeconds } from './sessions';

/** A guard's longest memory is the day over which it counts codes. */
const keptDays = { guards: 2, notifications: 30 };

/** Removes what no rule looks at any more. A notification stays while its mail is queued. */
export function pruneAccounts(backend: Backend): Promise<void> {
  const now = backend.now();
  return backend.database.connect(async (connection) => {
    await deleteExpiredSessions(connection, now);
    // The session that registered such a token has ended, and the app registers again at the next sign-in.
    await deleteDeviceTokensBefore(connection, subSeconds(now, sessionSeconds));
    await deleteGuardsUntouchedSince(connection, subDays(now, keptDays.guards));
    await deleteSentNotificationsBefore(connection, subDays(now, keptDays.notifications));
  });
}
