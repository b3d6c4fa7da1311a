import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { LocalFile, Picture, Size } from './types';

const mayBeTransparent = ['image/png', 'image/webp', 'image/gif'];

/** A context keeps a whole bitmap until it is released, and Android cancels the render of one that nothing holds. */
async function render(source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function openPicture({ uri, mime }: LocalFile): Promise<Picture> {
  const original = await render(uri);
  // JPEG would turn a transparent ground black, and a phone's manipulator cannot paint one in.
  const format = mayBeTransparent.includes(mime) ? SaveFormat.WEBP : SaveFormat.JPEG;
  let lastAttempt: File | undefined;
  return {
    width: original.width,
    height: original.height,
    async encode(size, quality) {
      const resized = await render(original, size);
      try {
        const saved = await resized.saveAsync({ format, compress: quality });
        lastAttempt?.delete();
        lastAttempt = new File(saved.uri);
        return { uri: saved.uri, mime: `image/${format}`, bytes: lastAttempt.size };
      } finally {
        resized.release();
      }
    },
    release: () => original.release(),
  };
}
