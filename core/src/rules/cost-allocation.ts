import type { ClaimFields } from '../contracts/fields';
import type { CountedTrip } from '../contracts/reference';
import { apportion } from '../money';
import { approvedTrips, tripOfLine } from './expenses';

export interface Allocation {
  /** Rounded so that the claim's lines add up to its total. */
  baseAmount: number;
  tripId: string | null;
  costCentre: string;
}

/** What each line of a claim is charged to: the claim's own cost centre, or else its trip's, or else the department's. */
export function allocateLines(
  claim: ClaimFields,
  trips: readonly CountedTrip[],
  departmentCostCentre: string,
): Allocation[] {
  const approved = approvedTrips(trips);
  const baseAmounts = apportion(claim.lines);
  return claim.lines.map((line, index) => {
    const trip = tripOfLine(approved, claim.tripId, line);
    return {
      baseAmount: baseAmounts[index] ?? 0,
      tripId: trip?.id ?? null,
      costCentre: claim.costCentre || trip?.costCentre || departmentCostCentre,
    };
  });
}
