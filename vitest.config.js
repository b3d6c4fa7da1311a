import { defineConfig } from 'vitest/config';

/** `npm run test:postgres` runs the `server` project again, and would learn nothing new from these. */
const withoutDatabase = [
  'imports/cells',
  'imports/encodings',
  'operations/app-links',
  'operations/engines',
  'receipts/documents',
  'receipts/fields',
  'receipts/ocr',
].map((name) => `server/tests/${name}.test.ts`);

export default defineConfig({
  test: {
    // Files share a worker's modules, so that each does not load the server and compile its database anew.
    // `vi.mock` would therefore not work: use `vi.spyOn`.
    isolate: false,
    // For hangs alone. Beside CI's other checks, the test that first loads OCR takes most of a minute.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/tests/**/*.test.ts'] } },
      { extends: true, test: { name: 'no-database', include: withoutDatabase } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/tests/**/*.test.ts'],
          exclude: withoutDatabase,
          globalSetup: 'server/tests/support/global-setup.ts',
          // No file keeps its embedded database long enough to repay optimising its WebAssembly.
          execArgv: ['--liftoff-only'],
        },
      },
    ],
  },
});
