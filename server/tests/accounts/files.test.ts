import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { filesFolder } from '../../src/storage/files/file-store';
import { outcome } from '../requests/fixtures';
import { test, times } from './fixtures';
import { blankPdf } from '../support/documents';

const megabyte = 1024 * 1024;
const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const padded = (start: Buffer, length) => Buffer.concat([start], length);
const pdf = (length = 300) => Buffer.from(blankPdf({ length }));
const formats = ['jpeg', 'png', 'webp'] as const;
const location = {
  IFD0: { Make: 'SecretCam' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 54/1 26/1' },
};

async function storedCount({ backend }) {
  const entries = await readdir(filesFolder(backend.dataFolder), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

describe('an upload', () => {
  test.for(formats)(
    'of a %s is known by its content and comes back as it was',
    async (format, { employee }) => {
      const bytes = await noise(40, 1600).toFormat(format).toBuffer();
      const { body } = await employee.tryUpload(bytes);
      expect(body).toEqual({
        id: expect.any(String),
        ownerId: employee.id,
        mime: `image/${format}`,
        sizeBytes: bytes.length,
      });
      expect((await employee.get(`/files/${body.id}`)).equals(bytes)).toBe(true);
    },
  );

  test('of any other type is refused', async ({ employee }) => {
    const pages = [
      '',
      '<html><script>alert(1)</script>',
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      'PK\x03\x04',
    ];
    for (const bytes of [...pages.map((text) => Buffer.from(text)), await plain(9, 9).gif().toBuffer()]) {
      expect(outcome(await employee.tryUpload(bytes))).toBe('415 unsupportedType');
    }
  });

  test.for(formats)('of a truncated or corrupt %s is refused', async (format, { employee }) => {
    const bytes = await noise(300, 300).toFormat(format).toBuffer();
    const annotated = await noise(300, 300).withExif(location).toFormat(format).toBuffer();
    const corrupt = Buffer.from(bytes).fill(0xff, 20, 2000);
    for (const damaged of [
      bytes.subarray(0, 40),
      bytes.subarray(0, -2000),
      annotated.subarray(0, -2000),
      corrupt,
    ]) {
      expect(outcome(await employee.tryUpload(damaged))).toBe('415 unsupportedType');
    }
  });

  test('is accepted at each limit, and refused past it with the limit named', async ({ employee }) => {
    const jpeg = await plain(1600, 1600).jpeg().toBuffer();
    for (const bytes of [padded(jpeg, megabyte), pdf(5 * megabyte)])
      expect(outcome(await employee.tryUpload(bytes))).toBe('200');
    const refused: [Buffer, number][] = [
      [padded(jpeg, megabyte + 1), megabyte],
      [pdf(5 * megabyte + 1), 5 * megabyte],
      [pdf(30 * megabyte), 5 * megabyte],
      [await plain(1601, 10).png().toBuffer(), 1600],
      [await plain(10, 1601).png().toBuffer(), 1600],
    ];
    for (const [bytes, limit] of refused) {
      expect((await employee.tryUpload(bytes)).body).toMatchObject({
        status: 413,
        errors: [{ path: 'file', limit }],
      });
    }
  });

  test.for(formats)('of a %s loses its location and is turned upright', async (format, { employee }) => {
    const bytes = await noise(200, 100)
      .withMetadata({ orientation: 6 })
      .withExifMerge(location)
      .toFormat(format)
      .toBuffer();
    expect(bytes.includes('SecretCam')).toBe(true);
    const id = randomUUID();
    const { body } = await employee.tryUpload(bytes, id);
    const stored = await employee.get(`/files/${id}`);
    const { width, height, exif } = await sharp(stored).metadata();
    expect({ width, height, exif, length: stored.length }).toEqual({
      width: 100,
      height: 200,
      length: body.sizeBytes,
    });
    expect(stored.includes('SecretCam')).toBe(false);
    expect((await employee.tryUpload(bytes, id)).body).toEqual(body);
  });

  test('stays within 1 MB when it has to be encoded again', async ({ employee }) => {
    const bytes = await noise(1600, 1600).withExif(location).jpeg({ quality: 45 }).toBuffer();
    expect((await employee.tryUpload(bytes)).body.sizeBytes).toBeLessThanOrEqual(megabyte);
  });

  test('repeated under its id, even at once, is stored once and answered alike', async ({
    server,
    employee,
  }) => {
    await employee.receipt();
    const [id, before] = [randomUUID(), await storedCount(server)];
    const answers = await times(6, () => employee.tryUpload(pdf(), id));
    expect(answers.map(({ body }) => body)).toEqual(
      Array(6).fill({ id, ownerId: employee.id, mime: 'application/pdf', sizeBytes: 300 }),
    );
    expect(await storedCount(server)).toBe(before + 1);
  });

  test('cannot replace a file, whether one’s own or someone else’s', async ({ employee, newcomer }) => {
    const { id } = (await employee.tryUpload(pdf())).body;
    for (const { body } of [await employee.tryUpload(pdf(301), id), await newcomer.tryUpload(pdf(), id)]) {
      expect(body).toMatchObject({ status: 422, errors: [{ path: 'id', code: 'repeated' }] });
    }
    expect(await employee.get(`/files/${id}`)).toEqual(pdf());
  });

  test('takes its id after the file too, and needs exactly one file', async ({ employee }) => {
    async function send(...parts: [string, string | Blob][]) {
      const form = new FormData();
      for (const [name, value] of parts) form.append(name, value);
      const encoded = new Response(form);
      const headers = { 'content-type': encoded.headers.get('content-type') };
      return employee.call('POST', '/files', Buffer.from(await encoded.arrayBuffer()), headers);
    }
    const [id, file] = [randomUUID(), new Blob([pdf()], { type: 'text/html' })];
    expect((await send(['file', file], ['id', id])).body).toMatchObject({ id, mime: 'application/pdf' });
    expect((await send(['id', id])).body.errors).toEqual([{ path: 'file', code: 'required' }]);
    expect((await send(['file', file], ['id', '../x'])).body.errors).toEqual([
      { path: 'id', code: 'invalid' },
    ]);
    expect(outcome(await send(['file', file], ['file', file]))).toBe('400 malformed');
  });

  test('that breaks off before its end is not stored', async ({ employee }) => {
    const head = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
    const body = Buffer.concat([Buffer.from(head), pdf()]);
    const answer = await employee.call('POST', '/files', body, {
      'content-type': 'multipart/form-data; boundary=edge',
    });
    expect(outcome(answer)).toBe('400 malformed');
  });
});

describe('a file', () => {
  test('is read by an approver only once its request has reached them', async ({
    employee,
    manager,
    head,
  }) => {
    const id = await employee.receipt();
    const readers = () =>
      Promise.all([manager, head].map(async (who) => (await who.call('GET', `/files/${id}`)).status));
    const draft = await employee.save(
      'expense',
      await employee.claimFields([{ amount: 6000, overReason: 'A banquet', receiptFileIds: [id] }]),
    );
    expect(await readers()).toEqual([404, 404]);
    const claim = await employee.act(draft, 'submit');
    expect(await readers()).toEqual([200, 404]);
    await manager.act(claim, 'approve');
    expect(await readers()).toEqual([200, 200]);
  });

  test('cannot run as a page, even with a script inside', async ({ employee }) => {
    for (const start of [pdf(), await plain(9, 9).jpeg().toBuffer()]) {
      const { id, mime } = (
        await employee.tryUpload(Buffer.concat([start, Buffer.from('<script>alert(1)</script>')]))
      ).body;
      const { headers } = await employee.call('GET', `/files/${id}`);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': mime,
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringMatching(/^default-src 'none';(?!.*script)/),
      });
    }
  });

  test('is taken from a cache only after asking again as the present user', async ({
    employee,
    newcomer,
  }) => {
    const path = `/files/${await employee.receipt()}`;
    const { headers } = await employee.call('GET', path);
    expect(headers.get('cache-control')).toBe('private, no-cache');
    const again = async (who) =>
      (await who.call('GET', path, undefined, { 'if-none-match': headers.get('etag') })).status;
    expect([await again(employee), await again(newcomer)]).toEqual([304, 404]);
  });

  test('has a small JPEG as its thumbnail, unless it is a PDF', async ({ employee }) => {
    const thumbnail = async (bytes) =>
      employee.get(`/files/${(await employee.tryUpload(bytes)).body.id}?size=thumb`);
    const small = await sharp(await thumbnail(await plain(800, 1600).png().toBuffer())).metadata();
    expect(small).toMatchObject({ format: 'jpeg', width: 160, height: 320 });
    expect(await thumbnail(pdf())).toEqual(pdf());
  });
});
