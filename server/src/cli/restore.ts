import { readArchive } from '../services/backup/archive';
import { openBackup, restoreBackup } from '../services/backup/restore';
import { readMigrations } from '../storage/migrate';
import { openEngine } from '../storage/open';
import { lostVoidsMessage } from './already-paid';
import { tell, tellFailure } from './output';
import type { Settings } from './settings';
import { takeStore } from './store';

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
    console.log(
      'Claims may have been paid since. Before the next export, run export claims --already-paid FILE... with the exports written since then, or export claims --none-paid.',
    );
    console.log(lostVoidsMessage);
  } finally {
    await database.close();
  }
}
