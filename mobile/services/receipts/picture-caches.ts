import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Removes the libraries' own copies: files picked and not kept, attempts at shrinking, receipts that were looked at. */
export async function clearPictureCaches(): Promise<void> {
  for (const name of ['ImagePicker', 'DocumentPicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
