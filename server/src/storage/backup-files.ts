import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Connection } from './database';
import { syncFolder } from './disk';
import { filesFolder, storedFilePath, writeStoredFile } from './file-store';
import { files } from './schema/files';

export async function selectStorageIds({ orm }: Connection): Promise<string[]> {
  const rows = await orm.select({ storageId: files.storageId }).from(files).orderBy(files.storageId);
  return rows.map(({ storageId }) => storageId);
}

/** Holds a backup's files aside until all of it has been read, so that a damaged one replaces nothing. */
export class StagedFiles {
  readonly storageIds: string[] = [];
  private readonly staging: string;

  constructor(private readonly dataFolder: string) {
    this.staging = join(dataFolder, 'restoring');
  }

  async add(storageId: string, bytes: Buffer): Promise<void> {
    await writeStoredFile(this.staging, storageId, bytes);
    this.storageIds.push(storageId);
  }

  async moveIntoPlace(): Promise<void> {
    const folders = new Set<string>();
    for (const storageId of this.storageIds) {
      const path = storedFilePath(this.dataFolder, storageId);
      if (!folders.has(dirname(path))) await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      folders.add(dirname(path));
      await rename(storedFilePath(this.staging, storageId), path);
    }
    if (folders.size === 0) return;
    for (const folder of [...folders, filesFolder(this.dataFolder), this.dataFolder])
      await syncFolder(folder);
  }

  discard(): Promise<void> {
    return rm(this.staging, { recursive: true, force: true });
  }
}
