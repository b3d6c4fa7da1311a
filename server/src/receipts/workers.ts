import { constants } from 'node:os';
import { type WorkerProcess, createWorkerProcess } from './worker-process';

/** For `readReceipt`, which nobody waits for, so it gives way to the server's calls. */
export function createReader(): WorkerProcess {
  return createWorkerProcess({
    // Far beyond any receipt's need, since a busy machine leaves it little of the processor.
    taskMilliseconds: 300_000,
    idleMilliseconds: 60_000,
    priority: constants.priority.PRIORITY_BELOW_NORMAL,
  });
}

/** For `countPages` and `drawPage`. A call waits for those, so they must not queue behind a reading. */
export function createViewer(): WorkerProcess {
  return createWorkerProcess({ taskMilliseconds: 20_000, idleMilliseconds: 60_000 });
}
