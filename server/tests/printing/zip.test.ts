import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { expect, onTestFinished, vi } from 'vitest';
import { digitalInvoiceXml } from '../../src/receipts/specimens/specimens';
import { zipStream } from '../../src/services/printing/zip-stream';
import { readWorkbook } from '../../src/spreadsheets/read/workbook';
import { storedFilePath } from '../../src/storage/files/file-store';
import { approvedClaim } from '../finance/fixtures';
import { dinner, ofdOf } from '../receipts/fixtures';
import { outcome, test } from '../requests/fixtures';
import { Company } from '../support/company';
import { select } from '../support/store';
import { unzip } from '../support/unzip';
import { missingFrom, pagesOf, upload } from './fixtures';

// Whichever test is first starts the printer and the viewer, which are compiled from source.
vi.setConfig({ testTimeout: 180_000 });

const zipPath = '/batches/1/file?format=zip';

test('a batch’s zip has its workbook, each claim’s PDF and the receipts as they were sent, under names of ours', async ({
  server,
  company,
  employee,
  manager,
  finance,
}) => {
  const originals = [await ofdOf(dinner), digitalInvoiceXml({ ...dinner, number: '26332000000087654321' })];
  const receiptFileIds = [await upload(employee, originals[0]), await upload(employee, originals[1])];
  const title = '=cmd|../../报销/\\"';
  const { number: first } = await approvedClaim(company, employee, [{ amount: 5, receiptFileIds }], {
    title,
  });
  const { number: second } = await approvedClaim(company, employee, [{ amount: 6 }]);
  await finance.ok('POST', '/batches', {});
  await approvedClaim(company, employee, [{ amount: 7 }]);

  const { body, headers } = await finance.call('GET', `${zipPath}&language=zh`);
  const files = await unzip(body);
  expect(headers.get('content-disposition')).toBe('attachment; filename="batch-1.zip"');
  expect(Object.keys(files)).toEqual([
    'batch-1.xlsx',
    `${first}/${first}.pdf`,
    `${first}/${first}-receipt-1.ofd`,
    `${first}/${first}-receipt-2.xml`,
    `${second}/${second}.pdf`,
    `${second}/${second}-receipt-1.jpeg`,
  ]);
  const [workbook, pdf, ...receipts] = Object.values(files);
  expect(await readWorkbook(workbook)).toEqual(await readWorkbook(await finance.get('/batches/1/file')));
  expect(missingFrom(await pagesOf(pdf), [first, title, '票据 2'])).toEqual([]);
  expect(receipts.slice(0, 2)).toEqual(originals);

  const other = await Company.create(server.url, server.control, { withPasswords: false });
  for (const outsider of [employee, manager, await other.as('finance')])
    expect(outcome(await outsider.call('GET', zipPath))).toBe('404 notFound');
});

test('no file of a batch tells finance of a colleague’s claim on their own', async ({
  company,
  employee,
  finance,
  finance2,
}) => {
  const withSameReceipt = async (who) => [{ receiptFileIds: [await who.receipt('the same')] }];
  const colleagues = await employee.submitClaim(await withSameReceipt(employee));
  await approvedClaim(company, finance2, await withSameReceipt(finance2));
  await finance.ok('POST', '/batches', {});

  async function namesIt(reader) {
    const [workbook, pdf] = Object.values(await unzip(await reader.get(zipPath)));
    const contents = [
      String(await reader.get('/batches/1/file?format=csv')),
      await readWorkbook(await reader.get('/batches/1/file')),
      await readWorkbook(workbook),
      await pagesOf(pdf),
    ];
    return contents.map((content) => JSON.stringify(content).includes(colleagues.number));
  }
  expect(await namesIt(finance)).toEqual([true, true, true, true]);
  expect(await namesIt(finance2)).toEqual([false, false, false, false]);
});

test('a download that is cancelled prints no more, and asking for its headers prints nothing', async ({
  server,
  company,
  employee,
  finance,
}) => {
  for (const amount of [5, 6]) await approvedClaim(company, employee, [{ amount }]);
  await finance.ok('POST', '/batches', {});
  const { printer } = server.backend;
  const { run } = printer;
  const tasks: string[] = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  // The first receipt's page waits until the server has seen the client go.
  printer.run = (async (name, order) => {
    tasks.push(name);
    if (name === 'addReceiptPage') await held;
    return run(name, order);
  }) as typeof run;
  onTestFinished(() => void (printer.run = run));

  expect((await finance.call('HEAD', zipPath)).status).toBe(200);
  const cancel = new AbortController();

  const closed = once(server.http, 'request').then(([, response]) => once(response, 'close'));
  await fetch(server.url + zipPath, {
    headers: { authorization: `Bearer ${finance.token}` },
    signal: cancel.signal,
  });
  await vi.waitUntil(() => tasks.includes('addReceiptPage'), 120_000);
  cancel.abort();
  await closed;
  await finance.get('/me');
  release();

  await vi.waitUntil(() => tasks.includes('dropDocument'), 120_000);
  await finance.get('/me');
  expect(tasks).toEqual(['startDocument', 'addReceiptPage', 'dropDocument']);
});

test('a receipt that is missing from the disk breaks the download and is logged, so no archive is silently short', async ({
  server,
  company,
  employee,
  finance,
}) => {
  const { files } = await approvedClaim(company, employee);
  await finance.ok('POST', '/batches', {});
  const [{ storage_id }] = await select(
    server.backend,
    `select storage_id from files where id = '${files[0].id}'`,
  );
  await rm(storedFilePath(server.backend.dataFolder, storage_id));
  const logged = vi.spyOn(server.backend.log, 'error').mockImplementation(() => undefined);
  onTestFinished(() => logged.mockRestore());

  await expect(finance.get(zipPath)).rejects.toThrow();
  expect(logged.mock.calls).toMatchObject([[{ causes: [{ code: 'ENOENT' }] }, 'A download failed']]);
});

test('a zip is written no faster than it is read', async () => {
  let opened = 0;
  async function* entries() {
    while (opened < 100)
      yield { path: String(++opened), content: Readable.from(Array(10).fill(Buffer.alloc(100_000))) };
  }
  let read = 0;
  let furthestAhead = 0;
  for await (const chunk of zipStream(entries(), new Date())) {
    read += chunk.length;
    furthestAhead = Math.max(furthestAhead, opened - read / 1_000_000);
    await new Promise(setImmediate);
  }
  expect(opened).toBe(100);
  expect(furthestAhead).toBeLessThan(3);
});
