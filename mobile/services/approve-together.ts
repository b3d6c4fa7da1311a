import type { AnyRequest, InboxItem } from '@expense-approval/core/contracts/requests';
import type { QueryClient } from '@tanstack/react-query';
import { ApiProblem, callApi } from './http';
import { requestPath } from './links';
import { keepSynced, requestKeys } from './request-cache';

const callsAtOnce = 3;

export interface Unapproved {
  item: InboxItem;
  error: unknown;
}

/**
 * Approves each request by a call of its own, on the version that the inbox showed, and answers those that were not.
 * Once the server is out of reach the rest are not tried, since each would wait for its own timeout.
 */
export async function approveTogether(
  client: QueryClient,
  items: readonly InboxItem[],
  onEach: () => void,
): Promise<Unapproved[]> {
  const waiting = [...items];
  const errors = new Map<InboxItem, unknown>();
  let outage: unknown;

  async function work(): Promise<void> {
    for (let item = waiting.shift(); item; item = waiting.shift()) {
      try {
        if (outage) throw outage;
        const body = { version: item.version, onlyIfClean: true };
        const approved = await callApi<AnyRequest>('POST', `${requestPath(item)}/approve`, { body });
        keepSynced(client, requestKeys.detail(item.id), approved);
      } catch (error) {
        if (!(error instanceof ApiProblem)) outage = error;
        errors.set(item, error);
        void client.invalidateQueries({ queryKey: requestKeys.detail(item.id) });
      }
      onEach();
    }
  }

  await Promise.all(Array.from({ length: callsAtOnce }, work));
  return items.filter((item) => errors.has(item)).map((item) => ({ item, error: errors.get(item) }));
}
