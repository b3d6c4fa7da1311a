import { limits } from '@expense-approval/core/limits';
import { openPicture } from './picture';
import type { LocalFile, Size } from './types';

/** Quality goes before pixels, since small print needs the pixels. The last step fits even pure noise. */
const attempts = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.6 },
  { scale: 1, quality: 0.4 },
  { scale: 0.75, quality: 0.4 },
  { scale: 0.4, quality: 0.4 },
];

function fitWithin({ width, height }: Size, longestSide: number): Size {
  const ratio = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * ratio)), height: Math.max(1, Math.round(height * ratio)) };
}

/** Always encodes anew, even a small picture, so that it is upright and carries no location. */
export async function shrinkPicture(source: LocalFile): Promise<LocalFile> {
  const picture = await openPicture(source);
  try {
    for (const { scale, quality } of attempts) {
      const encoded = await picture.encode(fitWithin(picture, limits.imagePixels * scale), quality);
      if (encoded.bytes < limits.imageTargetBytes) return encoded;
    }
    throw new Error('The picture stays over the size limit');
  } finally {
    picture.release();
  }
}
