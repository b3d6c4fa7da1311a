/** Where the app opens once someone is signed in. A link that comes before that waits here. */
import { addEventListener, createURL, getLinkingURL } from 'expo-linking';
import { serverAddress } from './server-address';

let waiting: string | undefined;

/** What precedes a screen's path: the app's scheme, or the web app's address, as in mail. */
export function linkPrefixes(): string[] {
  return [createURL('/'), `${serverAddress()}/app/`];
}

export function takeEntryLink(): string | null {
  const link = waiting ?? getLinkingURL();
  waiting = undefined;
  return link;
}

/** Answers the function that stops it. */
export function holdIncomingLinks(onHeld: () => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    waiting = url;
    onHeld();
  });
  return () => subscription.remove();
}

export function setEntryPath(path: string): void {
  waiting = createURL(path);
}
