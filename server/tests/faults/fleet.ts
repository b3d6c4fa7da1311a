import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Chance } from '../../../scripts/chance';
import type { ScratchStore } from '../../../scripts/scratch-store';
import { program } from '../operations/program';

const [node, ...nodeArgs] = program;
const projectRoot = fileURLToPath(new URL('../../..', import.meta.url));

/** The `serve` processes on one store. */
export class Fleet {
  store: ScratchStore;
  running = new Set<ChildProcess>();
  urls = new Map<ChildProcess, string>();
  /** What ended the run early, such as a process that exited by itself. */
  crash?: Error;

  constructor(store: ScratchStore) {
    this.store = store;
  }

  async start() {
    const { dataFolder, databaseUrl = '' } = this.store;
    const child = spawn(node, [...nodeArgs, 'serve', '--port', '0', '--data', dataFolder], {
      cwd: projectRoot,
      env: { ...process.env, DATABASE_URL: databaseUrl, SMTP_URL: '', LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.running.add(child);
    let lastLine = '';
    await new Promise<void>((listening, failed) => {
      createInterface({ input: child.stdout }).on('line', (line) => {
        lastLine = line;
        const { msg, url } = JSON.parse(line);
        if (msg !== 'Listening') return;
        this.urls.set(child, url);
        listening();
      });
      child.on('close', (code) => {
        if (this.running.delete(child)) this.crash = new Error(`A server exited with ${code}: ${lastLine}`);
        failed(this.crash);
      });
    });
  }

  async kill(child: ChildProcess) {
    this.urls.delete(child);
    this.running.delete(child);
    child.kill('SIGKILL');
    await once(child, 'close');
  }

  async killAll() {
    await Promise.all([...this.running].map((child) => this.kill(child)));
  }

  /** Waits while every process is down. */
  async anyUrl(chance: Chance) {
    while (this.urls.size === 0 && !this.crash) await pause(20);
    if (this.crash) throw this.crash;
    return chance.pick([...this.urls.values()]);
  }
}
