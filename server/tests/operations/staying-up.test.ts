/** What only a PostgreSQL server can meet. */
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { type Socket, connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createLog } from '../../src/cli/log';
import { withBackend } from '../../src/cli/serving/server';
import { filesFolder } from '../../src/storage/files/file-store';
import { lockOrganisation } from '../../src/storage/locks';
import { openDatabase } from '../../src/storage/open';
import { openForServer } from '../../src/storage/open-for-server';
import { secondServer, tally, test, times } from '../accounts/fixtures';
import { outcome } from '../requests/fixtures';
import { select } from '../support/store';

const clusterUrl = process.env.TEST_DATABASE_URL;

async function storeOf({ backend }) {
  const [{ name }] = await select(backend, 'select current_database() as name');
  const databaseUrl = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { dataFolder: backend.dataFolder, databaseUrl };
}

async function serverOn(server, store) {
  const database = await openForServer(store, () => undefined);
  onTestFinished(database.close);
  return secondServer(server, { database });
}

/** Passes connections on to the database. Those that are open when it freezes go silent for good. */
async function freezableRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    relay.close();
  });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((relay.address() as any).port));
  return { databaseUrl: url.href, freeze: () => sockets.forEach((socket) => socket.unpipe().pause()) };
}

describe.runIf(clusterUrl)('on PostgreSQL', () => {
  test('writes that wait for an import hold up no read or sign-in, and are then made once', async ({
    server,
    employee,
    manager,
    signIn,
  }) => {
    const store = await storeOf(server);
    const { as, nobody } = await serverOn(server, store);
    const { orgId } = (await employee.get('/me')).employee;
    const command = await openDatabase(store, console.error);
    onTestFinished(command.close);

    const { saves } = await command.transaction(async ({ orm }) => {
      await lockOrganisation({ orm, orgId });
      const saved = vi.fn();
      const saves = times(40, () => as(employee).save('trip', {}).then(saved));
      const waiting = `select from pg_locks where not granted and locktype = 'advisory'`;
      await vi.waitUntil(async () => (await select(server.backend, waiting)).length > 0, 20_000);
      const others = await times(20, (n) => as(manager).call('GET', n % 2 ? '/health' : '/approvals'));
      expect(tally(others.map(outcome))).toEqual({ 200: 20 });
      expect(outcome(await signIn.on(nobody).login('employee'))).toBe('200');
      expect(saved).not.toHaveBeenCalled();
      return { saves };
    });
    await saves;
    expect(
      await select(server.backend, `select from requests where employee_id = '${employee.id}'`),
    ).toHaveLength(40);
  });

  test('a database that falls silent is a 503, and the server goes on with new connections', async ({
    server,
    employee,
  }) => {
    const store = await storeOf(server);
    const relay = await freezableRelay(store.databaseUrl);
    const { as } = await serverOn(server, { ...store, databaseUrl: relay.databaseUrl });
    await as(employee).get('/me');
    relay.freeze();
    expect(outcome(await as(employee).call('GET', '/me'))).toBe('503 unavailable');
    expect(outcome(await as(employee).call('GET', '/me'))).toBe('200');
  });

  test('a server’s statements have a time limit, and a command’s have none', async ({ server }) => {
    const store = await storeOf(server);
    const limits = [];
    for (const open of [openForServer, openDatabase]) {
      const database = await open(store, console.error);
      const { rows } = await database.connect(({ orm }) => orm.execute(sql`show statement_timeout`));
      limits.push(rows[0].statement_timeout);
      await database.close();
    }
    expect(limits).toEqual(['15s', '0']);
  });

  describe('a server', () => {
    const log = createLog('error', process.stderr);
    const serving = (store, meanwhile = async () => {}) =>
      withBackend({ ...store, logLevel: 'error' }, log, meanwhile);

    async function otherFolder() {
      const parent = await mkdtemp(join(tmpdir(), 'expense-approval-other-'));
      onTestFinished(() => rm(parent, { recursive: true }));
      return join(parent, 'data');
    }

    test('starts beside another on the same folder, but not on a copy of it', async ({
      server,
      employee,
    }) => {
      await employee.receipt();
      const store = await storeOf(server);
      const copy = { ...store, dataFolder: await otherFolder() };
      await cp(store.dataFolder, copy.dataFolder, { recursive: true });
      await serving(store, async () => {
        await serving(store);
        await expect(serving(copy)).rejects.toThrow('A server with another data folder');
      });
      await serving(copy);
    });

    test('starts on a folder that was moved', async ({ server, employee }) => {
      await employee.receipt();
      const store = await storeOf(server);
      await serving(store);
      const moved = { ...store, dataFolder: await otherFolder() };
      await rename(store.dataFolder, moved.dataFolder);
      await serving(moved).finally(() => rename(moved.dataFolder, store.dataFolder));
    });

    test('refuses a folder without the receipts, until told that they are lost', async ({
      server,
      employee,
    }) => {
      await employee.receipt();
      const mistyped = { ...(await storeOf(server)), dataFolder: await otherFolder() };
      await expect(serving(mistyped)).rejects.toThrow('The database has receipts');
      await mkdir(filesFolder(mistyped.dataFolder));
      await serving(mistyped);
    });
  });
});
