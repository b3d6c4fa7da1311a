/** A browser's address bar holds the link for as long as sign-in is shown. */
import type * as native from './entry-link';

export const linkPrefixes: typeof native.linkPrefixes = () => [];
export const takeEntryLink: typeof native.takeEntryLink = () => window.location.href;
export const holdIncomingLinks: typeof native.holdIncomingLinks = () => () => undefined;
export const setEntryPath: typeof native.setEntryPath = (path) => window.history.replaceState(null, '', path);
