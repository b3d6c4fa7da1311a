import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Connection } from '../database';
import { syncFolder } from '../files/disk';
import { readPages } from './dump';
import { filesFolder, storedFilePath } from '../files/file-store';
import { files } from '../schema/files';

/** A disk syncs many files in the time of one. */
const writesAtOnce = 16;

export async function readStorageIds(connection: Connection): Promise<Set<string>> {
  const storageIds = new Set<string>();
  for await (const page of readPages(connection, sql`select ${files.storageId} from ${files}`))
    for (const storageId of page) storageIds.add(storageId);
  return storageIds;
}

/** Holds a backup's files aside until all of it has been read, so that a damaged one replaces nothing. */
export class StagedFiles {
  count = 0;
  private readonly staging: string;
  private readonly folders = new Set<string>();
  private readonly writes: Promise<void>[] = [];

  constructor(private readonly dataFolder: string) {
    this.staging = join(dataFolder, 'restoring');
  }

  async add(storageId: string, bytes: Buffer): Promise<void> {
    const path = storedFilePath(this.staging, storageId);
    if (!this.folders.has(dirname(path))) await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    this.folders.add(dirname(path));
    const write = writeFile(path, bytes, { mode: 0o600, flush: true });
    // Awaited in its turn. Until then a failure must not count as unhandled.
    write.catch(() => undefined);
    this.count++;
    if (this.writes.push(write) >= writesAtOnce) await this.writes.shift();
  }

  async moveIntoPlace(): Promise<void> {
    await Promise.all(this.writes);
    for (const staged of this.folders) {
      const folder = join(filesFolder(this.dataFolder), basename(staged));
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await Promise.all(
        (await readdir(staged)).map((name) => rename(join(staged, name), join(folder, name))),
      );
      await syncFolder(folder);
    }
    if (this.count > 0) await Promise.all([filesFolder(this.dataFolder), this.dataFolder].map(syncFolder));
  }

  async discard(): Promise<void> {
    await Promise.allSettled(this.writes);
    await rm(this.staging, { recursive: true, force: true });
  }
}
