import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import {
  digitalInvoice,
  digitalInvoiceXml,
  hotelFolio,
  tillSlip,
} from '../../src/receipts/specimens/specimens';
import { writeBatchFile } from '../../src/services/exports/batch-file';
import { makeBatch } from '../../src/services/exports/batches';
import { saveReading } from '../../src/services/files/readings';
import { recordsOf } from '../exports/fixtures';
import { idsOf, outcome, test } from '../requests/fixtures';
import { atOnce } from '../support/at-once';
import { Company } from '../support/company';
import { select } from '../support/store';
import { dinner, ofdOf, screenshotOf, textPdfOf } from './fixtures';

const pdf = await digitalInvoice(dinner);
const xml = digitalInvoiceXml(dinner);
const ofd = await ofdOf(dinner);
const invoiceOf = (total: number, last = total) =>
  digitalInvoiceXml({ ...dinner, total, number: `263320000000${String(last).padStart(8, '0')}` });

let days = 0;

/** Saves a claim whose lines are each an amount and its files, given as bytes or as ids. */
async function draftOf(who, ...lines: [number, ...(Buffer | string)[]][]) {
  const upload = async (file) => (Buffer.isBuffer(file) ? (await who.tryUpload(file)).body.id : file);
  const given = lines.map(async ([amount, ...files]) => ({
    amount,
    // A day of its own, so that no line is a duplicateLine.
    date: new Date(Date.UTC(2026, 0, ++days)).toISOString().slice(0, 10),
    category: 'entertainment',
    overReason: 'With customers',
    receiptFileIds: await Promise.all(files.map(upload)),
  }));
  return who.save('expense', await who.claimFields(await Promise.all(given)));
}

const claimOf: typeof draftOf = async (who, ...lines) => who.act(await draftOf(who, ...lines), 'submit');
const noticesOf = async (reader, claim) => (await reader.reload(claim)).notices;
const kindsOf = async (reader, claim) => (await noticesOf(reader, claim)).map(({ kind }) => kind);
const flagsOf = async (approver) =>
  (await approver.get('/approvals')).items.map(({ receiptNotices }) => receiptNotices);
const sameInvoiceAs = (first, second) => ({
  kind: 'duplicateInvoice',
  lines: [second.lines[0].id],
  number: first.number,
  approversOnly: true,
});

async function ownerOf({ backend }, { id }) {
  const [owner] = await select(backend, `select org_id as "orgId" from employees where id = '${id}'`);
  return owner;
}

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

describe('duplicateInvoice', () => {
  test('is on an invoice that was the second in a colleague’s merged PDF', async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const page = (number) => `发票号码：${number}\n开票日期：2026年03月09日\n价税合计（小写）¥980.00`;
    const first = await claimOf(newcomer, [
      1960,
      await textPdfOf(page('26332000000099999999'), page(dinner.number)),
    ]);
    const second = await claimOf(employee, [980, xml]);
    for (const { id } of [newcomer, employee]) await company.control.readReceiptsOf(id);
    expect([await noticesOf(manager, first), await noticesOf(manager, second)]).toEqual([
      [],
      [sameInvoiceAs(first, second)],
    ]);
  });

  test("is on a colleague's screenshot of a claimed PDF", async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, pdf]);
    const second = await claimOf(employee, [980, await screenshotOf(pdf)]);
    await company.control.readReceipts();
    expect([await noticesOf(manager, first), await noticesOf(manager, second)]).toEqual([
      [],
      [sameInvoiceAs(first, second)],
    ]);
  });

  test("never tells an applicant of a colleague's claim", async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, xml]);
    const unread = await draftOf(employee, [980, ofd]);
    await company.control.readReceipts();
    const draft = await employee.reload(unread);
    const second = await employee.act(draft, 'submit');

    expect(await noticesOf(manager, second)).toEqual([sameInvoiceAs(first, second)]);
    expect(await noticesOf(manager, first)).toEqual([]);
    expect(await flagsOf(manager)).toEqual([undefined, ['duplicateInvoice']]);

    const refusal = await employee.tryTo(second, 'approve');
    expect(outcome(refusal)).toBe('403 notYourStep');
    const seen = [draft, second, refusal.body, await employee.reload(second)];
    await manager.act(second, 'return', 'Check it');
    for (const path of [`/claims/${second.id}`, '/claims', '/approvals', '/spending', '/notifications'])
      seen.push(await employee.get(path));
    seen.push(await employee.get(`/files/${second.files[0].id}/reading`), await company.mailTo('employee'));
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`duplicate|${first.number}|${first.id}`));
  });

  test('is not on two fares of 20.00 on one day with different numbers', async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const fare = (number) =>
      tillSlip({ seller: '城市出租车', item: '车费', date: dinner.date, total: 20, number });
    await claimOf(newcomer, [20, await fare('70412233')]);
    const other = await claimOf(employee, [20, await fare('70412987')]);
    const same = await claimOf(employee, [20, await fare('70412233')]);
    await company.control.readReceipts();
    expect(await kindsOf(manager, other)).toEqual([]);
    expect(await kindsOf(manager, same)).toContain('duplicateInvoice');
  });

  test('tells an applicant of their own other claim, before the submit too', async ({
    company,
    employee,
  }) => {
    const first = await claimOf(employee, [980, xml]);
    const draft = await draftOf(employee, [5, invoiceOf(5)], [980, ofd]);
    await company.control.readReceipts();
    const notices = [{ kind: 'duplicateInvoice', lines: [draft.lines[1].id], number: first.number }];
    expect(await noticesOf(employee, draft)).toEqual(notices);
    expect((await employee.act(draft, 'submit')).notices).toEqual(notices);
  });

  test.for(['first', 'second'])(
    'comes after the submit, when the file of the %s claim is read last',
    async (last, { company, employee, newcomer, manager }) => {
      const read = async (who, bytes) => {
        const { id } = (await who.tryUpload(bytes)).body;
        await company.control.readReceipts();
        return id;
      };
      const files = last === 'first' ? [xml, await read(employee, ofd)] : [await read(newcomer, xml), ofd];
      const first = await claimOf(newcomer, [980, files[0]]);
      const second = await claimOf(employee, [980, files[1]]);
      expect(await flagsOf(manager)).toEqual([undefined, undefined]);

      await company.control.readReceipts();
      expect(await manager.reload(second)).toMatchObject({
        version: second.version,
        notices: [sameInvoiceAs(first, second)],
      });
      expect(await flagsOf(manager)).toEqual([undefined, ['duplicateInvoice']]);
    },
  );

  test('needs a comment with each approval', async ({ company, employee, newcomer, manager, finance }) => {
    const first = await claimOf(newcomer, [980, xml]);
    let claim = await claimOf(employee, [980, ofd]);
    await company.control.readReceipts();
    for (const approver of [manager, finance]) {
      expect(outcome(await approver.tryTo(claim, 'approve', ' '))).toBe('422 commentRequired');
      claim = await approver.act(claim, 'approve', 'They split the bill');
    }
    expect([claim.status, (await company.approveFully(first)).status]).toEqual(['approved', 'approved']);
  });

  test('lasts while the other claim counts, and passes to one that is submitted again', async ({
    server,
    company,
    employee,
    newcomer,
    manager,
  }) => {
    await claimOf(await (await Company.create(server.url, server.control)).as('employee'), [980, pdf]);
    const first = await claimOf(newcomer, [980, xml]);
    const second = await claimOf(employee, [980, ofd]);
    await company.control.readReceipts();
    const returned = await manager.act(first, 'return', 'Whose is it?');
    expect(await flagsOf(manager)).toEqual([undefined]);

    await newcomer.act(returned, 'submit');
    expect(await noticesOf(manager, first)).toEqual([sameInvoiceAs(second, first)]);
    expect(await noticesOf(manager, second)).toEqual([]);
    await employee.act(second, 'withdraw');
    expect(await noticesOf(manager, first)).toEqual([]);
  });

  test('is on the first claim too when the second went into a batch unnoticed', async ({
    server,
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, xml]);
    const second = await company.approveFully(await claimOf(employee, [980, ofd]));
    await makeBatch(server.backend, await ownerOf(server, employee), { origin: 'app' });
    await company.control.readReceipts();
    expect(await noticesOf(manager, first)).toEqual([sameInvoiceAs(second, first)]);
  });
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
  server,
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

  const owner = await ownerOf(server, employee);
  const { batch } = await makeBatch(server.backend, owner, { origin: 'app' });
  const file = async () => {
    const output = new PassThrough();
    const writing = writeBatchFile(server.backend, owner, { batch: batch.number, format: 'csv' }, output);
    return (await Promise.all([text(output), writing.then(() => output.end())]))[0];
  };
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
}) => {
  const draft = await draftOf(employee, [980, xml]);
  await company.control.readReceipts();
  const [{ reading }] = (await employee.reload(draft)).files;
  const claim = await company.approveFully(await claimOf(employee, [980, ofd]));
  const owner = await ownerOf(server, employee);
  await saveReading(
    server.backend,
    { ...owner, id: claim.files[0].id, pages: 1 },
    { ...reading, seller: 'A\0B\ud800' },
  );
  expect((await makeBatch(server.backend, owner, { origin: 'app' })).batch.count).toBe(1);
  expect((await employee.reload(claim)).files[0].reading.seller).toBe('AB');
});

describe.runIf(process.env.TEST_DATABASE_URL)('at the same instant', () => {
  const submitting = (who, draft) => () => who.act(draft, 'submit');

  test.for([1, 11])(
    'one of two colleagues who submit an invoice is second, with %i files',
    async (count, { server, company, employee, newcomer, manager }) => {
      const more = Array.from({ length: count - 1 }, (_, index): [number, Buffer] => [
        1,
        invoiceOf(1, index),
      ]);
      const drafts = [await draftOf(newcomer, [980, xml]), await draftOf(employee, [980, ofd], ...more)];
      await company.control.readReceipts();
      await atOnce(server, submitting(newcomer, drafts[0]), submitting(employee, drafts[1]));
      expect((await flagsOf(manager)).filter(Boolean)).toEqual([['duplicateInvoice']]);
    },
  );

  test('one of two colleagues who submit an unread file is second', async ({
    server,
    employee,
    newcomer,
    manager,
  }) => {
    const drafts = [await draftOf(newcomer, [980, xml]), await draftOf(employee, [980, xml])];
    await atOnce(server, submitting(newcomer, drafts[0]), submitting(employee, drafts[1]));
    expect((await flagsOf(manager)).filter(Boolean)).toEqual([['duplicateReceipt']]);
  });

  test('a reading that ends during a submit is not missed', async ({
    server,
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, xml]);
    await company.control.readReceipts();
    const draft = await draftOf(employee, [980, ofd]);
    const [second] = await atOnce(server, submitting(employee, draft), company.control.readReceipts);
    expect(await noticesOf(manager, second)).toEqual([sameInvoiceAs(first, second)]);
  });
});
