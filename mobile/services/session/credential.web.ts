/** A browser has no secure storage. Its session is an HttpOnly cookie, which only the server can set or end. */
import { cookieSessionHeader } from '@expense-approval/core/contracts/account';
import type * as native from './credential';

export const credentialHeaders: typeof native.credentialHeaders = () => ({
  [cookieSessionHeader.name]: cookieSessionHeader.value,
});

export const restoreCredential: typeof native.restoreCredential = () => Promise.resolve(true);
export const saveCredential: typeof native.saveCredential = () => Promise.resolve();
