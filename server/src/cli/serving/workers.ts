import type { Worker } from 'node:cluster';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { Logger } from '../../services/backend';
import { CommandFailure } from '../failure';
import { untilToldToStop } from './lifetime';
import { forkWorker } from './reading-worker';

/** Keeps a worker that cannot start, as while the database is down, from being restarted in a tight loop. */
const restartMilliseconds = 1000;

/** Answers its port, or undefined if it ended first. */
function portOf(worker: Worker): Promise<number | undefined> {
  return new Promise((resolve) =>
    worker.once('listening', ({ port }) => resolve(port)).once('exit', () => resolve(undefined)),
  );
}

/** Runs this same command in `count` processes on one port, replacing any that dies, until a signal comes. */
export async function superviseWorkers(
  count: number,
  log: Logger,
  onListening: (port: number) => void,
): Promise<void> {
  const stopping = new AbortController();
  const living = new Set<Worker>();
  const fork = (readsReceipts = false): Worker => {
    const worker = forkWorker(readsReceipts).on('error', () => undefined);
    living.add(worker);
    worker.once('listening', () => log.info({ worker: worker.process.pid }, 'A worker is ready'));
    return worker.once('exit', (code, signal) => {
      living.delete(worker);
      if (stopping.signal.aborted) return;
      log.error({ worker: worker.process.pid, code, signal }, 'A worker ended');
      pause(restartMilliseconds, undefined, stopping).then(
        () => fork(readsReceipts),
        () => undefined,
      );
    });
  };
  const startAll = async (): Promise<number> => {
    // One first, so that it alone migrates, and a port in use is reported once.
    const port = await portOf(fork(true));
    const others = port ? await Promise.all(Array.from({ length: count - 1 }, () => portOf(fork()))) : [];
    if (!port || others.includes(undefined)) throw new CommandFailure('A worker could not start.');
    return port;
  };

  const toldToStop = untilToldToStop(log);
  try {
    onListening(await startAll());
    await toldToStop;
  } finally {
    stopping.abort();
    await Promise.all([...living].map((worker) => worker.process.kill() && once(worker.process, 'exit')));
  }
}
