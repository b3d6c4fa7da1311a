import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { digitalInvoice, tillSlip } from '../../src/receipts/specimens/specimens';
import { WorkerLost, createWorkerProcess } from '../../src/receipts/worker-process';
import { dinner, photoOf, scanOf, screenshotOf } from './fixtures';

vi.setConfig({ testTimeout: 240_000 });

const reader = createWorkerProcess({ taskMilliseconds: 200_000, idleMilliseconds: 60_000 });
afterAll(reader.stop);

const read = (bytes: Uint8Array, mime = 'image/jpeg') =>
  reader.run('readReceipt', { mime, bytes, today: '2027-01-10' });
const lunch = {
  seller: 'Corner Noodle Cafe',
  item: 'Beef noodles',
  date: '2026-03-19',
  total: 18.6,
  number: 'A40713',
};
const lunchFacts = {
  total: 18.6,
  date: '2026-03-19',
  currency: 'SGD',
  category: 'meal',
  invoiceNumber: 'A40713',
};

test.each([3, 92, 178, 267])('a photo turned by %i degrees is read', async (degrees) => {
  expect(await read(await photoOf(await tillSlip(lunch, 'SGD'), degrees))).toMatchObject(lunchFacts);
});

test("a scanner's text layer is not believed", async () => {
  const scan = await scanOf(await tillSlip(lunch, 'SGD'), 'Date 2026-03-18\nTotal 78.60\nVisa 78.60');
  expect(await read(scan, 'application/pdf')).toMatchObject(lunchFacts);
});

test('a screenshot of a Chinese invoice is the same invoice as its PDF', async () => {
  const pdf = await digitalInvoice(dinner);
  expect(await read(await screenshotOf(pdf))).toMatchObject({
    total: 980,
    seller: dinner.seller,
    certain: expect.arrayContaining(['date', 'total', 'invoiceNumber']),
    invoiceKeys: (await read(pdf, 'application/pdf')).invoiceKeys,
  });
});

test('a blank picture says nothing', async () => {
  const blank = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  expect(await read(blank, 'image/png')).toMatchObject({ total: null, date: null, certain: [] });
});

test('a task that fails or is stopped loses its process, and the next gets another', async () => {
  const pdf = await digitalInvoice(dinner);
  await expect(read(Buffer.from('no picture'))).rejects.toThrow(WorkerLost);
  const stopped = read(pdf, 'application/pdf');
  setImmediate(reader.stop);
  await expect(stopped).rejects.toThrow('SIGKILL');
  expect(await read(pdf, 'application/pdf')).toMatchObject({ total: 980 });
});

test('a task is given up at its time limit', async () => {
  const hasty = createWorkerProcess({ taskMilliseconds: 1, idleMilliseconds: 60_000 });
  await expect(
    hasty.run('countPages', { mime: 'application/pdf', bytes: Buffer.from('%PDF') }),
  ).rejects.toThrow('over 1 ms');
});
