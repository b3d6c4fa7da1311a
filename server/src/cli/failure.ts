import { describeFailure as describeFault } from '../services/faults';

/** Something the operator can put right. It is printed as one line, and the command exits with 1. */
export class CommandFailure extends Error {}

export function describeFailure(error: unknown): string {
  return error instanceof CommandFailure ? error.message : describeFault(error);
}
