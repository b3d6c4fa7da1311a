import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { withBackend, createStore } from '../../../scripts/scratch-store';
import { turnsBetweenUpkeep } from '../../src/storage/engines/embedded';
import { openDatabase } from '../../src/storage/open';
import { FolderInUse } from '../../src/storage/store-error';
import { select } from '../support/store';

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', { timeout: 180_000 }, () => {
  let store;
  beforeAll(async () => {
    store = await createStore();
  });
  afterAll(() => store.remove());

  function holdInAnotherProcess() {
    const args = ['--import', 'tsx', 'server/tests/operations/hold-store.ts', store.dataFolder];
    const child = spawn(process.execPath, args, { detached: true, stdio: ['ignore', 'pipe', 'inherit'] });
    const kill = () => Promise.all([once(child, 'exit'), process.kill(-child.pid, 'SIGKILL')]);
    return { child, kill };
  }

  test('a first start killed halfway leaves a folder that opens', async () => {
    const holder = holdInAnotherProcess();
    const unfinished = () => fs.readdirSync(store.dataFolder).filter((name) => name.includes('unfinished'));
    await vi.waitUntil(() => unfinished().length > 0, 60_000).finally(holder.kill);
    expect(await withBackend(store, (backend) => select(backend, 'select id from employees'))).toEqual([]);
    expect(unfinished()).toEqual([]);
  });

  test('one process has the folder at a time, and kill -9 frees it and loses no commit', async () => {
    const holder = holdInAnotherProcess();
    await once(holder.child.stdout, 'data');
    await expect(openDatabase(store, console.error).finally(holder.kill)).rejects.toThrow(FolderInUse);
    expect(await withBackend(store, (backend) => select(backend, 'table kept'))).toEqual([
      { word: 'acknowledged' },
    ]);
  });

  test('each commit is synced to disk before it is acknowledged', () =>
    withBackend(store, async (backend) => {
      await select(backend, 'create table synced (n int)');
      const fsync = vi.spyOn(fs, 'fsyncSync');
      onTestFinished(() => fsync.mockRestore());
      for (const n of [1, 2, 3]) {
        await backend.database.transaction(async ({ orm }) => {
          await orm.execute(sql`insert into synced values (${n})`);
          fsync.mockClear();
        });
        expect(fsync).toHaveBeenCalled();
      }
    }));

  test('a busy table is vacuumed and the log is checkpointed', () =>
    withBackend(store, async (backend) => {
      const progress = `select vacuum_count::int as vacuums, (pg_control_checkpoint()).checkpoint_lsn as checkpoint
        from pg_stat_user_tables where relname = 'busy'`;
      await select(backend, 'create table busy as select 0 as n');
      const [before] = await select(backend, progress);
      for (let turn = 0; turn < turnsBetweenUpkeep + 100; turn++) {
        await select(backend, turn < 200 ? 'update busy set n = n + 1' : 'select 1');
      }
      const [after] = await select(backend, progress);
      expect(after.vacuums).toBeGreaterThan(before.vacuums);
      expect(after.checkpoint).not.toBe(before.checkpoint);
    }));

  test('using the database inside its own transaction throws and does not hang', () =>
    withBackend(store, async (backend) => {
      await expect(backend.database.transaction(() => select(backend, 'select 1'))).rejects.toThrow(
        'inside its own transaction',
      );
      expect(await select(backend, 'select 1 as n')).toEqual([{ n: 1 }]);
    }));
});
