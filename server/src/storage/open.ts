import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from './database';
import { migrate, migrationLevel, readMigrations, refuseNewer } from './migrate';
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

/** Opens a store that exists, and leaves its tables at the schema they have. */
export async function openUnmigrated(address: StoreAddress, onError: OnError): Promise<Database> {
  const { dataFolder, databaseUrl } = address;
  const missing = new StoreError(
    databaseUrl
      ? 'The database at DATABASE_URL holds no store. Check the address.'
      : `There is no store in ${dataFolder}. Check --data and DATABASE_URL.`,
  );
  if (!databaseUrl && !existsSync(embeddedFolder(dataFolder))) throw missing;

  const database = await openEngine(address, onError);
  try {
    const level = await database.connect(migrationLevel);
    if (level === 0) throw missing;
    refuseNewer(level, readMigrations());
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the database and brings its tables up to date. With `create` off, one that does not exist is refused. */
export async function openDatabase(
  address: StoreAddress,
  onError: OnError,
  { create = true } = {},
): Promise<Database> {
  const database = await (create ? openEngine : openUnmigrated)(address, onError);
  try {
    await database.transaction((connection) => migrate(connection, readMigrations()));
    if (create) await mkdir(address.dataFolder, { recursive: true, mode: 0o700 });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
