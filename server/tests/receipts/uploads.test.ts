import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { digitalInvoice, digitalInvoiceXml } from '../../src/receipts/specimens/specimens';
import { storedFilePath } from '../../src/storage/files/file-store';
import { Company } from '../support/company';
import { select } from '../support/store';
import { startTestServer } from '../support/test-server';
import { dinner, ofdOf } from './fixtures';

const server = await startTestServer();
afterAll(server.stop);
const company = await Company.create(server.url, server.control, { withPasswords: false });
const employee = await company.as('employee');

const upload = async (bytes: Buffer) => (await employee.tryUpload(bytes)).body;
const readingOf = ({ id }) => employee.get(`/files/${id}/reading`);

test('a PDF, an OFD and invoice XML are kept unchanged, drawn and read', async () => {
  const forms = {
    'application/pdf': await digitalInvoice(dinner),
    'application/ofd': await ofdOf(dinner),
    'application/xml': digitalInvoiceXml(dinner),
  };
  for (const [mime, bytes] of Object.entries(forms)) {
    const file = await upload(bytes);
    expect(file.mime).toBe(mime);
    expect(await readingOf(file)).toMatchObject({ state: 'pending', total: null, pages: 1, certain: [] });
    await server.control.readReceipts();
    expect(await readingOf(file)).toMatchObject({
      state: 'done',
      total: 980,
      date: dinner.date,
      invoiceNumber: dinner.number,
    });

    expect(Buffer.from(await employee.get(`/files/${file.id}`))).toEqual(bytes);
    const widthOf = async (query) =>
      (await sharp(await employee.get(`/files/${file.id}?${query}`)).metadata()).width;
    expect([await widthOf('page=1'), await widthOf('page=1&size=thumb')]).toEqual([1600, 320]);
    expect((await employee.call('GET', `/files/${file.id}?page=2`)).status).toBe(404);
  }
});

test('a locked or cut PDF is refused with the cause, and nothing is kept', async () => {
  const locked = new PdfDocument({ userPassword: 'secret' });
  locked.end();
  const whole = await digitalInvoice(dinner);
  for (const [bytes, code] of [
    [await buffer(locked), 'fileLocked'],
    [whole.subarray(0, -400), 'fileDamaged'],
  ] as const) {
    const id = randomUUID();
    expect(await employee.tryUpload(bytes, id)).toMatchObject({
      status: 415,
      body: { errors: [{ path: 'file', code }] },
    });
    expect((await employee.call('GET', `/files/${id}`)).status).toBe(404);
  }
});

test('a file that fails the reader every time is marked unreadable, and the rest go on', async () => {
  const id = await employee.receipt();
  const [{ storage_id }] = await select(server.backend, `select storage_id from files where id = '${id}'`);
  await writeFile(storedFilePath(server.backend.dataFolder, storage_id), 'no picture');
  const next = await upload(digitalInvoiceXml(dinner));
  const states = [];
  for (const minutes of [0, 1, 2]) {
    await server.control.setClock(new Date(Date.now() + minutes * 60_000).toISOString());
    await server.control.readReceipts();
    states.push([(await readingOf({ id })).state, (await readingOf(next)).state]);
  }
  expect(states).toEqual([
    ['pending', 'done'],
    ['pending', 'done'],
    ['unreadable', 'done'],
  ]);
});
