import { existsSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { filesFolder } from '../storage/files/file-store';
import { hasAnyFile } from '../storage/files/files';
import { hasServerInOtherFolder } from '../storage/servers';
import type { Backend } from './backend';

/** Why this data folder cannot be the one that goes with this database, if it cannot. */
export async function dataFolderMismatch({
  database,
  dataFolder,
}: Pick<Backend, 'database' | 'dataFolder'>): Promise<string | undefined> {
  const isServedElsewhere = (): Promise<boolean> =>
    database.connect((connection) => hasServerInOtherFolder(connection, dataFolder));
  // Asked twice, since the connections of a server that has just stopped take a moment to go.
  if ((await isServedElsewhere()) && (await pause(1000).then(isServedElsewhere))) {
    return `A server with another data folder than ${dataFolder} is running on this database, and neither could show the other's receipts. Give both the same --data, on a shared disk if need be.`;
  }
  if (!existsSync(filesFolder(dataFolder)) && (await database.connect(hasAnyFile))) {
    return `The database has receipts, but ${dataFolder} has none. Give --data the folder that holds them, or restore a backup. If they are lost for good, create ${filesFolder(dataFolder)}.`;
  }
  return undefined;
}
