import { randomBytes } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { shrinkPicture } from '@/services/receipts/shrink';
import { device, offerFile } from './support/app';

function shrink(bytes: Buffer) {
  offerFile(bytes, 'image/jpeg');
  return shrinkPicture({ uri: device.picked.pop()!.uri, mime: 'image/jpeg' });
}

test('a picture that takes several attempts leaves no bitmap in memory, and only the last file', async () => {
  const raw = { width: 1600, height: 1600, channels: 3 } as const;
  const noise = await sharp(randomBytes(1600 * 1600 * 3), { raw })
    .jpeg({ quality: 95 })
    .toBuffer();
  const { uri } = await shrink(noise);
  expect(device.bitmaps.size).toBe(0);
  expect(readdirSync(join(device.folder, 'cache/ImageManipulator'))).toEqual([basename(uri)]);
});

test('a picture that cannot be read leaves no bitmap in memory', async () => {
  await expect(shrink(Buffer.from('not a picture'))).rejects.toThrow();
  expect(device.bitmaps.size).toBe(0);
});

test('a long screenshot becomes one PDF of full-size pages that overlap and reach its end', async () => {
  // It darkens evenly from top to bottom, so a shade tells where a row came from.
  const shades = Buffer.from(Array.from({ length: 250 }, (_, row) => 250 - row));
  const long = sharp(shades, { raw: { width: 1, height: 250, channels: 1 } }).resize(1080, 6000, {
    fit: 'fill',
  });
  const { uri, mime } = await shrink(await long.jpeg().toBuffer());
  expect(mime).toBe('application/pdf');

  const jpegs = readFileSync(uri.replace('file://', ''), 'latin1').match(
    /\xff\xd8\xff[^]*?(?=\nendstream)/g,
  )!;
  const pages = await Promise.all(
    jpegs.map((jpeg) =>
      sharp(Buffer.from(jpeg, 'latin1')).greyscale().raw().toBuffer({ resolveWithObject: true }),
    ),
  );
  expect(pages.map(({ info }) => [info.width, info.height])).toEqual(Array(3).fill([800, 1600]));
  const [tops, bottoms] = [0, -1].map((at) => pages.map(({ data }) => data.at(at)!));
  expect([tops[0] > 247, tops[1] > bottoms[0], tops[2] > bottoms[1], bottoms[2] < 4]).toEqual(
    Array(4).fill(true),
  );
  expect(device.bitmaps.size).toBe(0);
});
