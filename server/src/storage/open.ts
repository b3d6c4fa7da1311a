import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from './database';
import { migrate, migrationLevel, readMigrations } from './migrate';
import { StoreError } from './store-error';

export interface StoreAddress {
  dataFolder: string;
  /** PostgreSQL, in place of the embedded database in the data folder. */
  databaseUrl?: string;
}

type OnError = (error: Error) => void;

export function embeddedFolder(dataFolder: string): string {
  return join(dataFolder, 'database');
}

/** Opens the database as it is, with whatever tables it has. Throws `FolderInUse` if another process has it. */
export async function openEngine(
  { dataFolder, databaseUrl }: StoreAddress,
  onError: OnError,
): Promise<Database> {
  if (databaseUrl) return (await import('./engines/postgres')).openPostgres(databaseUrl, onError);

  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  const unlock = (await import('./engines/folder-lock')).lockFolder(dataFolder);
  try {
    const database = await (
      await import('./engines/embedded')
    ).openEmbedded(embeddedFolder(dataFolder), onError);
    return { ...database, close: () => database.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}

/** Opens the database and brings its tables up to date. With `create` off, one that does not exist is refused. */
export async function openDatabase(
  address: StoreAddress,
  onError: OnError,
  { create = true } = {},
): Promise<Database> {
  const { dataFolder, databaseUrl } = address;
  const missing = new StoreError(
    databaseUrl
      ? 'The database at DATABASE_URL holds no store. Check the address.'
      : `There is no store in ${dataFolder}. Check --data and DATABASE_URL.`,
  );
  if (!create && !databaseUrl && !existsSync(embeddedFolder(dataFolder))) throw missing;

  const database = await openEngine(address, onError);
  try {
    if (!create && (await database.connect(migrationLevel)) === 0) throw missing;
    await database.transaction((connection) => migrate(connection, readMigrations()));
    if (create) await mkdir(dataFolder, { recursive: true, mode: 0o700 });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
