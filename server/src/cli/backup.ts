import { randomUUID } from 'node:crypto';
import { mkdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type Add, type BackupReport, takeBackup } from '../services/backup/take';
import type { Database } from '../storage/database';
import { lockFolder } from '../storage/engines/folder-lock';
import { openEngine } from '../storage/open';
import { writeArchive } from './archive';
import { CommandFailure } from './failure';
import { whenFree } from './reach-store';
import { reach, runOperation, tell, tellFailure } from './run-operation';
import type { Settings } from './settings';
import { writeWholeFile } from './whole-file';

function readAndClose(database: Database, { dataFolder }: Settings, add: Add): Promise<BackupReport> {
  return takeBackup({ database, dataFolder, now: () => new Date() }, add).finally(database.close);
}

/** Lends a new folder, to one backup at a time. What an interrupted one left there is removed first. */
async function withCopyFolder<Result>(
  { dataFolder }: Settings,
  use: (folder: string) => Promise<Result>,
): Promise<Result> {
  const parent = join(dataFolder, 'backing-up');
  const copies = join(parent, 'copies');
  const clear = (): Promise<void> => rm(copies, { recursive: true, force: true });
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const unlock = await whenFree(parent, async () => lockFolder(parent), tell);
  try {
    await clear();
    // Its name is new, since the server may still be copying for a backup that was interrupted.
    const folder = join(copies, randomUUID());
    await mkdir(folder, { recursive: true });
    return await use(folder);
  } finally {
    await clear().finally(unlock);
  }
}

/** The embedded database does one thing at a time, so a server's users would wait while it was read. */
async function readCopy(settings: Settings, add: Add): Promise<BackupReport> {
  const readInServer = (why: string): Promise<BackupReport> => {
    tell(`${why}, so the server pauses while the records are read.`);
    return runOperation(settings, 'backup', null, { onPage: add });
  };
  const { uid } = await stat(settings.dataFolder);
  // The server could not write into another user's folder, and later backups could not clear it.
  if (uid !== (process.getuid?.() ?? uid)) return readInServer('The data folder belongs to another user');
  return withCopyFolder(settings, async (dataFolder) =>
    (await runOperation(settings, 'copy', dataFolder))
      ? readAndClose(await openEngine({ dataFolder }, tellFailure), settings, add)
      : readInServer('The disk has no room for a copy of the database'),
  );
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  const { records, files, missingFiles } = await writeWholeFile(file, (stream) =>
    writeArchive(stream, async (add) => {
      const reached = await reach(settings, { create: false });
      if ('database' in reached) return readAndClose(reached.database, settings, add);
      reached.server.destroy();
      return readCopy(settings, add);
    }),
  );
  console.log(`Wrote ${records} records and ${files} files to ${file}.`);
  if (missingFiles.length > 0) {
    throw new CommandFailure(
      `The backup lacks ${missingFiles.length} of the store's files, such as ${missingFiles[0]}, because they are not in ${settings.dataFolder}. Check --data.`,
    );
  }
}
