import type { Notice, TripSpending } from '../contracts/assessment';
import type { Chain } from '../contracts/route';

/** Tells of a step that a trip's claims would reach together, and that this claim alone skips. */
export function splitClaimNotices(chain: Chain, total: number, trips: readonly TripSpending[]): Notice[] {
  const skipped = chain.flatMap(({ amountOver }) =>
    amountOver !== null && amountOver > total ? amountOver : [],
  );
  return trips.flatMap(({ spent, number }) => {
    const reached = skipped.filter((amountOver) => spent >= amountOver);
    return reached.length > 0
      ? { kind: 'splitUnderThreshold', limit: Math.max(...reached), value: spent, number }
      : [];
  });
}
