import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../storage/database';
import { FolderInUse } from '../storage/store-error';
import { connectToServer } from './control-socket';
import { CommandFailure } from './failure';

const patienceMilliseconds = 10 * 60_000;

interface Approach {
  dataFolder: string;
  open: () => Promise<Database>;
  onWait: (line: string) => void;
}

export type Reached = { database: Database } | { server: Socket };

/** Tries again for as long as another process has the folder. */
export async function whenFree<Result>(
  folder: string,
  take: () => Promise<Result>,
  onWait: Approach['onWait'],
): Promise<Result> {
  const deadline = Date.now() + patienceMilliseconds;
  for (let attempt = 0; ; attempt++) {
    try {
      return await take();
    } catch (error) {
      if (!(error instanceof FolderInUse) || Date.now() > deadline) throw error;
    }
    if (attempt === 0) onWait(`Waiting for another process to finish with ${folder}`);
    await pause(250);
  }
}

/** The database, or the server that has it. Waits while it is held by a command, or by a server still starting. */
export function reachStore({ dataFolder, open, onWait }: Approach): Promise<Reached> {
  const take = async (): Promise<Reached> => {
    try {
      return { database: await open() };
    } catch (error) {
      const server = error instanceof FolderInUse && (await connectToServer(dataFolder));
      if (!server) throw error;
      return { server };
    }
  };
  return whenFree(dataFolder, take, onWait);
}

/** For work that a running server cannot do on a command's behalf. */
export async function takeStore(approach: Approach): Promise<Database> {
  const reached = await reachStore(approach);
  if ('database' in reached) return reached.database;
  reached.server.destroy();
  throw new CommandFailure(
    `A server is already running on ${approach.dataFolder}. Stop it, or choose another --data.`,
  );
}
