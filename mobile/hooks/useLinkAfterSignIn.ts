import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { routeOf } from '@/services/links';

/** What precedes the app's own path: the web app's base, Expo Go's, or the app's scheme. */
const linkPrefix = /^(https?:\/\/[^/]+(\/app\b)?|exps?:\/\/[^/]+(\/--)?|[\w-]+:)\/*/;
const landingPaths = /^(sign-in\b|\?|#|$)/;

/** A link that the gate turned away, as from a mail, is followed once its reader has signed in. */
export function useLinkAfterSignIn(signedIn: boolean): void {
  const url = useLinkingURL();
  const latest = useRef<string | null>(null);
  const waiting = useRef<string | null>(null);

  useEffect(() => {
    if (url !== latest.current && !signedIn) waiting.current = url?.replace(linkPrefix, '') ?? null;
    latest.current = url;
    if (!signedIn || waiting.current === null) return;
    const path = waiting.current;
    // The signed-in routes exist only from the render after this one.
    const timer = setTimeout(() => {
      waiting.current = null;
      if (!landingPaths.test(path)) router.push(routeOf(`/${path}`));
    });
    return () => clearTimeout(timer);
  }, [url, signedIn]);
}
