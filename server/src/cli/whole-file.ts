import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, rmSync } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { syncFile, syncFolder } from '../storage/disk';
import { CommandFailure } from './failure';

/**
 * Writes a file that only its owner can read, and that is either complete under its name or not there.
 * A path that cannot be written is refused before `write` runs. `write` need not end the stream.
 */
export async function writeWholeFile<Result>(
  path: string,
  write: (stream: Writable) => Promise<Result>,
): Promise<Result> {
  const existing = await stat(path).catch(() => undefined);
  if (existing && !existing.isFile()) throw new CommandFailure(`Cannot write ${path}: it is not a file.`);

  const unfinished = `${path}.${randomUUID().slice(0, 8)}.unfinished`;
  const stream = createWriteStream(unfinished, { flags: 'wx', mode: 0o600 });
  await once(stream, 'open').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandFailure(
      `Cannot write ${path}: ${code === 'ENOENT' ? 'its folder does not exist' : code}.`,
    );
  });
  const discardAndDie = (signal: NodeJS.Signals): void => {
    rmSync(unfinished, { force: true });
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
    await syncFile(unfinished);
    await rename(unfinished, path);
    await syncFolder(dirname(path));
    return result;
  } finally {
    process.off('SIGINT', discardAndDie).off('SIGTERM', discardAndDie);
    stream.destroy();
    await rm(unfinished, { force: true });
  }
}
