/** Runs tasks in a child process, which starts on demand, is held to limits and ends when idle. */
import { type ChildProcess, fork } from 'node:child_process';
import { setPriority } from 'node:os';
import pLimit from 'p-limit';
import { receiptWorker } from '../assets';
import { Unopenable } from './unopenable';
import type { Outcome, Tasks } from './worker';

export interface WorkerLimits {
  taskMilliseconds: number;
  idleMilliseconds: number;
  /** From `os.constants.priority`. The server's own if left out. */
  priority?: number;
}

export interface WorkerProcess {
  /** Rejects with `Unopenable` for a file that is at fault, and with `WorkerLost` if the process ended. */
  run: <Name extends keyof Tasks>(name: Name, order: Parameters<Tasks[Name]>[0]) => ReturnType<Tasks[Name]>;
  /** Ends the process now. A later task starts another. */
  stop: () => void;
}

/** It crashed, passed a limit or was stopped. The file may or may not be the cause. */
export class WorkerLost extends Error {}

/** In MiB: the JavaScript heap, and the memory of each WebAssembly module. */
const memoryLimits = { heap: 192, module: 384 };
const wasmPagesPerMiB = 16;

function start(priority: number | undefined): ChildProcess {
  const child = fork(receiptWorker.path, {
    execArgv: [
      ...receiptWorker.nodeOptions,
      `--max-old-space-size=${memoryLimits.heap}`,
      `--wasm-max-mem-pages=${memoryLimits.module * wasmPagesPerMiB}`,
    ],
    // Not the server's, which has passwords. One heap for all threads lets the C library give memory back.
    env: { MALLOC_ARENA_MAX: '1' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  if (child.pid !== undefined && priority !== undefined) setPriority(child.pid, priority);
  return child;
}

function ask(child: ChildProcess, task: object, milliseconds: number): Promise<Outcome> {
  return new Promise((resolve) => {
    const settle = (outcome: Outcome): void => {
      clearTimeout(deadline);
      child.off('message', settle).off('exit', onExit).off('error', onError);
      resolve(outcome);
    };
    const onExit = (code: number | null, signal: string | null): void =>
      settle({ failure: `It ended with ${signal ?? code}` });
    const onError = ({ message }: Error): void => settle({ failure: message });
    const deadline = setTimeout(() => settle({ failure: `It took over ${milliseconds} ms` }), milliseconds);
    child.on('message', settle).on('exit', onExit).on('error', onError).send(task);
  });
}

export function createWorkerProcess({
  taskMilliseconds,
  idleMilliseconds,
  priority,
}: WorkerLimits): WorkerProcess {
  const inTurn = pLimit(1);
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function stop(): void {
    clearTimeout(idleTimer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  async function run(name: keyof Tasks, order: object): Promise<unknown> {
    clearTimeout(idleTimer);
    if (!child?.connected) {
      child = start(priority);
      // Only a task under way keeps the server's process alive.
      child.unref();
      child.channel?.unref();
    }
    const outcome = await ask(child, { name, order }, taskMilliseconds);
    if ('failure' in outcome) {
      // After a fault, a WebAssembly module's memory cannot be trusted.
      stop();
      throw new WorkerLost(`The receipt worker failed. ${outcome.failure}`);
    }
    idleTimer = setTimeout(stop, idleMilliseconds).unref();
    if ('unopenable' in outcome) throw new Unopenable(outcome.unopenable);
    return outcome.result;
  }

  return { run: ((name, order) => inTurn(run, name, order)) as WorkerProcess['run'], stop };
}
