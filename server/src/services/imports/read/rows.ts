/** Turns tables of text into typed rows, with no look at the database. */
import { setImmediate as pause } from 'node:timers/promises';
import { unique } from '@expense-approval/core/collections';
import {
  type Place,
  type Progress,
  type Remarks,
  type TableSummary,
  quoted,
  rowNumbers,
  someOf,
} from '../report';
import { type SheetName, type Values, policySheets, sheetNamed, sheetNames, sheets } from '../sheets';
import { trimmed } from '../spelling';
import type { Table } from '../table';
import { type Header, findHeader } from './header';
import { type HiddenChoice, refuseHiddenData, withoutHiddenParts } from './hidden';
import { type AnyRow, type StatedUnit, rowReader } from './row-reader';
import { isTotalsRow } from './totals';

export interface Row<Name extends SheetName> extends Required<Place> {
  /** Lacks the columns that the file leaves out and the cells that could not be read. */
  values: Partial<Values<Name>>;
  units?: StatedUnit[];
}

export type Rows = { [Name in SheetName]: Row<Name>[] };

export interface ReadOptions {
  hidden?: HiddenChoice;
  onProgress?: (progress: Progress) => void;
}

const rowsBetweenPauses = 2000;

function reportUnread(unread: readonly string[], name: SheetName, place: Place, remarks: Remarks): void {
  if (!policySheets.includes(name))
    return remarks.warnOf(`${place.file} has columns that were not imported`, unread.map(quoted));
  const known = someOf(Object.keys(sheets[name]));
  for (const text of unread)
    remarks.problem(
      place,
      text,
      `This column is not known, and may hold a rule. Rename it to one of ${known}, or delete it`,
    );
}

/** Pages that were pasted one under another each bring their header. */
function repeatsHeader(cells: readonly string[], { headings }: Header): boolean {
  return headings.every(({ key, text }, at) => !key || cells[at] === text);
}

async function readTable(
  whole: Table,
  name: SheetName,
  remarks: Remarks,
  { hidden, onProgress }: ReadOptions,
): Promise<AnyRow[]> {
  if (whole.hidden && hidden === 'skip') return [];
  const table = hidden === 'skip' ? withoutHiddenParts(whole) : whole;
  const header = findHeader(table, sheets[name], remarks);
  if (!header) return [];
  if (!hidden) refuseHiddenData(table, header, remarks);
  const { file, rows: lines } = table;
  const { read, unread } = rowReader(table, header, sheets[name], remarks);
  reportUnread(unread, name, { file, row: header.first + 1 }, remarks);

  const rows: AnyRow[] = [];
  const totals: number[] = [];
  for (let index = header.last + 1; index < lines.length; index++) {
    if (index % rowsBetweenPauses === 0) {
      onProgress?.({ stage: 'checking', subject: file, done: index, total: lines.length });
      await pause();
    }
    const cells = lines[index]?.map(trimmed) ?? [];
    if (!cells.some(Boolean) || repeatsHeader(cells, header)) continue;
    if (isTotalsRow(cells)) totals.push(index + 1);
    else rows.push(read(cells, index + 1));
  }
  if (totals.length > 0) remarks.warn(`${file} has totals, which were left out: ${rowNumbers(totals)}`);
  if (rows.length === 0) remarks.warn(`${file} has no rows`);
  return rows;
}

function someNames(rows: readonly AnyRow[]): string[] {
  const names = unique(rows.flatMap(({ values }) => [values.name, values.nameZh, values.label])).filter(
    (name) => typeof name === 'string',
  );
  // A wrong encoding shows only in names that are not plain ASCII.
  return unique([...names.filter((name) => /\P{ASCII}/u.test(name)), ...names]).slice(0, 3);
}

export async function readRows(
  tables: readonly Table[],
  remarks: Remarks,
  options: ReadOptions = {},
): Promise<{ rows: Rows; summaries: TableSummary[] }> {
  const rows = Object.fromEntries(sheetNames.map((name) => [name, [] as AnyRow[]]));
  const summaries: TableSummary[] = [];
  for (const table of tables) {
    const name = sheetNamed(table.name);
    if (!name) {
      remarks.problem(table, null, `Its name must say what it holds: ${sheetNames.join(', ')}`);
      summaries.push({ file: table.file, rows: table.rows.length, names: [] });
      continue;
    }
    const read = await readTable(table, name, remarks, options);
    rows[name] = [...(rows[name] ?? []), ...read];
    summaries.push({ file: table.file, rows: read.length, names: someNames(read) });
  }
  return { rows: rows as Rows, summaries };
}
