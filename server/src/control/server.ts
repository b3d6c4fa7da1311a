/** The routes that commands call. They have no sign-in: only the data folder's owner can reach the socket. */
import { constants } from 'node:buffer';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { PassThrough, type Writable } from 'node:stream';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Backend } from '../services/backend';
import { describeFailure } from '../services/faults';
import { copyForBackup } from '../storage/backup/live-copy';
import { type Commands, commandsOn } from './commands';
import { controlFolder, withAddress } from './socket';

export type Outcome<Result> = { result: Result } | { failure: string };

type Input<Name extends keyof Commands> = { Body: Parameters<Commands[Name]>[0] };

/** A backup that stops reading must not hold the database for ever. */
const stallMilliseconds = 60_000;

function outcomeOf<Result>(work: Promise<Result>): Promise<Outcome<Result>> {
  return work.then(
    (result) => ({ result }),
    (error: unknown) => ({ failure: describeFailure(error) }),
  );
}

/** How it went is known only after the last byte, so that goes in a trailer. */
function sendFile(reply: FastifyReply, write: (output: Writable) => Promise<unknown>): FastifyReply {
  const body = new PassThrough();
  const outcome = outcomeOf(write(body)).finally(() => body.end());
  return reply.trailer('outcome', async () => encodeURIComponent(JSON.stringify(await outcome))).send(body);
}

function addRoutes(app: FastifyInstance, backend: Backend): void {
  const commands = commandsOn(backend);

  // One JSON object a line: progress, then the outcome.
  app.post<Input<'importTables'>>('/imports', (request, reply) => {
    const body = new PassThrough();
    const importing = commands.importTables(request.body, (progress) =>
      body.write(`${JSON.stringify({ progress })}\n`),
    );
    void outcomeOf(importing).then((outcome) => body.end(JSON.stringify(outcome)));
    return reply.send(body);
  });

  app.post<Input<'planExport'>>('/exports', ({ body }) => outcomeOf(commands.planExport(body)));
  app.post<Input<'writeBatch'>>('/exports/file', ({ body }, reply) =>
    sendFile(reply, (output) => commands.writeBatch(body, output)),
  );
  app.post<Input<'recordWrite'>>('/exports/written', ({ body }) => outcomeOf(commands.recordWrite(body)));
  app.post<Input<'releaseHold'>>('/exports/release', ({ body }) => outcomeOf(commands.releaseHold(body)));

  app.post('/backups', (_, reply) => {
    reply.raw.setTimeout(stallMilliseconds, () => reply.raw.destroy());
    return sendFile(reply, commands.writeBackup);
  });

  // One at a time, since each clears away the one before, which may still be stopping.
  const inTurn = pLimit(1);
  app.post('/copies', (_, reply) => {
    const abandoned = new AbortController();
    reply.raw.once('close', () => abandoned.abort());
    return outcomeOf(inTurn(() => copyForBackup(backend, abandoned.signal)));
  });
  app.addHook('onClose', () => inTurn(() => undefined));
}

/** The caller holds the folder's lock. Returns the function that stops listening and waits for running commands. */
export async function answerCommands(backend: Backend): Promise<() => Promise<void>> {
  const folder = controlFolder(backend.dataFolder);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { mode: 0o700 });
  // Whoever can connect can read and change everything, so an inherited access list is overridden too.
  await chmod(folder, 0o700);

  const app = Fastify({ bodyLimit: constants.MAX_STRING_LENGTH });
  app.addHook('onRequest', async ({ url }: FastifyRequest) => backend.log.info({ url }, 'Running a command'));
  addRoutes(app, backend);
  await withAddress(backend.dataFolder, (path) => app.listen({ path }));
  return async () => {
    await app.close();
    await rm(folder, { recursive: true, force: true });
  };
}
