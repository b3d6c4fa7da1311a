import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { attach, button } from './support/forms';

test('a photo is shrunk and uploaded in a browser with no OffscreenCanvas', async ({ page, signIn }) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'OffscreenCanvas'));
  await signIn('employee', '/claims/form');
  const photo = sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'white' } });
  const upload = page.waitForResponse('**/files');
  await attach(page, 'Photos', [{ buffer: await photo.jpeg().toBuffer(), mimeType: 'image/jpeg' }]);
  await expect(button(page, 'Open file 1 of 1')).toBeVisible();
  const { id } = await (await upload).json();
  const stored = await (await page.request.get(`/files/${id}`)).body();
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1600, height: 1200 });
});
