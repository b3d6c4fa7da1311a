/** The web app is served by its API, so there is nothing to choose or remember. */
import type * as native from './server-address';

export const serverAddressIsEditable: typeof native.serverAddressIsEditable = false;
export const serverAddress: typeof native.serverAddress = () => window.location.origin;
export const serverNeedsHttps: typeof native.serverNeedsHttps = () => false;
export const restoreServerAddress: typeof native.restoreServerAddress = () => Promise.resolve();
export const saveServerAddress: typeof native.saveServerAddress = () => Promise.resolve();
