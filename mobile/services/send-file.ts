/** `fetch` cannot tell how far an upload has got, so files go their own way. */
import { File, UploadType } from 'expo-file-system';
import type { LocalFile } from './receipts/types';

export interface FileUpload {
  id: string;
  file: LocalFile;
  onProgress(fraction: number): void;
}

export async function sendFile(
  url: string,
  { id, file, onProgress }: FileUpload,
  { headers, signal }: { headers: Record<string, string>; signal: AbortSignal },
): Promise<{ status: number; text: string }> {
  const { status, body } = await new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mime,
    parameters: { id },
    // A background session waits for a network in silence, where the app would say that there is none.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  return { status, text: body };
}
