import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import { invoiceAsPdf } from '../../src/receipts/formats/invoice-sheet';
import { withPdf } from '../../src/receipts/formats/pdf';
import { digitalInvoice, digitalInvoiceXml } from '../../src/receipts/specimens/specimens';
import { storedFilePath } from '../../src/storage/files/file-store';
import { reduce } from '../finance/fixtures';
import { dinner, ofdOf } from '../receipts/fixtures';
import { outcome, test } from '../requests/fixtures';
import { pathOf } from '../support/client';
import { blankPdf } from '../support/documents';
import { select } from '../support/store';
import { missingFrom, pagesOf, printed, squeezed, upload } from './fixtures';

// Whichever test is first starts the printer and the viewer, which are compiled from source.
vi.setConfig({ testTimeout: 180_000 });

test('a paid claim prints its lines, finding, reduction and whole timeline, in the reader’s language', async ({
  company,
  employee,
  manager,
  finance,
}) => {
  const trip = await company.approvedTrip('employee');
  const hotel = {
    category: 'hotel',
    nights: 2,
    amount: 1300,
    overReason: '展会期间房价上涨',
    description: '北京国贸酒店',
  };
  const taxi = {
    category: 'transport',
    amount: 10,
    currency: 'USD',
    fxRate: 7.1,
    description: 'Airport taxi',
  };
  const submitted = await employee.submitClaim([hotel, taxi], { title: '北京客户拜访', tripId: trip.id });
  await manager.ok('POST', `${pathOf(submitted)}/comments`, { text: 'Was nothing cheaper?' });
  const claim = await company.approveFully(await reduce(manager, submitted, 0, 1000));
  const batch = await finance.ok('POST', '/batches', {});
  await finance.ok('POST', `/batches/${batch.number}/paid`, { paidOn: '2027-04-15', reference: 'TX-7731' });

  const { body, headers } = await employee.call('GET', `${pathOf(claim)}/pdf`);
  expect([headers.get('content-type'), headers.get('content-disposition')]).toEqual([
    'application/pdf',
    `attachment; filename="${claim.number}.pdf"`,
  ]);
  const inBoth = [
    claim.number,
    trip.number,
    '北京客户拜访',
    '北京国贸酒店',
    '展会期间房价上涨',
    'Was nothing cheaper?',
    'TX-7731',
    'USD 10.00',
    'CNY 1,371.00',
    'CNY 1,071.00',
  ];
  // The test's clock starts at 04:00 UTC, and the company is in Shanghai.
  const english = [
    'Expense claim',
    'Approved · Reduced from CNY 1,371.00 · Paid',
    'Over the standard',
    'CNY 650.00 a night is CNY 150.00 over',
    '15 Apr 2027, 12:',
  ];
  expect(missingFrom(await pagesOf(body), [...inBoth, ...english])).toEqual([]);

  expect(missingFrom(await printed(employee, trip), [claim.number])).toEqual([]);
  expect(missingFrom(await printed(manager, trip), [claim.number])).toEqual([claim.number]);

  await employee.ok('PATCH', '/me', { language: 'zh' });
  const chinese = await printed(employee, claim);
  expect(missingFrom(chinese, [...inBoth, '报销单', '已支付', '2027年4月15日'])).toEqual([]);
  expect(missingFrom(chinese, ['Approved', 'missing'])).toEqual(['Approved', 'missing']);
  expect(missingFrom(await printed(employee, claim, '?language=en'), english)).toEqual([]);
});

test('a trip prints its stops, allowances and reasons, and a change of it what differs', async ({
  company,
  employee,
}) => {
  const trip = await company.approvedTrip('employee');
  const change = await employee.submitTrip({
    replacesId: trip.id,
    endDate: '2027-03-05',
    hotelRate: 620,
    reasons: { hotel: 'The fair fills the town' },
    stops: [{ from: '2027-03-03', cityId: await employee.idOf('cities', 'Chengdu'), hotelRate: 380 }],
  });
  expect(
    missingFrom(await printed(employee, change), [
      'Trip request',
      'Visit the Beijing distributor',
      'Chengdu',
      'CNY 380.00 a night',
      'The fair fills the town',
      'CNY 1,800.00',
      `Changed from ${trip.number}`,
      '3 Mar 2027 → 5 Mar 2027',
    ]),
  ).toEqual([]);
});

test('every page of every kind of receipt follows, once, under the number that its lines give it', async ({
  employee,
}) => {
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: '#00000000' } });
  const seeThrough = clear.composite([
    { input: { create: { width: 20, height: 20, channels: 3, background: 'black' } } },
  ]);
  const contents = [
    await sharp(await seeThrough.clone().png().toBuffer())
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
    await seeThrough.clone().png().toBuffer(),
    await seeThrough.clone().webp().toBuffer(),
    await digitalInvoice(dinner),
    await ofdOf(dinner, { pages: 2 }),
    digitalInvoiceXml(dinner),
  ];
  const ids = await Promise.all(contents.map((bytes) => upload(employee, bytes)));
  const claim = await employee.submitClaim([
    { amount: 5, receiptFileIds: ids },
    { amount: 6, receiptFileIds: [ids[3]] },
  ]);
  const bytes = await employee.get(`${pathOf(claim)}/pdf`);
  const pages = await pagesOf(bytes);

  expect(pages.slice(-7).map((page) => page.split('\n')[0])).toEqual(
    [1, 2, 3, 4, '5, page 1 of 2', '5, page 2 of 2', 6].map((position) => `Receipt ${position}`),
  );
  expect(missingFrom([pages.at(-4)], ['Expenses 1, 2', `${pages.length - 3} / ${pages.length}`])).toEqual([]);
  await withPdf(bytes, async (pdf) => {
    for (let page = pages.length - 7; page < pages.length; page++) {
      const { data, width } = await pdf.draw(page, () => 1);
      const underCaption = data.subarray(3 * width * 95, 3 * width * 780);
      const inked = underCaption.filter((shade) => shade < 200).length / underCaption.length;
      expect([page, inked > 0.002, inked < 0.7]).toEqual([page, true, true]);
    }
  });
});

test('every Latin letter prints, beside Chinese too, and what no font has prints as a box', async ({
  employee,
}) => {
  const names = 'Dvořák 德沃夏克 Łukasz Şişli Győr Țară Nguyễn';
  const claim = await employee.submitClaim([{ description: 'Jiří [서울 ☕️]'.normalize('NFD') }], {
    title: names,
  });
  const pages = await printed(employee, claim);
  expect(missingFrom(pages, [names, 'Jiří [□□ □]'])).toEqual([]);
});

test('an invoice that we draw has its seller’s letters, cut short where they do not fit', async () => {
  const seller = `Dvořák a Łukasz ${'s.r.o. '.repeat(20)}`;
  const [page] = await pagesOf(await invoiceAsPdf({ seller }));
  expect(page).toMatch(/^Dvořák a Łukasz s.{10,60}\.\.\.$/m);
});

test('a receipt that no longer opens gets a page that says so', async ({ server, employee }) => {
  const id = await upload(employee, blankPdf());
  const claim = await employee.submitClaim([{ receiptFileIds: [id] }]);
  const [{ storage_id }] = await select(
    server.backend,
    `update files set pages = null where id = '${id}' returning storage_id`,
  );
  await writeFile(storedFilePath(server.backend.dataFolder, storage_id), '%PDF-1.4 and no more');
  expect(
    missingFrom((await printed(employee, claim)).slice(-1), ['Receipt 1', 'be shown. Open its original']),
  ).toEqual([]);
});

test('200 lines of the longest text lose none of it, however it is typed', async ({ employee, manager }) => {
  const receiptFileIds = [await employee.receipt()];
  const fillers = ['很长的说明', 'W', 'word ', 'x\n', '%{name}<b>(\\'];
  const lines = Array.from({ length: 200 }, (_, index) => {
    const filler = index < 10 ? fillers[index % 5].repeat(490).slice(0, 490) : '';
    return { amount: 0.25, receiptFileIds, description: `[${index}]${filler}[end]` };
  });
  const submitted = await employee.submitClaim(lines, { title: '长'.repeat(100) });
  // Together they make one row of the timeline that is several pages long.
  const reductions = submitted.lines.slice(0, 30).map(({ id }, index) => ({
    lineId: id,
    amount: 0,
    reason: `${'不'.repeat(490)}<${index}>`,
  }));
  const claim = await manager.ok('POST', `${pathOf(submitted)}/approve`, {
    version: submitted.version,
    reductions,
  });
  const pages = await printed(employee, claim);

  const text = squeezed(pages);
  const count = (part: string) => text.split(part).length - 1;
  expect(lines.map((_, index) => `[${index}]`).filter((mark) => count(mark) !== 1)).toEqual([]);
  expect([count('[end]'), count('很'), count('不'), count('<29>')]).toEqual([200, 2 * 98, 2 * 30 * 490, 2]);
  expect(pages.filter((page, index) => !squeezed(page).endsWith(`${index + 1}/${pages.length}`))).toEqual([]);
  expect(pages.filter((page) => page.includes('[end]') && !page.includes('Description'))).toEqual([]);
});

test('it shows each reader what their screen does: no colleague’s claim, and no edit that was not sent', async ({
  employee,
  newcomer,
  manager,
  finance,
}) => {
  const colleagues = await newcomer.submitClaim([{ receiptFileIds: [await newcomer.receipt('the same')] }]);
  const fields = await employee.claimFields([{ receiptFileIds: [await employee.receipt('the same')] }]);
  const claim = await employee.submit('expense', fields);
  expect(missingFrom(await printed(manager, claim), [colleagues.number])).toEqual([]);
  expect(missingFrom(await printed(employee, claim), [colleagues.number])).toEqual([colleagues.number]);

  const returned = await manager.act(claim, 'return', 'Which lunch?');
  const unsent = await employee.claimFields([{ amount: 5 }, { amount: 6 }], { title: 'Not sent yet' });
  await employee.save('expense', unsent, returned);
  const edits = ['Not sent yet', 'Receipt 2'];
  expect(missingFrom(await printed(employee, claim), edits)).toEqual([]);
  for (const reader of [manager, finance])
    expect(missingFrom(await printed(reader, claim), edits)).toEqual(edits);

  const draft = await employee.save('expense', {});
  expect(missingFrom(await printed(employee, draft), ['Draft'])).toEqual([]);
  expect(outcome(await finance.call('GET', `${pathOf(draft)}/pdf`))).toBe('404 notFound');
});
