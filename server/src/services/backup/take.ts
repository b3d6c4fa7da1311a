import type { Writable } from 'node:stream';
import { readStorageIds } from '../../storage/backup/files';
import type { Connection } from '../../storage/database';
import { listTables, readRows, readSequences } from '../../storage/backup/dump';
import { readStoredFile } from '../../storage/files/file-store';
import { migrationLevel } from '../../storage/migrate';
import type { Backend } from '../backend';
import { writeArchive } from './archive';
import { type BackupEntry, type Manifest, type Summary, backupFormat } from './format';

type Add = (entry: BackupEntry) => Promise<void>;
type Source = Pick<Backend, 'database' | 'dataFolder' | 'now'>;

export interface BackupReport {
  records: number;
  files: number;
  /** How many files have a record but are not in the data folder. */
  missingFiles: number;
  firstMissingFile?: string;
}

function jsonEntry(name: string, value: Manifest | Summary): BackupEntry {
  return { name, bytes: Buffer.from(JSON.stringify(value, null, 2)) };
}

async function addRecords(connection: Connection, takenAt: Date, add: Add): Promise<number> {
  const tables = await listTables(connection);
  await add(
    jsonEntry('manifest.json', {
      program: 'expense-approval',
      format: backupFormat,
      level: await migrationLevel(connection),
      takenAt: takenAt.toISOString(),
      columns: Object.fromEntries(
        tables.map(({ name, columns }) => [name, columns.map((column) => column.name)]),
      ),
    }),
  );
  let records = 0;
  for (const table of tables) {
    let page = 0;
    for await (const rows of readRows(connection, table)) {
      await add({ name: `records/${table.name}/${++page}.jsonl`, bytes: Buffer.from(rows.join('\n')) });
      records += rows.length;
    }
  }
  return records;
}

async function addFiles(
  storageIds: Set<string>,
  dataFolder: string,
  add: Add,
): Promise<Omit<BackupReport, 'records'>> {
  const missing: string[] = [];
  for (const storageId of storageIds) {
    const bytes = await readStoredFile(dataFolder, storageId).catch((error: NodeJS.ErrnoException) => {
      // One lost receipt must not stop every later backup.
      if (error.code !== 'ENOENT') throw error;
      missing.push(storageId);
    });
    if (bytes) await add({ name: `files/${storageId}`, bytes });
  }
  return {
    files: storageIds.size - missing.length,
    missingFiles: missing.length,
    firstMissingFile: missing[0],
  };
}

/** Every record as of one moment, and the files that those records name. */
export async function takeBackup({ database, dataFolder, now }: Source, add: Add): Promise<BackupReport> {
  const { records, sequences, storageIds } = await database.snapshot(async (connection) => ({
    records: await addRecords(connection, now(), add),
    sequences: await readSequences(connection),
    storageIds: await readStorageIds(connection),
  }));
  // Files never change, so the database is not held while they are read.
  const report = await addFiles(storageIds, dataFolder, add);
  await add(jsonEntry('summary.json', { records, files: report.files, sequences }));
  return { records, ...report };
}

export function writeBackup(source: Source, output: Writable): Promise<BackupReport> {
  return writeArchive(output, (add) => takeBackup(source, add));
}
