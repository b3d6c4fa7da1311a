import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readArchive } from '../../src/services/backup/archive';
import { loadBackup, openBackup } from '../../src/services/backup/restore';
import { readMigrations } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { createEmptyStore } from '../support/migrated-store';
import { select } from '../support/store';

export function fixtureOf(level: number) {
  return join(import.meta.dirname, `fixtures/schema-${level}.tar.gz`);
}

/** The demo company as the release of that schema stored it, after these statements. */
export async function storeAtSchema(level: number, ...statements: string[]) {
  const store = await createEmptyStore(process.env.TEST_DATABASE_URL);
  onTestFinished(store.remove);
  const fixture = fixtureOf(level);
  const backend: any = { ...store, database: await openEngine(store, console.error) };
  try {
    await loadBackup(backend, await openBackup(readArchive(fixture), readMigrations().slice(0, level)));
    for (const statement of statements) await select(backend, statement);
  } finally {
    await backend.database.close();
  }
  return { store: { ...store, logLevel: 'error' }, fixture };
}
