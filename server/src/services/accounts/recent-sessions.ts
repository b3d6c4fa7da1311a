/**
 * Spares the busiest calls a query. They start from what the session's last call found, and their first statement
 * tells whether it still holds. An import, which alone changes an employee, raises the organisation's revision.
 */
import { millisecondsInMinute } from 'date-fns/constants';
import { LruMap } from 'toad-cache';

interface RecentSession {
  id: string;
  orgId: string;
  revision: number;
  expiresAt: Date;
}

/** By the token's hash. */
export type RecentSessions = LruMap<RecentSession>;

export function recentSessions(): RecentSessions {
  return new LruMap(10_000, 5 * millisecondsInMinute);
}

/** Nothing has been done, so the call can start again with the session read afresh. */
export class OutdatedSession extends Error {}

/** Takes what `revisionIfSignedIn` answered, before anything else is done. Answers the revision. */
export function confirmActor(
  actor: { revision: number; unconfirmed?: string },
  revision: number | null,
): number {
  if (revision === null || (actor.unconfirmed && revision !== actor.revision)) throw new OutdatedSession();
  actor.unconfirmed = undefined;
  return revision;
}
