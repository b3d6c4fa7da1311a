import { fileURLToPath } from 'node:url';

/** The build puts its bundle in dist/program, so the same relative path holds there as here. */
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** From server/src and from dist/program alike, this is the package's root. */
const packageRoot = new URL('../../', import.meta.url);

export const webFolder = fileURLToPath(new URL('dist/web', packageRoot));

/** The program that opens receipts in a process of its own. As source it needs a loader. */
export const receiptWorker = import.meta.url.endsWith('.ts')
  ? { path: new URL('receipts/worker.ts', import.meta.url), nodeOptions: ['--import', 'tsx'] }
  : { path: new URL('receipt-worker.js', import.meta.url), nodeOptions: [] };
