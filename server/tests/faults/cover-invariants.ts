/** What must hold of cover. Only periods make anyone away here, and the admin never sets one. */
import { groupBy } from '@expense-approval/core/collections';
import type { Evidence } from './evidence';

const decisionsOf = ({ timeline }) =>
  timeline.filter(({ action }) => ['approve', 'reject', 'return'].includes(action));

function noStepIsDecidedTwice({ requests }: Evidence) {
  return requests.flatMap((request) =>
    [...groupBy<any, string>(decisionsOf(request), ({ round, step }) => `${round}.${step}`)]
      .filter(([, decisions]) => decisions.length > 1)
      .map(
        ([step, decisions]) => `${request.id} at ${step}, by ${decisions.map(({ actorName }) => actorName)}`,
      ),
  );
}

function coverFollowsWhoIsAway({ requests, awayIds }: Evidence) {
  return requests.flatMap((request) => {
    if (request.status !== 'pending') return [];
    const holders = request.waitingOn.approvers;
    const isCovered = holders.some(({ coverFor }) => coverFor);
    const allAway = holders.every(({ id, coverFor }) => coverFor || awayIds.has(id));
    const coversAreThere = holders.every(({ id, coverFor }) => !coverFor || !awayIds.has(id));
    // The one person left may be barred from the last step of a claim.
    const mayLackCover = request.type === 'expense' && request.currentStep > 1;
    const holds = isCovered ? allAway && coversAreThere : !allAway || mayLackCover;
    return holds ? [] : `${request.id} is with ${holders.map(({ name }) => name)}`;
  });
}

function twoPeoplePassEachClaim({ requests }: Evidence) {
  return requests
    .filter(({ type, status, route }) => type === 'expense' && status === 'approved' && route.length > 1)
    .filter((claim) => {
      const approvals = decisionsOf(claim).filter(({ round }) => round === claim.round);
      return new Set(approvals.map(({ actorId }) => actorId)).size < 2;
    })
    .map(({ id }) => id);
}

export const coverInvariants = {
  'No step is decided twice, by an approver and their cover': noStepIsDecidedTwice,
  'A step has a cover while its approvers are away, and only then': coverFollowsWhoIsAway,
  'No claim of several steps is passed by one person': twoPeoplePassEachClaim,
};
