import { requestPaths, type RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/kit/Icon';
import { routeOf } from '@/services/links';
import { requestPath } from '@/services/request-cache';

export const typeIcons: Record<RequestType, IconName> = {
  trip: 'airplane',
  expense: 'receipt-text-outline',
  leave: 'beach',
};

export function listLink(type: RequestType): Href {
  return `/${requestPaths[type]}`;
}

export function formLink(
  type: RequestType,
  params: { id?: string; tripId?: string; copyOf?: string } = {},
): Href {
  return { pathname: `/${requestPaths[type]}/form`, params };
}

export const inboxLink: Href = routeOf('/approvals');

/** With `only`, the requests that follow it are of that type alone. */
export function reviewLink(request: { type: RequestType; id: string }, only?: RequestType | null): Href {
  return routeOf(`/approvals${requestPath(request)}${only ? `?only=${only}` : ''}`);
}
