/** One serving process, as `serve`, each of its workers and `demo` run it. */
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { webFolder } from '../../assets';
import { buildApp } from '../../http/app';
import { allJobs } from '../../jobs';
import { startJobs } from '../../jobs/queue/run';
import { type Backend, createBackend } from '../../services/backend';
import { dataFolderMismatch } from '../../services/data-folder';
import { loggable } from '../../services/faults';
import { openForServer } from '../../storage/open-for-server';
import { answerCommands } from '../../control/server';
import { CommandFailure } from '../failure';
import { untilToldToStop } from './lifetime';
import { type Listener, urlOf } from './listener';
import { takeReadingRole } from './reading-worker';
import type { Settings } from '../settings';
import { takeStore } from '../store';

export function hasWebApp(): boolean {
  return existsSync(webFolder);
}

/** Opens the store, creating and migrating it as needed, for as long as `use` runs. */
export async function withBackend(
  settings: Settings,
  log: Logger,
  use: (backend: Backend) => Promise<void>,
): Promise<void> {
  const database = await takeStore({
    dataFolder: settings.dataFolder,
    open: () =>
      openForServer(settings, (error) =>
        log.error({ causes: loggable(error) }, 'The database reported a fault'),
      ),
    onWait: (line) => log.warn({}, line),
  });
  const backend = createBackend({
    ...settings,
    database,
    log,
    publicUrl: settings.publicUrl ?? 'http://localhost',
  });
  try {
    const mismatch = await dataFolderMismatch(backend);
    if (mismatch) throw new CommandFailure(mismatch);
    await use(backend);
  } finally {
    backend.mailer.close();
    await database.close();
  }
}

/** The route's pattern and not its address, which can hold a search or a device token. */
function logCalls(app: FastifyInstance, log: Logger): void {
  app.addHook('onResponse', async ({ method, routeOptions, actor }, { statusCode, elapsedTime }) => {
    const milliseconds = Math.round(elapsedTime);
    log.debug(
      { method, route: routeOptions.url, status: statusCode, milliseconds, employeeId: actor?.id },
      'Answered',
    );
  });
}

async function listen(app: FastifyInstance, { host, port }: Listener): Promise<string> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new CommandFailure(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  return urlOf({ host, port: (app.server.address() as AddressInfo).port });
}

interface Run {
  settings: Settings;
  listener: Listener;
  log: Logger;
  onListening?: (url: string) => void;
}

/** Serves until a signal comes, then finishes the calls, commands and jobs under way. */
export async function runServer(
  backend: Backend,
  { settings, listener, log, onListening }: Run,
): Promise<void> {
  const toldToStop = untilToldToStop(log);
  const app = await buildApp(backend, {
    webFolder: hasWebApp() ? webFolder : undefined,
    trustProxy: settings.trustProxy,
    phoneApp: settings.phoneApp,
  });
  if (log.isLevelEnabled('debug')) logCalls(app, log);

  const stops = [async (): Promise<void> => app.close()];
  try {
    if (backend.database.engine === 'embedded') stops.push(await answerCommands(backend));
    const url = await listen(app, listener);
    backend.publicUrl = settings.publicUrl ?? url;
    const { readReceipt, ...otherJobs } = allJobs;
    stops.push(startJobs(backend, takeReadingRole(backend) ? allJobs : otherJobs).stop);
    onListening?.(url);
    await toldToStop;
  } finally {
    for (const stop of stops) await stop();
  }
}
