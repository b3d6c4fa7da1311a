import { pdfMime } from './file-types';
import type * as native from './picture';
import { type LocalFile, type Picture, ReadInterrupted } from './types';

/** A page that is being left or reloaded has its reads failed, and runs on for a moment. */
async function blobAt(uri: string): Promise<Blob> {
  try {
    return await (await fetch(uri)).blob();
  } catch (cause) {
    throw new ReadInterrupted(uri, { cause });
  }
}

/** On a canvas: expo-image-manipulator's web build resamples in JavaScript, and freezes the page on a photo. */
export async function openPicture({ uri }: LocalFile): Promise<Picture> {
  const original = await createImageBitmap(await blobAt(uri));
  let lastAttempt = '';
  return {
    width: original.width,
    height: original.height,
    async encode(
      { width, height },
      quality,
      band = { top: 0, width: original.width, height: original.height },
    ) {
      // Not an OffscreenCanvas, which iPhones lack before iOS 16.4.
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas');
      // JPEG would turn a transparent ground black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(original, 0, band.top, band.width, band.height, 0, 0, width, height);
      const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
      // Safari caps the memory of a page's canvases, and is slow to collect them.
      canvas.width = 0;
      if (!blob) throw new Error('The browser could not encode the picture');
      URL.revokeObjectURL(lastAttempt);
      lastAttempt = URL.createObjectURL(blob);
      return { uri: lastAttempt, mime: blob.type, bytes: blob.size };
    },
    release: () => original.close(),
  };
}

export const takeBytes: typeof native.takeBytes = async ({ uri }) => {
  const bytes = await (await blobAt(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(bytes);
};

export const savePdf: typeof native.savePdf = (bytes) => ({
  uri: URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: pdfMime })),
  mime: pdfMime,
});
