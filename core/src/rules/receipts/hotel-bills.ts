/** A Chinese hotel hands out a bill (水单) and a tax invoice (发票). They share no number, and often no name or date. */
import { nightsBetween } from '../../calendar';
import type { ReceiptFacts } from '../../contracts/readings';

export type StayFacts = Pick<ReceiptFacts, 'total' | 'currency' | 'certain'> &
  Partial<Pick<ReceiptFacts, 'category' | 'invoiceNumber' | 'date' | 'serviceDate' | 'nights'>>;

/** An invoice that is asked for after check-out comes within weeks. */
const mostDaysLate = 31;

/** A bill's own number may have eight digits too, but then the bill prints the day of arrival. */
function isTaxInvoice({ invoiceNumber, serviceDate, certain }: StayFacts): boolean {
  const digits = /^\d+$/.test(invoiceNumber ?? '') ? invoiceNumber?.length : 0;
  return digits === 20 || (digits === 8 && (!serviceDate || certain.includes('invoiceNumber')));
}

const differ = <Value>(one: Value | null | undefined, other: Value | null | undefined): boolean =>
  Boolean(one && other && one !== other);

/** How many days from the bill the invoice was issued. Null if they cannot be for one stay. */
function daysApart(bill: StayFacts, invoice: StayFacts): number | null {
  if (bill.category !== 'hotel' || invoice.category !== 'hotel') return null;
  if (isTaxInvoice(bill) || !isTaxInvoice(invoice)) return null;
  if (!bill.total || bill.total !== invoice.total || differ(bill.currency, invoice.currency)) return null;
  // Many hotels invoice a whole stay as one night.
  const nights = invoice.nights === 1 ? null : invoice.nights;
  if (differ(bill.nights, nights) || differ(bill.serviceDate, invoice.serviceDate)) return null;
  if (!bill.date || !invoice.date) return mostDaysLate;
  const late = nightsBetween(bill.date, invoice.date);
  return invoice.date >= (bill.serviceDate ?? bill.date) && late <= mostDaysLate ? Math.abs(late) : null;
}

/** Of a pair. An invoice from after the check-out may as well be a later stay's, unless it names the arrival. */
export function isSurelyOneStay(bill: StayFacts, invoice: StayFacts): boolean {
  if (bill.serviceDate && bill.serviceDate === invoice.serviceDate) return true;
  return Boolean(bill.date && invoice.date && invoice.date <= bill.date);
}

interface Candidate {
  reading: StayFacts | null;
  lineIds: readonly string[];
}

/** Each bill gets at most one invoice: one that is on its line, or else the nearest in time. */
export function pairBills<Receipt extends Candidate>(receipts: readonly Receipt[]): [Receipt, Receipt][] {
  const stays = receipts.filter(({ reading }) => reading?.category === 'hotel');
  const possible = stays.flatMap((bill) =>
    stays.flatMap((invoice) => {
      const days = bill.reading && invoice.reading && daysApart(bill.reading, invoice.reading);
      if (days === null) return [];
      return { bill, invoice, days, isApart: !bill.lineIds.some((id) => invoice.lineIds.includes(id)) };
    }),
  );
  const paired = new Set<Receipt>();
  return possible
    .sort((a, b) => Number(a.isApart) - Number(b.isApart) || a.days - b.days)
    .flatMap(({ bill, invoice }): [Receipt, Receipt][] => {
      if (paired.has(bill) || paired.has(invoice)) return [];
      paired.add(bill).add(invoice);
      return [[bill, invoice]];
    });
}
