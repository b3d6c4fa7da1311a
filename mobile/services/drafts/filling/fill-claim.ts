/** Works out a claim's untouched fields from its receipts' readings. With nothing new, it answers the same object. */
import type { Day } from '@expense-approval/core/calendar';
import type { Line } from '@expense-approval/core/contracts/fields';
import type { ReceiptFacts } from '@expense-approval/core/contracts/readings';
import type { CountedTrip, Spending } from '@expense-approval/core/contracts/reference';
import type { RatePolicy } from '@expense-approval/core/rules/exchange-rates';
import {
  approvedTrips,
  countedExpenses,
  currentTrip,
  expensesOf,
  tripOfLine,
} from '@expense-approval/core/rules/expenses';
import {
  type LineProposal,
  proposeLine,
  proposeStay,
  proposeTrip,
} from '@expense-approval/core/rules/receipts/proposals';
import type { Draft } from '../draft';
import { parseValues } from '../values/parse-values';
import type { ClaimValues, LineValues } from '../values/values';
import { applyProposal, fittingProposal } from './fill-line';
import { joinSameInvoices } from './receipt-lines';

export interface FillContext extends RatePolicy {
  spending: Spending;
  nameOfTrip(trip: CountedTrip): string;
  /** The title of a claim that has no trip. */
  nameOfDays(first: Day, last: Day): string;
}

interface Entry {
  line: LineValues;
  parsed: Line;
  /** Undefined while none of its receipts has been read. */
  proposal?: LineProposal;
  /** A hotel's invoice that does not say when the stay began. */
  lacksStay: boolean;
}

/** The line as it will be once it is filled in, as far as its days go. */
function expected({ line: { untouched }, parsed, proposal }: Entry): Line {
  const { date, nights, category = parsed.category } = proposal ?? {};
  return {
    ...parsed,
    category,
    date: date && untouched.includes('date') ? date.value : parsed.date,
    nights: nights && untouched.includes('nights') ? nights.value : parsed.nights,
  };
}

/** Earliest invoice first, each taking nights that the others have left. */
function withStays(entries: Entry[], tripId: string | null, draftId: string, spending: Spending): Entry[] {
  const issued = ({ proposal }: Entry): Day => proposal?.date?.value ?? '';
  const open = entries
    .filter(({ lacksStay }) => lacksStay)
    .sort((a, b) => issued(a).localeCompare(issued(b)));
  if (open.length === 0) return entries;
  const trips = approvedTrips(spending.trips);
  const claimed = countedExpenses(spending, draftId);
  const lines = entries.filter(({ lacksStay }) => !lacksStay).map(expected);
  const settled = new Map<Entry, Entry>();
  for (const entry of open) {
    const { line, parsed, proposal = {} } = entry;
    const ownNights = line.untouched.includes('nights') ? null : parsed.nights;
    const stay = proposeStay(
      { date: proposal.date, nights: ownNights ? { value: ownNights, isCertain: true } : proposal.nights },
      tripOfLine(trips, tripId, { date: proposal.date?.value ?? null, category: null }) ?? undefined,
      [...claimed, ...expensesOf({ tripId, lines }, trips, null)],
    );
    const withStay = { ...entry, proposal: { ...proposal, ...stay } };
    settled.set(entry, withStay);
    lines.push(expected(withStay));
  }
  return entries.map((entry) => settled.get(entry) ?? entry);
}

const daysOf = (entries: Entry[]): Day[] => entries.flatMap((entry) => expected(entry).date ?? []).sort();

function proposeTitle(
  entries: Entry[],
  trip: CountedTrip | undefined,
  context: FillContext,
): string | undefined {
  if (trip) return context.nameOfTrip(trip);
  const seller = entries.length === 1 ? entries[0]?.proposal?.description : undefined;
  const [first, ...later] = daysOf(entries);
  return seller ?? (first && context.nameOfDays(first, later.at(-1) ?? first));
}

export function fillClaim(
  { id, values, readings = {} }: Draft<'expense'>,
  context: FillContext,
): ClaimValues {
  const receiptsOf = ({ followsReceipts, receiptFileIds }: LineValues): ReceiptFacts[] =>
    followsReceipts
      ? receiptFileIds.flatMap((fileId) => readings[fileId] ?? []).filter(({ state }) => state === 'done')
      : [];
  if (!values.lines.some((line) => receiptsOf(line).length > 0)) return values;

  const claim = joinSameInvoices(values, readings);
  const { untouched = [] } = claim;
  const approved = approvedTrips(context.spending.trips);
  const trips = approved.filter(({ cancelledAt }) => !cancelledAt);
  const chosen = untouched.includes('tripId') ? undefined : currentTrip(approved, claim.tripId);
  const read = parseValues('expense', claim).fields.lines.flatMap((parsed, index): Entry[] => {
    const line = claim.lines[index];
    if (!line) return [];
    const receipts = receiptsOf(line);
    if (receipts.length === 0) return [{ line, parsed, lacksStay: false }];
    const proposal = fittingProposal(proposeLine(receipts, chosen ? [chosen] : trips), line, parsed);
    const lacksStay =
      proposal.category === 'hotel' &&
      line.untouched.includes('date') &&
      receipts.every(({ serviceDate }) => serviceDate === null);
    return [{ line, parsed, proposal, lacksStay }];
  });

  // Not by the days that were themselves taken from a trip.
  const dated = read.filter(({ lacksStay, proposal }) => !lacksStay || proposal?.date);
  const trip = untouched.includes('tripId') ? proposeTrip(daysOf(dated), trips) : chosen;
  const tripId = untouched.includes('tripId') ? (trip?.id ?? null) : claim.tripId;
  const entries = withStays(read, tripId, id, context.spending);
  const title = (untouched.includes('title') && proposeTitle(entries, trip, context)) || claim.title;
  return entries.reduce(
    (filled, { line, proposal }) => (proposal ? applyProposal(filled, line, proposal, context) : filled),
    tripId === claim.tripId && title === claim.title ? claim : { ...claim, tripId, title },
  );
}
