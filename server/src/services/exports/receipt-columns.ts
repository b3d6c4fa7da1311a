/** What the export says of each line's receipts and notices. */
import { groupBy } from '@expense-approval/core/collections';
import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { Line } from '@expense-approval/core/contracts/fields';
import { Decimal, apportion, sum, zero } from '@expense-approval/core/money';
import { type LineWithReceipts, withReceipts } from '@expense-approval/core/rules/receipts/receipts';
import type { BatchedReading, BatchedReceipts } from '../../storage/schema/batches';

export interface ReceiptColumns {
  invoiceNumbers: string;
  sellers: string;
  /** In the line's currency. */
  taxAmount: number | null;
  notices: string;
}

type BatchedLine = LineWithReceipts<BatchedReading>;

function listed(values: (string | null | undefined)[]): string {
  return [...new Set(values)].filter(Boolean).join('; ');
}

function describeNotice({ kind, number, value, limit }: Notice): string {
  const against =
    value !== undefined && limit !== undefined && `${value.toFixed(2)} against ${limit.toFixed(2)}`;
  return [kind, number, against].filter(Boolean).join(' ');
}

function splitByAmount(tax: number, lines: readonly BatchedLine[]): number[] {
  const whole = lines.length > 1 ? sum(lines.map(({ amount }) => amount ?? 0)) : zero;
  if (whole.isZero()) return [tax];
  const fxRate = new Decimal(tax).div(whole).toNumber();
  return apportion(lines.map(({ amount }) => ({ amount, fxRate })));
}

/** Lines that share an invoice share its tax, so that the column holds it once. */
function taxShares(lines: readonly BatchedLine[]): Map<BatchedLine, number[]> {
  const shares = new Map(lines.map((line) => [line, [] as number[]]));
  const uses = lines.flatMap((line) =>
    line.receipts.flatMap((receipt) =>
      receipt.reading?.currency === line.currency ? { line, receipt } : [],
    ),
  );
  for (const [{ reading }, alike] of groupBy(uses, ({ receipt }) => receipt)) {
    if (!reading || reading.tax === null) continue;
    const sharing = alike.map(({ line }) => line);
    const split = splitByAmount(reading.tax, sharing);
    sharing.forEach((line, index) => shares.get(line)?.push(split[index] ?? 0));
  }
  return shares;
}

/** A notice that names no lines is about all of them. */
export function receiptColumnsOf(
  claimLines: readonly Line[],
  atSubmit: readonly Notice[],
  batched: BatchedReceipts | null,
): ReceiptColumns[] {
  const notices = [...atSubmit, ...(batched?.notices ?? [])];
  const lines = withReceipts(claimLines, batched?.files ?? []);
  const shares = taxShares(lines);
  return lines.map((line) => {
    const taxes = shares.get(line) ?? [];
    return {
      invoiceNumbers: listed(line.receipts.map(({ reading }) => reading?.invoiceNumber)),
      sellers: listed(line.receipts.map(({ reading }) => reading?.seller)),
      taxAmount: taxes.length > 1 ? sum(taxes).toNumber() : (taxes[0] ?? null),
      notices: listed(
        notices.filter((notice) => notice.lines?.includes(line.id) ?? true).map(describeNotice),
      ),
    };
  });
}
