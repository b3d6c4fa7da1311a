/** Finds a table's header, of one row or two, and which of our columns each position holds. */
import { unique } from '@expense-approval/core/collections';
import { type Remarks, quoted } from '../report';
import type { Columns } from '../sheets';
import { spellings, trimmed } from '../spelling';
import type { Table } from '../table';

export interface Heading {
  text: string;
  /** Undefined where the heading is not one of ours. */
  key?: string;
  /** What stands in brackets after the name. */
  note?: string;
  /** The other row's text, where that is no name of ours: a translation, or a unit. */
  aside?: string;
}

export interface Header {
  /** The indexes of its rows. */
  first: number;
  last: number;
  headings: Heading[];
  /** Each column's heading as the file spells it. */
  headers: Record<string, string>;
}

const rowsSearched = 30;
const blank: Heading = { text: '' };

function headingReader(columns: Columns): (cell: string) => Heading {
  const meant = spellings(
    Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, column.spellings])),
  );
  /** Also with both languages in one cell, as in `Name 姓名`. */
  const keyOf = (name: string): string | undefined => {
    const halves = unique((name.match(/\p{sc=Han}+|[a-z][a-z ]*/giu) ?? []).map(meant));
    return meant(name) ?? (halves.length === 1 && !/\d/.test(name) ? halves[0] : undefined);
  };
  return (cell) => {
    const text = trimmed(cell);
    const [, name = '', note = ''] = /^(.+?)[(（[【]([^)）\]】]*)[)）\]】][\s*]*$/s.exec(text) ?? [];
    const key = keyOf(name);
    if (!key) return { text, key: keyOf(text) };
    return meant(note) === key ? { text, key } : { text, key, note };
  };
}

function keyCount(row: readonly Heading[]): number {
  return unique(row.flatMap(({ key }) => key ?? [])).length;
}

/** A record nearly always has a digit or an address in it, and never repeats the heading over it. */
function isLowerHalf(row: readonly Heading[], upper: readonly Heading[]): boolean {
  if (row.some(({ text, key }) => !key && /[\d@]/.test(text))) return false;
  return keyCount(row) > 1 || row.some(({ key }, at) => key && (key === upper[at]?.key || !upper[at]?.text));
}

/** A title starts in the table's first column, and may well be one of our words. */
function isUpperHalf(row: readonly Heading[], lower: readonly Heading[]): boolean {
  const filled = row.filter(({ text }) => text).length;
  const start = lower.findIndex(({ text }) => text);
  return row.some(
    ({ key }, at) => key && (at > start || !lower[at]?.text || (filled > 1 && key === lower[at]?.key)),
  );
}

/** A heading over several others is refused: 姓名 under 直属上级 is not the employee's name. */
function joined(upper: readonly Heading[], lower: readonly Heading[]): Heading[] | string {
  const headings: Heading[] = [];
  for (let at = 0; at < Math.max(upper.length, lower.length); at++) {
    const [above, below] = [upper[at] ?? blank, lower[at] ?? blank];
    const isGroup = above.text && below.text && !upper[at + 1]?.text && lower[at + 1]?.text;
    const concernsUs = above.key ?? below.key ?? lower[at + 1]?.key;
    if (above.key && below.key ? above.key !== below.key : isGroup && concernsUs)
      return `The header has two rows, with ${quoted(above.text)} over ${quoted(below.text)}. Make it one row, with one name for each column`;
    const [named, other] = below.key || !above.text ? [below, above] : [above, below];
    headings.push({ ...named, note: named.note ?? other.note, aside: other.key ? undefined : other.text });
  }
  return headings;
}

/** The header is the first row that names the most columns, which passes over any title above it. */
export function findHeader({ file, rows }: Table, columns: Columns, remarks: Remarks): Header | null {
  const headingOf = headingReader(columns);
  const candidates = rows.slice(0, rowsSearched + 1).map((cells) => cells.map(headingOf));
  const scores = candidates.map(keyCount);
  const best = scores.indexOf(Math.max(1, ...scores));
  const [above = [], main, below = []] = [-1, 0, 1].map((step) => candidates[best + step]);
  if (!main) {
    remarks.problem({ file }, null, `No header row was found. Expected ${Object.keys(columns).join(', ')}`);
    return null;
  }

  const first = isUpperHalf(above, main) ? best - 1 : best;
  const last = first === best && isLowerHalf(below, main) ? best + 1 : best;
  const place = { file, row: first + 1 };
  const headings = first < best ? joined(above, main) : joined(main, last > best ? below : []);
  if (typeof headings === 'string') {
    remarks.problem(place, null, headings);
    return null;
  }

  const headers: Header['headers'] = {};
  for (const { key, text } of headings) {
    if (key && headers[key]) remarks.problem(place, text, `Means the same as column ${quoted(headers[key])}`);
    else if (key) headers[key] = text;
  }
  const missing = Object.keys(columns).filter((key) => columns[key]?.need === 'essential' && !headers[key]);
  for (const key of missing) remarks.problem(place, key, 'This column is missing');
  return missing.length > 0 ? null : { first, last, headings, headers };
}
