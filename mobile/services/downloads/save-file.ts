import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileToSave {
  /** On the server, or on the device. */
  uri: string;
  headers?: Record<string, string>;
  /** With its extension. */
  name: string;
  /** Without it, the system goes by the extension. */
  mime?: string;
}

const copies = (): Directory => new Directory(Paths.cache, 'downloads');

/** Not straight after sharing: on Android the other app may not have read its copy yet. */
export function removeSavedCopies(): void {
  if (copies().exists) copies().delete();
}

/** Hands a file to the share sheet, where it can be saved, printed or opened in another app. */
export async function saveFile(
  { uri, headers, name, mime }: FileToSave,
  signal?: AbortSignal,
): Promise<void> {
  if (uri.startsWith('file:')) return shareAsync(uri, { mimeType: mime });
  copies().create({ idempotent: true });
  const copy = new File(copies(), name);
  await File.downloadFileAsync(uri, copy, { headers, idempotent: true, signal });
  await shareAsync(copy.uri, { mimeType: mime });
}
