/** The check during spending. Totals take in every outlay; only the reviewed claim's lines are flagged. */
import { type Day, monthOf, shiftDay } from '../calendar';
import { groupBy } from '../collections';
import type { Finding } from '../contracts/assessment';
import type { CountedTrip } from '../contracts/reference';
import type { Category } from '../contracts/vocabulary';
import { type Decimal, roundMoney, sum, zero } from '../money';
import { type Outlay, dayAfter, totalOf } from './outlays';
import { type LineStandard, type Policy, allowancesOf, lineStandard } from './standards';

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

/** The claim's largest lines, as few as leave the rest within the limit. */
function largestLines(outlays: readonly Outlay[], limit: number): Outlay[] {
  const largestFirst = outlays
    .filter((outlay) => outlay.lineId !== null)
    // Of equal lines the later is blamed, whatever their order in the claim.
    .sort((a, b) => b.base.comparedTo(a.base) || (a.date + a.lineId < b.date + b.lineId ? 1 : -1));
  const blamed = new Set<Outlay>();
  let rest = sum(outlays.map((outlay) => outlay.base));
  for (const outlay of largestFirst) {
    if (roundMoney(rest) <= limit) break;
    blamed.add(outlay);
    rest = rest.minus(outlay.base);
  }
  return outlays.filter((outlay) => blamed.has(outlay));
}

/** A finding for each day or month whose total is over the limit. */
function periodFindings({ category, limit, unit }: LineStandard, outlays: readonly Outlay[]): Finding[] {
  const kind = unit === 'perDay' ? 'day' : 'month';
  const periods = groupBy(outlays, ({ date }) => (kind === 'day' ? date : monthOf(date)));
  return [...periods].flatMap(([from, inPeriod]): Finding[] => {
    const value = ownLineIds(inPeriod).length > 0 ? totalOf(inPeriod) : 0;
    if (value <= limit) return [];
    const lines = ownLineIds(kind === 'day' ? inPeriod : largestLines(inPeriod, limit));
    return [{ kind, category, limit, value, lines, from }];
  });
}

/**
 * Blames the largest lines for a limit that is for the whole trip. For a daily or nightly one, it blames
 * the lines of the days over it if they explain the excess, and else every line.
 */
function allowanceFindings(
  policy: Policy,
  trip: CountedTrip,
  { category, unit }: LineStandard,
  outlays: readonly Outlay[],
  daysOver: readonly Finding[],
): Finding[] {
  const limit =
    allowancesOf(policy, trip).find((entry) => entry.category === category)?.allowance ?? Infinity;
  const value = totalOf(outlays);
  if (value <= limit) return [];
  const blaming = (blamed: readonly Outlay[]): Finding[] => [
    { kind: 'allowance', category, limit, value, lines: ownLineIds(blamed), tripId: trip.id },
  ];
  if (unit === 'perTrip') return blaming(largestLines(outlays, limit));
  const onDaysOver = new Set<string | null>(daysOver.flatMap((finding) => finding.lines));
  if (totalOf(outlays.filter(({ lineId }) => !onDaysOver.has(lineId))) > limit) return blaming(outlays);
  // Those hotel lines already have a finding for their nights, which says the same more exactly.
  return category === 'hotel' ? [] : blaming(outlays.filter(({ lineId }) => onDaysOver.has(lineId)));
}

export function checkOutlays(
  policy: Policy,
  outlays: readonly Outlay[],
  claimCityId: string | null,
): { findings: Finding[]; noStandard: Category[] } {
  const findings: Finding[] = [];
  const noStandard = new Set<Category>();
  for (const [category, ofCategory] of groupBy(outlays, (outlay) => outlay.category)) {
    let nights: Stretch[] | undefined;
    for (const [trip, group] of groupBy(ofCategory, (outlay) => outlay.trip)) {
      const own = group.filter((outlay) => outlay.lineId !== null);
      if (own.length === 0) continue;
      const standard = lineStandard(policy, category, trip, claimCityId);
      if (!standard) {
        noStandard.add(category);
      } else if (category === 'hotel') {
        // A person sleeps in one bed, so a night's total counts hotel lines on any trip or none.
        nights ??= stretchesOf(ofCategory);
        const nightsOver = nightFindings(own, nights, standard.limit);
        findings.push(...nightsOver);
        if (trip) findings.push(...allowanceFindings(policy, trip, standard, group, nightsOver));
      } else if (trip) {
        const daysOver = standard.unit === 'perDay' ? periodFindings(standard, group) : [];
        findings.push(...allowanceFindings(policy, trip, standard, group, daysOver));
      } else {
        findings.push(...periodFindings(standard, group));
      }
    }
  }
  return { findings, noStandard: [...noStandard] };
}
