import type { Day } from '../calendar';
import type { Allowance, Limit, Destination } from '../contracts/assessment';
import type { ClaimFields, TripFields } from '../contracts/fields';
import type { CountedTrip, Reference, Standard } from '../contracts/reference';
import { type Category, type StandardUnit, categories, standardCategories } from '../contracts/vocabulary';
import { Decimal, roundMoney, sum } from '../money';
import { isSamePlace, itineraryOf, stopIndexOn } from './itinerary';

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

function currentLimit(
  policy: Policy,
  { cityId, destinationName }: Destination,
  category: Category,
): Limit | null {
  const place = placeOf(policy, cityId, destinationName);
  const standard = place && standardFor(policy, place, category);
  if (!standard || standard.unit === 'perPerson') return null;
  const { limitAmount: limit, unit, transportClass } = standard;
  return category === 'transport' ? { limit, unit, transportClass } : { limit, unit };
}

function keptLimit(policy: Policy, trip: CountedTrip, stopIndex: number, category: Category): Limit | null {
  const kept = allowancesOf(policy, trip).find((entry) => entry.category === category);
  if (!kept) return null;
  const { category: _, allowance, byStop, ...limit } = kept;
  return byStop ? (byStop[stopIndex] ?? null) : limit;
}

/** One for each stop of the itinerary. A change keeps the limits of the trip that it replaces, in the cities it keeps. */
export function stopLimits(
  policy: Policy,
  trip: TripFields,
  category: Category,
  replaced?: CountedTrip,
): (Limit | null)[] {
  const earlier = replaced ? itineraryOf(replaced) : [];
  return itineraryOf(trip).map((stop) => {
    const current = currentLimit(policy, stop, category);
    const index = earlier.findIndex((was) => isSamePlace(was, stop));
    if (!replaced || index < 0) return current;
    const kept = keptLimit(policy, replaced, index, category);
    // Earlier releases stored no class with a trip's limits.
    return kept && { ...current, ...kept };
  });
}

/** Each stop's limit for its own nights or days, and the highest `perTrip` limit once. */
export function tripAllowances(policy: Policy, trip: TripFields, replaced?: CountedTrip): Allowance[] {
  const itinerary = itineraryOf(trip);
  return standardCategories.flatMap((category) => {
    const byStop = stopLimits(policy, trip, category, replaced);
    const [highest] = byStop.flatMap((limit) => limit ?? []).sort((a, b) => b.limit - a.limit);
    if (!highest) return [];
    const shares = byStop.map((stop, index) => {
      if (!stop || stop.unit === 'perTrip') return 0;
      const lastDay = stop.unit === 'perDay' && index === itinerary.length - 1 ? 1 : 0;
      return new Decimal(stop.limit).times((itinerary[index]?.nights ?? 0) + lastDay);
    });
    const once = Math.max(...byStop.map((stop) => (stop?.unit === 'perTrip' ? stop.limit : 0)));
    const allowance = roundMoney(sum([...shares, once]));
    return { category, ...highest, allowance, ...(byStop.length > 1 && { byStop }) };
  });
}

/**
 * A trip keeps the limits of its submit. A device's copy from an earlier release lacks them until it syncs.
 * A cancelled trip allows nothing, also in a category that has no standard.
 */
export function allowancesOf(
  policy: Policy,
  trip: CountedTrip,
): (Omit<Allowance, 'category'> & { category: Category })[] {
  return trip.cancelledAt
    ? categories.map((category) => ({ category, limit: 0, unit: 'perTrip', allowance: 0 }))
    : (trip.allowances ?? tripAllowances(policy, trip));
}

export interface LineStandard {
  category: Category;
  limit: number;
  /** Off a trip, a limit for each trip holds for each calendar month. */
  unit: StandardUnit | 'perMonth';
  /** The line has no trip and its claim no city, and naming one could raise the limit. */
  isLowest: boolean;
}

/** The standard that a claim's line is checked against: its trip's on that day, or else that of the claim's city. */
export function lineStandard(
  policy: Policy,
  category: Category,
  trip: CountedTrip | null,
  claimCityId: string | null,
  day: Day | null,
): LineStandard | undefined {
  if (trip) {
    const kept = allowancesOf(policy, trip).find((allowance) => allowance.category === category);
    const byStop = kept?.unit === 'perTrip' ? undefined : kept?.byStop;
    const atStop = byStop ? byStop[stopIndexOn(trip, day ?? trip.startDate)] : kept;
    if (!kept || !atStop) return undefined;
    const { limit, unit } = atStop.unit === 'perTrip' ? kept : atStop;
    return { category: kept.category, limit, unit, isLowest: false };
  }
  const place = placeOf(policy, claimCityId);
  const standard = standardFor(policy, place, category);
  if (!standard || standard.unit === 'perPerson') return undefined;
  const { limitAmount: limit, unit } = standard;
  return {
    category: standard.category,
    limit,
    unit: unit === 'perTrip' ? 'perMonth' : unit,
    isLowest: !place && standardsAt(policy, null, category).some((other) => other.limitAmount > limit),
  };
}

/** The categories of a claim for which `lineStandard` can answer `perMonth`. */
export function monthlyCategories({ standards }: Policy, { tripId, lines }: ClaimFields): Category[] {
  const isMonthly = (category: Category): boolean =>
    lines.some((line) => line.category === category) &&
    standards.some((standard) => standard.category === category && standard.unit === 'perTrip');
  return tripId ? [] : categories.filter(isMonthly);
}
