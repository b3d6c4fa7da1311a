/** `npm run test:faults [-- --engine embedded|postgres --seed S --operations N --kills N --restores N]` */
import { Command, Option } from 'commander';
import { startCluster } from '../../../scripts/postgres-cluster';
import { runFaults } from './run';

function count(typed: string) {
  return /^\d+$/.test(typed) ? Number(typed) : program.error(`"${typed}" is not a whole number`);
}

const engines = ['embedded', 'postgres'];
const program = new Command('test:faults')
  .addOption(new Option('--engine <name>', 'only this engine').choices(engines))
  .option('--seed <text>', "fixes the clients' choices", '1')
  .option('--operations <count>', 'writes to attempt', count, 10_000)
  .option('--kills <count>', 'times to kill a server', count, 50)
  .option('--restores <count>', 'times to lose the store and restore a backup', count, 6);
const { engine: only, seed, operations, kills, restores } = program.parse().opts();

const interruption = new AbortController();
const { signal } = interruption;
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => interruption.abort());

for (const engine of only ? [only] : engines) {
  console.log(`${engine}: ${operations} operations, ${kills} kills, ${restores} restores, seed ${seed}`);
  const given = process.env.DATABASE_URL;
  const cluster = engine === 'postgres' && !given ? await startCluster() : undefined;
  const clusterUrl = engine === 'postgres' ? given || cluster.url : undefined;
  const started = performance.now();
  const report = await runFaults({ seed, operations, kills, restores, clusterUrl, signal }).finally(() =>
    cluster?.stop(),
  );
  const { violations, ...figures } = report;
  console.log({ ...figures, seconds: Math.round((performance.now() - started) / 1000) });
  console.log([...violations, `${violations.length} violations`].join('\n'));
  if (violations.length > 0) process.exitCode = 1;
}
