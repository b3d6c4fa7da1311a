import { getPriority } from 'node:os';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startCluster } from '../../../scripts/postgres-cluster';
import { createStore, withBackend } from '../../../scripts/scratch-store';
import { processTree } from '../../../scripts/processes';
import { enrol } from '../faults/people';
import { Client } from '../support/client';
import { invoiceXml } from '../support/documents';
import { startServer } from './program';

const clusterUrl = process.env.TEST_DATABASE_URL;
const patience = { timeout: 120_000, interval: 100 };

async function serveSample(url: string) {
  const store = await createStore(url);
  onTestFinished(store.remove);
  const people = await withBackend(store, enrol);
  const server = await startServer(store, ['serve', '--workers', '2']);
  onTestFinished(async () => void (await server.stop()));
  const { token, id } = people.find(({ code }) => code === '0004');
  const logged = (message: string) =>
    server
      .output()
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line))
      .filter(({ msg }) => msg === message);
  return { server, logged, employee: new Client(server.url, token, id, undefined) };
}

describe.runIf(clusterUrl)('serving on PostgreSQL', { timeout: 240_000 }, () => {
  test('workers that die are replaced on the same port, and one of them reads all receipts', async () => {
    const { server, logged, employee } = await serveSample(clusterUrl);
    const trip = await employee.submitTrip();
    const [first, second] = logged('A worker is ready').map(({ worker }) => worker);
    for (const [index, worker] of [first, second].entries()) {
      process.kill(worker, 'SIGKILL');
      await vi.waitUntil(() => logged('A worker is ready').length === 3 + index, patience);
    }
    expect(logged('A worker ended').map(({ worker }) => worker)).toEqual([first, second]);
    expect(await employee.act(trip, 'withdraw')).toMatchObject({ status: 'withdrawn' });

    // At once, so that they take several connections and reach both workers.
    const files = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((number) => employee.tryUpload(Buffer.from(invoiceXml(`R-${number}`)))),
    );
    for (const { body } of files)
      await vi.waitUntil(
        async () => (await employee.get(`/files/${body.id}/reading`)).total === 95,
        patience,
      );
    if (process.platform === 'linux') {
      const workers = logged('A worker is ready').slice(2);
      const readers = (await processTree(server.processId)).filter(
        ({ id, parentId }) =>
          workers.some(({ worker }) => worker === parentId) && getPriority(id) !== getPriority(),
      );
      expect(readers.length).toBeLessThanOrEqual(1);
    }
    expect(await server.stop()).toMatchObject({ code: 0 });
  });

  test('goes on after the database crashes, with nothing lost and no worker ended', async () => {
    // A cluster of its own, since the other tests share theirs.
    const cluster = await startCluster();
    onTestFinished(cluster.stop);
    const { logged, employee } = await serveSample(cluster.url);
    const trip = await employee.submitTrip();

    let restarting = true;
    const restarted = cluster.restart().finally(() => (restarting = false));
    const statuses = new Set<number>();
    while (restarting) statuses.add((await employee.call('GET', `/trips/${trip.id}`)).status);
    await restarted;

    expect([...statuses].filter((status) => status !== 200)).toEqual([503]);
    expect(await employee.act(trip, 'withdraw')).toMatchObject({ status: 'withdrawn' });
    expect(logged('A worker ended')).toEqual([]);
  });
});
