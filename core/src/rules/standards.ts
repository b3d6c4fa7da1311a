import { type Day, nightsBetween } from '../calendar';
import type { Allowance } from '../contracts/assessment';
import type { TripFields } from '../contracts/fields';
import type { CountedTrip, Reference, Standard } from '../contracts/reference';
import {
  type Category,
  type StandardCategory,
  type StandardUnit,
  standardCategories,
} from '../contracts/vocabulary';
import { Decimal, roundMoney } from '../money';

export type Policy = Pick<Reference, 'cities' | 'standards'>;

const unlistedTier = 3;

export function cityTier(policy: Policy, cityId: string | null): number | null {
  return policy.cities.find((city) => city.id === cityId)?.tier ?? null;
}

/** Null until a destination is given. */
export function tripTier(policy: Policy, trip: TripFields): number | null {
  return cityTier(policy, trip.destinationCityId) ?? (trip.destinationName ? unlistedTier : null);
}

/** With no tier the lowest limit applies, so leaving the city out never helps. */
export function standardFor(policy: Policy, tier: number | null, category: Category): Standard | undefined {
  return policy.standards
    .filter((standard) => standard.category === category && (tier === null || standard.cityTier === tier))
    .sort((a, b) => a.limitAmount - b.limitAmount)[0];
}

export function tripAllowances(policy: Policy, tier: number | null, start: Day, end: Day): Allowance[] {
  const nights = nightsBetween(start, end);
  const times = { perNight: nights, perDay: nights + 1, perTrip: 1 };
  return standardCategories.flatMap((category) => {
    const standard = standardFor(policy, tier, category);
    if (!standard) return [];
    const { limitAmount: limit, unit } = standard;
    return { category, limit, unit, allowance: roundMoney(new Decimal(limit).times(times[unit])) };
  });
}

/** A trip keeps the limits of its submit. A device's copy from an earlier release lacks them until it syncs. */
export function allowancesOf(policy: Policy, trip: CountedTrip): Allowance[] {
  return trip.allowances ?? tripAllowances(policy, tripTier(policy, trip), trip.startDate, trip.endDate);
}

export interface LineStandard {
  category: StandardCategory;
  limit: number;
  /** Off a trip, a limit for each trip holds for each calendar month. */
  unit: StandardUnit | 'perMonth';
  /** The line has no trip and its claim no city, and naming one could raise the limit. */
  isLowest: boolean;
}

/** The standard that a claim's line is checked against: its trip's, or else that of the claim's city. */
export function lineStandard(
  policy: Policy,
  category: Category,
  trip: CountedTrip | null,
  claimCityId: string | null,
): LineStandard | undefined {
  if (trip) {
    const kept = allowancesOf(policy, trip).find((allowance) => allowance.category === category);
    return kept && { category: kept.category, limit: kept.limit, unit: kept.unit, isLowest: false };
  }
  const tier = cityTier(policy, claimCityId);
  const standard = standardFor(policy, tier, category);
  if (!standard) return undefined;
  const { limitAmount: limit, unit } = standard;
  return {
    category: standard.category,
    limit,
    unit: unit === 'perTrip' ? 'perMonth' : unit,
    isLowest:
      tier === null &&
      policy.standards.some((other) => other.category === category && other.limitAmount > limit),
  };
}
