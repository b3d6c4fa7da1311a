import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile, Picture } from './types';

const mayBeTransparent = ['image/png', 'image/webp', 'image/gif'];

export async function openPicture({ uri, mime }: LocalFile): Promise<Picture> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  // JPEG would turn a transparent ground black, and a phone's manipulator cannot paint one in.
  const format = mayBeTransparent.includes(mime) ? SaveFormat.WEBP : SaveFormat.JPEG;
  return {
    width: original.width,
    height: original.height,
    async encode(size, quality) {
      const resized = await ImageManipulator.manipulate(original).resize(size).renderAsync();
      const saved = await resized.saveAsync({ format, compress: quality });
      resized.release();
      return { uri: saved.uri, mime: `image/${format}`, bytes: new File(saved.uri).size };
    },
    release: () => original.release(),
  };
}
