import { describe, expect } from 'vitest';
import { digitalInvoice, hotelFolio } from '../../src/receipts/specimens/specimens';
import { saveReading } from '../../src/services/files/readings';
import { recordsOf } from '../exports/fixtures';
import { idsOf, test } from '../requests/fixtures';
import { select } from '../support/store';
import { claimOf, draftOf, flagsOf, invoiceOf, kindsOf, noticesOf, ofd, pdf, xml } from './claim-fixtures';
import { dinner, screenshotOf } from './fixtures';

test('a hotel’s bill and its tax invoice cover the stay once', async ({ company, employee, manager }) => {
  const stay = {
    seller: 'Lakeside Hotel',
    item: 'Room charge',
    date: '2026-03-09',
    total: 900,
    number: 'F-20931',
  };
  const invoice = {
    ...dinner,
    seller: '杭州湖畔酒店管理有限公司',
    item: '*住宿服务*住宿费',
    date: '2026-03-12',
    total: 900,
  };
  const claim = await claimOf(
    employee,
    [900, await hotelFolio(stay, 2, 'CNY')],
    [900, await digitalInvoice(invoice, 2)],
  );
  await company.control.readReceiptsOf(employee.id);
  expect(await noticesOf(manager, claim)).toMatchObject([
    { kind: 'amountOverReceipt', value: 1800, limit: 900 },
  ]);
});

describe('within a claim', () => {
  test('a line of 195 is over an invoice of 95, and 95 and 80 are not', async ({
    company,
    employee,
    manager,
  }) => {
    const claim = await claimOf(
      employee,
      [195, invoiceOf(95, 1)],
      [95, invoiceOf(95, 2)],
      [80, invoiceOf(95, 3)],
    );
    expect(claim).toMatchObject({ notices: [], files: Array(3).fill({ reading: { state: 'pending' } }) });
    await company.control.readReceipts();
    for (const reader of [employee, manager]) {
      expect(await reader.reload(claim)).toMatchObject({
        notices: [
          { kind: 'amountOverReceipt', lines: [claim.lines[0].id], value: 195, limit: 95, currency: 'CNY' },
        ],
        files: Array(3).fill({ reading: { state: 'done', total: 95, seller: dinner.seller } }),
      });
    }
    expect(await flagsOf(manager)).toEqual([['amountOverReceipt']]);
    expect((await company.approveFully(claim)).status).toBe('approved');
  });

  test('a PDF on one line and its screenshot on another are one receipt', async ({
    company,
    employee,
    manager,
  }) => {
    const claim = await claimOf(employee, [980, pdf], [980, await screenshotOf(pdf)]);
    await company.control.readReceipts();
    expect(await noticesOf(manager, claim)).toEqual([
      { kind: 'amountOverReceipt', lines: idsOf(claim.lines), value: 1960, limit: 980, currency: 'CNY' },
    ]);
  });

  test('an invoice of 1,080 may be split into 1,000 and 80, once it is read', async ({
    company,
    employee,
    manager,
  }) => {
    const { id } = (await employee.tryUpload(invoiceOf(1080))).body;
    const claim = await claimOf(employee, [1000, id], [80, id]);
    expect(await noticesOf(manager, claim)).toEqual([
      { kind: 'duplicateReceipt', lines: idsOf(claim.lines) },
    ]);
    await company.control.readReceipts();
    expect([await noticesOf(manager, claim), await flagsOf(manager)]).toEqual([[], [undefined]]);
  });

  test('a file that is uploaded twice and cannot be read stays a duplicateReceipt', async ({
    company,
    employee,
    manager,
  }) => {
    const claim = await claimOf(
      employee,
      [10, await employee.receipt('Taxi')],
      [20, await employee.receipt('Taxi')],
    );
    await company.control.readReceipts();
    expect(await manager.reload(claim)).toMatchObject({
      notices: [{ kind: 'duplicateReceipt', lines: idsOf(claim.lines) }],
      files: Array(2).fill({ reading: { state: 'unreadable' } }),
    });
  });
});

test('a notice keeps when it first applied', async ({ server, company, employee }) => {
  const draft = await draftOf(employee, [195, invoiceOf(95)]);
  await company.control.readReceipts();
  const later = await draftOf(employee, [20, invoiceOf(10)]);
  const both = [...draft.lines, ...later.lines].map((line) => ({ ...line, overStandard: undefined }));
  const claim = await company.approveFully(await employee.submit('expense', { title: 'Both', lines: both }));
  await company.control.setClock('2027-04-20T04:00:00Z');
  await company.control.readReceipts();
  expect(
    await select(
      server.backend,
      `select (since at time zone 'UTC')::date::text as day from receipt_notices
       where request_id = '${claim.id}' order by subject`,
    ),
  ).toEqual([{ day: '2027-04-15' }, { day: '2027-04-20' }]);
});

test('the export has each invoice and its tax once, and no later reading changes a batch', async ({
  company,
  employee,
  newcomer,
  manager,
  finance,
}) => {
  const first = await claimOf(newcomer, [980, pdf]);
  const hotel = invoiceOf(1080);
  let claim = await claimOf(
    employee,
    [1000, hotel],
    [80, hotel],
    [990, ofd, xml],
    [15, invoiceOf(5), invoiceOf(10)],
  );
  await company.control.readReceipts();
  for (const approver of [manager, finance]) claim = await approver.act(claim, 'approve', 'Checked');
  const unread = await company.approveFully(await claimOf(employee, [70, invoiceOf(7)]));

  const { number } = await finance.ok('POST', '/batches');
  const file = async () => String(await finance.get(`/batches/${number}/file?format=csv`));
  const before = await file();
  const records = recordsOf(before);
  expect(Object.keys(records[0]).slice(-7).join()).toBe(
    'approvedOn,claimedBaseAmount,reductionReason,invoiceNumbers,sellers,taxAmount,notices',
  );
  const { seller } = dinner;
  expect(records.map((record) => Object.values(record).slice(-6))).toEqual([
    ['1000.00', '', '26332000000000001080', seller, '56.60', ''],
    ['80.00', '', '26332000000000001080', seller, '4.53', ''],
    [
      '990.00',
      '',
      dinner.number,
      seller,
      '55.47',
      `amountOverReceipt 990.00 against 980.00; duplicateInvoice ${first.number}`,
    ],
    ['15.00', '', '26332000000000000005; 26332000000000000010', seller, '0.85', ''],
    ['70.00', '', '', '', '', ''],
  ]);

  await company.control.readReceipts();
  await manager.act(first, 'reject', 'Paid to a colleague');
  expect(await kindsOf(finance, unread)).toEqual(['amountOverReceipt']);
  expect(await file()).toBe(before);
});

test("a seller's name with a NUL or half a character stops no batch", async ({
  server,
  company,
  employee,
  finance,
}) => {
  const draft = await draftOf(employee, [980, xml]);
  await company.control.readReceipts();
  const [{ reading }] = (await employee.reload(draft)).files;
  const claim = await company.approveFully(await claimOf(employee, [980, ofd]));
  const { orgId } = (await employee.get('/me')).employee;
  await saveReading(
    server.backend,
    { orgId, id: claim.files[0].id, pages: 1 },
    { ...reading, seller: 'A\0B\ud800' },
  );
  expect((await finance.ok('POST', '/batches')).count).toBe(1);
  expect((await employee.reload(claim)).files[0].reading.seller).toBe('AB');
});
