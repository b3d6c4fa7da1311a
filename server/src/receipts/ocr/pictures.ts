import sharp from 'sharp';
import type { Pdf } from '../formats/pdf';
import type { Picture } from '../page';

const pixelsPerPage = 3_000_000;
/** 300 dots an inch. */
const finestScale = 300 / 72;
const longestSide = 6000;

export async function decodePicture(bytes: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Fine enough for small print and QR codes. */
export function drawForReading(pdf: Pdf, page: number): Promise<Picture> {
  return pdf.draw(page, (width, height) =>
    Math.min(finestScale, Math.sqrt(pixelsPerPage / (width * height)), longestSide / Math.max(width, height)),
  );
}
