/** Turns tables of text into typed rows, with no look at the database. */
import { setImmediate as pause } from 'node:timers/promises';
import { unique } from '@expense-approval/core/collections';
import { Unreadable, spreadsheetError } from './cells';
import { type Place, type Progress, type Remarks, type TableSummary, quoted } from './report';
import { type Column, type SheetName, type Values, sheetNamed, sheetNames, sheets } from './sheets';
import { spellings } from './spelling';
import type { Table } from './table';

export interface Row<Name extends SheetName> extends Required<Place> {
  /** Lacks the columns that the file leaves out and the cells that could not be read. */
  values: Partial<Values<Name>>;
}

export type Rows = { [Name in SheetName]: Row<Name>[] };

type Columns = Record<string, Column<unknown>>;
type AnyRow = Required<Place> & { values: Record<string, unknown> };

interface Header {
  index: number;
  /** The column at each position; undefined where the header is not one of ours. */
  keys: (string | undefined)[];
  headers: Record<string, string>;
}

const rowsSearchedForHeader = 30;
const rowsBetweenPauses = 2000;

/** Spaces of any width, and the invisible marks that come along with pasted text. */
function trimmed(cell = ''): string {
  return cell.replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '').trim();
}

/** The header is the first row that names the most columns, which passes over any title above it. */
function findHeader({ file, rows }: Table, columns: Columns, remarks: Remarks): Header | null {
  const meant = spellings(
    Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, column.spellings])),
  );
  const candidates = rows
    .slice(0, rowsSearchedForHeader)
    .map((cells) => cells.map((cell) => meant(cell) ?? meant(cell.replace(/[(（][^)）]*[)）]\s*$/, ''))));
  const scores = candidates.map((keys) => unique(keys.filter(Boolean)).length);
  const index = scores.indexOf(Math.max(1, ...scores));
  const keys = candidates[index];
  if (!keys) {
    remarks.problem({ file }, null, `No header row was found. Expected ${Object.keys(columns).join(', ')}`);
    return null;
  }

  const place = { file, row: index + 1 };
  const headers: Header['headers'] = {};
  const strangers: string[] = [];
  for (const [position, key] of keys.entries()) {
    const header = trimmed(rows[index]?.[position]);
    if (key && headers[key])
      remarks.problem(place, header, `Means the same as column ${quoted(headers[key])}`);
    else if (key) headers[key] = header;
    else if (header) strangers.push(quoted(header));
  }
  remarks.warnOf(`${file} has columns that were not imported`, strangers);
  const missing = Object.keys(columns).filter((key) => columns[key]?.need === 'essential' && !headers[key]);
  for (const key of missing) remarks.problem(place, key, 'This column is missing');
  return missing.length > 0 ? null : { index, keys, headers };
}

/** Remembers its answers, since a long file repeats its dates, grades and labels thousands of times. */
function remembering({ read, need, empty }: Column<unknown>): (cell: string) => unknown {
  const answers = new Map<string, unknown>();
  return (cell) => {
    if (!answers.has(cell)) {
      const text = trimmed(cell);
      if (text) answers.set(cell, spreadsheetError(text) ?? read(text));
      else answers.set(cell, need === 'optional' ? empty : new Unreadable('is empty'));
    }
    return answers.get(cell);
  };
}

async function readTable(
  table: Table,
  columns: Columns,
  remarks: Remarks,
  onProgress?: (progress: Progress) => void,
): Promise<AnyRow[]> {
  const header = findHeader(table, columns, remarks);
  if (!header) return [];
  const { file, rows: lines } = table;
  const titles = lines[header.index] ?? [];
  const readers = header.keys.flatMap((key, position) =>
    key && columns[key] ? { key, position, read: remembering(columns[key]) } : [],
  );
  const rows: AnyRow[] = [];
  for (const [index, cells] of lines.entries()) {
    if (index > 0 && index % rowsBetweenPauses === 0) {
      onProgress?.({ stage: 'checking', subject: file, done: index, total: lines.length });
      await pause();
    }
    if (index <= header.index || cells.every((cell) => !trimmed(cell))) continue;
    const row: AnyRow = { file, row: index + 1, headers: header.headers, values: {} };
    for (const { key, position, read } of readers) {
      const value = read(cells[position] ?? '');
      if (value instanceof Unreadable) {
        const text = trimmed(cells[position]);
        remarks.problem(row, key, `${text ? quoted(text) : 'The cell'} ${value.cause}`);
      } else row.values[key] = value;
    }
    // Left alone, an unquoted 1,200.00 in the last column would be read as 1.
    if (cells.some((cell, position) => !titles[position]?.trim() && trimmed(cell)))
      remarks.problem(row, null, 'A cell has no header above it. In CSV, a value with a comma needs quotes');
    rows.push(row);
  }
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
  onProgress?: (progress: Progress) => void,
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
    const read = await readTable(table, sheets[name], remarks, onProgress);
    rows[name] = [...(rows[name] ?? []), ...read];
    summaries.push({ file: table.file, rows: read.length, names: someNames(read) });
  }
  return { rows: rows as Rows, summaries };
}
