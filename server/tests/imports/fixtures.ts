/** A `test` with a store that answers commands as a running server does, and a fresh sample company in it. */
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test as base, vi } from 'vitest';
import { answerCommands } from '../../src/cli/control-socket';
import type { Settings } from '../../src/cli/settings';
import type { Backend } from '../../src/services/backend';
import { importTables } from '../../src/services/imports/import-tables';
import { tableOf } from '../../src/services/imports/table';
import { createStore, select, withBackend } from '../faults/store';
import { type Sheets, rowsOf, sampleSheets } from '../support/sample-company';

export function tablesOf(sheets: Sheets) {
  return Object.entries(sheets).map(([name, sheet]) => tableOf(name, rowsOf(sheet)));
}

export function placesOf({ problems }) {
  return problems.map(({ file, row, column }) => `${file} ${row} ${column}`);
}

export async function createOrg(backend: Backend) {
  const code = `c${randomUUID().slice(0, 8)}`;
  const id = (await importTables(backend, tablesOf(sampleSheets(code)))).orgId as string;
  return {
    id,
    code,
    email: (who: string) => `${who}@${code}.example.com`,
    import: (sheets: Sheets, options = {}) =>
      importTables(backend, tablesOf(sheets), { org: code, ...options }),
    rows: (table: string, where = 'true') =>
      select(backend, `select * from ${table} where org_id = '${id}' and ${where}`),
    revision: async () =>
      (await select(backend, `select revision from organisations where id = '${id}'`))[0].revision,
  };
}

interface Fixtures {
  store: { backend: Backend; settings: Settings };
  org: Awaited<ReturnType<typeof createOrg>>;
  folder: string;
  /** What the command has printed so far. */
  printed: () => string;
}

export const test = base.extend<Fixtures>({
  store: [
    async ({}, use) => {
      const store = await createStore(process.env.DATABASE_URL);
      await withBackend(store, async (backend) => {
        const stop = await answerCommands({ ...backend, log: { ...console, info: () => undefined } });
        await use({ backend, settings: { ...store, logLevel: 'error' } });
        await stop();
      });
      await store.remove();
    },
    { scope: 'file' },
  ],
  org: async ({ store }, use) => use(await createOrg(store.backend)),
  folder: async ({ store }, use) => {
    const folder = join(store.settings.dataFolder, randomUUID());
    await mkdir(folder);
    await use(folder);
  },
  printed: [
    async ({}, use) => {
      const lines: string[] = [];
      for (const method of ['log', 'error'] as const)
        vi.spyOn(console, method).mockImplementation((line) => void lines.push(line));
      await use(() => lines.join('\n'));
      vi.restoreAllMocks();
    },
    { auto: true },
  ],
});
