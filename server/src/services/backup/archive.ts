/** A backup's entries as a .tar.gz, which ordinary tools open and whose checksum shows damage. */
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { StoreError } from '../../storage/store-error';
import type { BackupEntry } from './format';

/** Receipts are most of a backup and are compressed already, so speed counts for more than size. */
const compressionLevel = 1;

/** Leaves `target` open. */
export async function writeArchive<Result>(
  target: Writable,
  fill: (add: (entry: BackupEntry) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const archive = pack();
  const written = pipeline(archive, createGzip({ level: compressionLevel }), target, { end: false });
  const add = ({ name, bytes }: BackupEntry): Promise<void> =>
    new Promise((resolve, reject) => {
      archive
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  const filled = fill(add).then((result) => {
    archive.finalize();
    return result;
  });
  const [result] = await Promise.all([filled, written]).finally(() => archive.destroy());
  return result;
}

export async function* readArchive(path: string): AsyncGenerator<BackupEntry> {
  const file = createReadStream(path);
  await once(file, 'open');
  const archive = extract();
  const read = pipeline(file, createGunzip(), archive);
  // Awaited below. Until then a failure shows in the loop, and must not count as unhandled.
  read.catch(() => undefined);
  try {
    for await (const entry of archive) yield { name: entry.header.name, bytes: await buffer(entry) };
    await read;
  } catch (error) {
    throw new StoreError(`${path} is damaged or is not a backup: ${(error as Error).message}.`);
  }
}
