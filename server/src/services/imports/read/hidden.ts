import { type Remarks, quoted, rowNumbers, someOf } from '../report';
import { trimmed } from '../spelling';
import type { Table } from '../table';
import type { Header } from './header';

/** What to do with the worksheets, rows and columns that a workbook hides. */
export type HiddenChoice = 'include' | 'skip';

export function withoutHiddenParts(table: Table): Table {
  const [rows, columns] = [new Set(table.hiddenParts?.rows), new Set(table.hiddenParts?.columns)];
  const shown = (cells: string[]): string[] => cells.map((cell, at) => (columns.has(at) ? '' : cell));
  return { ...table, rows: table.rows.map((cells, index) => (rows.has(index) ? [] : shown(cells))) };
}

/** A filter may have been left on by mistake or set to choose the rows, and only the administrator knows. */
export function refuseHiddenData(table: Table, { last, headings }: Header, remarks: Remarks): void {
  const refuse = (what: string): void =>
    remarks.problem(
      table,
      null,
      `${what}. Give --hidden include to import what is hidden, or --hidden skip to leave it out`,
    );
  if (table.hidden) return refuse('This worksheet is hidden');
  const { rows = [], columns = [] } = table.hiddenParts ?? {};
  const records = rows.filter((index) => index > last && table.rows[index]?.some(trimmed));
  if (records.length > 0) refuse(`Hidden or filtered out: ${rowNumbers(records.map((index) => index + 1))}`);
  const names = columns.flatMap((at) => (headings[at]?.key ? quoted(headings[at].text) : []));
  if (names.length > 0) refuse(`Hidden: column ${someOf(names)}`);
}
