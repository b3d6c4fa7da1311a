import type { Me } from '@expense-approval/core/contracts/account';
import { callApi } from '../http';
import { logoutIsPending } from './pending-logouts.web';
import type * as native from './session-recovery';

/** Sign-in is not shown until the server has answered. */
const timeoutMs = 3_000;

/** Safari clears a site's storage after seven days without a visit, but leaves the session's cookie. */
export const recoverEmployee: typeof native.recoverEmployee = async () => {
  if (await logoutIsPending()) return null;
  const me = await callApi<Me>('GET', '/me', { timeoutMs }).catch(() => null);
  return me?.employee ?? null;
};
