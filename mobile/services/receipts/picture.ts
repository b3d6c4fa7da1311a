import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { pdfMime } from './file-types';
import type { Band, LocalFile, Picture, Size } from './types';

const mayBeTransparent = ['image/png', 'image/webp', 'image/gif'];

/** A context keeps a whole bitmap until it is released, and Android cancels the render of one that nothing holds. */
async function render(source: string | ImageRef, size?: Size, band?: Band): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (band) context.crop({ originX: 0, originY: band.top, width: band.width, height: band.height });
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function openPicture({ uri, mime }: LocalFile): Promise<Picture> {
  const original = await render(uri);
  // JPEG would turn a transparent ground black, and a phone's manipulator cannot paint one in.
  const wholeFormat = mayBeTransparent.includes(mime) ? SaveFormat.WEBP : SaveFormat.JPEG;
  let lastAttempt: File | undefined;
  return {
    width: original.width,
    height: original.height,
    async encode(size, quality, band) {
      const format = band ? SaveFormat.JPEG : wholeFormat;
      const resized = await render(original, size, band);
      try {
        const saved = await resized.saveAsync({ format, compress: quality });
        if (lastAttempt?.exists) lastAttempt.delete();
        lastAttempt = new File(saved.uri);
        return { uri: saved.uri, mime: `image/${format}`, bytes: lastAttempt.size };
      } finally {
        resized.release();
      }
    },
    release: () => original.release(),
  };
}

/** The bytes of an encoded picture, whose file is then gone. */
export async function takeBytes({ uri }: LocalFile): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function savePdf(bytes: Uint8Array): LocalFile {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.create();
  file.write(bytes);
  return { uri: file.uri, mime: pdfMime };
}
