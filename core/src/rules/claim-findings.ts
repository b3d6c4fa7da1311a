/** The check during spending. Totals take in every expense; only the reviewed claim's lines are flagged. */
import { type Day, monthOf, shiftDay } from '../calendar';
import { groupBy, unique } from '../collections';
import type { Finding } from '../contracts/assessment';
import type { CountedTrip } from '../contracts/reference';
import type { Category } from '../contracts/vocabulary';
import { type Decimal, roundMoney, sum, zero } from '../money';
import { type Expense, dayAfter, totalOf } from './expenses';
import { type LineStandard, type Policy, allowancesOf, lineStandard } from './standards';

function ownLineIds(expenses: readonly Expense[]): string[] {
  return expenses.flatMap((expense) => expense.lineId ?? []);
}

type StandardOn = (day: Day) => LineStandard | undefined;

/** Nights in a row, at one stop, that the same lines cover, so that each of them has the same total and limit. */
interface Stretch {
  from: Day;
  /** Exclusive. */
  until: Day;
  total: number;
}

/** Spreads each line evenly over its days. Its cost follows the number of lines, however long the stays. */
function stretchesOf(expenses: readonly Expense[]): Stretch[] {
  const steps = new Map<Day, Decimal>();
  for (const expense of expenses) {
    const share = expense.dayCount === 1 ? expense.base : expense.base.dividedBy(expense.dayCount);
    const until = dayAfter(expense);
    steps.set(expense.date, (steps.get(expense.date) ?? zero).plus(share));
    steps.set(until, (steps.get(until) ?? zero).minus(share));
  }
  const trips = unique(expenses.map(({ trip }) => trip));
  const arrivals = trips.flatMap((trip) => trip?.stops ?? []).flatMap(({ from }) => from ?? []);
  const edges = unique([...steps.keys(), ...arrivals]).sort();
  let running = zero;
  return edges.flatMap((from, index) => {
    const until = edges[index + 1];
    running = running.plus(steps.get(from) ?? zero);
    return until ? { from, until, total: roundMoney(running) } : [];
  });
}

/** One finding for each run of nights that are over by the same amount on the same lines. */
function nightFindings(
  own: readonly Expense[],
  nights: readonly Stretch[],
  standardOn: StandardOn,
): Finding[] {
  const stays = own.map((expense) => ({ expense, checkOut: dayAfter(expense) }));
  const findings: Finding[] = [];
  for (const { from, until, total: value } of nights) {
    const limit = standardOn(from)?.limit ?? Infinity;
    if (value <= limit) continue;
    const covering = stays.filter(({ expense, checkOut }) => expense.date <= from && from < checkOut);
    if (covering.length === 0) continue;
    const lines = ownLineIds(covering.map(({ expense }) => expense));
    const to = shiftDay(until, -1);
    const run = findings.at(-1);
    if (
      run?.value === value &&
      run.limit === limit &&
      run.to === shiftDay(from, -1) &&
      run.lines.join() === lines.join()
    )
      run.to = to;
    else findings.push({ kind: 'night', category: 'hotel', limit, value, lines, from, to });
  }
  return findings;
}

/** The claim's largest lines, as few as leave the rest within the limit. */
function largestLines(expenses: readonly Expense[], limit: number): Expense[] {
  const largestFirst = expenses
    .filter((expense) => expense.lineId !== null)
    // Of equal lines the later is blamed, whatever their order in the claim.
    .sort((a, b) => b.base.comparedTo(a.base) || (a.date + a.lineId < b.date + b.lineId ? 1 : -1));
  const blamed = new Set<Expense>();
  let rest = sum(expenses.map((expense) => expense.base));
  for (const expense of largestFirst) {
    if (roundMoney(rest) <= limit) break;
    blamed.add(expense);
    rest = rest.minus(expense.base);
  }
  return expenses.filter((expense) => blamed.has(expense));
}

/** A finding for each day or month whose total is over the limit. */
function periodFindings(
  kind: 'day' | 'month',
  expenses: readonly Expense[],
  standardOn: StandardOn,
): Finding[] {
  const periods = groupBy(expenses, ({ date }) => (kind === 'day' ? date : monthOf(date)));
  return [...periods].flatMap(([from, inPeriod]): Finding[] => {
    const own = inPeriod.find(({ lineId }) => lineId !== null);
    const standard = own && standardOn(own.date);
    if (!standard) return [];
    const { category, limit } = standard;
    const value = totalOf(inPeriod);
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
  expenses: readonly Expense[],
  daysOver: readonly Finding[],
): Finding[] {
  const limit =
    allowancesOf(policy, trip).find((entry) => entry.category === category)?.allowance ?? Infinity;
  const value = totalOf(expenses);
  if (value <= limit) return [];
  const blaming = (blamed: readonly Expense[]): Finding[] => [
    { kind: 'allowance', category, limit, value, lines: ownLineIds(blamed), tripId: trip.id },
  ];
  if (unit === 'perTrip') return blaming(largestLines(expenses, limit));
  const onDaysOver = new Set<string | null>(daysOver.flatMap((finding) => finding.lines));
  if (totalOf(expenses.filter(({ lineId }) => !onDaysOver.has(lineId))) > limit) return blaming(expenses);
  // Those hotel lines already have a finding for their nights, which says the same more exactly.
  return category === 'hotel' ? [] : blaming(expenses.filter(({ lineId }) => onDaysOver.has(lineId)));
}

export function checkExpenses(
  policy: Policy,
  expenses: readonly Expense[],
  claimCityId: string | null,
): { findings: Finding[]; noStandard: Category[] } {
  const findings: Finding[] = [];
  const noStandard = new Set<Category>();
  for (const [category, ofCategory] of groupBy(expenses, (expense) => expense.category)) {
    let nights: Stretch[] | undefined;
    for (const [trip, group] of groupBy(ofCategory, (expense) => expense.trip)) {
      const own = group.filter((expense) => expense.lineId !== null);
      if (own.length === 0) continue;
      const usual = lineStandard(policy, category, trip, claimCityId, null);
      // Only a further stop makes one day's standard differ from another's.
      const standardOn: StandardOn = (day) =>
        trip?.stops?.length ? lineStandard(policy, category, trip, claimCityId, day) : usual;
      const standards = own.map(({ date }) => standardOn(date));
      if (standards.includes(undefined)) noStandard.add(category);
      const standard = standards.find(Boolean);
      // What is spent at a stop with no standard takes nothing from the other stops' allowance.
      const limited = trip?.stops?.length ? group.filter(({ date }) => standardOn(date)) : group;
      if (category === 'hotel' && !trip?.cancelledAt) {
        // A person sleeps in one bed, so a night's total counts hotel lines on any trip or none. A fee is no stay.
        nights ??= stretchesOf(ofCategory.filter((expense) => !expense.trip?.cancelledAt));
        const nightsOver = nightFindings(own, nights, standardOn);
        findings.push(...nightsOver);
        if (trip && standard)
          findings.push(...allowanceFindings(policy, trip, standard, limited, nightsOver));
      } else if (trip && standard) {
        const daysOver = standard.unit === 'perDay' ? periodFindings('day', limited, standardOn) : [];
        findings.push(...allowanceFindings(policy, trip, standard, limited, daysOver));
      } else if (standard) {
        findings.push(...periodFindings(standard.unit === 'perDay' ? 'day' : 'month', group, standardOn));
      }
    }
  }
  return { findings, noStandard: [...noStandard] };
}
