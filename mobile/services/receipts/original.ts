import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { documentExtensions } from './file-types';

export interface Original {
  uri: string;
  headers?: Record<string, string>;
  mime: string;
}

const copyOf = (mime: string): File => new File(Paths.cache, `receipt.${documentExtensions[mime]}`);

/** Hands a document, as it was picked, to the share sheet, where it can be saved or opened in another app. */
export async function exportOriginal({ uri, headers, mime }: Original): Promise<void> {
  const isOnDevice = uri.startsWith('file:');
  if (!isOnDevice) await File.downloadFileAsync(uri, copyOf(mime), { headers, idempotent: true });
  await shareAsync(isOnDevice ? uri : copyOf(mime).uri, { mimeType: mime });
}

/** Not straight after sharing: on Android the other app may not have read its copy yet. */
export function removeExportedCopies(): void {
  for (const copy of Object.keys(documentExtensions).map(copyOf)) if (copy.exists) copy.delete();
}
