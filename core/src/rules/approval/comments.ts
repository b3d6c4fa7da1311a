import type { Question } from '../../contracts/approving';
import type { RequestDetail, TimelineEntry } from '../../contracts/requests';
import type { Action, Status } from '../../contracts/vocabulary';

export function takesComments(status: Status): boolean {
  return status === 'pending' || status === 'returned';
}

/** The latest comment that is not the applicant's, and what they have written since. */
export function latestExchange({ timeline, employeeId }: Pick<RequestDetail, 'timeline' | 'employeeId'>): {
  asked?: TimelineEntry;
  answers: TimelineEntry[];
} {
  const comments = timeline.filter(({ action }) => action === 'comment');
  const index = comments.map(({ actorId }) => actorId === employeeId).lastIndexOf(false);
  return { asked: comments[index], answers: comments.slice(index + 1) };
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
