/** The bytes of files, at `<data>/files/<the name's first two characters>/<name>`. They never change. */
import { randomBytes } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncFolder } from './disk';

export function filesFolder(dataFolder: string): string {
  return join(dataFolder, 'files');
}

export function newStorageId(): string {
  return randomBytes(16).toString('hex');
}

export function isStorageId(name: string): boolean {
  return /^[0-9a-f]{32}$/.test(name);
}

/** Throws on any name that we could not have generated, so that one from a backup cannot leave the folder. */
export function storedFilePath(dataFolder: string, storageId: string): string {
  if (!isStorageId(storageId)) throw new Error('Not the name of a stored file');
  return join(filesFolder(dataFolder), storageId.slice(0, 2), storageId);
}

/** Resolves once the bytes, and the folder entries that lead to them, would survive a power cut. */
export async function writeStoredFile(dataFolder: string, storageId: string, bytes: Buffer): Promise<void> {
  const path = storedFilePath(dataFolder, storageId);
  const createdFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, bytes, { mode: 0o600, flush: true }).catch(async (error: unknown) => {
    await rm(path, { force: true });
    throw error;
  });
  const parents = createdFolder ? [filesFolder(dataFolder), dataFolder] : [];
  await Promise.all([dirname(path), ...parents].map(syncFolder));
}

export function readStoredFile(dataFolder: string, storageId: string): Promise<Buffer> {
  return readFile(storedFilePath(dataFolder, storageId));
}

export function removeStoredFile(dataFolder: string, storageId: string): Promise<void> {
  return rm(storedFilePath(dataFolder, storageId), { force: true });
}
