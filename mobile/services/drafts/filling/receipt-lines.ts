/** Which line of a claim each receipt is on. */
import { unique } from '@expense-approval/core/collections';
import { limits } from '@expense-approval/core/limits';
import { isSurelyOneStay } from '@expense-approval/core/rules/receipts/hotel-bills';
import { type Receipt, withReceipts } from '@expense-approval/core/rules/receipts/receipts';
import { addLines, editLine, removeLine, replaceLine } from '../values/claim-edits';
import type { Draft } from '../draft';
import { blankLine } from '../values/starting-values';
import type { ClaimValues, LineValues } from '../values/values';
import { unreadFilesOf } from './line-state';

export function addToLine(claim: ClaimValues, id: string, fileIds: readonly string[]): ClaimValues {
  return replaceLine(claim, id, (line) => ({
    ...line,
    receiptFileIds: unique([...line.receiptFileIds, ...fileIds]),
    followsReceipts: true,
  }));
}

/** It has no receipt, and nothing that the applicant would miss. */
function isSpare(line: LineValues): boolean {
  const isEntered = (name: 'category' | 'amount' | 'description'): boolean =>
    Boolean(line[name]) && !line.untouched.includes(name);
  return (
    line.receiptFileIds.length === 0 &&
    line.overReason === '' &&
    !(['category', 'amount', 'description'] as const).some(isEntered)
  );
}

function withoutBlankLines(claim: ClaimValues): ClaimValues {
  return { ...claim, lines: claim.lines.filter((line) => line.amount !== '' || !isSpare(line)) };
}

export function roomForLines(claim: ClaimValues): number {
  return limits.linesPerClaim - withoutBlankLines(claim).lines.length;
}

/** A line for each file, in place of any blank one. */
export function addLineForEach(
  claim: ClaimValues,
  fileIds: readonly string[],
  currency: string,
): ClaimValues {
  const lines = fileIds.map((fileId) => ({
    ...blankLine(null, currency),
    receiptFileIds: [fileId],
    followsReceipts: true,
    isProvisional: true,
  }));
  return addLines(withoutBlankLines(claim), lines);
}

/** The line that it leaves goes too, if all it had came from that receipt. */
export function moveReceipt(claim: ClaimValues, fileId: string, fromId: string, toId: string): ClaimValues {
  const taken = editLine(claim, fromId, ({ receiptFileIds }) => ({
    receiptFileIds: receiptFileIds.filter((id) => id !== fileId),
  }));
  const moved = addToLine(editLine(taken, toId, {}), toId, [fileId]);
  return moved.lines.some((line) => line.id === fromId && isSpare(line)) ? removeLine(moved, fromId) : moved;
}

/** Only a provisional line joins another, so an invoice that the applicant has split stays split. */
export function joinSameInvoices(claim: ClaimValues, readings: NonNullable<Draft['readings']>): ClaimValues {
  // Until all are read, a hotel's bill could take the invoice of another stay at the same price.
  const isAllRead = claim.lines.every((line) => unreadFilesOf(line, readings).length === 0);
  const files = Object.entries(readings).map(([id, reading]) => ({
    id,
    reading: isAllRead ? reading : { ...reading, category: null },
  }));
  const followed = claim.lines
    .filter(({ followsReceipts }) => followsReceipts)
    .map((line) => ({ ...line, amount: null }));
  // Joining two stays would drop one from the claim, while one stay on two lines gets a notice.
  const receiptsOf = new Map(
    withReceipts(followed, files, isSurelyOneStay).map(({ id, receipts }) => [id, receipts]),
  );
  const lineIds = new Map<Receipt, string>();
  let joined = claim;
  const provisional = claim.lines.filter((line) => line.isProvisional);
  for (const line of [...claim.lines.filter((each) => !each.isProvisional), ...provisional]) {
    const receipts = receiptsOf.get(line.id) ?? [];
    const firstId = line.isProvisional && receipts.map((receipt) => lineIds.get(receipt)).find(Boolean);
    const first = firstId && joined.lines.find(({ id }) => id === firstId);
    const joins = first && first.receiptFileIds.length + line.receiptFileIds.length <= limits.receiptsPerLine;
    if (joins) joined = removeLine(addToLine(joined, first.id, line.receiptFileIds), line.id);
    for (const receipt of receipts)
      if (!lineIds.has(receipt)) lineIds.set(receipt, joins ? first.id : line.id);
  }
  return joined;
}
