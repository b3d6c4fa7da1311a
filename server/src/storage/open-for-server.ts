import type { Database } from './database';
import { type StoreAddress, openDatabase } from './open';
import { markFolder } from './servers';

/** Like `openDatabase`. On PostgreSQL, statements then have a time limit, which the migrations before did not. */
export async function openForServer(
  address: StoreAddress,
  onError: (error: Error) => void,
): Promise<Database> {
  const migrated = await openDatabase(address, onError);
  if (!address.databaseUrl) return migrated;
  await migrated.close();

  const { serverId, unmark } = await markFolder(address.dataFolder);
  try {
    const { openPostgres } = await import('./engines/postgres');
    const database = await openPostgres(address.databaseUrl, onError, serverId);
    return { ...database, close: () => database.close().finally(unmark) };
  } catch (error) {
    await unmark();
    throw error;
  }
}
