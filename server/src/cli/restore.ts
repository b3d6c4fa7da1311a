import { openBackup, restoreBackup } from '../services/backup/restore';
import { readMigrations } from '../storage/migrate';
import { openEngine } from '../storage/open';
import { readArchive } from './archive';
import { takeStore } from './reach-store';
import { tell, tellFailure } from './run-operation';
import type { Settings } from './settings';

export async function restore(settings: Settings, file: string): Promise<void> {
  const { dataFolder } = settings;
  const backup = await openBackup(readArchive(file), readMigrations());
  const database = await takeStore({
    dataFolder,
    open: () => openEngine(settings, tellFailure),
    onWait: tell,
  });
  try {
    const { records, files } = await restoreBackup({ database, dataFolder }, backup);
    console.log(
      `Restored ${records} records and ${files} files, as they were at ${backup.manifest.takenAt}.`,
    );
  } finally {
    await database.close();
  }
}
