/** Only one process can open an embedded database, so commands ask the server that has it to do their work. */
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { type Socket, createConnection, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Backend } from '../services/backend';
import { CommandFailure, describeFailure } from './failure';
import { readFrames, writeFrame } from './frames';
import { type Call, type Reporter, perform } from './operations';

type Reply = { progress: string } | { page: unknown } | { result: unknown } | { failure: string };

/** A command that stops reading must not hold the server's database for ever. */
const stallMilliseconds = 60_000;
const longestSocketPath = 103;

function controlFolder(dataFolder: string): string {
  return join(dataFolder, 'control');
}

async function withAddress<Result>(
  dataFolder: string,
  use: (address: string) => Promise<Result>,
): Promise<Result> {
  if (process.platform === 'win32') {
    const id = createHash('sha256').update(await realpath(dataFolder));
    return use(`\\\\.\\pipe\\expense-approval-${id.digest('hex')}`);
  }
  const address = join(controlFolder(dataFolder), 'socket');
  if (Buffer.byteLength(address) <= longestSocketPath) return use(address);

  // The system would cut a longer path short without saying so. A link gives the same place a short one.
  const shortcut = await mkdtemp(join(tmpdir(), 'control-'));
  try {
    await symlink(controlFolder(dataFolder), join(shortcut, 'to'));
    return await use(join(shortcut, 'to', 'socket'));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

async function answer(backend: Backend, socket: Socket): Promise<void> {
  const reply = async (frame: Reply): Promise<void> => {
    const stalled = setTimeout(() => socket.destroy(), stallMilliseconds);
    await writeFrame(socket, frame).finally(() => clearTimeout(stalled));
  };
  for await (const call of readFrames<Call>(socket)) {
    backend.log.info({ operation: call.name }, 'Running a command');
    const outcome = await perform(backend, call, {
      progress: (line) => void reply({ progress: line }).catch(() => undefined),
      send: (page) => reply({ page }),
    }).then(
      (result) => ({ result }),
      (error: unknown) => ({ failure: describeFailure(error) }),
    );
    await reply(outcome);
  }
}

/** The caller holds the folder's lock. Returns the function that stops listening and waits for running commands. */
export async function answerCommands(backend: Backend): Promise<() => Promise<void>> {
  const folder = controlFolder(backend.dataFolder);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { mode: 0o700 });
  // Whoever can connect can read and change everything, so an inherited access list is overridden too.
  await chmod(folder, 0o700);

  const running = new Set<Promise<void>>();
  const server = createServer((socket) => {
    const work = answer(backend, socket)
      .catch(() => backend.log.warn({}, 'A command left before its answer'))
      .finally(() => running.delete(work));
    running.add(work);
  });
  await withAddress(backend.dataFolder, (address) => once(server.listen(address), 'listening'));
  return async () => {
    server.close();
    await Promise.all(running);
    await rm(folder, { recursive: true, force: true });
  };
}

/** Undefined when no server is listening. */
export function connectToServer(dataFolder: string): Promise<Socket | undefined> {
  return withAddress(dataFolder, async (address) => {
    const socket = createConnection(address);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'ENOENT' || code === 'ECONNREFUSED') return undefined;
      throw error;
    }
  });
}

export async function performInServer(
  socket: Socket,
  call: Call,
  reporter: Reporter<unknown>,
): Promise<unknown> {
  // A failed write shows as the end of the replies.
  writeFrame(socket, call).catch(() => undefined);
  for await (const reply of readFrames<Reply>(socket)) {
    if ('progress' in reply) reporter.progress(reply.progress);
    else if ('page' in reply) await reporter.send(reply.page);
    else if ('failure' in reply) throw new CommandFailure(reply.failure);
    else return reply.result;
  }
  throw new CommandFailure('The server stopped before it answered. Run the command again.');
}
