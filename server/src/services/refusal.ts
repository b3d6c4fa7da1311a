import { type Problem, type ProblemCode, problemStatuses } from '@expense-approval/core/contracts/problem';

type Particulars = Partial<Pick<Problem, 'errors' | 'retryAfterSeconds' | 'missingRole'>>;

/** An answer of "no" that the caller can act on. Anything else that is thrown is a fault of ours. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, title: string, particulars: Particulars = {}) {
    super(title);
    this.problem = { status: problemStatuses[code], code, title, errors: [], ...particulars };
  }
}

/** The same answer whether it does not exist or is someone else's. */
export function notFound(): Refusal {
  return new Refusal('notFound', 'Not found');
}

export function invalid(errors: Problem['errors']): Refusal {
  return new Refusal('invalid', 'Some fields need correcting', { errors });
}
