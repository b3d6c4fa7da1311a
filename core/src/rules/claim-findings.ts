/** The check during spending. Totals take in every outlay; only the reviewed claim's lines are flagged. */
import { type Day, monthOf, shiftDay } from '../calendar';
import { groupBy, unique } from '../collections';
import type { Finding } from '../contracts/assessment';
import type { CountedTrip, Standard } from '../contracts/reference';
import type { Category } from '../contracts/vocabulary';
import { type Decimal, roundMoney, zero } from '../money';
import { type Outlay, totalOf } from './outlays';
import { type Policy, standardFor, tripAllowances, tripTier } from './standards';

function ownLineIds(outlays: readonly Outlay[]): string[] {
  return outlays.flatMap((outlay) => outlay.lineId ?? []);
}

/** Each day's or night's total, with a line spread evenly over the ones that it covers. */
function dailyTotals(outlays: readonly Outlay[]): Map<Day, number> {
  const totals = new Map<Day, Decimal>();
  for (const { base, days } of outlays) {
    const share = days.length === 1 ? base : base.dividedBy(days.length);
    for (const day of days) totals.set(day, (totals.get(day) ?? zero).plus(share));
  }
  return new Map([...totals].map(([day, total]) => [day, roundMoney(total)]));
}

/** One finding for each run of nights that are over by the same amount on the same lines. */
function nightFindings(own: readonly Outlay[], nightTotals: Map<Day, number>, limit: number): Finding[] {
  const findings: Finding[] = [];
  for (const night of unique(own.flatMap((outlay) => outlay.days)).sort()) {
    const value = nightTotals.get(night) ?? 0;
    if (value <= limit) continue;
    const lines = ownLineIds(own.filter((outlay) => outlay.days.includes(night)));
    const run = findings.at(-1);
    if (run?.value === value && run.to === shiftDay(night, -1) && run.lines.join() === lines.join())
      run.to = night;
    else findings.push({ kind: 'night', category: 'hotel', limit, value, lines, from: night, to: night });
  }
  return findings;
}

function allowanceFindings(
  policy: Policy,
  trip: CountedTrip,
  standard: Standard,
  outlays: readonly Outlay[],
  dayTotals: Map<Day, number>,
): Finding[] {
  const { category, unit, limitAmount } = standard;
  const allowances = tripAllowances(policy, standard.cityTier, trip.startDate, trip.endDate);
  const limit = allowances.find((entry) => entry.category === category)?.allowance ?? Infinity;
  const value = totalOf(outlays);
  if (value <= limit) return [];
  const isCulprit = (outlay: Outlay): boolean =>
    unit !== 'perTrip' &&
    outlay.lineId !== null &&
    outlay.days.some((day) => (dayTotals.get(day) ?? 0) > limitAmount);
  const culpritsExplainIt = totalOf(outlays.filter((outlay) => !isCulprit(outlay))) <= limit;
  // Those hotel lines already have a finding for their nights, which says the same more exactly.
  if (culpritsExplainIt && category === 'hotel') return [];
  const lines = ownLineIds(culpritsExplainIt ? outlays.filter(isCulprit) : outlays);
  return [{ kind: 'allowance', category, limit, value, lines, tripId: trip.id }];
}

function offTripFindings(
  { category, unit, limitAmount: limit }: Standard,
  outlays: readonly Outlay[],
): Finding[] {
  if (unit === 'perNight') return [];
  const kind = unit === 'perDay' ? 'day' : 'month';
  const periods = groupBy(outlays, ({ date }) => (kind === 'day' ? date : monthOf(date)));
  return [...periods].flatMap(([from, inPeriod]): Finding[] => {
    const lines = ownLineIds(inPeriod);
    const value = lines.length > 0 ? totalOf(inPeriod) : 0;
    return value > limit ? [{ kind, category, limit, value, lines, from }] : [];
  });
}

export function checkOutlays(
  policy: Policy,
  outlays: readonly Outlay[],
  offTripTier: number | null,
): { findings: Finding[]; noStandard: Category[] } {
  const findings: Finding[] = [];
  const noStandard = new Set<Category>();
  for (const [category, ofCategory] of groupBy(outlays, (outlay) => outlay.category)) {
    for (const [trip, group] of groupBy(ofCategory, (outlay) => outlay.trip)) {
      const own = group.filter((outlay) => outlay.lineId !== null);
      if (own.length === 0) continue;
      const standard = standardFor(policy, trip ? tripTier(policy, trip) : offTripTier, category);
      if (!standard) {
        noStandard.add(category);
        continue;
      }
      // A person sleeps in one bed, so a night's total counts hotel lines on any trip or none.
      const dayTotals = dailyTotals(category === 'hotel' ? ofCategory : group);
      if (category === 'hotel') findings.push(...nightFindings(own, dayTotals, standard.limitAmount));
      findings.push(
        ...(trip
          ? allowanceFindings(policy, trip, standard, group, dayTotals)
          : offTripFindings(standard, group)),
      );
    }
  }
  return { findings, noStandard: [...noStandard] };
}
