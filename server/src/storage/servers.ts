/**
 * Which servers run on a PostgreSQL database, and whether they share this data folder. Each puts a file named
 * by a random id into its folder, and holds an advisory lock of that id on its connections. No record is stored,
 * so a restored database and a moved folder need nothing done to them.
 */
import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Connection } from './database';

export const serverLockClass = 1;

function markPath(dataFolder: string, serverId: number): string {
  return join(dataFolder, 'servers', String(serverId));
}

export async function markFolder(
  dataFolder: string,
): Promise<{ serverId: number; unmark: () => Promise<void> }> {
  const serverId = randomInt(2 ** 31);
  const path = markPath(dataFolder, serverId);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, '');
  return { serverId, unmark: () => rm(path, { force: true }) };
}

export async function hasServerInOtherFolder({ orm }: Connection, dataFolder: string): Promise<boolean> {
  const { rows } = await orm.execute<{ id: number }>(sql`
    select distinct objid::int as id from pg_locks
    where locktype = 'advisory' and classid = ${serverLockClass} and objsubid = 2
      and database = (select oid from pg_database where datname = current_database())`);
  return rows.some(({ id }) => !existsSync(markPath(dataFolder, id)));
}
