/** Only one process can open an embedded database, so commands ask the server that has it to do their work. */
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { type Socket, createConnection } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version } from '../../../package.json';

const longestSocketPath = 103;

export function controlFolder(dataFolder: string): string {
  return join(dataFolder, 'control');
}

/** The socket is named after the release, since a command and its server must agree on every call. */
export async function withAddress<Result>(
  dataFolder: string,
  use: (address: string) => Promise<Result>,
  name = version,
): Promise<Result> {
  if (process.platform === 'win32') {
    const id = createHash('sha256').update(await realpath(dataFolder));
    return use(`\\\\.\\pipe\\expense-approval-${name}-${id.digest('hex')}`);
  }
  const address = join(controlFolder(dataFolder), name);
  if (Buffer.byteLength(address) <= longestSocketPath) return use(address);

  // The system would cut a longer path short without saying so. A link gives the same place a short one.
  const shortcut = await mkdtemp(join(tmpdir(), 'control-'));
  try {
    await symlink(controlFolder(dataFolder), join(shortcut, 'to'));
    return await use(join(shortcut, 'to', name));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

/** Undefined when no server is listening. */
export function connectToServer(dataFolder: string, name = version): Promise<Socket | undefined> {
  const connect = async (address: string): Promise<Socket | undefined> => {
    const socket = createConnection(address);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'ENOENT' || code === 'ECONNREFUSED') return undefined;
      throw error;
    }
  };
  return withAddress(dataFolder, connect, name);
}

export async function findServer(dataFolder: string): Promise<'thisRelease' | 'otherRelease' | 'none'> {
  const names = await readdir(controlFolder(dataFolder)).catch(() => []);
  for (const name of new Set([version, ...names])) {
    const socket = await connectToServer(dataFolder, name);
    socket?.destroy();
    if (socket) return name === version ? 'thisRelease' : 'otherRelease';
  }
  return 'none';
}
