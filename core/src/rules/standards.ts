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

export type Policy = Pick<Reference, 'cities' | 'standards' | 'cityStandards'>;

/** Where a standard is looked up: a listed city, or a town that is not in the list. */
export interface Place {
  cityId: string | null;
  tier: number;
}

const unlistedTier = 3;

/** Null until a city is chosen or a name typed. */
export function placeOf(policy: Policy, cityId: string | null, typedName?: string | null): Place | null {
  const city = policy.cities.find(({ id }) => id === cityId);
  if (city) return { cityId, tier: city.tier };
  return typedName ? { cityId: null, tier: unlistedTier } : null;
}

export function tripPlace(policy: Policy, trip: TripFields): Place | null {
  return placeOf(policy, trip.destinationCityId, trip.destinationName);
}

/** Every limit of a category that could apply at a place, a city's own first. With no place, that is all. */
function standardsAt(policy: Policy, place: Place | null, category: Category): Standard[] {
  const ofCategory = policy.standards.filter((standard) => standard.category === category);
  const ofTier = ofCategory.filter(({ cityTier }) => !place || cityTier === place.tier);
  // A city sets only the amount. The unit is the same in every tier, and the class is its own tier's.
  const model = ofTier[0] ?? (ofCategory[0] && { ...ofCategory[0], transportClass: null });
  const ofCity = (policy.cityStandards ?? [])
    .filter((own) => own.category === category && (!place || own.cityId === place.cityId))
    .flatMap(({ limitAmount }) => (model ? { ...model, limitAmount } : []));
  return [...ofCity, ...ofTier];
}

/** A city's own standard wins over its tier's. With no place the lowest applies, so leaving it out never helps. */
export function standardFor(policy: Policy, place: Place | null, category: Category): Standard | undefined {
  const standards = standardsAt(policy, place, category);
  return place ? standards[0] : standards.sort((a, b) => a.limitAmount - b.limitAmount)[0];
}

export function tripAllowances(policy: Policy, place: Place | null, start: Day, end: Day): Allowance[] {
  const nights = nightsBetween(start, end);
  const times = { perNight: nights, perDay: nights + 1, perTrip: 1 };
  return standardCategories.flatMap((category) => {
    const standard = standardFor(policy, place, category);
    if (!standard) return [];
    const { limitAmount: limit, unit } = standard;
    return { category, limit, unit, allowance: roundMoney(new Decimal(limit).times(times[unit])) };
  });
}

/** A trip keeps the limits of its submit. A device's copy from an earlier release lacks them until it syncs. */
export function allowancesOf(policy: Policy, trip: CountedTrip): Allowance[] {
  return trip.allowances ?? tripAllowances(policy, tripPlace(policy, trip), trip.startDate, trip.endDate);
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
  const place = placeOf(policy, claimCityId);
  const standard = standardFor(policy, place, category);
  if (!standard) return undefined;
  const { limitAmount: limit, unit } = standard;
  return {
    category: standard.category,
    limit,
    unit: unit === 'perTrip' ? 'perMonth' : unit,
    isLowest: !place && standardsAt(policy, null, category).some((other) => other.limitAmount > limit),
  };
}
