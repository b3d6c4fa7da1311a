import { execFileSync } from 'node:child_process';
import { migratedTemplate } from './migrated-store';

/** Once, before the test files that would otherwise each make their own. */
export async function setup() {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'program'], { stdio: 'inherit' });
  if (!process.env.TEST_DATABASE_URL) await migratedTemplate();
}
