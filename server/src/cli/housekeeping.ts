import { pruneAccounts } from '../services/accounts/prune';
import type { Backend } from '../services/backend';
import { loggable } from '../services/faults';
import { pruneReplies } from '../services/requests/change';
import { foldInboxCounts } from '../services/requests/lists';

const everyMilliseconds = 60 * 60_000;

const chores = [pruneAccounts, pruneReplies, foldInboxCounts];

/** Does the chores now and every hour. Several processes may do so. Returns the function that stops it. */
export function startHousekeeping(backend: Backend): () => Promise<void> {
  const sweep = async (): Promise<void> => {
    for (const chore of chores) {
      await chore(backend).catch((error) =>
        backend.log.error({ causes: loggable(error) }, 'Housekeeping failed'),
      );
    }
  };
  let sweeping = sweep();
  const timer = setInterval(() => (sweeping = sweeping.then(sweep)), everyMilliseconds);
  return () => {
    clearInterval(timer);
    return sweeping;
  };
}
