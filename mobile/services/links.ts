import { requestPaths, type RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Href } from 'expo-router';

type RequestRef = { type: RequestType; id: string };

/**
 * The router's name for one of the app's paths. It takes the start of `/approvals` for the web app's base,
 * `/app`, and cuts it off, unless the route's groups come first.
 */
export function routeOf(path: string): string {
  return path.replace(/^\/approvals(\/(?=\w))?/, (start, deeper) =>
    deeper ? `/(signed-in)${start}` : `/(signed-in)/(tabs)${start}`,
  );
}

/** The same in the API and among the app's routes, as is `requestPath`. */
export function listPath(type: RequestType): string {
  return `/${requestPaths[type]}`;
}

export function requestPath({ type, id }: RequestRef): string {
  return `${listPath(type)}/${encodeURIComponent(id)}`;
}

export function formLink(
  type: RequestType,
  params: { id?: string; tripId?: string; copyOf?: string } = {},
): Href {
  return { pathname: `${listPath(type)}/form`, params };
}

export const inboxLink = routeOf('/approvals');

/** With `only`, the requests that follow it are of that type alone. */
export function reviewLink(request: RequestRef, only?: RequestType | null): string {
  return routeOf(`/approvals${requestPath(request)}${only ? `?only=${only}` : ''}`);
}
