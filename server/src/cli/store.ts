/** How a command gets at the store: by opening it, or through the embedded server that has it open. */
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../storage/database';
import { openDatabase } from '../storage/open';
import { FolderInUse } from '../storage/store-error';
import { type RunningServer, serverAt } from '../control/client';
import type { Commands } from '../control/commands';
import { findServer } from '../control/socket';
import { CommandFailure } from './failure';
import { tell, tellFailure } from './output';
import type { Settings } from './settings';

const patienceMilliseconds = 10 * 60_000;

interface OpenOptions {
  dataFolder: string;
  open: () => Promise<Database>;
  onWait: (line: string) => void;
}

export type OpenStore = { database: Database } | { server: RunningServer };

/** Tries again for as long as another process has the lock. */
export async function whenFree<Result>(
  subject: string,
  take: () => Promise<Result>,
  onWait: OpenOptions['onWait'],
): Promise<Result> {
  const deadline = Date.now() + patienceMilliseconds;
  for (let attempt = 0; ; attempt++) {
    try {
      return await take();
    } catch (error) {
      if (!(error instanceof FolderInUse) || Date.now() > deadline) throw error;
    }
    if (attempt === 0) onWait(`Waiting for another process to finish with ${subject}`);
    await pause(250);
  }
}

/** The database, or the server that has it. Waits while it is held by a command, or by a server still starting. */
export function reachStore({ dataFolder, open, onWait }: OpenOptions): Promise<OpenStore> {
  const take = async (): Promise<OpenStore> => {
    try {
      return { database: await open() };
    } catch (error) {
      const server = error instanceof FolderInUse ? await findServer(dataFolder) : 'none';
      if (server === 'none') throw error;
      if (server === 'thisRelease') return { server: serverAt(dataFolder) };
      throw new CommandFailure(`A server of another release is running on ${dataFolder}. Stop it first.`);
    }
  };
  return whenFree(dataFolder, take, onWait);
}

/** For work that a running server cannot do on a command's behalf. */
export async function takeStore(options: OpenOptions): Promise<Database> {
  const store = await reachStore(options);
  if ('database' in store) return store.database;
  throw new CommandFailure(
    `A server is already running on ${options.dataFolder}. Stop it, or choose another --data.`,
  );
}

/** Unless `create` is set, a store that does not exist is taken for a mistyped address. */
export async function withCommands<Result>(
  settings: Settings,
  { create }: { create: boolean },
  use: (commands: Commands, database?: Database) => Promise<Result>,
): Promise<Result> {
  const store = await reachStore({
    dataFolder: settings.dataFolder,
    open: () => openDatabase(settings, tellFailure, { create }),
    onWait: tell,
  });
  if ('server' in store) return use(store.server);

  const { database } = store;
  try {
    const { createBackend } = await import('../services/backend');
    const { commandsOn } = await import('../control/commands');
    const { createLog } = await import('./log');
    const backend = createBackend({
      ...settings,
      database,
      publicUrl: settings.publicUrl ?? 'http://localhost',
      log: createLog('warn', process.stderr),
    });
    return await use(commandsOn(backend), database);
  } finally {
    await database.close();
  }
}
