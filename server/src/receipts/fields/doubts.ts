/** What makes a total unfit to hold a line against, however well the print agrees with itself. */
import { chineseInvoicesOn } from './invoice-number';
import type { Row } from './rows';

const doubts = [
  // Money that came back. The sign is not taken over, since payment apps print a purchase with one too.
  /^\W*(refund( receipt)?|credit note|gutschrift|退款单)\W*$|\(负数\)/i,
  /^(total|summe|合计)[^\d-]{0,12}-[$€£¥]?\d/i,
  // A line for a tip, which is added by hand.
  /^\W*(tip|gratuity)\b[\W_]*$/i,
  // These have three decimals, which look like thousands.
  /\b(BHD|JOD|KWD|OMR|TND) ?\d+\.\d{3}\b/,
];

export function isPrintInDoubt(rows: Row[]): boolean {
  return rows.some(({ text }) => doubts.some((doubt) => doubt.test(text)));
}

/** Chinese invoices are often merged into one PDF, and then no one of them gives the file's total. */
export function hasSeveralInvoices(rows: Row[]): boolean {
  return new Set(chineseInvoicesOn(rows).map(({ invoiceNumber }) => invoiceNumber)).size > 1;
}
