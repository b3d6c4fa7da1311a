import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
}

/**
 * Asks for an entry only once the one before it is written, and for none after the zip is destroyed.
 * Nothing is compressed, since pictures, PDFs and workbooks already are.
 */
export function zipStream(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zip = new ZipFile();
  const file = new PassThrough();
  const closing = new AbortController();
  file.once('close', () => closing.abort());
  const fail = (error: Error): void => void file.destroy(error);

  async function addAll(): Promise<void> {
    for await (const { path, content } of entries) {
      zip.addReadStream(content, path, { compress: false, mtime });
      await finished(content, { signal: closing.signal }).finally(() => content.destroy());
    }
    zip.end();
  }
  zip.on('error', fail);
  addAll().catch(fail);
  return zip.outputStream.pipe(file);
}
