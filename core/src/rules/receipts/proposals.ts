/** What a claim's form proposes from the readings of its receipts. */
import { type Day, nightsBetween, shiftDay } from '../../calendar';
import { unique } from '../../collections';
import type { ReadingField, ReceiptFacts } from '../../contracts/readings';
import type { CountedTrip } from '../../contracts/reference';
import type { Category } from '../../contracts/vocabulary';
import { limits } from '../../limits';
import { Decimal, roundMoney, sum } from '../../money';
import { type Expense, covers, unclaimedStay } from '../expenses';
import { pairBills } from './hotel-bills';

export interface Proposed<Value> {
  value: Value;
  isCertain: boolean;
}

/** A field is missing where the receipts do not say. */
export interface LineProposal {
  date?: Proposed<Day>;
  amount?: Proposed<number>;
  currency?: Proposed<string>;
  nights?: Proposed<number>;
  category?: Category;
  description?: string;
}

export function isSameInvoice(one: ReceiptFacts, other: ReceiptFacts): boolean {
  return one.invoiceKeys.some((key) => other.invoiceKeys.includes(key));
}

/** A slip and the tax invoice for it share only their total. One seller's two numbers are two purchases. */
function isSamePurchase(one: ReceiptFacts, other: ReceiptFacts): boolean {
  const haveOwnNumbers =
    one.seller === other.seller && one.invoiceNumber !== null && other.invoiceNumber !== null;
  return isSameInvoice(one, other) || (one.total === other.total && !haveOwnNumbers);
}

function distinct(
  receipts: readonly ReceiptFacts[],
  isSame: (one: ReceiptFacts, other: ReceiptFacts) => boolean,
): ReceiptFacts[] {
  return receipts.filter((receipt, index) => !receipts.slice(0, index).some((seen) => isSame(seen, receipt)));
}

function certainFirst(receipts: readonly ReceiptFacts[], field: ReadingField): ReceiptFacts[] {
  const rank = ({ certain }: ReceiptFacts): number => (certain.includes(field) ? 0 : 1);
  return receipts.filter((receipt) => receipt[field] !== null).sort((a, b) => rank(a) - rank(b));
}

function proposeMoney(receipts: readonly ReceiptFacts[]): Pick<LineProposal, 'amount' | 'currency'> {
  const [named] = certainFirst(receipts, 'currency');
  const invoices = distinct(certainFirst(receipts, 'total'), isSameInvoice);
  const bills = pairBills(invoices.map((reading) => ({ reading, lineIds: [] }))).map(
    ([bill]) => bill.reading,
  );
  const totals = distinct(
    invoices.filter((receipt) => !bills.includes(receipt)),
    isSamePurchase,
  )
    .filter(({ currency }) => currency === null || currency === named?.currency)
    .map(({ total }) => new Decimal(total ?? 0));
  const value = roundMoney(sum(totals));
  const isCertain = invoices.length === 1 && invoices.every(({ certain }) => certain.includes('total'));
  return {
    // A credit note lowers the line that it is on, and is no expense by itself.
    amount: value > 0 && value < limits.amount ? { value, isCertain } : undefined,
    currency: named?.currency
      ? { value: named.currency, isCertain: named.certain.includes('currency') }
      : undefined,
  };
}

function proposeDate(
  receipts: readonly ReceiptFacts[],
  trips: readonly CountedTrip[],
): Proposed<Day> | undefined {
  const travelled = receipts.find(({ serviceDate }) => serviceDate !== null);
  if (travelled?.serviceDate) {
    const { serviceDate, nights, date, certain } = travelled;
    const endsOnItsDate = nights !== null && shiftDay(serviceDate, nights) === date;
    return { value: serviceDate, isCertain: certain.includes('date') || endsOnItsDate };
  }
  const [dated] = certainFirst(receipts, 'date');
  if (!dated?.date) return undefined;
  const onTrip = [dated.date, dated.otherDate].find((day) => day && trips.some((trip) => covers(trip, day)));
  return { value: onTrip ?? dated.date, isCertain: dated.certain.includes('date') };
}

/** From all of one line's receipts. Of the two ways to read a date such as 04/09, one inside `trips` wins. */
export function proposeLine(receipts: readonly ReceiptFacts[], trips: readonly CountedTrip[]): LineProposal {
  const nights = receipts.find((receipt) => receipt.nights !== null)?.nights;
  return {
    ...proposeMoney(receipts),
    date: proposeDate(receipts, trips),
    nights: nights && nights <= limits.spanDays ? { value: nights, isCertain: true } : undefined,
    category: receipts.find(({ category }) => category !== null)?.category ?? undefined,
    description: certainFirst(receipts, 'seller')[0]?.seller ?? undefined,
  };
}

/** The one trip that has at least half of these days. Receipts from two trips stay unlinked, so each counts on its own. */
export function proposeTrip(days: readonly Day[], trips: readonly CountedTrip[]): CountedTrip | undefined {
  const having = days
    .map((day) => trips.filter((trip) => covers(trip, day)))
    .filter(({ length }) => length > 0);
  if (having.length * 2 < days.length) return undefined;
  const shared = unique(having.flat()).filter((trip) => having.every((some) => some.includes(trip)));
  return shared.length === 1 ? shared[0] : undefined;
}

/**
 * The check-in and nights of a hotel's invoice that names no day of arrival. It is issued at check-out or
 * later, so its own date is not the stay's. `expenses` has the stays that are claimed already.
 */
export function proposeStay(
  { date, nights }: LineProposal,
  trip: CountedTrip | undefined,
  expenses: readonly Expense[],
): Pick<LineProposal, 'date' | 'nights'> {
  const free = trip && unclaimedStay(trip, expenses);
  if (!free) {
    const checkIn = date && { value: shiftDay(date.value, -(nights?.value ?? 1)), isCertain: false };
    return { date: checkIn, nights: nights ?? { value: 1, isCertain: false } };
  }
  const untilIssued = date ? nightsBetween(free.date, date.value) : 0;
  const count = nights?.value ?? (untilIssued > 0 ? Math.min(untilIssued, free.nights) : free.nights);
  const skipped = untilIssued <= free.nights ? Math.max(0, untilIssued - count) : 0;
  return {
    date: { value: shiftDay(free.date, skipped), isCertain: nights?.value === free.nights },
    nights: nights ?? { value: count, isCertain: false },
  };
}
