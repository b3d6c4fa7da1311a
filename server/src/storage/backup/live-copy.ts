/**
 * Copies the embedded database while it goes on working, as PostgreSQL's own base backup does. The files are
 * of many moments. Opening the copy replays the log, which brings them all to one.
 */
import { randomBytes } from 'node:crypto';
import { constants, readFileSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { embeddedFolder } from '../open';

const controlFile = join('global', 'pg_control');
const logFolder = 'pg_wal';
const slotsFolder = 'pg_replslot';

/** The database removes files of its own meanwhile, and the log says so. */
function ignoreVanished(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function copyFolder(
  from: string,
  to: string,
  signal: AbortSignal,
  leftEmpty: string[] = [],
): Promise<void> {
  for (const entry of (await readdir(from, { withFileTypes: true }).catch(ignoreVanished)) ?? []) {
    signal.throwIfAborted();
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) {
      await mkdir(target);
      if (!leftEmpty.includes(entry.name)) await copyFolder(source, target, signal);
    } else {
      await copyFile(source, target, constants.COPYFILE_FICLONE).catch((error) =>
        stat(to).then(() => ignoreVanished(error)),
      );
    }
  }
}

/** With as much again to spare, since a full disk would stop the server. */
async function hasRoomForCopy(folder: string): Promise<boolean> {
  let bytes = 0;
  for (const name of await readdir(folder, { recursive: true }))
    bytes += (await stat(join(folder, name)).catch(ignoreVanished))?.size ?? 0;
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize > 2 * bytes;
}

async function copyWhileRunning(
  database: Database,
  from: string,
  to: string,
  signal: AbortSignal,
): Promise<void> {
  // A slot stops checkpoints from discarding the log. A temporary one would go at anyone's first failed statement.
  const slot = `copy_${randomBytes(8).toString('hex')}`;
  const control = await database.connect(async ({ orm }) => {
    await orm.execute(sql`select pg_create_physical_replication_slot(${slot}, true)`);
    await orm.execute(sql`checkpoint`);
    // It says where the replay starts, so it must be older than every other file.
    return readFileSync(join(from, controlFile));
  });
  try {
    await mkdir(to, { mode: 0o700 });
    await copyFolder(from, to, signal, [logFolder, slotsFolder]);
    await copyFolder(join(from, logFolder), join(to, logFolder), signal);
    await writeFile(join(to, controlFile), control);
  } finally {
    await database.connect(({ orm }) => orm.execute(sql`select pg_drop_replication_slot(${slot})`));
  }
}

export function backupFolder(dataFolder: string): string {
  return join(dataFolder, 'backing-up');
}

/**
 * Answers a new data folder that holds the copy, or null when the disk has no room for one.
 * It clears what earlier calls left, so calls must not overlap.
 */
export async function copyForBackup(
  { database, dataFolder }: { database: Database; dataFolder: string },
  signal: AbortSignal,
): Promise<string | null> {
  signal.throwIfAborted();
  const copies = join(backupFolder(dataFolder), 'copies');
  const clear = (): Promise<void> => rm(copies, { recursive: true, force: true });
  await clear();
  if (!(await hasRoomForCopy(embeddedFolder(dataFolder)))) return null;
  await mkdir(copies, { recursive: true, mode: 0o700 });
  const copy = await mkdtemp(join(copies, 'copy-'));
  try {
    await copyWhileRunning(database, embeddedFolder(dataFolder), embeddedFolder(copy), signal);
    return copy;
  } catch (error) {
    await clear();
    throw error;
  }
}
