/** A `test` that writes files to a folder and runs the import command on it. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importFiles } from '../../src/cli/import';
import { test as base } from './fixtures';

type Load = (files: Record<string, string | Uint8Array>, options?: object) => Promise<void>;

export const test = base.extend<{ load: Load }>({
  load: ({ store, org, folder }, use) =>
    use(async (files, options) => {
      for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
      await importFiles(store.settings, [folder], { org: org.code, ...options });
    }),
});
