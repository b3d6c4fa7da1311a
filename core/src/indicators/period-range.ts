import { groupBy, unique } from '../collections';
import type { Readings } from '../contracts/dashboards';
import { type Period, enclosingPeriod, granularityOf, monthsOf } from './periods';

/**
 * Where a dashboard opens and how far it can be stepped. Today's period is often still empty, and one
 * indicator may be reported weeks before the rest, so it opens on the latest period in which most cards
 * have data, though never on a future one.
 */
export function periodRange(
  supplied: readonly { indicator: string; period: Period }[],
  today: Period,
): Pick<Readings, 'period' | 'firstPeriod' | 'lastPeriod'> {
  const usable = supplied.filter(({ period }) => monthsOf(period) <= monthsOf(today));
  const byPeriod = groupBy(usable, ({ period }) => enclosingPeriod(period, granularityOf(today)));
  const cardsIn = (periods: Period[]): number =>
    unique(periods.flatMap((period) => byPeriod.get(period) ?? []).map(({ indicator }) => indicator)).length;

  const reachable = [...byPeriod.keys(), today].sort();
  const past = reachable.filter((period) => period <= today);
  const counts = past.map((period) => cardsIn([period]));
  // A card that never had data has no say, and where no period has most of the others, the fullest will do.
  const enough = Math.min(Math.floor(cardsIn(past) / 2) + 1, Math.max(...counts));
  return {
    period: past.filter((_, index) => (counts[index] ?? 0) >= enough).at(-1) ?? today,
    firstPeriod: reachable[0] ?? today,
    lastPeriod: reachable.at(-1) ?? today,
  };
}
