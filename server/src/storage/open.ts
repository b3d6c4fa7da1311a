import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from './database';
import { migrate } from './migrate';

export interface StoreAddress {
  dataFolder: string;
  /** PostgreSQL, in place of the embedded database in the data folder. */
  databaseUrl?: string;
}

export async function openDatabase(
  { dataFolder, databaseUrl }: StoreAddress,
  onError: (error: Error) => void,
): Promise<Database> {
  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  const database = databaseUrl
    ? (await import('./engines/postgres')).openPostgres(databaseUrl, onError)
    : await (await import('./engines/embedded')).openEmbedded(join(dataFolder, 'database'));
  await migrate(database);
  return database;
}
