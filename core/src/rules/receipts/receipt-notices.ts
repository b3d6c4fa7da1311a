import { groupBy, linkedGroups, unique } from '../../collections';
import type { Notice } from '../../contracts/assessment';
import { allInvoiceKeys } from '../../contracts/readings';
import {
  type Comparison,
  type Facts,
  type LineWithReceipts,
  type ReadFile,
  type ReceiptLine,
  compareWithReceipts,
  sharingGroups,
  withReceipts,
} from './receipts';

interface Excess extends Comparison {
  lines: LineWithReceipts[];
}

const idsOf = (lines: readonly ReceiptLine[]): string[] => lines.map(({ id }) => id);

/**
 * Each line's receipts are held against the lines that have no others, and then all of the group's against all of
 * its lines. The smallest sets go first, so that the fewest lines are named.
 */
function excesses(group: readonly LineWithReceipts[]): Excess[] {
  const restingOn = ({ receipts, currency }: LineWithReceipts): LineWithReceipts[] =>
    group.filter(
      (line) => line.currency === currency && line.receipts.every((own) => receipts.includes(own)),
    );
  const sets = [...group.map(restingOn), ...groupBy(group, (line) => line.currency).values()];
  const named = new Set<LineWithReceipts>();
  return sets
    .sort((a, b) => a.length - b.length)
    .flatMap((lines) => {
      const comparison = lines.some((line) => named.has(line)) ? null : compareWithReceipts(lines);
      if (!comparison || comparison.claimed <= comparison.receipted) return [];
      for (const line of lines) named.add(line);
      return { ...comparison, lines };
    });
}

/** The lines that share a receipt, unless they fit within its certain total. */
function repeatingLines(group: readonly LineWithReceipts[]): LineWithReceipts[] {
  const uses = group.flatMap((line) => line.receipts.map((receipt) => ({ line, receipt })));
  const repeating = [...groupBy(uses, ({ receipt }) => receipt)].flatMap(([receipt, sharing]) => {
    const lines = sharing.map(({ line }) => line);
    const comparison = compareWithReceipts(lines, [receipt]);
    return lines.length === 1 || (comparison && comparison.claimed <= comparison.receipted) ? [] : lines;
  });
  return group.filter((line) => repeating.includes(line));
}

function shareAFile(lines: readonly ReceiptLine[], files: readonly ReadFile[]): boolean {
  const contents = lines.flatMap(({ receiptFileIds }) =>
    unique(receiptFileIds.map((id) => files.find((file) => file.id === id)?.sha256 ?? id)),
  );
  return unique(contents).length < contents.length;
}

/** The groups of lines that have an invoice which is also among the later ones of a merged file. */
function repeatsOfMerged(lines: readonly ReceiptLine[], files: readonly ReadFile[]): string[][] {
  const isMerged = ({ id, reading }: ReadFile): boolean =>
    reading?.furtherInvoiceKeys !== undefined && lines.some((line) => line.receiptFileIds.includes(id));
  const further = new Set(files.filter(isMerged).flatMap(({ reading }) => reading?.furtherInvoiceKeys ?? []));
  if (further.size === 0) return [];
  const keysOf = ({ receiptFileIds }: ReceiptLine): string[] =>
    files.flatMap(({ id, reading }) =>
      reading && receiptFileIds.includes(id) ? allInvoiceKeys(reading) : [],
    );
  return linkedGroups(lines, (line) => keysOf(line).filter((key) => further.has(key)))
    .filter(({ length }) => length > 1)
    .map(idsOf);
}

function noticesOfSharing(lines: readonly ReceiptLine[], files: readonly ReadFile[]): Notice[] {
  return sharingGroups(withReceipts(lines, files)).flatMap((group) => {
    const over = excesses(group);
    const notices = over.map(({ lines: named, claimed, receipted, currency }): Notice => ({
      kind: 'amountOverReceipt',
      lines: idsOf(named),
      limit: receipted,
      value: claimed,
      currency,
    }));
    const repeating = repeatingLines(group);
    const isSaid = repeating.every((line) => over.some((excess) => excess.lines.includes(line)));
    return isSaid && !shareAFile(repeating, files)
      ? notices
      : [...notices, { kind: 'duplicateReceipt', lines: idsOf(repeating) }];
  });
}

/** What a claim's own receipts say of its lines. Only the server can compare them with other claims. */
export function receiptNotices(lines: readonly ReceiptLine[], files: readonly ReadFile[]): Notice[] {
  const notices = noticesOfSharing(lines, files);
  const shared = notices.flatMap(({ kind, lines: ids = [] }) => (kind === 'duplicateReceipt' ? [ids] : []));
  const repeats = linkedGroups([...shared, ...repeatsOfMerged(lines, files)], (ids) => ids).map(
    (groups): Notice => ({
      kind: 'duplicateReceipt',
      lines: idsOf(lines).filter((id) => groups.some((ids) => ids.includes(id))),
    }),
  );
  return [...notices.filter(({ kind }) => kind !== 'duplicateReceipt'), ...repeats];
}

export interface ReceiptCheck<Read> {
  /** One for each of the line's receipts that has a reading. */
  readings: Read[];
  /** Null when the line is less, or its receipts have no certain total in its currency. */
  result: 'agrees' | 'over' | null;
  /** Whether the result holds for it together with other lines. */
  isShared: boolean;
}

/** What to show beside each line, by its id. */
export function checkLines<Read extends Facts>(
  lines: readonly ReceiptLine[],
  files: readonly ReadFile<Read>[],
): Map<string, ReceiptCheck<Read>> {
  const checks = sharingGroups(withReceipts(lines, files)).flatMap((group) => {
    const over = excesses(group);
    const whole = compareWithReceipts(group);
    const agrees = over.length === 0 && whole !== null && whole.claimed === whole.receipted;
    return group.map((line): [string, ReceiptCheck<Read>] => {
      const excess = over.find((candidate) => candidate.lines.includes(line));
      const readings = line.receipts.flatMap(({ reading }) => reading ?? []);
      const result = excess ? 'over' : agrees ? 'agrees' : null;
      return [line.id, { readings, result, isShared: (excess?.lines ?? group).length > 1 }];
    });
  });
  return new Map(checks);
}

/** Leaves out a `duplicateReceipt` where another notice says more of the same lines. */
export function withoutRepeats(notices: readonly Notice[]): Notice[] {
  const isSaidBetter = ({ number, lines = [] }: Notice): boolean =>
    notices.some(
      (other) =>
        other.kind === (number ? 'duplicateInvoice' : 'amountOverReceipt') &&
        other.number === number &&
        lines.every((id) => other.lines?.includes(id)),
    );
  return notices.filter((notice) => notice.kind !== 'duplicateReceipt' || !isSaidBetter(notice));
}
