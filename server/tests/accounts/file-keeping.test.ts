import { randomUUID } from 'node:crypto';
import fs, { readdir, statfs, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { runDueJobs } from '../../src/jobs/queue/run';
import { removeFile, unusedFiles } from '../../src/jobs/unused-files';
import { filesFolder } from '../../src/storage/files/file-store';
import { outcome } from '../requests/fixtures';
import { select } from '../support/store';
import { test as base } from './fixtures';

/** A real disk cannot be filled without privileges, so a call is made to answer as a full one does. */
function spyOnDisk(name: 'statfs' | 'writeFile') {
  const spy = vi.spyOn(fs, name);
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
  return spy;
}

const day = 24 * 60;

async function filesOnDisk({ backend }) {
  const entries = await readdir(filesFolder(backend.dataFolder), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

/** Lets days pass, runs the jobs, and signs the employee in again. */
const test = base.extend<{ after: (days: number) => Promise<any> }>({
  after: async ({ server, company, wait }, use) =>
    use(async (days) => {
      await wait(days * day);
      await runDueJobs(server.backend, { unusedFiles, removeFile });
      const { token, id } = await server.control.session(company.email('employee'));
      return Object.assign(await company.as('employee'), { token, id });
    }),
});

const statusOf = async (client, id) => (await client.call('GET', `/files/${id}`)).status;

describe('a file that no request names', () => {
  test('loses its record after 30 days, and its bytes a day later', async ({ server, employee, after }) => {
    const id = await employee.receipt();
    const stored = await filesOnDisk(server);
    expect(await statusOf(await after(29), id)).toBe(200);
    expect(await statusOf(await after(1.1), id)).toBe(404);
    expect(await filesOnDisk(server)).toBe(stored);
    await after(1.1);
    expect(await filesOnDisk(server)).toBe(stored - 1);
  });

  test('is named by a save that needs it, which works once it is sent again', async ({ employee, after }) => {
    const bytes = await employee.drawReceipt('taxi');
    const id = randomUUID();
    await employee.tryUpload(bytes, id);
    const fields = await employee.claimFields([{ receiptFileIds: [id] }]);
    await after(31);
    const { status, body } = await employee.call('PUT', `/claims/${randomUUID()}`, { ...fields, version: 0 });
    expect([status, body.errors]).toEqual([422, [{ path: 'lines.0.receiptFileIds', code: 'unknown' }]]);

    await employee.tryUpload(bytes, id);
    await employee.save('expense', fields);
    expect((await (await after(2)).get(`/files/${id}`)).equals(bytes)).toBe(true);
  });

  test('has 30 days from when it was last sent', async ({ employee, after }) => {
    const bytes = await employee.drawReceipt('taxi');
    const { id } = (await employee.tryUpload(bytes)).body;
    await (await after(29)).tryUpload(bytes, id);
    expect(await statusOf(await after(29), id)).toBe(200);
  });
});

test('a file stays while a draft names it, and for good once it was submitted', async ({
  employee,
  manager,
  after,
}) => {
  const ids = [await employee.receipt(), await employee.receipt(), await employee.receipt()];
  const claimWith = (id) => employee.claimFields([{ receiptFileIds: [id] }]);
  const draft = await employee.save('expense', await claimWith(ids[0]));
  const submitted = await employee.act(await employee.save('expense', await claimWith(ids[1])), 'submit');
  const returned = await manager.act(submitted, 'return', 'Wrong receipt');
  await employee.ok('PUT', `/claims/${returned.id}`, {
    ...(await claimWith(ids[2])),
    version: returned.version,
  });
  const statuses = () => Promise.all(ids.map((id) => statusOf(employee, id)));

  await after(400);
  expect(await statuses()).toEqual([200, 200, 200]);
  await employee.ok('DELETE', `/claims/${draft.id}`);
  await after(31);
  expect(await statuses()).toEqual([404, 200, 200]);
});

test('one person may upload 2 GB in 30 days, and repeat an upload beyond that', async ({
  server,
  employee,
  manager,
  after,
}) => {
  const bytes = await employee.drawReceipt('taxi');
  const { id } = (await employee.tryUpload(bytes)).body;
  await select(server.backend, `update files set size_bytes = ${2 * 1024 ** 3 - 1} where id = '${id}'`);
  const refused = await employee.tryUpload(bytes);
  expect(outcome(refused)).toBe('413 quotaExceeded');
  expect(refused.body.retryAfterSeconds / 60 / day).toBeCloseTo(30, 1);
  expect([await employee.tryUpload(bytes, id), await manager.tryUpload(bytes)].map(outcome)).toEqual([
    '200',
    '200',
  ]);
  await employee.save('expense', await employee.claimFields([{ receiptFileIds: [id] }]));
  expect(outcome(await (await after(30.1)).tryUpload(bytes))).toBe('200');
});

describe('a full disk', () => {
  test('refuses uploads and fails the health check, while reading goes on', async ({ employee }) => {
    const id = await employee.receipt();
    const space = await statfs('.');
    spyOnDisk('statfs').mockResolvedValue({ ...space, bavail: 10 });
    const answers = [
      await employee.tryUpload(await employee.drawReceipt('taxi')),
      await employee.call('GET', '/health'),
    ];
    expect(answers.map(outcome)).toEqual(['503 unavailable', '503 unavailable']);
    expect(await statusOf(employee, id)).toBe(200);
  });

  test('that an upload runs into leaves no part of the file', async ({ server, employee }) => {
    await employee.receipt();
    const stored = await filesOnDisk(server);
    spyOnDisk('writeFile').mockImplementationOnce(async (path) => {
      await writeFile(path, 'the first half');
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    expect(outcome(await employee.tryUpload(await employee.drawReceipt('taxi')))).toBe('503 unavailable');
    expect(await filesOnDisk(server)).toBe(stored);
  });
});
