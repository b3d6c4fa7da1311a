/** Which of a claim's files are one receipt, and how its lines compare with their receipts' totals. */
import { groupBy, linkedGroups, unique } from '../../collections';
import type { Line } from '../../contracts/fields';
import type { ReceiptFacts } from '../../contracts/readings';
import { sum } from '../../money';
import { type StayFacts, pairBills } from './hotel-bills';

export type ReceiptLine = Pick<Line, 'id' | 'amount' | 'currency' | 'receiptFileIds'>;

export type Facts = StayFacts & Pick<ReceiptFacts, 'invoiceKeys' | 'furtherInvoiceKeys'>;

export interface ReadFile<Read extends Facts = Facts> {
  id: string;
  /** Known to the server alone. It tells a file that was uploaded twice. */
  sha256?: string;
  reading?: Read | null;
}

/** One invoice or slip, however many files show it. A hotel's bill is one with its tax invoice. */
export interface Receipt<Read extends Facts = Facts> {
  /** That of the file which is best read. */
  reading: Read | null;
}

export interface LineWithReceipts<Read extends Facts = Facts> extends ReceiptLine {
  /** Lines that share a receipt hold the same object. */
  receipts: Receipt<Read>[];
}

export function hasCertainTotal(reading: Facts | null): reading is Facts & { total: number } {
  return reading !== null && reading.total !== null && reading.certain.includes('total');
}

/** Of two certain totals for one invoice the lower counts, since a copy can be altered. */
function bestReading<Read extends Facts>(files: readonly ReadFile<Read>[]): Read | null {
  const readings = files.flatMap(({ reading }) => reading ?? []);
  const rank = (reading: Facts): number => (hasCertainTotal(reading) ? reading.total : Number.MAX_VALUE);
  return readings.sort((a, b) => rank(a) - rank(b) || b.certain.length - a.certain.length)[0] ?? null;
}

/** A file that `files` lacks counts as unread. `isOneStay` can keep a hotel's bill apart from its likely invoice. */
export function withReceipts<Read extends Facts>(
  lines: readonly ReceiptLine[],
  files: readonly ReadFile<Read>[],
  isOneStay: (bill: Read, invoice: Read) => boolean = () => true,
): LineWithReceipts<Read>[] {
  const known = new Map(files.map((file) => [file.id, file]));
  const named = unique(lines.flatMap((line) => line.receiptFileIds));
  const invoices = linkedGroups(
    named.map((id): ReadFile<Read> => known.get(id) ?? { id }),
    ({ id, sha256 = id, reading }) => [sha256, ...(reading?.invoiceKeys ?? [])],
  );
  const byFile = new Map<string, Receipt<Read>>();
  const linesOf = groupBy(
    lines.flatMap(({ id, receiptFileIds }) => receiptFileIds.map((fileId) => ({ id, fileId }))),
    ({ fileId }) => fileId,
  );
  const separate = invoices.map((copies) => ({
    copies,
    reading: bestReading(copies),
    lineIds: copies.flatMap((file) => linesOf.get(file.id) ?? []).map(({ id }) => id),
  }));
  const joined = pairBills(separate).flatMap(([bill, { copies, reading }]) =>
    bill.reading && reading && isOneStay(bill.reading, reading)
      ? { copies: [...copies, ...bill.copies], reading }
      : [],
  );
  for (const { copies, reading } of [...separate, ...joined]) {
    const receipt = { reading };
    for (const { id } of copies) byFile.set(id, receipt);
  }
  return lines.map(({ id, amount, currency, receiptFileIds }) => ({
    id,
    amount,
    currency,
    receiptFileIds,
    receipts: unique(receiptFileIds.flatMap((fileId) => byFile.get(fileId) ?? [])),
  }));
}

export interface Comparison {
  claimed: number;
  receipted: number;
  currency: string;
}

/** Null unless the lines have one currency, and every receipt has a certain total in it. */
export function compareWithReceipts(
  lines: readonly LineWithReceipts[],
  receipts: readonly Receipt[] = unique(lines.flatMap((line) => line.receipts)),
): Comparison | null {
  const currency = lines[0]?.currency;
  if (!currency || lines.some((line) => line.currency !== currency)) return null;
  const totals = receipts.flatMap(({ reading }) =>
    hasCertainTotal(reading) && reading.currency === currency ? reading.total : [],
  );
  if (totals.length === 0 || totals.length < receipts.length) return null;
  const claimed = sum(lines.map(({ amount }) => amount ?? 0)).toNumber();
  return { claimed, receipted: sum(totals).toNumber(), currency };
}

/** The lines in groups that share receipts. Most groups have one line. */
export function sharingGroups<Shared extends LineWithReceipts>(lines: readonly Shared[]): Shared[][] {
  return linkedGroups(lines, (line) => line.receipts);
}
