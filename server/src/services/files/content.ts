import { limits } from '@expense-approval/core/limits';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';
import { documentTypes } from '../../receipts/receipt-file';
import { Refusal } from '../refusal';

interface Content {
  mime: string;
  bytes: Buffer;
}

const imageTypes = ['image/jpeg', 'image/png', 'image/webp'];
export const thumbnailPixels = 320;

function tooLarge(title: string, limit: number): Refusal {
  return new Refusal('tooLarge', title, { errors: [{ path: 'file', code: 'tooLarge', limit }] });
}

export function fileTooLarge(limit: number): Refusal {
  return tooLarge('An image may have 1 MB and a document 5 MB', limit);
}

function unsupported(title: string): Refusal {
  return new Refusal('unsupportedType', title, { errors: [{ path: 'file', code: 'invalid' }] });
}

function refuseAsDamaged(): never {
  throw unsupported('The image is damaged or incomplete');
}

/** Any of these can say where a photo was taken. */
function hasAnnotations({ exif, xmp, iptc, comments }: Metadata): boolean {
  return Boolean(exif ?? xmp ?? iptc ?? comments);
}

/** Encodes the picture alone, turned upright, at the best quality that keeps it within the limit. */
async function withoutAnnotations(bytes: Buffer, { format }: Metadata): Promise<Buffer> {
  const lossless = format === 'png' ? [undefined] : [];
  for (const quality of [...lossless, 90, 75, 55, 35]) {
    const encoded = await sharp(bytes)
      .autoOrient()
      .toFormat(format, { quality })
      .toBuffer()
      .catch(refuseAsDamaged);
    if (encoded.length <= limits.imageBytes) return encoded;
  }
  throw fileTooLarge(limits.imageBytes);
}

async function acceptImage(bytes: Buffer): Promise<Buffer> {
  if (bytes.length > limits.imageBytes) throw fileTooLarge(limits.imageBytes);
  // Only the header is read here, so a small file that claims a huge picture is never decoded.
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  if (Math.max(metadata.width, metadata.height) > limits.imagePixels) {
    throw tooLarge(`An image may have ${limits.imagePixels} pixels on its longer side`, limits.imagePixels);
  }
  if (hasAnnotations(metadata)) return withoutAnnotations(bytes, metadata);
  await sharp(bytes).raw().toBuffer().catch(refuseAsDamaged);
  return bytes;
}

export function isPicture(mime: string): boolean {
  return imageTypes.includes(mime);
}

/** For each type that is accepted, its subtype is an extension that systems know. */
export function extensionOf(mime: string): string {
  return mime.slice(mime.indexOf('/') + 1);
}

/** What the bytes may be. Opening them settles it. */
function documentTypeOf(detected: string, bytes: Buffer): string | undefined {
  if (detected === 'application/zip') return documentTypes.ofd;
  // XML need not have the declaration by which it is detected.
  if (detected === '' && /^\s*</.test(bytes.toString('utf8', 0, 100))) return documentTypes.xml;
  return Object.values(documentTypes).find((type) => type === detected);
}

/** What is kept of an upload. Its name and its declared type count for nothing. */
export async function acceptContent(bytes: Buffer): Promise<Content> {
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (isPicture(mime)) return { mime, bytes: await acceptImage(bytes) };
  const documentType = documentTypeOf(mime, bytes);
  if (!documentType) throw unsupported('Only JPEG, PNG, WebP, PDF, OFD and invoice XML files are accepted');
  if (bytes.length > limits.pdfBytes) throw fileTooLarge(limits.pdfBytes);
  return { mime: documentType, bytes };
}

export function thumbnailOf(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(thumbnailPixels, thumbnailPixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
