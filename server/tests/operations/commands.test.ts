import { existsSync } from 'node:fs';
import { readFile, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { withBackend, createStore } from '../../../scripts/scratch-store';
import { readSettings } from '../../src/cli/settings';
import { readArchive } from '../../src/services/backup/archive';
import { openBackup, restoreBackup } from '../../src/services/backup/restore';
import { readStoredFile } from '../../src/storage/files/file-store';
import { readMigrations } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { createEmptyStore, createMigratedStore } from '../support/migrated-store';
import { addSampleCompany, select } from '../support/store';
import { run, signInToDemo, startServer } from './program';

const clusterUrl = process.env.TEST_DATABASE_URL;
const slow = { timeout: 240_000 };

async function newStore(create = createEmptyStore) {
  const store = await create(clusterUrl);
  onTestFinished(store.remove);
  return store;
}

/** Read without the backup's own code, so that a fault there cannot hide itself. It leaves out what a restore changes. */
function everythingIn(store) {
  return withBackend(store, async (backend) => {
    await select(backend, "set timezone = 'UTC'");
    const contents = {};
    for (const { tablename } of await select(
      backend,
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'restores'",
    )) {
      contents[tablename] = (await select(backend, `select t::text as line from ${tablename} t`))
        .map(({ line }) => line)
        .sort();
    }
    const ids = await select(backend, 'select storage_id from files order by id');
    const bytes = await Promise.all(
      ids.map(async ({ storage_id }) =>
        (await readStoredFile(store.dataFolder, storage_id)).toString('base64'),
      ),
    );
    const sequences = await select(
      backend,
      "select sequencename, last_value from pg_sequences where sequencename <> 'request_serials' order by 1",
    );
    const definitions = await select(
      backend,
      `select indexdef from pg_indexes where schemaname = 'public' union all
       select conname || pg_get_constraintdef(oid) from pg_constraint
       where connamespace = 'public'::regnamespace and contype in ('p', 'u', 'f') order by 1`,
    );
    return { contents, bytes, sequences, definitions };
  });
}

describe('an embedded demo', slow, () => {
  let scratch, source, demo, file;
  beforeAll(async () => {
    scratch = await createStore();
    // Longer than a socket's path may be.
    source = { dataFolder: join(scratch.dataFolder, 'long'.repeat(30)) };
    file = join(scratch.dataFolder, 'backup.tar.gz');
    demo = await startServer(source, ['demo']);
  }, slow.timeout);
  afterAll(async () => {
    await demo.stop();
    await scratch.remove();
  });

  test('has every type of request in every status, and inboxes to work through', async () => {
    const employee = await signInToDemo(demo.url, 'employee');
    for (const path of ['/trips', '/claims', '/leave-requests']) {
      const statuses = (await employee.get(path)).items.map(({ status }) => status);
      expect(new Set(statuses)).toEqual(
        new Set(['draft', 'pending', 'returned', 'approved', 'rejected', 'withdrawn']),
      );
    }
    for (const who of ['manager', 'finance']) {
      const { items } = await (await signInToDemo(demo.url, who)).get('/approvals');
      expect(new Set(items.map(({ overStandard }) => overStandard))).toEqual(new Set([true, false]));
    }
    expect(existsSync(join(source.dataFolder, 'outbox'))).toBe(false);
  });

  test('has a manager who is away, and whose cover has their requests', async () => {
    const { items } = await (await signInToDemo(demo.url, 'head')).get('/approvals');
    expect(items.map(({ waitingOn }) => waitingOn.approvers.at(-1).coverFor?.name)).toContain(
      'Fang Zheng 方正',
    );
  });

  test('has receipts that are read, with a duplicate invoice and a line over its receipt', async () => {
    const manager = await signInToDemo(demo.url, 'manager');
    const { items } = await manager.get('/approvals?type=expense');
    expect(items.flatMap(({ receiptNotices = [] }) => receiptNotices).sort()).toEqual([
      'amountOverReceipt',
      'duplicateInvoice',
    ]);
    const files = (await Promise.all(items.map((item) => manager.reload(item)))).flatMap(
      (claim) => claim.files,
    );
    expect(new Set(files.map(({ reading }) => reading.state))).toEqual(new Set(['done']));
    expect(await readdir(/^Receipts to try.* in (.+)$/m.exec(demo.output())[1])).toContain('hotel.pdf');
  });

  test('refuses a second server on its folder', async () => {
    expect(await run(source, 'serve', '--port', '0')).toEqual({
      code: 1,
      output: expect.stringContaining('already running'),
    });
  });

  test('is backed up while serving, and restores with every record and file', async () => {
    expect(await run(source, 'backup', file)).toMatchObject({ code: 0 });
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    expect((await stat(join(source.dataFolder, 'control'))).mode & 0o777).toBe(0o700);
    expect(await readdir(join(source.dataFolder, 'backing-up/copies'))).toEqual([]);
    expect(await demo.stop()).toMatchObject({ code: 0 });

    const target = await newStore(createStore);
    const damaged = `${file}.damaged`;
    await writeFile(damaged, (await readFile(file)).subarray(0, -4));
    expect(await run(target, 'restore', damaged)).toEqual({
      code: 1,
      output: expect.stringContaining('damaged'),
    });
    expect(existsSync(join(target.dataFolder, 'files'))).toBe(false);

    expect(await run(target, 'restore', file)).toMatchObject({ code: 0 });
    const original = await everythingIn(source);
    expect(original.bytes.length).toBeGreaterThan(10);
    expect(await everythingIn(target)).toEqual(original);
    expect(await run(target, 'restore', file)).toEqual({
      code: 1,
      output: expect.stringContaining('not empty'),
    });
  });

  test('is never served as a real company', async () => {
    await demo.stop();
    expect(await run(source, 'serve', '--port', '0')).toEqual({
      code: 1,
      output: expect.stringContaining('demo company'),
    });
  });
});

describe('the committed backups', slow, async () => {
  const folder = join(import.meta.dirname, 'fixtures');
  const files = (await readdir(folder)).map((name) => join(folder, name));

  test.each(files)('%s restores, is migrated on, and can be worked in', async (file) => {
    const store = await newStore();
    const database = await openEngine(store, console.error);
    const later = [...readMigrations(), ['alter table requests add column later text']];
    await restoreBackup({ ...store, database }, await openBackup(readArchive(file), later)).finally(
      database.close,
    );
    await expect(withBackend(store, async () => undefined)).rejects.toThrow('newer release');

    const current = await newStore();
    expect(await run(current, 'restore', file)).toMatchObject({ code: 0 });
    const demo = await startServer(current, ['demo']);
    try {
      const manager = await signInToDemo(demo.url, 'manager');
      const claim = await manager.reload((await manager.get('/approvals?type=expense')).items[0]);
      expect(await manager.get(`/files/${claim.files[0].id}`)).toHaveLength(claim.files[0].sizeBytes);
      expect(await manager.act(claim, 'approve')).toMatchObject({ currentStep: 2 });
      const { items } = await manager.get('/approvals');
      expect((await manager.get('/me')).badges.approvals).toBe(items.length);
    } finally {
      await demo.stop();
    }
  });

  test('one from a newer release is refused', async () => {
    await expect(openBackup(readArchive(files[0]), readMigrations().slice(0, 1))).rejects.toThrow(
      'newer release',
    );
  });
});

test('a backup of a mistyped store creates neither a store nor a file', slow, async () => {
  const store = await newStore(createStore);
  const mistyped = { ...store, dataFolder: join(store.dataFolder, 'mistyped') };
  const { code, output } = await run(mistyped, 'backup', join(store.dataFolder, 'backup.tar.gz'));
  expect([code, output]).toEqual([1, expect.stringMatching(/^[^\n]*no store[^\n]*\n$/)]);
  expect(await readdir(store.dataFolder)).toEqual([]);
});

test('the demo refuses a store with real data', slow, async () => {
  const store = await newStore(createMigratedStore);
  await withBackend(store, addSampleCompany);
  expect(await run(store, 'demo', '--port', '0')).toEqual({
    code: 1,
    output: expect.stringContaining('real data'),
  });
});

test.runIf(clusterUrl)('workers share one port and all stop at a signal', slow, async () => {
  const server = await startServer(await newStore(), ['serve', '--workers', '2']);
  const health = await fetch(`${server.url}/health`).finally(server.stop);
  const { code, output } = await server.stop();
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([health.status, code]).toEqual([200, 0]);
  expect(lines.filter(({ msg }) => msg === 'Stopping')).toHaveLength(3);
});

test('a bad setting is named, and its value is not repeated', () => {
  expect(() => readSettings({ data: 'data' }, { SMTP_URL: 'me:secret@mail' })).toThrow(
    /^SMTP_URL must(?!.*secret)/,
  );
});
