import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { drawSheet } from '../server/src/receipts/specimens/sheet';
import {
  digitalInvoice,
  digitalInvoiceXml,
  railwayTicket,
  tillSlip,
} from '../server/src/receipts/specimens/specimens';
import { ofdOf, photoOf, screenshotOf } from '../server/tests/receipts/fixtures';
import { blankPdf } from '../server/tests/support/documents';
import { expect, expectAccessible, test } from './support/fixtures';
import { attach, button, field, finish, textsOf } from './support/forms';

const [forms, receipts, vocabulary] = ['forms', 'receipts', 'vocabulary'].map(textsOf);
const december = (day: number) => `2026-12-${day}`;
const tripDates = { startDate: december(14), endDate: december(16) };

const pdf = async (bytes) => ({ buffer: await bytes, mimeType: 'application/pdf' });
const jpeg = async (bytes) => ({ buffer: await bytes, mimeType: 'image/jpeg' });
// No system knows an OFD's type.
const ofd = async (bytes) => ({
  buffer: await bytes,
  name: '发票.ofd',
  mimeType: 'application/octet-stream',
});
const xml = (bytes) => ({ buffer: bytes, mimeType: 'text/xml' });

const sale = (serial: number, seller: string, item: string, day: number, total: number) => ({
  seller,
  item,
  total,
  date: december(day),
  number: `261120000000123456${String(serial).padStart(2, '0')}`,
});
const meal = (serial, day, total) => sale(serial, '北京胡同餐饮有限公司', '*餐饮服务*餐费', day, total);
const ride = (serial, day, total) => sale(serial, '北京顺达出行有限公司', '*运输服务*客运服务费', day, total);
const hotel = sale(3, '北京长安宾馆有限公司', '*住宿服务*住宿费', 16, 960);

/** Waits for the uploads, and then has the server do what it would by itself. */
async function readUploads(page, company, language = 'en') {
  await expect(page.getByText(forms[language].progress.saved)).toBeVisible({ timeout: 60_000 });
  await company.control.readReceiptsOf((await company.as('employee')).id);
}

async function twelveReceipts(photos: boolean) {
  const slip = (day, total) => tillSlip(sale(day, '老街餐厅', '扬州炒饭', day, total));
  const photographed = async (sheet) => (photos ? jpeg(photoOf(await sheet)) : pdf(sheet));
  return Promise.all([
    pdf(railwayTicket(sale(1, '', '上海虹桥站 北京南站', 20, 553), december(14))),
    pdf(railwayTicket(sale(2, '', '北京南站 上海虹桥站', 20, 576), december(16))),
    pdf(digitalInvoice(hotel, 2)),
    photographed(slip(14, 38)),
    pdf(digitalInvoice(meal(5, 14, 56))),
    xml(digitalInvoiceXml(ride(6, 14, 47.5))),
    ofd(ofdOf(meal(7, 15, 62))),
    photographed(slip(15, 29)),
    ofd(ofdOf(ride(9, 15, 31.2))),
    xml(digitalInvoiceXml(meal(10, 16, 88))),
    pdf(digitalInvoice(ride(11, 16, 64))),
    pdf(digitalInvoice(ride(12, 15, 26.8))),
  ]);
}

for (const language of ['en', 'zh'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('twelve mixed receipts become a submitted claim in at most 10 taps, with no typing', async ({
      page,
      signIn,
      company,
    }) => {
      test.slow();
      const trip = await company.approvedTrip('employee', tripDates);
      const files = await twelveReceipts(language === 'en');
      await signIn('employee');
      const counts = await page.evaluateHandle(() => {
        const counted = { pointerdown: 0, keydown: 0 };
        for (const type of Object.keys(counted)) addEventListener(type, () => counted[type]++, true);
        return counted;
      });

      await button(page, receipts[language].add.title).click();
      await attach(page, receipts[language].source.files, files);
      await expect(page.getByText(receipts[language].line.pending, { exact: true }).first()).toBeVisible();
      await readUploads(page, company, language);
      await expect(page.getByText('CNY 2,531.50').last()).toBeInViewport();
      await expectAccessible(page);
      const id = await finish(page, vocabulary[language].action.submit);

      // The visit to the picker is the system's, and counts as two: choosing them all, and Open.
      const { pointerdown, keydown } = await counts.jsonValue();
      expect({ taps: pointerdown + 2, keys: keydown }).toEqual({ taps: 5, keys: 0 });
      const claim = await (await company.as('employee')).get(`/claims/${id}`);
      expect(claim).toMatchObject({ status: 'pending', tripId: trip.id, findings: [] });
      expect(claim.title).toMatch(language === 'en' ? /^Beijing · 14 Dec/ : /^北京 · 2026年12月14日/);
      expect(
        claim.lines.map(({ category, date, amount, nights }) => [category, date, amount, nights]),
      ).toEqual([
        ['transport', december(14), 553, null],
        ['transport', december(16), 576, null],
        ['hotel', december(14), 960, 2],
        ['meal', december(14), 38, null],
        ['meal', december(14), 56, null],
        ['transport', december(14), 47.5, null],
        ['meal', december(15), 62, null],
        ['meal', december(15), 29, null],
        ['transport', december(15), 31.2, null],
        ['meal', december(16), 88, null],
        ['transport', december(16), 64, null],
        ['transport', december(15), 26.8, null],
      ]);
    });
  });
}

test('on a trip, one invoice’s files share a line, and what is over, uncertain, unreadable or locked says so', async ({
  page,
  signIn,
  company,
}) => {
  const trip = await company.approvedTrip('employee', tripDates);
  const dear = { ...hotel, total: 1300 };
  await signIn('employee', `/trips/${trip.id}`);
  await button(page, 'Add receipts').click();
  const locked = new PdfDocument({ userPassword: 'secret' });
  locked.end();
  await attach(page, 'Files', [
    await pdf(buffer(locked)),
    await pdf(digitalInvoice(dear, 2)),
    await ofd(ofdOf(dear)),
    await pdf(tillSlip(sale(4, 'Harbour Cafe', 'Lunch', 15, 9), 'USD')),
    await pdf(Buffer.from(blankPdf())),
  ]);
  await expect(page.getByText(/expense 1 wasn’t accepted. This PDF needs a password/)).toBeVisible();
  await button(page, 'Remove file').click();
  await button(page, 'Remove').click();
  await readUploads(page, company);

  await expect(button(page, /^3\. /)).toContainText('Couldn’t be read');
  await expect(button(page, /^1\. Hotel/)).toContainText(/1,300.00.*2 nights.*Over standard: reason needed/);
  await expect(button(page, 'View the 2 receipts of expense 1')).toBeVisible();
  await expect(button(page, /^2\. Meals/)).toContainText(/USD.9.00.*Check the date.*Add the rate/);
  await button(page, /^2\. /).click();
  await expect(button(page, 'Enlarge the receipt')).toBeInViewport();
  await expect(page.getByText('Check against the receipt')).toBeVisible();
  await field(page, 'Exchange rate').fill('7.2');
  await field(page, 'Amount').fill('12');
  await expect(page.getByText(/USD.12.00.*USD.9.00/)).toBeVisible();
  await field(page, 'Amount').fill('9');
  await expectAccessible(page);
  await button(page, 'Looks right').click();
  await expect(button(page, /^2\. /)).not.toContainText('Check');

  await button(page, /^3\. /).click();
  await button(page, 'Move receipt').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^2\. Meals/ })
    .click();
  await expect(button(page, 'View the 2 receipts of expense 2')).toBeVisible();
  await expect(page.getByText('Expenses (2)')).toBeVisible();
  const claim = await (await company.as('employee')).get(`/claims/${await finish(page, 'Save draft')}`);
  expect(claim).toMatchObject({ tripId: trip.id, total: 1364.8 });
});

test('a long screenshot that is dropped on Home is cut into legible pages, and a pasted invoice joins its claim', async ({
  page,
  signIn,
  company,
}) => {
  test.slow();
  const gap = Array.from({ length: 30 }, () => '');
  const order = await drawSheet({
    width: 226,
    title: 'Harbour Cafe',
    lines: [['Date: 2026-12-15 12:41'], ...gap, ['Total', 'CNY 64.00'], ['Visa', '64.00']],
  });
  const screenshot = await sharp(await screenshotOf(order, 1600))
    .resize(900)
    .png()
    .toBuffer();
  const hand = (how: 'drop' | 'paste', bytes: Buffer, name: string, type: string) =>
    page.evaluate(
      ([event, base64, ...named]) => {
        const data = new DataTransfer();
        const content = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        data.items.add(new File([content], named[0], { type: named[1] }));
        document.body.dispatchEvent(
          event === 'drop'
            ? new DragEvent(event, { dataTransfer: data, bubbles: true })
            : new ClipboardEvent(event, { clipboardData: data, bubbles: true }),
        );
      },
      [how, bytes.toString('base64'), name, type],
    );

  await signIn('employee');
  await expect(button(page, 'Add receipts')).toBeVisible();
  await hand('drop', screenshot, 'order.png', 'image/png');
  await expect(button(page, 'View the receipt of expense 1')).toBeVisible();
  await hand('paste', digitalInvoiceXml(ride(1, 16, 20)), 'invoice.xml', 'text/xml');
  await expect(button(page, 'View the receipt of expense 2')).toBeVisible();
  await readUploads(page, company);
  await expect(button(page, /^1\. /)).toContainText(/CNY.64.00.*15 Dec 2026/);
  await expect(field(page, 'Title')).toHaveValue('Expenses · 15 Dec – 16 Dec 2026');

  await button(page, 'View the receipt of expense 1').click();
  await expect(page.getByRole('dialog')).toContainText('page 1 of 2');
  await button(page, 'Next').click();
  await expect(page.getByRole('dialog')).toContainText('page 2 of 2');
  await button(page, 'Close').click();
  const employee = await company.as('employee');
  const { lines } = await employee.get(`/claims/${await finish(page, 'Save draft')}`);
  const lastPage = await sharp(await employee.get(`/files/${lines[0].receiptFileIds[0]}?page=2`)).metadata();
  expect([lastPage.width, lastPage.height]).toEqual([800, 1600]);
});
