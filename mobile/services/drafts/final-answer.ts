import type { Problem } from '@expense-approval/core/contracts/problem';
import { ApiProblem } from '../http';

/** The server's last word on a call. Anything that may pass by itself is thrown on, to be tried again. */
export function finalAnswer(error: unknown): Problem {
  if (!(error instanceof ApiProblem)) throw error;
  const { status } = error.problem;
  if (status >= 500 || [401, 408, 429].includes(status)) throw error;
  return error.problem;
}
