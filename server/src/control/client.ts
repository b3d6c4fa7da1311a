import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ImportReport } from '../services/imports/report';
import { StoreError } from '../storage/store-error';
import type { Commands } from './commands';
import type { Outcome } from './server';
import { connectToServer } from './socket';

export interface RunningServer extends Commands {
  /** Answers a data folder that holds the copy, or null when the disk has no room for one. */
  copyDatabase: () => Promise<string | null>;
}

function serverStopped(): StoreError {
  return new StoreError('The server stopped before it answered. Run the command again.');
}

export function serverAt(dataFolder: string): RunningServer {
  async function post<Result>(
    path: string,
    input: object,
    read: (response: IncomingMessage) => Promise<Outcome<Result>>,
  ): Promise<Result> {
    const socket = await connectToServer(dataFolder);
    if (!socket) throw serverStopped();
    const headers = { 'content-type': 'application/json' };
    const call = request({ method: 'POST', path, headers, createConnection: () => socket });
    // A later error shows in the response.
    call.on('error', () => undefined).end(JSON.stringify(input));
    try {
      const [response] = (await once(call, 'response')) as [IncomingMessage];
      if (response.statusCode === 503) throw serverStopped();
      if (response.statusCode !== 200) throw new StoreError(`The server refused: ${response.statusMessage}.`);
      const outcome = await read(response);
      if ('failure' in outcome) throw new StoreError(outcome.failure);
      return outcome.result;
    } catch (error) {
      throw socket.errored || (error as NodeJS.ErrnoException).code === 'ECONNRESET'
        ? serverStopped()
        : error;
    } finally {
      socket.destroy();
    }
  }

  const ask = <Result>(path: string, input: object): Promise<Result> =>
    post(path, input, (response) => json(response) as Promise<Outcome<Result>>);

  const download = <Result>(path: string, input: object, output: Writable): Promise<Result> =>
    post(path, input, async (response) => {
      await pipeline(response, output, { end: false });
      return JSON.parse(decodeURIComponent(String(response.trailers.outcome))) as Outcome<Result>;
    });

  return {
    importTables: (input, onProgress) =>
      post('/imports', input, async (response) => {
        for await (const line of createInterface({ input: response })) {
          const message = JSON.parse(line) as Outcome<ImportReport> | { progress: string };
          if (!('progress' in message)) return message;
          onProgress(message.progress);
        }
        throw serverStopped();
      }),
    planExport: (input) => ask('/exports', input),
    writeBatch: (input, output) => download('/exports/file', input, output),
    recordWrite: (input) => ask('/exports/written', input),
    releaseHold: (input) => ask('/exports/release', input),
    writeBackup: (output) => download('/backups', {}, output),
    copyDatabase: () => ask('/copies', {}),
  };
}
