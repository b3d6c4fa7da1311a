import { sql } from 'drizzle-orm';
import { vi } from 'vitest';

/**
 * Leaves nothing to luck: holds back every write to requests until all the calls, started in this order, are
 * waiting. Without the product's locks each would by then have read a world without the others.
 */
export async function atOnce({ backend: { database } }, ...calls: (() => Promise<any>)[]) {
  const answers = [];
  await database.transaction(async ({ orm }) => {
    await orm.execute(sql`lock table requests in exclusive mode`);
    for (const call of calls) {
      answers.push(call());
      await vi.waitUntil(
        async () => {
          const waiting = await orm.execute(sql`select from pg_locks
            where not granted and database = (select oid from pg_database where datname = current_database())`);
          return waiting.rowCount >= answers.length;
        },
        { timeout: 30_000, interval: 10 },
      );
    }
  });
  return Promise.all(answers);
}
