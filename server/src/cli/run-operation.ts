import { openDatabase } from '../storage/open';
import { performInServer } from './control-socket';
import { describeFailure } from './failure';
import {
  type InputOf,
  type OperationName,
  type PageOf,
  type Reporter,
  type ResultOf,
  perform,
} from './operations';
import { type Reached, reachStore } from './reach-store';
import type { Settings } from './settings';

interface Options<Page> {
  /** Whether a store that does not exist is created. Otherwise it is taken for a mistyped address. */
  create?: boolean;
  onPage?: (page: Page) => void | Promise<void>;
}

/** Standard output is kept for a command's product, such as an export. */
export function tell(line: string): void {
  console.error(line);
}

export function tellFailure(error: unknown): void {
  tell(describeFailure(error));
}

export function reach(settings: Settings, options: { create: boolean }): Promise<Reached> {
  return reachStore({
    dataFolder: settings.dataFolder,
    open: () => openDatabase(settings, tellFailure, options),
    onWait: tell,
  });
}

/** Runs the operation in this process, or in the embedded server when one has the data folder. */
export async function runOperation<Name extends OperationName>(
  settings: Settings,
  name: Name,
  input: InputOf<Name>,
  { create = false, onPage }: Options<PageOf<Name>> = {},
): Promise<ResultOf<Name>> {
  const call = { name, input };
  const reporter: Reporter<unknown> = {
    progress: tell,
    send: async (page) => onPage?.(page as PageOf<Name>),
  };
  const reached = await reach(settings, { create });
  if ('server' in reached) return (await performInServer(reached.server, call, reporter)) as ResultOf<Name>;

  try {
    const { createBackend } = await import('../services/backend');
    const { createLog } = await import('./log');
    const backend = createBackend({
      ...settings,
      database: reached.database,
      publicUrl: settings.publicUrl ?? 'http://localhost',
      log: createLog('warn', process.stderr),
    });
    return (await perform(backend, call, reporter)) as ResultOf<Name>;
  } finally {
    await reached.database.close();
  }
}
