/** What the export says of each line's receipts and notices. */
import { unique } from '@expense-approval/core/collections';
import type { Notice } from '@expense-approval/core/contracts/assessment';
import {
  type LineWithReceipts,
  type Receipt,
  hasCertainTotal,
  sharingGroups,
  withReceipts,
} from '@expense-approval/core/rules/receipts/receipts';
import type { ExportedClaim } from '../../storage/exports/claims';
import type { BatchedReading } from '../../storage/schema/batches';

export interface ReceiptColumns {
  invoiceNumbers: string;
  sellers: string;
  /** In the line's currency. */
  taxAmount: number | null;
  notices: string;
}

type BatchedLine = LineWithReceipts<BatchedReading>;
type PaidOf = (line: BatchedLine) => number;

function listed(values: (string | null | undefined)[]): string {
  return values.length < 2 ? (values[0] ?? '') : unique(values).filter(Boolean).join('; ');
}

function describeNotice({ kind, number, value, limit }: Notice): string {
  const against =
    value !== undefined && limit !== undefined && `${value.toFixed(2)} against ${limit.toFixed(2)}`;
  return [kind, number, against].filter(Boolean).join(' ');
}

/** Whole cents add up as exactly as decimals, and many times quicker. */
function centsOf(amounts: readonly (number | null)[]): number {
  return amounts.reduce<number>((cents, amount) => cents + Math.round((amount ?? 0) * 100), 0);
}

/**
 * In cents. A paper without tax may be an invoice's payment slip or hotel bill, so it counts only as far as the lines
 * need it. Without certain totals, what was claimed stands in.
 */
function receipted(lines: readonly BatchedLine[], receipts: readonly Receipt<BatchedReading>[]): number {
  const totalOf = ({ reading }: Receipt): number | null =>
    hasCertainTotal(reading) && reading.currency === lines[0]?.currency ? reading.total : null;
  const totals = receipts.map(totalOf);
  const claimed = centsOf(lines.map(({ amount }) => amount));
  const needed = totals.includes(null) ? claimed : Math.min(claimed, centsOf(totals));
  const taxed = receipts.filter(({ reading }) => typeof reading?.tax === 'number');
  return Math.max(needed, centsOf(taxed.map(totalOf)));
}

/** The cents of tax in what each line is paid. Lines that share an invoice share its tax, so the column holds it once. */
function taxShares(lines: readonly BatchedLine[], paidOf: PaidOf): Map<BatchedLine, number> {
  const shares = new Map<BatchedLine, number>();
  for (const group of sharingGroups(lines)) {
    const receipts = unique(group.flatMap((line) => line.receipts));
    for (const receipt of receipts) {
      const { tax = null, currency } = receipt.reading ?? {};
      if (tax === null) continue;
      const alike = group.filter((line) => line.currency === currency);
      const [paid, whole] = [centsOf(alike.map(paidOf)), receipted(alike, receipts)];
      let taxLeft = Math.round(centsOf([tax]) * (paid < whole ? paid / whole : 1));
      const sharing = alike.filter((line) => line.receipts.includes(receipt));
      for (const [index, line] of sharing.entries()) {
        const paidLeft = centsOf(sharing.slice(index).map(paidOf));
        const share = paidLeft && Math.round(taxLeft * (centsOf([paidOf(line)]) / paidLeft));
        shares.set(line, (shares.get(line) ?? 0) + share);
        taxLeft -= share;
      }
    }
  }
  return shares;
}

/** A notice that names no lines is about all of them. */
export function receiptColumnsOf(
  { fields, receipts, reductions }: ExportedClaim,
  notices: readonly Notice[],
): ReceiptColumns[] {
  const lines = withReceipts(fields.lines, receipts?.files ?? []);
  const shares = taxShares(lines, ({ id, amount }) => reductions?.[id]?.amount ?? amount ?? 0);
  return lines.map((line) => {
    const cents = shares.get(line);
    return {
      invoiceNumbers: listed(line.receipts.map(({ reading }) => reading?.invoiceNumber)),
      sellers: listed(line.receipts.map(({ reading }) => reading?.seller)),
      taxAmount: cents === undefined ? null : cents / 100,
      notices: listed(
        notices.filter((notice) => notice.lines?.includes(line.id) ?? true).map(describeNotice),
      ),
    };
  });
}
