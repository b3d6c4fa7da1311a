import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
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
