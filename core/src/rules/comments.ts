import type { Question } from '../contracts/approving';
import type { Action, Status } from '../contracts/vocabulary';

export function takesComments(status: Status): boolean {
  return status === 'pending' || status === 'returned';
}

export function questionAfterComment(question: Question | null, byApplicant: boolean): Question | null {
  if (!byApplicant) return 'open';
  return question && 'answered';
}

/** A question waits for its answer through later steps and a return. An answer is news until someone decides. */
export function questionAfterAction(
  question: Question | null,
  action: Action,
  status: Status,
): Question | null {
  return question === 'open' && action !== 'submit' && takesComments(status) ? 'open' : null;
}
