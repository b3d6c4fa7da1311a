import { Directory, Paths } from 'expo-file-system';

/** Removes the libraries' own copies: files that were picked and not kept, and attempts at shrinking. */
export async function clearPickerCache(): Promise<void> {
  for (const name of ['ImagePicker', 'DocumentPicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
