/** Finds the listed city in a destination as people type it: `北京市`, `Beijing, China`, `上海浦东`. */
import { unique } from '../collections';
import type { Destination, Notice } from '../contracts/assessment';
import type { City } from '../contracts/reference';
import { choicesNamedIn } from '../search';

/** A typed destination counts as an unlisted town, so both sides are told when it names a city that is listed. */
export function listedCityNotices(cities: readonly City[], stops: readonly Destination[]): Notice[] {
  const typedNames = stops.flatMap(({ cityId, destinationName }) => (cityId ? [] : (destinationName ?? [])));
  return unique(typedNames).flatMap((typed) => {
    const [city] = choicesNamedIn(typed, cities, ({ name, nameZh }) => [name, nameZh]);
    return city ? { kind: 'listedCity', destination: { typed, cityId: city.id } } : [];
  });
}
