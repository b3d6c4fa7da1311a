import sharp from 'sharp';
import { drawPage } from '../pages';
import { documentTypes } from '../receipt-file';

export async function screenshotOf(pdf: Uint8Array, longerSide = 1200): Promise<Buffer> {
  const picture = await drawPage({ mime: documentTypes.pdf, bytes: pdf, page: 1, longerSide });
  if (!picture) throw new Error('The PDF has no page');
  return Buffer.from(picture);
}

/** The sheet on a desk, turned by so many degrees. */
export async function photoOf(pdf: Uint8Array, degrees = 2, longerSide = 700): Promise<Buffer> {
  const desk = '#8a7a66';
  const margin = { top: 60, bottom: 60, left: 60, right: 60, background: desk };
  const onDesk = await sharp(await screenshotOf(pdf, longerSide))
    .extend(margin)
    .toBuffer();
  return sharp(onDesk).rotate(degrees, { background: desk }).jpeg({ quality: 70 }).toBuffer();
}
