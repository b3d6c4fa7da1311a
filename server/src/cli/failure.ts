import { DrizzleQueryError } from 'drizzle-orm/errors';
import { Refusal } from '../services/refusal';
import { StoreError } from '../storage/store-error';

/** Something the operator can put right. It is printed as one line, and the command exits with 1. */
export class CommandFailure extends Error {}

/** What to print for an error: one line when it is expected, and the stack when it is a fault of ours. */
export function describeFailure(error: unknown): string {
  // Its message quotes the statement's values, which may be someone's pay.
  if (error instanceof DrizzleQueryError) return `The database refused a statement: ${error.cause?.message}`;
  if (!(error instanceof Error)) return String(error);
  const expected = [CommandFailure, Refusal, StoreError].some((kind) => error instanceof kind);
  return expected || 'syscall' in error ? error.message : (error.stack ?? error.message);
}
