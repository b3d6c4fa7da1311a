import { setTimeout as pause } from 'node:timers/promises';
import type { Backend } from '../../services/backend';
import { loggable } from '../../services/faults';
import type { Jobs } from './job';
import { JobWorker } from './worker';

const milliseconds = { poll: 1000, heartbeat: 5000, longestRest: 250, afterFault: 5000 };

/** A sleep that can be cut short. A call to `wake` while nobody sleeps ends the next sleep at once. */
class Alarm {
  private woken = false;
  private endSleep?: () => void;

  readonly wake = (): void => {
    this.woken = true;
    this.endSleep?.();
  };

  async sleep(longest: number): Promise<void> {
    if (!this.woken) {
      let timer: NodeJS.Timeout | undefined;
      await new Promise<void>((resolve) => (timer = setTimeout((this.endSleep = resolve), longest)));
      clearTimeout(timer);
    }
    this.woken = false;
  }
}

/** Does `work` when called, unless it did within `interval`. Setting the clock does not affect it. */
function atMostEvery(interval: number, work: () => Promise<void>): () => Promise<void> {
  let lastAt = -Infinity;
  return async () => {
    if (performance.now() - lastAt < interval) return;
    await work();
    lastAt = performance.now();
  };
}

/**
 * Works on the queue until stopped. Any number of processes may do so. Stopping aborts the running jobs' signal
 * and waits for them.
 */
export function startJobs(backend: Backend, jobs: Jobs): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;
  const alarm = new Alarm();
  const worker = new JobWorker(backend, jobs, signal, alarm.wake);
  const heartbeat = atMostEvery(milliseconds.heartbeat, () => worker.heartbeat());
  const readyDue = atMostEvery(milliseconds.poll / 2, () => worker.readyDue());
  const onJobAdded = (): void => {
    worker.expectWork();
    alarm.wake();
  };
  let busyShare = 0;

  /** Calls go before jobs: the busier they kept the process during the last rest, the longer the next. */
  async function rest(worked: number): Promise<void> {
    const before = performance.eventLoopUtilization();
    await pause(Math.min(6 * busyShare * worked, milliseconds.longestRest));
    busyShare = performance.eventLoopUtilization(before).utilization;
  }

  async function run(): Promise<void> {
    while (!signal.aborted || !worker.isIdle) {
      const startedAt = performance.now();
      try {
        await worker.storeOutcomes();
        await heartbeat();
        if (!signal.aborted) {
          await readyDue();
          await worker.startReady();
        } else if (worker.isIdle) return;
      } catch (error) {
        backend.log.error({ causes: loggable(error) }, 'The job queue could not be worked on');
        if (signal.aborted && !worker.isRunning) return;
        // Rejects only when stopped.
        await pause(milliseconds.afterFault, undefined, { signal }).catch(() => undefined);
      }
      const worked = performance.now() - startedAt;
      await alarm.sleep(milliseconds.poll);
      // Once the jobs that it started have ended, or their own work would pass for calls.
      await rest(worked);
    }
  }

  backend.events.on('jobAdded', onJobAdded);
  const running = run();
  return {
    async stop() {
      backend.events.off('jobAdded', onJobAdded);
      stopping.abort();
      alarm.wake();
      await running;
    },
  };
}

/** Runs what is due now, and whatever that adds, and then returns. For a program that does not go on serving. */
export async function runDueJobs(backend: Backend, jobs: Jobs): Promise<void> {
  const alarm = new Alarm();
  const worker = new JobWorker(backend, jobs, new AbortController().signal, alarm.wake);
  const heartbeat = atMostEvery(milliseconds.heartbeat, () => worker.heartbeat());
  for (;;) {
    await worker.storeOutcomes();
    await heartbeat();
    await worker.readyDue();
    if (!(await worker.startReady()) && worker.isIdle) return;
    await alarm.sleep(worker.isIdle ? milliseconds.longestRest : milliseconds.poll);
  }
}
