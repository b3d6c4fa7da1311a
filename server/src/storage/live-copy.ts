/**
 * Copies the embedded database while it goes on working, as PostgreSQL's own base backup does. The files are
 * of many moments. Opening the copy replays the log, which brings them all to one.
 */
import { randomBytes } from 'node:crypto';
import { constants, readFileSync } from 'node:fs';
import { copyFile, mkdir, readdir, stat, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Database } from './database';

const controlFile = join('global', 'pg_control');
const logFolder = 'pg_wal';
const slotsFolder = 'pg_replslot';

/** The database removes files of its own meanwhile, and the log says so. */
function ignoreVanished(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function copyFolder(from: string, to: string, leftEmpty: string[] = []): Promise<void> {
  for (const entry of (await readdir(from, { withFileTypes: true }).catch(ignoreVanished)) ?? []) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) {
      await mkdir(target);
      if (!leftEmpty.includes(entry.name)) await copyFolder(source, target);
    } else {
      await copyFile(source, target, constants.COPYFILE_FICLONE).catch((error) =>
        stat(to).then(() => ignoreVanished(error)),
      );
    }
  }
}

/** With as much again to spare, since a full disk would stop the server. */
export async function hasRoomForCopy(folder: string): Promise<boolean> {
  let bytes = 0;
  for (const name of await readdir(folder, { recursive: true }))
    bytes += (await stat(join(folder, name)).catch(ignoreVanished))?.size ?? 0;
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize > 2 * bytes;
}

export async function copyWhileRunning(database: Database, from: string, to: string): Promise<void> {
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
    await copyFolder(from, to, [logFolder, slotsFolder]);
    await copyFolder(join(from, logFolder), join(to, logFolder));
    await writeFile(join(to, controlFile), control);
  } finally {
    await database.connect(({ orm }) => orm.execute(sql`select pg_drop_replication_slot(${slot})`));
  }
}
