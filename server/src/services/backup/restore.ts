import { isDeepStrictEqual } from 'node:util';
import type * as z from 'zod';
import { StagedFiles } from '../../storage/backup/files';
import type { Connection } from '../../storage/database';
import {
  analyseTables,
  emptyTables,
  holdsRecords,
  insertRows,
  listTables,
  setSequences,
  withoutForeignKeys,
  withoutIndexes,
  withoutTriggers,
} from '../../storage/backup/dump';
import { isStorageId } from '../../storage/files/file-store';
import { type Migrations, lockSchema, migrate, migrationLevel } from '../../storage/migrate';
import { StoreError } from '../../storage/store-error';
import type { Backend } from '../backend';
import { holdAfterRestore } from '../exports/restore-hold';
import {
  type BackupEntry,
  type Manifest,
  type Summary,
  backupFormat,
  manifestSchema,
  summarySchema,
} from './format';

export interface OpenedBackup {
  manifest: Manifest;
  /** What follows the manifest. */
  entries: AsyncIterable<BackupEntry>;
  migrations: Migrations;
}

type Target = Pick<Backend, 'database' | 'dataFolder'>;

function damaged(why: string): StoreError {
  return new StoreError(`The backup is damaged: ${why}. Nothing was restored.`);
}

function parseEntry<Value>(schema: z.ZodType<Value>, entry: BackupEntry | undefined): Value | undefined {
  try {
    return schema.parse(JSON.parse(String(entry?.bytes)));
  } catch {
    return undefined;
  }
}

/** Reads only the manifest, so that a wrong file is refused before any store is created for it. */
export async function openBackup(
  entries: AsyncGenerator<BackupEntry>,
  migrations: Migrations,
): Promise<OpenedBackup> {
  const first: BackupEntry | undefined = (await entries.next()).value;
  const version = parseEntry(manifestSchema.pick({ program: true, format: true, level: true }), first);
  if (!version) throw new StoreError('This file is not a backup made by expense-approval.');
  if (version.format > backupFormat || version.level > migrations.length) {
    throw new StoreError('The backup was made by a newer release. Upgrade the program.');
  }
  const manifest = parseEntry(manifestSchema, first);
  if (!manifest) throw damaged('its manifest cannot be read');
  return { manifest, entries, migrations };
}

async function loadEntries(
  connection: Connection,
  { manifest, entries }: OpenedBackup,
  staged: StagedFiles,
): Promise<Summary> {
  const tables = new Map((await listTables(connection)).map((table) => [table.name, table]));
  for (const [name, columns] of Object.entries(manifest.columns)) {
    if (
      !isDeepStrictEqual(
        columns,
        tables.get(name)?.columns.map((column) => column.name),
      )
    ) {
      throw new StoreError(
        `The backup's table ${name} is not one of this program's at schema ${manifest.level}.`,
      );
    }
  }

  // Rows that migrations put there are in the backup too.
  await emptyTables(connection);
  let records = 0;
  let storing = Promise.resolve();
  let summary: Summary | undefined;
  for await (const entry of entries) {
    const [kind, name = ''] = entry.name.split('/');
    const table = tables.get(name);
    if (kind === 'records' && table) {
      const rows = entry.bytes.toString().split('\n');
      // The next page is unpacked while the database stores this one.
      await storing;
      storing = insertRows(connection, table, rows);
      storing.catch(() => undefined);
      records += rows.length;
    } else if (kind === 'files' && isStorageId(name)) await staged.add(name, entry.bytes);
    else if (kind === 'summary.json') summary = parseEntry(summarySchema, entry);
    else throw damaged(`it holds ${JSON.stringify(entry.name)}`);
  }
  await storing;
  if (summary?.records !== records || summary.files !== staged.count) throw damaged('part of it is missing');
  return summary;
}

/** All or nothing. An older backup is loaded into the tables of its time, which are then migrated. */
export function loadBackup(
  { database, dataFolder }: Target,
  backup: OpenedBackup,
  finish?: (connection: Connection) => Promise<void>,
): Promise<Summary> {
  const { manifest, migrations } = backup;
  return database.transaction(async (connection) => {
    await lockSchema(connection);
    if (await holdsRecords(connection)) {
      throw new StoreError('The store is not empty. Restore into a new data folder or database.');
    }
    if ((await migrationLevel(connection)) > manifest.level) {
      throw new StoreError(
        'The store already has newer tables than the backup. Restore into a data folder or database that has never been used.',
      );
    }
    await migrate(connection, migrations.slice(0, manifest.level));

    const staged = new StagedFiles(dataFolder);
    try {
      // What an interrupted restore left must not be moved in with this one's files.
      await staged.discard();
      const summary = await withoutForeignKeys(connection, () =>
        withoutIndexes(connection, () =>
          withoutTriggers(connection, () => loadEntries(connection, backup, staged)),
        ),
      ).catch((error: Error) => {
        // Classes 22 and 23 are PostgreSQL's for values and constraints. Anything else is not the backup's fault.
        const { code = '' } = (error.cause ?? {}) as { code?: string };
        throw /^2[23]/.test(code) ? damaged('some of its records cannot be stored') : error;
      });
      await setSequences(connection, summary.sequences);
      await migrate(connection, migrations);
      await finish?.(connection);
      await analyseTables(connection);
      await staged.moveIntoPlace();
      return summary;
    } finally {
      await staged.discard();
    }
  });
}

/** Loads the backup and, in the same transaction, guards against what was numbered and paid after it. */
export function restoreBackup(target: Target, backup: OpenedBackup): Promise<Summary> {
  const takenAt = new Date(backup.manifest.takenAt);
  return loadBackup(target, backup, (connection) => holdAfterRestore(connection, takenAt, new Date()));
}
