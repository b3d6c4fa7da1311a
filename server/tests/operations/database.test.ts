import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { withBackend, createStore } from '../../../scripts/scratch-store';
import { openDatabase } from '../../src/storage/open';
import { select } from '../support/store';

const clusterUrl = process.env.TEST_DATABASE_URL;
let store;
beforeAll(async () => {
  store = await createStore(clusterUrl);
});
afterAll(() => store.remove());

test('a store that does not exist is refused unless it is to be created', async () => {
  await expect(openDatabase(store, console.error, { create: false })).rejects.toThrow('no store');
});

test.runIf(clusterUrl)('processes that start together migrate once', async () => {
  const levels = () =>
    withBackend(store, (backend) => select(backend, 'select min(version) from migrations'));
  expect(await Promise.all([levels(), levels(), levels()])).toEqual(Array(3).fill([{ min: 1 }]));
});

test('every table that refers to requests has an index for it, so deleting a draft reads none of them whole', () =>
  withBackend(store, async (backend) => {
    const referrers = await select(
      backend,
      `select conrelid::regclass::text as name,
        exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null) as indexed
      from pg_constraint where confrelid = 'requests'::regclass order by name`,
    );
    expect(referrers).toEqual(['actions', 'assignments', 'rounds'].map((name) => ({ name, indexed: true })));
  }));

test('statements sent together run in order', () =>
  withBackend(store, async ({ database }) => {
    const commands = [
      'create table ordered (n int)',
      'insert into ordered values (1)',
      'update ordered set n = n * 5',
      'table ordered',
    ];
    const results = await database.transaction(({ orm }) =>
      Promise.all(commands.map((command) => orm.execute(sql.raw(command)))),
    );
    expect(results[3].rows).toEqual([{ n: 5 }]);
  }));

test('a transaction that swallowed a failed statement does not pass for committed', () =>
  withBackend(store, async ({ database }) => {
    const swallowing = database.transaction(({ orm }) =>
      orm.execute(sql`select 1 / 0`).catch(() => undefined),
    );
    await expect(swallowing).rejects.toThrow('rolled back');
  }));

test.each([
  ['in the database', sql`insert into half_done values (1 / 0)`],
  ['before it is sent', sql`insert into half_done values (${{ n: 1n }})`],
])('a second write that fails %s undoes the first, whatever is awaited between them', (_, failing) =>
  withBackend(store, async (backend) => {
    await select(backend, 'create table if not exists half_done (n int)');
    const doomed = backend.database.transaction(async ({ orm }) => {
      await orm.execute(sql`insert into half_done values (1)`);
      await setTimeout(20);
      await orm.execute(failing);
    });
    await expect(doomed).rejects.toThrow('Failed query');
    expect(await select(backend, 'table half_done')).toEqual([]);
  }),
);

test.runIf(clusterUrl)('a connection lost while lent out fails its own work and no other', () =>
  withBackend(store, async (backend) => {
    const doomed = backend.database.transaction(async ({ orm }) => {
      const { rows } = await orm.execute(sql`select pg_backend_pid() as pid`);
      await select(backend, `select pg_terminate_backend(${rows[0].pid}, 10000)`);
    });
    await expect(doomed).rejects.toThrow();
    for (const n of [1, 2, 3]) expect(await select(backend, `select ${n} as n`)).toEqual([{ n }]);
  }),
);

test('a store newer than the program is refused', async () => {
  await withBackend(store, (backend) =>
    select(backend, 'insert into migrations select max(version) + 1 from migrations'),
  );
  await expect(openDatabase(store, console.error)).rejects.toThrow('newer release');
});
