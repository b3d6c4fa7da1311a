/** What must hold of comments and reductions. The workload's claims are all in the base currency. */
import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@expense-approval/core/collections';
import type { Evidence } from './evidence';

const commentsOf = ({ timeline }) => timeline.filter(({ action }) => action === 'comment');

/** Each line's amount in the last round: as claimed, and then after each reduction. */
export function amountsOf({ status, round, timeline }, line): number[] {
  const inForce = status === 'pending' || status === 'approved';
  const cuts = timeline.flatMap((entry) => (inForce && entry.round === round && entry.reductions) || []);
  return [line.amount, ...cuts.filter(({ lineId }) => lineId === line.id).map(({ amount }) => amount)];
}

function nothingApprovedExceedsTheClaim({ requests }: Evidence) {
  return requests
    .filter(({ type }) => type === 'expense')
    .flatMap((claim) => {
      const lines: number[][] = claim.lines.map((line) => amountsOf(claim, line));
      const onlyFall = lines.every((amounts) =>
        amounts.every((amount, index) => amount >= 0 && amount < (amounts[index - 1] ?? Infinity)),
      );
      const left = lines.reduce((sum, amounts) => sum + amounts.at(-1), 0);
      const holds = onlyFall && left === claim.approvedTotal && left > 0 && left <= claim.total;
      return holds
        ? []
        : `${claim.id} is approved at ${claim.approvedTotal} of ${claim.total}, by ${lines.join(' and ')}`;
    });
}

function reductionsAreAsSent({ journal, requests }: Evidence) {
  const approvals = journal.filter(({ name, status }) => name === 'approve' && status === 200);
  const sent = new Map(approvals.map(({ body }) => [body.comment, body.reductions]));
  const essence = (reductions = []) =>
    reductions.map(({ lineId, amount, reason }) => [lineId, amount, reason]);
  return requests
    .filter(({ timeline }) =>
      timeline.some(
        ({ comment, reductions }) => !isDeepStrictEqual(essence(reductions), essence(sent.get(comment))),
      ),
    )
    .map(({ id }) => id);
}

function commentsExistOnce({ journal, requests }: Evidence) {
  const sent = groupBy(
    journal.filter(({ name }) => name === 'comments'),
    ({ path }) => path.split('/')[2],
  );
  return requests.flatMap((request) => {
    const stored = commentsOf(request).map(({ actorId, comment }) => `${actorId} ${comment}`);
    // One that was refused to a non-reader may yet have passed, if its abandoned attempt arrived later.
    const told = (sent.get(request.id) ?? []).flatMap(({ by, body, status, abandoned }) => {
      const entry = `${by.id} ${body.text}`;
      return status === 200 || (abandoned && stored.includes(entry)) ? entry : [];
    });
    return isDeepStrictEqual(stored.sort(), told.sort()) ? [] : request.id;
  });
}

function questionsFollowTheTimeline({ requests }: Evidence) {
  return requests.flatMap(({ id, employeeId, status, timeline, question }) => {
    const last = timeline.findLast(({ action }) => action === 'comment' || action === 'submit');
    const isOpen = ['pending', 'returned'].includes(status) && last.actorId !== employeeId;
    return isOpen === (question === 'open') ? [] : id;
  });
}

export const approvingInvariants = {
  'Nothing approved exceeds what was claimed': nothingApprovedExceedsTheClaim,
  'Each approval has the reductions that it was sent with': reductionsAreAsSent,
  'Every acknowledged comment exists once': commentsExistOnce,
  'A question is open from an approver’s comment until the applicant’s word': questionsFollowTheTimeline,
};
