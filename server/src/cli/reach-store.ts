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

/** The database, or the server that has it. Waits while it is held by a command, or by a server still starting. */
export async function reachStore({
  dataFolder,
  open,
  onWait,
}: Approach): Promise<{ database: Database } | { server: Socket }> {
  const deadline = Date.now() + patienceMilliseconds;
  for (let attempt = 0; ; attempt++) {
    try {
      return { database: await open() };
    } catch (error) {
      if (!(error instanceof FolderInUse) || Date.now() > deadline) throw error;
    }
    const server = await connectToServer(dataFolder);
    if (server) return { server };
    if (attempt === 0) onWait(`Waiting for another process to finish with ${dataFolder}`);
    await pause(250);
  }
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
