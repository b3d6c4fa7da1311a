/** A file is written under another name and then renamed, so that it is either complete or not there. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, rmSync } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { syncFile, syncFolder } from '../storage/files/disk';
import { CommandFailure } from './failure';

type Write<Result> = (stream: Writable) => Promise<Result>;

/** The name that a staged file is meant to get. */
export function finalNameOf(stagedFile: string): string {
  return stagedFile.replace(/\.\w+\.unfinished$/, '');
}

/**
 * Writes a file beside `path` that only its owner can read, and syncs it. A path that cannot be written is
 * refused before `write` runs. `write` need not end the stream.
 */
export async function stageFile<Result>(
  path: string,
  write: Write<Result>,
): Promise<{ stagedFile: string; result: Result }> {
  const existing = await stat(path).catch(() => undefined);
  if (existing && !existing.isFile()) throw new CommandFailure(`Cannot write ${path}: it is not a file.`);

  const stagedFile = resolve(`${path}.${randomUUID().slice(0, 8)}.unfinished`);
  const stream = createWriteStream(stagedFile, { flags: 'wx', mode: 0o600 });
  await once(stream, 'open').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandFailure(
      `Cannot write ${path}: ${code === 'ENOENT' ? 'its folder does not exist' : code}.`,
    );
  });
  const discardAndDie = (signal: NodeJS.Signals): void => {
    rmSync(stagedFile, { force: true });
    process.kill(process.pid, signal);
  };
  process.once('SIGINT', discardAndDie).once('SIGTERM', discardAndDie);
  try {
    const [result] = await Promise.all([
      write(stream).then((value) => {
        stream.end();
        return value;
      }),
      finished(stream),
    ]);
    await syncFile(stagedFile);
    await syncFolder(dirname(stagedFile));
    return { stagedFile, result };
  } catch (error) {
    stream.destroy();
    await rm(stagedFile, { force: true });
    throw error;
  } finally {
    process.off('SIGINT', discardAndDie).off('SIGTERM', discardAndDie);
  }
}

export async function moveIntoPlace(stagedFile: string, path: string): Promise<void> {
  await rename(stagedFile, path);
  await syncFolder(dirname(path));
}

export async function writeWholeFile<Result>(path: string, write: Write<Result>): Promise<Result> {
  const { stagedFile, result } = await stageFile(path, write);
  await moveIntoPlace(stagedFile, path);
  return result;
}
