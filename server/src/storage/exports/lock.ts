import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { lockFolder } from '../engines/folder-lock';
import { FolderInUse } from '../store-error';

/**
 * Lets one export command run at a time, so that a batch without a file is known to be abandoned and not being written.
 * Either lock ends with its process. Throws `FolderInUse` while another has it.
 */
export async function withExportLock<Result>(
  dataFolder: string,
  database: Database | undefined,
  work: () => Promise<Result>,
): Promise<Result> {
  // Commands on PostgreSQL need not share a data folder, or a machine.
  if (database?.engine === 'postgres') {
    return database.connect(async ({ orm }) => {
      const key = sql`hashtext('export command'), 0`;
      const { rows } = await orm.execute(sql`select 1 where pg_try_advisory_lock(${key})`);
      if (rows.length === 0) throw new FolderInUse('the export');
      // An unlock fails only on a lost connection, which unlocks too.
      return work().finally(() => orm.execute(sql`select pg_advisory_unlock(${key})`).catch(() => undefined));
    });
  }
  const folder = join(dataFolder, 'exporting');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unlock = lockFolder(folder);
  return work().finally(unlock);
}
