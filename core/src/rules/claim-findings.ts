/** The check during spending. Totals take in every outlay; only the reviewed claim's lines are flagged. */
import { type Day, monthOf, shiftDay } from '../calendar';
import { groupBy } from '../collections';
import type { Finding } from '../contracts/assessment';
import type { CountedTrip, Standard } from '../contracts/reference';
import type { Category } from '../contracts/vocabulary';
import { type Decimal, roundMoney, zero } from '../money';
import { type Outlay, dayAfter, totalOf } from './outlays';
import { type Policy, standardFor, tripAllowances, tripTier } from './standards';

function ownLineIds(outlays: readonly Outlay[]): string[] {
  return outlays.flatMap((outlay) => outlay.lineId ?? []);
}

/** Days or nights in a row that the same lines cover, so that each of them has the same total. */
interface Stretch {
  from: Day;
  /** Exclusive. */
  until: Day;
  total: number;
}

/** Spreads each line evenly over its days. Its cost follows the number of lines, however long the stays. */
function stretchesOf(outlays: readonly Outlay[]): Stretch[] {
  const steps = new Map<Day, Decimal>();
  for (const outlay of outlays) {
    const share = outlay.dayCount === 1 ? outlay.base : outlay.base.dividedBy(outlay.dayCount);
    const until = dayAfter(outlay);
    steps.set(outlay.date, (steps.get(outlay.date) ?? zero).plus(share));
    steps.set(until, (steps.get(until) ?? zero).minus(share));
  }
  const edges = [...steps.keys()].sort();
  let running = zero;
  return edges.flatMap((from, index) => {
    const until = edges[index + 1];
    running = running.plus(steps.get(from) ?? zero);
    return until ? { from, until, total: roundMoney(running) } : [];
  });
}

/** One finding for each run of nights that are over by the same amount on the same lines. */
function nightFindings(own: readonly Outlay[], nights: readonly Stretch[], limit: number): Finding[] {
  const stays = own.map((outlay) => ({ outlay, checkOut: dayAfter(outlay) }));
  const findings: Finding[] = [];
  for (const { from, until, total: value } of nights) {
    if (value <= limit) continue;
    const covering = stays.filter(({ outlay, checkOut }) => outlay.date <= from && from < checkOut);
    if (covering.length === 0) continue;
    const lines = ownLineIds(covering.map(({ outlay }) => outlay));
    const to = shiftDay(until, -1);
    const run = findings.at(-1);
    if (run?.value === value && run.to === shiftDay(from, -1) && run.lines.join() === lines.join())
      run.to = to;
    else findings.push({ kind: 'night', category: 'hotel', limit, value, lines, from, to });
  }
  return findings;
}

/** A finding for each day or month whose total is over the limit. */
function periodFindings(
  kind: 'day' | 'month',
  { category, limitAmount: limit }: Standard,
  outlays: readonly Outlay[],
): Finding[] {
  const periods = groupBy(outlays, ({ date }) => (kind === 'day' ? date : monthOf(date)));
  return [...periods].flatMap(([from, inPeriod]): Finding[] => {
    const lines = ownLineIds(inPeriod);
    const value = lines.length > 0 ? totalOf(inPeriod) : 0;
    return value > limit ? [{ kind, category, limit, value, lines, from }] : [];
  });
}

/** Blames the lines of the dear days or nights if they explain the excess, and else every line. */
function allowanceFindings(
  policy: Policy,
  trip: CountedTrip,
  { category, cityTier }: Standard,
  outlays: readonly Outlay[],
  dearDays: readonly Finding[],
): Finding[] {
  const allowances = tripAllowances(policy, cityTier, trip.startDate, trip.endDate);
  const limit = allowances.find((entry) => entry.category === category)?.allowance ?? Infinity;
  const value = totalOf(outlays);
  if (value <= limit) return [];
  const culprits = new Set<string | null>(dearDays.flatMap((finding) => finding.lines));
  const isCulprit = ({ lineId }: Outlay): boolean => culprits.has(lineId);
  const culpritsExplainIt = totalOf(outlays.filter((outlay) => !isCulprit(outlay))) <= limit;
  // Those hotel lines already have a finding for their nights, which says the same more exactly.
  if (culpritsExplainIt && category === 'hotel') return [];
  const lines = ownLineIds(culpritsExplainIt ? outlays.filter(isCulprit) : outlays);
  return [{ kind: 'allowance', category, limit, value, lines, tripId: trip.id }];
}

export function checkOutlays(
  policy: Policy,
  outlays: readonly Outlay[],
  offTripTier: number | null,
): { findings: Finding[]; noStandard: Category[] } {
  const findings: Finding[] = [];
  const noStandard = new Set<Category>();
  for (const [category, ofCategory] of groupBy(outlays, (outlay) => outlay.category)) {
    let nights: Stretch[] | undefined;
    for (const [trip, group] of groupBy(ofCategory, (outlay) => outlay.trip)) {
      const own = group.filter((outlay) => outlay.lineId !== null);
      if (own.length === 0) continue;
      const standard = standardFor(policy, trip ? tripTier(policy, trip) : offTripTier, category);
      if (!standard) {
        noStandard.add(category);
      } else if (category === 'hotel') {
        // A person sleeps in one bed, so a night's total counts hotel lines on any trip or none.
        nights ??= stretchesOf(ofCategory);
        const dearNights = nightFindings(own, nights, standard.limitAmount);
        findings.push(...dearNights);
        if (trip) findings.push(...allowanceFindings(policy, trip, standard, group, dearNights));
      } else if (trip) {
        const dearDays = standard.unit === 'perDay' ? periodFindings('day', standard, group) : [];
        findings.push(...allowanceFindings(policy, trip, standard, group, dearDays));
      } else {
        findings.push(...periodFindings(standard.unit === 'perDay' ? 'day' : 'month', standard, group));
      }
    }
  }
  return { findings, noStandard: [...noStandard] };
}
