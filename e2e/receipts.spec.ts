import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, shellCached, test } from './support/fixtures';
import { attach, button, choose, field, finish, rulesSynced } from './support/forms';
import { blankPdf } from '../server/tests/support/documents';

const jpeg = (buffer) => ({ buffer, mimeType: 'image/jpeg' });
const plain = (width, height, background: any = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });
const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();

async function storedFiles(company, id) {
  const employee = await company.as('employee');
  const claim = await employee.get(`/claims/${id}`);
  const files = await Promise.all(
    claim.lines[0].receiptFileIds.map((fileId) => employee.get(`/files/${fileId}`)),
  );
  return { claim, files: files as Buffer[] };
}

async function pixelAt(file, left, top) {
  return [...(await sharp(file).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test('acceptance 7: two 12 MP photos are each stored within 1 MB, and the total is the sum of the lines', async ({
  page,
  signIn,
  company,
}) => {
  await signIn('employee', '/claims/form');
  await choose(page, 'Category', 'Meals');
  await field(page, 'Amount').fill('100');
  await attach(page, 'Photos', [jpeg(await noise(4000, 3000)), jpeg(await noise(3500, 3500))]);
  await expect(button(page, 'Open file 2 of 2')).toBeVisible();
  await button(page, 'Add expense').click();
  await choose(page, 'Category', 'Transport');
  await field(page, 'Amount').fill('50');
  await choose(page, 'Currency', 'USD');
  await field(page, 'Exchange rate').fill('7.2');
  await expect(page.getByText('CNY 460.00')).toBeInViewport();

  const { claim, files } = await storedFiles(company, await finish(page, 'Save draft'));
  expect(claim.total).toBe(460);
  expect(files).toHaveLength(2);
  for (const file of files) {
    expect(file.length).toBeLessThan(1_000_000);
    expect((await sharp(file).metadata()).width).toBeLessThanOrEqual(1600);
  }
});

test('receipts are upright, within 1600 px, never enlarged, on white, and without location', async ({
  page,
  signIn,
  company,
}) => {
  const redOnTheLeft = plain(400, 200).composite([
    { input: await plain(100, 200, 'red').png().toBuffer(), left: 0, top: 0 },
  ]);
  const sideways = await redOnTheLeft
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 54/1 0/1' } })
    .jpeg()
    .toBuffer();
  await signIn('employee', '/claims/form');
  await attach(page, 'Camera', [jpeg(sideways)]);
  await attach(page, 'Photos', [
    jpeg(await plain(1000, 2000).jpeg().toBuffer()),
    { buffer: await plain(300, 300, 'transparent').png().toBuffer(), mimeType: 'image/png' },
  ]);
  await expect(button(page, 'Open file 3 of 3')).toBeVisible();

  const { files } = await storedFiles(company, await finish(page, 'Save draft'));
  const found = await Promise.all(files.map((file) => sharp(file).metadata()));
  expect(found.map(({ width, height, exif }) => [width, height, exif])).toEqual([
    [200, 400, undefined],
    [800, 1600, undefined],
    [300, 300, undefined],
  ]);
  expect((await pixelAt(files[0], 100, 20)).map((value) => value > 200)).toEqual([true, false, false]);
  expect(await pixelAt(files[2], 150, 150)).toEqual([255, 255, 255]);
});

test('a PDF over 5 MB and an unreadable picture are refused at once, and a small PDF waits out a reload offline', async ({
  page,
  context,
  signIn,
  company,
}) => {
  const pdf = (bytes) => ({
    buffer: Buffer.from(blankPdf({ length: bytes })),
    mimeType: 'application/pdf',
  });
  await signIn('employee', '/claims/form');
  await shellCached(page);
  await rulesSynced(page);
  await context.setOffline(true);
  await attach(page, 'Files', [pdf(5 * 1024 * 1024 + 1), pdf(2000)]);
  await expect(page.getByText('A document can be at most 5 MB')).toBeVisible();
  await button(page, 'Close').click();
  await attach(page, 'Photos', [jpeg(Buffer.from('not a picture'))]);
  await expect(page.getByText('A picture couldn’t be read')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Open file 1 of 1')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('All changes saved')).toBeVisible();
  expect((await storedFiles(company, await finish(page, 'Save draft'))).files).toEqual([pdf(2000).buffer]);
});

/** Sends the page's reads of files, after the first `allowed`, to an address that never answers. */
async function holdFileReads(page, allowed) {
  let onHeld;
  const held = new Promise((resolve) => (onHeld = resolve));
  await page.context().route('**/held', onHeld);
  await page.evaluate((left) => {
    const send = fetch;
    window.fetch = (url, init) => send(String(url).startsWith('blob:') && left-- <= 0 ? '/held' : url, init);
  }, allowed);
  return { held };
}

test('photos that are being read for shrinking at a reload are kept', async ({ page, signIn, company }) => {
  const photos = await Promise.all([1, 2, 3].map(async () => jpeg(await noise(300, 200))));
  await signIn('employee', '/claims/form');
  await expect(button(page, 'Photos')).toBeVisible();
  // Each is read once to be stored, and again to be shrunk.
  const { held } = await holdFileReads(page, photos.length);
  await attach(page, 'Photos', photos);
  await held;
  await expect(page.getByText('Preparing 3 files…')).toBeVisible();
  await expect(page).toHaveURL(/\?id=/);
  await page.reload();
  await expect(button(page, 'Open file 3 of 3')).toBeVisible();
  expect((await storedFiles(company, await finish(page, 'Save draft'))).files).toHaveLength(3);
});

test('the browser asks before a reload that would lose a photo not yet stored', async ({ page, signIn }) => {
  const photo = await noise(300, 200);
  await signIn('employee', '/claims/form');
  await expect(button(page, 'Photos')).toBeVisible();
  const { held } = await holdFileReads(page, 0);
  await attach(page, 'Photos', [jpeg(photo)]);
  await held;
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
});

test('a slow upload shows how far it has got', async ({ page, context, signIn }) => {
  await signIn('employee', '/claims/form');
  await rulesSynced(page);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await attach(page, 'Photos', [jpeg(await noise(1000, 1000))]);
  await expect(page.getByText(/^Uploading… [1-9]\d%/)).toBeVisible();
  await expect(page.getByText('All changes saved')).toBeVisible();
});
