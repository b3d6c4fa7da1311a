/** Reads an export back, as it was written or as a spreadsheet saved it again. */
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import { UnreadableFile } from '../../spreadsheets/read/unreadable-file';
import type { Worksheet } from '../../spreadsheets/read/worksheet';
import type { PaidLine } from '../../storage/exports/restores';
import { day } from '../imports/cells/dates';
import { number } from '../imports/cells/numbers';
import { type CellReader, Unreadable, code, currency, email } from '../imports/cells/readers';
import { quoted } from '../imports/report';
import { claimSerialOf } from './claim-numbers';

export type { PaidLine };

const wholeNumber = number({ places: 0, least: 1, most: 999_999_999 });

const claimNumber: CellReader<string> = (cell) => {
  const serial = claimSerialOf(cell);
  return serial === undefined
    ? new Unreadable('is not the number of a claim')
    : requestNumber('expense', serial);
};

const readers: { [Column in keyof PaidLine]: CellReader<PaidLine[Column]> } = {
  batch: wholeNumber,
  claimNumber,
  line: wholeNumber,
  employeeCode: code,
  employeeEmail: email,
  date: day,
  amount: number({ places: 2, least: -limits.amount, most: limits.amount }),
  currency,
};
const columns = Object.keys(readers) as (keyof PaidLine)[];

/** Undefined for a worksheet that has no lines, such as the totals. */
function linesOf({ rows }: Worksheet): PaidLine[] | undefined {
  const headerIndex = rows.findIndex((row) => row.includes('claimNumber'));
  const header = rows[headerIndex];
  if (!header) return undefined;
  const missing = columns.filter((column) => !header.includes(column));
  if (missing.length > 0)
    throw new UnreadableFile(`It lacks the column ${missing.join(', ')}. Give the file as it was exported`);

  return rows.flatMap((row, index) => {
    const cell = (column: keyof PaidLine): string => row[header.indexOf(column)]?.trim() ?? '';
    // A blank row, a total that finance added, or the header of another file pasted below.
    const isLine = cell('claimNumber') ? cell('claimNumber') !== 'claimNumber' : cell('employeeEmail') !== '';
    if (index < headerIndex || !isLine) return [];
    const values = columns.map((column) => {
      const value = cell(column) ? readers[column](cell(column)) : new Unreadable('is empty');
      if (!(value instanceof Unreadable)) return [column, value];
      throw new UnreadableFile(
        `In row ${index + 1}, column ${column}, ${quoted(cell(column))} ${value.cause}`,
      );
    });
    return Object.fromEntries(values) as PaidLine;
  });
}

/** An empty file has none: that is what a redirected export leaves when no claim was waiting. */
export function paidLinesIn(worksheets: readonly Worksheet[]): PaidLine[] {
  const sheets = worksheets.map(linesOf).filter((lines) => lines !== undefined);
  if (sheets.length === 0 && worksheets.some(({ rows }) => rows.flat().some(Boolean)))
    throw new UnreadableFile('It is not an export of claims, since it has no column claimNumber');
  return sheets.flat();
}
