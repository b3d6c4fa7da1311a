/** The child process in which files from outside are opened, or documents printed. It does one task at a time. */
import sharp from 'sharp';
import { Unopenable, type UnopenableCause } from './unopenable';

/** Each loads only the libraries that it needs. */
const tasks = {
  readReceipt: async () => (await import('./read-receipt')).readReceipt,
  countPages: async () => (await import('./pages')).countPages,
  drawPage: async () => (await import('./pages')).drawPage,
  drawSamples: async () => (await import('./specimens/samples')).drawSamples,
  startDocument: async () => (await import('../printing/documents')).startDocument,
  addReceiptPage: async () => (await import('../printing/documents')).addReceiptPage,
  endDocument: async () => (await import('../printing/documents')).endDocument,
  dropDocument: async () => (await import('../printing/documents')).dropDocument,
};

export type Tasks = { [Name in keyof typeof tasks]: Awaited<ReturnType<(typeof tasks)[Name]>> };
export type Outcome = { result: unknown } | { unopenable: UnopenableCause } | { failure: string };

async function perform({ name, order }: { name: keyof Tasks; order: never }): Promise<Outcome> {
  try {
    return { result: await (await tasks[name]())(order) };
  } catch (error) {
    return error instanceof Unopenable ? { unopenable: error.why } : { failure: String(error) };
  }
}

sharp.cache(false);
sharp.concurrency(1);
process.on(
  'message',
  (task: Parameters<typeof perform>[0]) => void perform(task).then((outcome) => process.send?.(outcome)),
);
// The server was killed.
process.on('disconnect', () => process.exit());
// Ctrl-C reaches the whole process group, and the server ends this process when it has done with it.
process.on('SIGINT', () => undefined);
