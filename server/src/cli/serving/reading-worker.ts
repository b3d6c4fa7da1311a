/**
 * One of a server's workers reads its receipts, since a reader takes some 575 MiB and four cores. The others tell
 * it of each job that they add, through the supervisor, so that it need not wait for its next look at the queue.
 */
import cluster, { type Worker } from 'node:cluster';
import type { Backend } from '../../services/backend';

const jobAdded = 'jobAdded';

/** If the other end is gone, the next look at the queue finds the job. */
const ignoreFailure = (): void => undefined;

export function forkWorker(reads: boolean): Worker {
  const worker = cluster.fork({ WORKER_READS_RECEIPTS: String(reads) });
  if (reads) {
    const relay = (): void => void worker.send(jobAdded, ignoreFailure);
    cluster.on('message', relay);
    worker.once('exit', () => cluster.off('message', relay));
  }
  return worker;
}

/** Answers whether this process is the one to read receipts, which a server without workers is. */
export function takeReadingRole({ events }: Backend): boolean {
  const { worker } = cluster;
  if (!worker) return true;
  const reads = process.env.WORKER_READS_RECEIPTS === 'true';
  if (reads) worker.on('message', () => events.emit(jobAdded));
  else events.on(jobAdded, () => worker.send(jobAdded, ignoreFailure));
  return reads;
}
