/** A `test` with a store that answers commands as a running server does, and a fresh sample company in it. */
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test as base, vi } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { answerCommands } from '../../src/control/server';
import type { Settings } from '../../src/cli/settings';
import type { Backend } from '../../src/services/backend';
import { createMigratedStore } from '../support/migrated-store';
import { addSampleCompany, importSheets, select } from '../support/store';
import type { Sheets } from '../support/sample-company';

export function placesOf({ problems }) {
  return problems.map(({ file, row, column }) => `${file} ${row} ${column}`);
}

export async function createOrg(backend: Backend) {
  const { id, code } = await addSampleCompany(backend);
  return {
    id,
    code,
    email: (who: string) => `${who}@${code}.example.com`,
    import: (sheets: Sheets, options = {}) => importSheets(backend, sheets, { org: code, ...options }),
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
      const store = await createMigratedStore(process.env.TEST_DATABASE_URL);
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
