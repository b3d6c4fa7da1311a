/** Where a trip is on each of its days. */
import { type Day, nightsBetween } from '../calendar';
import type { Destination } from '../contracts/assessment';
import type { Stop, TripFields } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import { Decimal, roundMoney, sum } from '../money';
import { unknownChoice } from './review';

export interface ItineraryStop extends Stop {
  /** Null until the dates around it are given and in order. */
  nights: number | null;
}

/** The destination, and then the stops. Each lasts until the arrival at the next. */
export function itineraryOf(trip: TripFields): ItineraryStop[] {
  const { startDate, destinationCityId, destinationName, hotelRate, stops = [] } = trip;
  const destination = { from: startDate, cityId: destinationCityId, destinationName, hotelRate };
  return [destination, ...stops].map((stop, index) => {
    const until = index < stops.length ? stops[index]?.from : trip.endDate;
    const nights = stop.from && until && stop.from <= until ? nightsBetween(stop.from, until) : null;
    return { ...stop, nights };
  });
}

/** An index into the itinerary. A day before the trip goes with its first stop, and one after it with its last. */
export function stopIndexOn({ stops = [] }: Pick<TripFields, 'stops'>, day: Day): number {
  return stops.filter(({ from }) => from !== null && from <= day).length;
}

export function destinationOf({ cityId, destinationName }: Destination): Destination {
  return { cityId, destinationName };
}

export function isNamed({ cityId, destinationName }: Destination): boolean {
  return Boolean(cityId ?? destinationName);
}

export function isSamePlace(a: Destination, b: Destination): boolean {
  return a.cityId === b.cityId && (a.cityId !== null || a.destinationName === b.destinationName);
}

/** What the planned rates come to over their nights. */
export function hotelCost(trip: TripFields): number {
  return roundMoney(
    sum(itineraryOf(trip).map(({ hotelRate, nights }) => new Decimal(hotelRate ?? 0).times(nights ?? 0))),
  );
}

export function placeErrors(
  path: string,
  place: Destination,
  cities: readonly { id: string }[],
): FieldError[] {
  return isNamed(place) ? unknownChoice(path, place.cityId, cities) : [{ path, code: 'required' }];
}

/** Every stop has a night, and so has the destination before them. */
export function arrivalErrors({ startDate, endDate, stops = [] }: TripFields): FieldError[] {
  return stops.flatMap(({ from }, index): FieldError[] => {
    const path = `stops.${index}.from`;
    const previous = index === 0 ? startDate : stops[index - 1]?.from;
    if (!from) return [{ path, code: 'required' }];
    if (previous && from <= previous) return [{ path, code: 'stopOutOfOrder' }];
    return endDate && from >= endDate ? [{ path, code: 'stopTooLate' }] : [];
  });
}
