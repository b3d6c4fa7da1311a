/** The part of `export claims` that follows a restore. */
import type { Hold } from '../services/exports/batches';
import { type PaidLine, paidLinesIn } from '../services/exports/paid-files';
import type { HoldReport } from '../services/exports/restore-hold';
import { someOf } from '../services/imports/report';
import { UnreadableFile } from '../spreadsheets/read/unreadable-file';
import { CommandFailure } from './failure';
import { counted, tell } from './output';

export const lostVoidsMessage =
  'A claim that finance marked not to be paid after the backup has lost that mark. They must mark it again after the hold is lifted, and before the next batch is made.';

export function holdMessage({ claims, backupTakenAt, firstLostBatch }: Hold): string {
  const held = claims > 0 ? `${counted(claims, 'approved claim')} held` : 'Claims from before it are held';
  return [
    `The store was restored from a backup of ${backupTakenAt}, and does not know what was paid after that. ${held}, so that nothing is paid twice.`,
    `Run export claims --already-paid FILE... with the files of batch ${firstLostBatch} and later, or export claims --none-paid if there were none.`,
    lostVoidsMessage,
  ].join('\n');
}

export async function readPaidFiles(paths: readonly string[], encoding?: string): Promise<PaidLine[]> {
  const { readSpreadsheet } = await import('../spreadsheets/read/spreadsheet');
  const files: PaidLine[][] = [];
  for (const path of paths) {
    try {
      files.push(paidLinesIn((await readSpreadsheet(path, { encoding })).worksheets));
    } catch (error) {
      if (!(error instanceof UnreadableFile)) throw error;
      throw new CommandFailure(`${path}: ${error.message}. Nothing was changed.`);
    }
  }
  const lines = files.flat();
  if (lines.length === 0)
    throw new CommandFailure(
      'These files hold no claims. If none was paid since the backup, use --none-paid.',
    );
  return lines;
}

/** Fails while a batch's file is missing, since the hold then stays. */
export function tellOfRelease(report: HoldReport): void {
  const { marked, known, paidTwice, unmatched, enteredAgain, missingBatches, released } = report;
  if (marked > 0)
    tell(`${counted(marked, 'claim')} marked as already paid, and will never be batched again.`);
  if (known > 0) tell(`${counted(known, 'claim')} in these files had been recorded before.`);
  if (unmatched.length > 0) {
    tell(
      `${counted(unmatched.length, 'row')} matched no claim. A line entered again like one of them gets a notice:`,
    );
    for (const { claimNumber, line, employeeCode, employeeEmail, date, amount, currency } of unmatched)
      tell(
        `  ${claimNumber} line ${line}: ${employeeCode} ${employeeEmail}, ${date}, ${currency} ${amount.toFixed(2)}`,
      );
  }
  for (const { claim, batch, earlier } of paidTwice)
    tell(
      `Warning: ${claim} is in batch ${batch} and also in the file of batch ${earlier}. Check that it was paid once.`,
    );
  for (const { claim, batch, earlier } of enteredAgain)
    tell(
      `Warning: ${claim}, in batch ${batch}, has a line that was already paid in ${earlier}. Check that it was paid once.`,
    );
  if (missingBatches.length > 0) {
    throw new CommandFailure(
      `The other claims are still held, since no file has batch ${someOf(missingBatches.map(String))}. Give what is missing with --already-paid, or use --none-paid if it was never paid.`,
    );
  }
  tell(released ? 'The hold after the restore is lifted.' : 'No claims were held.');
  if (released) tell(lostVoidsMessage);
}
