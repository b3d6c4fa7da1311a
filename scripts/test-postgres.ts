/** Runs the server's tests on PostgreSQL. They make databases of their own, so DATABASE_URL's is not touched. */
import { startCluster } from './postgres-cluster';
import { runProgram } from './run-program';

const { DATABASE_URL, ...variables } = process.env;
// Every file makes and drops a database, and no test cuts the power.
const cluster = DATABASE_URL ? undefined : await startCluster(['fsync = off', 'full_page_writes = off']);
try {
  process.exitCode = await runProgram(
    process.execPath,
    ['node_modules/vitest/vitest.mjs', 'run', '--project', 'server', ...process.argv.slice(2)],
    { env: { ...variables, TEST_DATABASE_URL: cluster?.url ?? DATABASE_URL } },
  );
} finally {
  await cluster?.stop();
}
