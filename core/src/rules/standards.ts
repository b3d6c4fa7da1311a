import { type Day, nightsBetween } from '../calendar';
import type { Allowance } from '../contracts/assessment';
import type { TripFields } from '../contracts/fields';
import type { Reference, Standard } from '../contracts/reference';
import { type Category, standardCategories } from '../contracts/vocabulary';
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
