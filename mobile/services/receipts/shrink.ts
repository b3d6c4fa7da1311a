import { limits } from '@expense-approval/core/limits';
import { pdf } from 'tinypdf';
import { openPicture, savePdf, takeBytes } from './picture';
import type { Band, LocalFile, Picture, Size } from './types';

/** Quality goes before pixels, since small print needs the pixels. The last step fits even pure noise. */
const attempts = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.6 },
  { scale: 1, quality: 0.4 },
  { scale: 0.75, quality: 0.4 },
  { scale: 0.4, quality: 0.4 },
];

/** A phone's own screen is at most this much taller than wide. Shrinking anything longer loses its print. */
const longestShape = 2.5;
/** As wide as a phone's screenshot comes out, so that there are no more pages than need be. */
const pageWidth = 800;
/** Two lines of print, so that one which is cut in half is whole on the next page. */
const overlapShare = 0.06;
/** What a PDF needs for itself, and generously. */
const pdfOverheadBytes = 250_000;

function fitWithin({ width, height }: Size, longestSide: number): Size {
  const ratio = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * ratio)), height: Math.max(1, Math.round(height * ratio)) };
}

async function encodeWithin(picture: Picture, bytes: number, band?: Band): Promise<LocalFile> {
  for (const { scale, quality } of attempts) {
    const size = fitWithin(band ?? picture, limits.imagePixels * scale);
    const encoded = await picture.encode(size, quality, band);
    if (encoded.bytes < bytes) return encoded;
  }
  throw new Error('The picture stays over the size limit');
}

/** Evenly spaced from top to bottom, and all of one size. */
function bandsOf({ width, height: whole }: Size): Band[] {
  const height = Math.floor(limits.imagePixels * Math.max(1, width / pageWidth));
  const steps = Math.ceil((whole - height) / (height * (1 - overlapShare)));
  return Array.from({ length: steps + 1 }, (_, step) => ({
    top: Math.floor((step * (whole - height)) / steps),
    width,
    height,
  }));
}

/** In one PDF, so that the pages are one receipt to the reader, the notices and the viewer. */
async function cutIntoPages(picture: Picture): Promise<LocalFile> {
  const bands = bandsOf(picture);
  const bytesEach = Math.min(limits.imageTargetBytes, (limits.pdfBytes - pdfOverheadBytes) / bands.length);
  const pages = pdf();
  for (const band of bands) {
    const jpeg = await takeBytes(await encodeWithin(picture, bytesEach, band));
    const { width, height } = fitWithin(band, limits.imagePixels / 2);
    pages.page(width, height, (page) => page.image(jpeg, 0, 0, width, height));
  }
  return savePdf(pages.build());
}

/** Always encodes anew, even a small picture, so that it is upright and carries no location. */
export async function shrinkPicture(source: LocalFile): Promise<LocalFile> {
  const picture = await openPicture(source);
  const isLong = picture.height > Math.max(limits.imagePixels, picture.width * longestShape);
  try {
    return await (isLong ? cutIntoPages(picture) : encodeWithin(picture, limits.imageTargetBytes));
  } finally {
    picture.release();
  }
}
