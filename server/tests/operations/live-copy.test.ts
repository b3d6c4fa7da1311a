import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { copyForBackup } from '../../src/storage/backup/live-copy';
import { createMigratedStore } from '../support/migrated-store';
import { select } from '../support/store';

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a copy made during writes, failed statements and checkpoints is the database at one moment',
  { timeout: 180_000 },
  async () => {
    const source = await createMigratedStore();
    onTestFinished(source.remove);
    let copy;
    let commits = 0;
    let slots;
    await withBackend(source, async (backend) => {
      await select(backend, 'create table counter as select 0 as n');
      await select(backend, 'create table entries (n int primary key, filler text)');
      async function write() {
        await backend.database.transaction(async ({ orm }) => {
          await orm.execute(sql`update counter set n = n + 1`);
          await orm.execute(sql`insert into entries select n, repeat(n::text, 1000) from counter`);
        });
        // Each new segment of the log lets the checkpoint discard the one before.
        if (++commits % 100 === 1) await select(backend, 'select pg_switch_wal()');
        if (commits % 10 === 1) await select(backend, 'checkpoint');
        if (commits % 10 === 2) await expect(select(backend, 'select 1 / 0')).rejects.toThrow();
      }
      await write();
      let copying = true;
      const copied = copyForBackup(backend, new AbortController().signal).finally(() => (copying = false));
      while (copying) await write();
      copy = { dataFolder: await copied };
      slots = await select(backend, 'table pg_replication_slots');
    });

    const [found] = await withBackend(copy, (backend) =>
      select(backend, 'select (table counter) as n, count(*)::int as count, max(n) from entries'),
    );
    expect(found).toEqual({ n: found.n, count: found.n, max: found.n });
    expect(found.n).toBeGreaterThan(100);
    expect(slots).toEqual([]);
  },
);

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a copy cut short by a crash does not keep the log for ever',
  async () => {
    const store = await createMigratedStore();
    onTestFinished(store.remove);
    await withBackend(store, (backend) =>
      select(backend, `select pg_create_physical_replication_slot('copy_1', true)`),
    );
    expect(await withBackend(store, (backend) => select(backend, 'table pg_replication_slots'))).toEqual([]);
  },
  180_000,
);
