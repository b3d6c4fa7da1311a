import cluster from 'node:cluster';
import { CommandFailure } from './failure';
import { logCrashes } from './serving/lifetime';
import { type Listener, urlOf } from './serving/listener';
import { createLog } from './log';
import type { Settings } from './settings';
import { superviseWorkers } from './serving/workers';

export async function serve(
  settings: Settings,
  { workers, ...listener }: Listener & { workers: number },
): Promise<void> {
  const { databaseUrl, dataFolder } = settings;
  if (workers > 1 && !databaseUrl)
    throw new CommandFailure('Several workers need PostgreSQL. Set DATABASE_URL.');
  const log = createLog(settings.logLevel, process.stdout);
  logCrashes(log);
  const announce = (url: string): void =>
    log.info({ url, engine: databaseUrl ? 'postgres' : 'embedded', dataFolder, workers }, 'Listening');
  const { worker } = cluster;
  if (workers > 1 && !worker)
    return superviseWorkers(workers, log, (port) => announce(urlOf({ ...listener, port })));

  // Loaded here, which spares the process that supervises workers half its memory.
  const [{ runServer, withBackend }, { checkSetUp }] = await Promise.all([
    import('./serving/server'),
    import('./serving/set-up'),
  ]);
  await withBackend(settings, log, async (backend) => {
    if (!worker || worker.id === 1) await checkSetUp(backend, settings, log);
    await runServer(backend, { settings, listener, log, onListening: worker ? undefined : announce });
    // A worker's channel to its supervisor would keep it alive.
  }).finally(() => worker?.disconnect());
}
