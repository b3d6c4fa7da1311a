import { mkdir, rm, stat } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { type BackupReport, writeBackup } from '../services/backup/take';
import type { Database } from '../storage/database';
import { lockFolder } from '../storage/engines/folder-lock';
import { backupFolder } from '../storage/backup/live-copy';
import { openEngine, openUnmigrated } from '../storage/open';
import type { RunningServer } from '../control/client';
import { CommandFailure } from './failure';
import { counted, tell, tellFailure } from './output';
import type { Settings } from './settings';
import { reachStore, whenFree } from './store';
import { moveIntoPlace, stageFile } from './whole-file';

function readAndClose(database: Database, { dataFolder }: Settings, output: Writable): Promise<BackupReport> {
  return writeBackup({ database, dataFolder, now: () => new Date() }, output).finally(database.close);
}

/** The embedded database does one thing at a time, so a server's users would wait while it was read. */
async function readCopy(server: RunningServer, settings: Settings, output: Writable): Promise<BackupReport> {
  const readInServer = (why: string): Promise<BackupReport> => {
    tell(`${why}, so the server pauses while the records are read.`);
    return server.writeBackup(output);
  };
  const { uid } = await stat(settings.dataFolder);
  // Opening the copy would leave files in it that the server could not clear.
  if (uid !== (process.getuid?.() ?? uid)) return readInServer('The data folder belongs to another user');

  const folder = backupFolder(settings.dataFolder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unlock = await whenFree(folder, async () => lockFolder(folder), tell);
  try {
    const copy = await server.copyDatabase();
    if (copy === null) return await readInServer('The disk has no room for a copy of the database');
    return await openEngine({ dataFolder: copy }, tellFailure)
      .then((database) => readAndClose(database, settings, output))
      .finally(() => rm(copy, { recursive: true }));
  } finally {
    unlock();
  }
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  const { dataFolder } = settings;
  const { stagedFile, result } = await stageFile(file, async (output) => {
    // Not migrated, so that the release before can still restore the backup, and still open the store.
    const open = (): Promise<Database> => openUnmigrated(settings, tellFailure);
    const store = await reachStore({ dataFolder, open, onWait: tell });
    return 'server' in store
      ? readCopy(store.server, settings, output)
      : readAndClose(store.database, settings, output);
  });
  const { records, files, missingFiles, firstMissingFile } = result;
  // The count is in the name, so that it cannot replace a backup that lacks fewer either.
  const name = missingFiles > 0 ? `${file}.lacks-${counted(missingFiles, 'file').replace(' ', '-')}` : file;
  await moveIntoPlace(stagedFile, name);
  console.log(`Wrote ${records} records and ${files} files to ${name}.`);
  if (missingFiles > 0) {
    throw new CommandFailure(
      `The backup lacks ${missingFiles} of the store's files, such as ${firstMissingFile}, because they are not in ${dataFolder}. Check --data. ${file} was not written or replaced.`,
    );
  }
}
