import type { Backend } from '../services/backend';

/** An operation's line back to the command that asked for it, which may be another process. */
export interface Reporter<Page = never> {
  /** A line for the person waiting. */
  progress: (line: string) => void;
  /** Resolves when the command is ready for more, and rejects when it has gone. */
  send: (page: Page) => Promise<void>;
}

/**
 * What commands can have done to a store. Each module exports `run(backend, input, reporter)`.
 * Input, pages and result may cross between processes, by structured clone.
 */
const operations = {
  backup: () => import('./backup-operation'),
  copy: () => import('./copy-operation'),
  export: () => import('./export-operation'),
  import: () => import('./import-operation'),
};

export type OperationName = keyof typeof operations;
type Run<Name extends OperationName> = Awaited<ReturnType<(typeof operations)[Name]>>['run'];
export type InputOf<Name extends OperationName> = Parameters<Run<Name>>[1];
export type ResultOf<Name extends OperationName> = Awaited<ReturnType<Run<Name>>>;
export type PageOf<Name extends OperationName> =
  Run<Name> extends (backend: never, input: never, reporter: Reporter<infer Page>) => unknown ? Page : never;

export interface Call {
  name: OperationName;
  input: unknown;
}

export async function perform(
  backend: Backend,
  { name, input }: Call,
  reporter: Reporter<unknown>,
): Promise<unknown> {
  const { run } = await operations[name]();
  return run(backend, input as never, reporter);
}
