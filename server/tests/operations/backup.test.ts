import { readFile, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { backUp } from '../../src/cli/backup';
import { serverAt } from '../../src/control/client';
import { answerCommands } from '../../src/control/server';
import { readArchive } from '../../src/services/backup/archive';
import { loadBackup, openBackup } from '../../src/services/backup/restore';
import { writeBackup } from '../../src/services/backup/take';
import { writeWholeFile } from '../../src/cli/whole-file';
import { filesFolder } from '../../src/storage/files/file-store';
import { migrate, migrationLevel, readMigrations } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { createEmptyStore, createMigratedStore } from '../support/migrated-store';
import { select } from '../support/store';
import { launchProgram, run } from './program';
import { storeAtSchema } from './released-stores';

const clusterUrl = process.env.TEST_DATABASE_URL;

async function scratch(create = createEmptyStore) {
  const store = await create(clusterUrl);
  onTestFinished(store.remove);
  return { ...store, logLevel: 'error' };
}

async function withEngine(store, use) {
  const database = await openEngine(store, console.error);
  return use({ ...store, database, now: () => new Date() }).finally(database.close);
}

/** Each table's rows, whatever their order and pages. */
async function contentsOf(file: string) {
  const contents = [];
  for await (const { name, bytes } of readArchive(file)) {
    if (name.startsWith('records/'))
      contents.push(...`${bytes}`.split('\n').map((row) => name.split('/')[1] + row));
    else if (name.startsWith('files/')) contents.push(name + bytes.toString('base64'));
    else contents.push(`${bytes}`.replace(/"takenAt": ".*"/, ''));
  }
  return contents.sort();
}

describe('a backup', { timeout: 300_000 }, () => {
  test.each([2, 3])('of schema %i is taken at that schema, and leaves the store at it', async (level) => {
    const { store, fixture } = await storeAtSchema(level);
    const file = join(store.dataFolder, 'backup.tar.gz');
    await backUp(store, file);
    expect(await withEngine(store, ({ database }) => database.connect(migrationLevel))).toBe(level);
    expect(await contentsOf(file)).toEqual(await contentsOf(fixture));
  });

  test('that lacks files replaces neither a whole one nor one that lacks fewer', async () => {
    const { store } = await storeAtSchema(3);
    const file = join(store.dataFolder, 'backup.tar.gz');
    await backUp(store, file);
    const whole = await readFile(file);

    const files = filesFolder(store.dataFolder);
    const stored = (await readdir(files, { recursive: true })).filter((name) => name.length > 2);
    await rm(join(files, stored[0]));
    await expect(backUp(store, file)).rejects.toThrow(
      `lacks 1 of the store's files, such as ${stored[0].slice(3)}`,
    );
    await rm(files, { recursive: true });
    await expect(backUp(store, file)).rejects.toThrow('Check --data');

    expect((await readFile(file)).equals(whole)).toBe(true);
    expect((await readdir(store.dataFolder)).filter((name) => name.startsWith('backup')).sort()).toEqual(
      ['backup.tar.gz', 'backup.tar.gz.lacks-1-file', `backup.tar.gz.lacks-${stored.length}-files`].sort(),
    );
    const target = await scratch();
    expect(await run(target, 'restore', `${file}.lacks-1-file`)).toMatchObject({ code: 0 });
  });

  test('carries tables that it was never told of, with the rows that a migration put there', async () => {
    const migrations = [
      ...readMigrations(),
      [
        'create table later (id int generated always as identity primary key, word text, size int generated always as (length(word)) stored)',
        `insert into later (word) values ('seeded'), ('removed')`,
      ],
    ];
    const [source, target] = [await scratch(createMigratedStore), await scratch(createMigratedStore)];
    const file = join(source.dataFolder, 'backup.tar.gz');
    await withEngine(source, async (backend) => {
      await backend.database.transaction((connection) => migrate(connection, migrations));
      await select(backend, `update later set word = 'changed' where id = 2`);
      await writeWholeFile(file, (output) => writeBackup(backend, output));
    });
    const rows = await withEngine(target, async (backend) => {
      await loadBackup(backend, await openBackup(readArchive(file), migrations));
      await select(backend, `insert into later (word) values ('new')`);
      return select(backend, 'select * from later order by id');
    });
    expect(rows.map(Object.values)).toEqual([
      [1, 'seeded', 6],
      [2, 'changed', 7],
      [3, 'new', 3],
    ]);
  });
});

describe.skipIf(clusterUrl)('beside a running embedded server', { timeout: 300_000 }, () => {
  async function whileServed(use) {
    const store = await scratch(createMigratedStore);
    await withBackend(store, async (backend) => {
      const stop = await answerCommands({ ...backend, log: { ...console, info: () => undefined } });
      await use(store, backend).finally(stop);
    });
  }

  test('a backup that starts while the copy for an interrupted one is being made succeeds', () =>
    whileServed(async (store, backend) => {
      const file = join(store.dataFolder, 'backup.tar.gz');
      const copies = join(store.dataFolder, 'backing-up/copies');
      const { child, ended } = launchProgram(store, ['backup', file]);
      const copied = () => readdir(copies, { recursive: true }).catch(() => []);
      await vi.waitUntil(async () => (await copied()).length > 20, { timeout: 120_000, interval: 5 });
      child.kill('SIGKILL');
      expect(await ended).toMatchObject({ code: null });

      await backUp(store, file);
      expect(await contentsOf(file)).not.toEqual([]);
      expect(await copied()).toEqual([]);
      expect(await select(backend, 'table pg_replication_slots')).toEqual([]);
    }));

  test('a backup that the server reads itself is the same as one from a copy', () =>
    whileServed(async (store) => {
      const [fromCopy, fromServer] = ['a', 'b'].map((name) => join(store.dataFolder, name));
      await backUp(store, fromCopy);
      const report = await writeWholeFile(fromServer, serverAt(store.dataFolder).writeBackup);
      expect(report).toMatchObject({ files: 0, missingFiles: 0 });
      expect(await contentsOf(fromServer)).toEqual(await contentsOf(fromCopy));
    }));

  test('a command says so when the server is of another release', () =>
    whileServed(async (store) => {
      const folder = join(store.dataFolder, 'control');
      await rename(join(folder, (await readdir(folder))[0]), join(folder, 'socket'));
      await expect(backUp(store, join(store.dataFolder, 'a'))).rejects.toThrow('another release');
    }));
});
