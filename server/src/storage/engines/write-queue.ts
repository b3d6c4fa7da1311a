/**
 * Keeps the writes that wait for a lock, as for an import's, from filling the pool of ten. A write that meets one
 * gives its connection back and waits in memory, where one at a time tries again. Reads and other writes go on.
 */
import pLimit from 'p-limit';
import type { Database, TransactionOptions, Work } from '../database';
import { DatabaseBusy } from '../store-error';

const firstTry = { atOnce: 7, lockMilliseconds: 50, patienceMilliseconds: 10_000 };
const laterTries = { atOnce: 1, lockMilliseconds: 500, patienceMilliseconds: 120_000 };

function isLockTimeout(error: unknown): boolean {
  // Drizzle wraps the driver's errors, but it does not send a transaction's opening.
  return (((error as Error).cause ?? error) as { code?: string }).code === '55P03';
}

export function queueWrites(database: Database): Database {
  const first = { ...firstTry, queue: pLimit(firstTry.atOnce) };
  const later = { ...laterTries, queue: pLimit(laterTries.atOnce) };

  async function write<Result>(work: Work<Result>, options: TransactionOptions): Promise<Result> {
    const startedAt = performance.now();
    for (let stage = first; ; stage = later) {
      const { queue, lockMilliseconds, patienceMilliseconds } = stage;
      try {
        return await queue(() => {
          if (performance.now() - startedAt > patienceMilliseconds) throw new DatabaseBusy();
          return database.transaction(work, { ...options, lockMilliseconds });
        });
      } catch (error) {
        if (!isLockTimeout(error)) throw error;
      }
    }
  }

  return {
    ...database,
    transaction: (work, options) =>
      options?.retry ? write(work, options) : database.transaction(work, options),
  };
}
