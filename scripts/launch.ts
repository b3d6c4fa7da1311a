/** Runs the program as an operator does: a process of its own, with only the settings that it is given. */
import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { StoreAddress } from '../server/src/storage/open';

/** The command and its first arguments. */
export type Program = [string, ...string[]];

export interface Ending {
  code: number | null;
  output: string;
}

export interface Launched {
  child: ChildProcessWithoutNullStreams;
  ended: Promise<Ending>;
  output: () => string;
}

export interface RunningServer {
  url: string;
  processId: number;
  output: () => string;
  stop: () => Promise<Ending>;
}

/** With any further settings. */
type Site = StoreAddress & { environment?: Record<string, string> };

export function launch([command, ...prefix]: Program, store: Site, args: string[]): Launched {
  const child = spawn(command, [...prefix, ...args, '--data', store.dataFolder], {
    env: { PATH: process.env.PATH, DATABASE_URL: store.databaseUrl ?? '', ...store.environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

export async function launchServer(program: Program, store: Site, args: string[]): Promise<RunningServer> {
  const { child, ended, output } = launch(program, store, [...args, '--port', '0']);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output());
      if (address) resolve(address[0]);
    });
    void ended.then(() => reject(new Error(`The server ended: ${output()}`)));
  });
  const stop = (): Promise<Ending> => {
    child.kill();
    return ended;
  };
  return { url, processId: child.pid ?? 0, output, stop };
}
