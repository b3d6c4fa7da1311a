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

/** For the tasks of `printing/documents`. It opens no file from outside, so none can end the documents under way. */
export function createPrinter(): WorkerProcess {
  // A download that stalls for less than the idle time goes on afterwards.
  return createWorkerProcess({ taskMilliseconds: 120_000, idleMilliseconds: 600_000 });
}
