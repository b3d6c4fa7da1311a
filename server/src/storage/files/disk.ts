import { open, statfs } from 'node:fs/promises';

async function sync(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export function syncFile(path: string): Promise<void> {
  return sync(path, 'r+');
}

/** Makes a new or renamed entry survive a power cut. Windows has no such call, and journals names itself. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await sync(path, 'r');
}

/** Left for the embedded database, which stops when it cannot write. */
const reserve = { bytes: 100 * 1024 * 1024, shareOfSmallDisk: 0.05 };

export async function diskSpace(
  path: string,
): Promise<{ freeBytes: number; totalBytes: number; isFull: boolean }> {
  const { bavail, blocks, bsize, files, ffree } = await statfs(path);
  const [freeBytes, totalBytes] = [bavail * bsize, blocks * bsize];
  const isShortOfBytes = freeBytes < Math.min(reserve.bytes, totalBytes * reserve.shareOfSmallDisk);
  return { freeBytes, totalBytes, isFull: isShortOfBytes || (files > 0 && ffree === 0) };
}

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');
}
