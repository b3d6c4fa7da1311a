import { existsSync } from 'node:fs';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { commandsOn } from '../../src/control/commands';
import { makeBatch } from '../../src/services/exports/batches';
import { launchProgram, run } from '../operations/program';
import { recordsOf, test } from './fixtures';

const slow = { timeout: 180_000 };

test('a batch can be written again, and nothing new makes no batch', async ({ site, printed }) => {
  await site.claim();
  const first = await site.file('a.csv');
  expect(printed()).toContain('Batch 1: 1 claim, 1 line, CNY 60.00, in ');
  await site.export('b.csv');
  expect(await readdir(site.folder)).toEqual(['a.csv']);
  expect(printed()).toContain('no batch was made. The last is batch 1.');
  expect(await site.file('c.csv', { batch: '1' })).toEqual(first);
  await expect(site.export('d.csv', { batch: '2' })).rejects.toThrow('There is no batch 2');
  await site.claim();
  expect(recordsOf(await site.file('e.csv'))).toMatchObject([{ batch: '2' }]);
});

test('a file that exists or cannot be written uses up no batch', async ({ site }) => {
  await site.claim();
  await writeFile(site.path('a.csv'), 'earlier');
  await expect(site.export('a.csv')).rejects.toThrow('already exists');
  await expect(site.export('missing/a.csv')).rejects.toThrow('Cannot write');
  await expect(site.export('a.pdf')).rejects.toThrow('must end in');
  expect(await site.select(`select from batches where org_id = '${site.orgId}'`)).toEqual([]);
});

test('commands that run together write each claim once', slow, async ({ site }) => {
  const approved = [(await site.claim()).number, (await site.claim()).number];
  await Promise.all(['a', 'b', 'c', 'd'].map((name) => site.export(`${name}.csv`)));
  const [only, ...others] = await readdir(site.folder);
  expect(others).toEqual([]);
  expect(recordsOf(await readFile(site.path(only))).map(({ claimNumber }) => claimNumber)).toEqual(approved);
});

test('batches that are made together share no claim and no number', async ({ site }) => {
  const claims = [await site.claim(), await site.claim(), await site.claim([{ amount: 0.1 }])];
  const make = (claimIds?) => makeBatch(site.backend, site, { origin: 'app', claimIds });
  const { batch } = await make([claims[0].id]);
  const others = (await Promise.all([make(), make(), make(), make()])).flatMap((made) => made.batch ?? []);
  expect([batch, ...others]).toMatchObject([
    { number: 1, count: 1, total: 60 },
    { number: 2, count: 2, total: 60.1 },
  ]);
  // The app's batches are downloaded from the app.
  await site.export('a.csv');
  expect(await readdir(site.folder)).toEqual([]);
});

test('a batch that fails while it is made takes no claim', async ({ site }) => {
  await site.copyClaim(await site.claim(), 1200);
  await site.select(`alter table batches add constraint refuse check (org_id <> '${site.orgId}')`);
  await expect(site.export('a.csv')).rejects.toThrow(/The database refused|Failed query/);
  await site.select('alter table batches drop constraint refuse');
  expect(await site.exported()).toHaveLength(1201);
});

test('a batch that was made and never written is written first', async ({ site, printed }) => {
  const first = await site.claim();
  await commandsOn(site.backend).planExport({ org: site.org });
  const second = await site.claim();
  expect(recordsOf(await site.file('a.csv'))).toMatchObject([{ batch: '1', claimNumber: first.number }]);
  expect(printed()).toMatch(/batch 1, which an earlier run did not finish[^]*Run the export again/);
  expect(recordsOf(await site.file('b.csv'))).toMatchObject([{ batch: '2', claimNumber: second.number }]);
});

test.for([
  ['before', true],
  ['after', false],
])(
  'a run that stopped just %s renaming its file leaves one file of the batch',
  async ([, isStaged], { site, printed }) => {
    const { number } = await site.claim();
    const commands = commandsOn(site.backend);
    const stagedFile = site.path('a.csv.0123abcd.unfinished');
    await commands.planExport({ org: site.org });
    await commands.recordWrite({ org: site.org, batch: 1, stagedFile });
    await writeFile(isStaged ? stagedFile : site.path('a.csv'), number);

    await site.export('b.csv');
    await site.export('c.csv');
    const files = await readdir(site.folder);
    expect(files).toEqual([isStaged ? 'b.csv' : 'a.csv']);
    expect(await readFile(site.path(files[0]), 'utf8')).toContain(number);
    expect(printed().includes(`Batch 1 was written to ${site.path('a.csv')}`)).toBe(!isStaged);
  },
);

test.for(['SIGKILL', 'SIGINT'])(
  'an export of 5,000 claims that gets %s is written whole by the next',
  slow,
  async (signal, { site }) => {
    await site.copyClaim(await site.claim(), 4999);
    const args = ['export', 'claims', '--org', site.org, '--out', site.path('a.csv')];
    const { child, ended } = launchProgram(site.settings, args);
    child.stderr.on('data', (text) => text.includes('Writing batch') && child.kill(signal as NodeJS.Signals));
    expect(await ended).toMatchObject({ code: null });
    expect(existsSync(site.path('a.csv'))).toBe(false);

    const records = recordsOf(await site.file('a.csv'));
    expect([records.length, records[0].batch, records.at(-1).batch]).toEqual([5000, '1', '1']);
  },
);

test(
  'a batch whose reader went away is written again, and one that was read is not',
  slow,
  async ({ site }) => {
    await site.copyClaim(await site.claim(), 1999);
    const args = ['export', 'claims', '--org', site.org];
    const { child, ended } = launchProgram(site.settings, args);
    child.stdout.once('data', () => child.stdout.destroy());
    expect(await ended).toMatchObject({ code: 1, output: expect.stringContaining('Batch 1 is kept') });

    const { code, output } = await run(site.settings, ...args);
    expect([code, output.match(/,EX-\d+,/g).length]).toEqual([0, 2000]);
    expect((await run(site.settings, ...args)).output).toMatch(/^No approved claims are waiting/);
  },
);

test('--claims makes the batch of those alone, however their numbers are typed', async ({ site }) => {
  const [a, b, c, d] = [await site.claim(), await site.claim(), await site.claim(), await site.claim()];
  const claims = [`${c.number.toLowerCase()},`, `${a.number}，${d.number.slice(3)}`, a.number];
  expect(await site.exported({ claims })).toEqual([a.number, c.number, d.number]);
  expect(await site.exported()).toEqual([b.number]);
});

test('--claims makes no batch if one of them cannot be paid, and says which', async ({ site }) => {
  const batched = await site.claim();
  await site.exported();
  const [waiting, pending] = [await site.claim(), await site.claim([{}], {}, [])];
  const choose = (...others) => site.exported({ claims: [waiting.number, ...others] });
  await expect(choose('EX-1', 'TR-1001', '99999999999')).rejects.toThrow(
    'no claim EX-1, TR-1001, 99999999999',
  );
  await expect(choose(batched.number)).rejects.toThrow(`${batched.number} is already in batch 1`);
  await expect(choose(pending.number)).rejects.toThrow(`${pending.number} is not approved`);
  expect(await site.exported()).toEqual([waiting.number]);
});
