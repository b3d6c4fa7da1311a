import type { Counts } from '../../storage/imports';
import type { SheetName } from './sheets';

export interface ImportProblem {
  /** Null, like the row and the column, when the problem is wider than that. */
  file: string | null;
  row: number | null;
  column: string | null;
  message: string;
}

export interface TableSummary {
  file: string;
  rows: number;
  /** A few of its names, so that the reader can see that the text was decoded rightly. */
  names: string[];
}

export interface ImportReport {
  /** Null when there are problems. */
  orgId: string | null;
  /** With any of these, nothing was stored. */
  problems: ImportProblem[];
  warnings: string[];
  /** One for each table, in the order given. */
  tables: TableSummary[];
  counts: Partial<Record<SheetName, Counts>>;
  /** Open approval steps that went to other people. */
  moved: number;
}

export interface Progress {
  stage: 'checking' | 'saving';
  subject: string;
  done: number;
  total: number;
}

export interface Place {
  file?: string;
  row?: number;
  /** Each column's header as the file spells it. */
  headers?: Partial<Record<string, string>>;
}

/** Collects everything that is wrong, so that one run tells the administrator all of it. */
export class Remarks {
  readonly problems: ImportProblem[] = [];
  readonly warnings: string[] = [];
  private readonly said = new Set<string>();

  problem({ file, row, headers }: Place, column: string | null, message: string): void {
    const header = column === null ? null : (headers?.[column] ?? column);
    const problem = { file: file ?? null, row: row ?? null, column: header, message };
    const key = JSON.stringify(problem);
    if (!this.said.has(key)) this.problems.push(problem);
    this.said.add(key);
  }

  warn(message: string): void {
    this.warnings.push(message);
  }

  /** Warns only when there are items, and names the first few. */
  warnOf(subject: string, items: readonly string[]): void {
    if (items.length > 0) this.warn(`${subject}: ${someOf(items)}`);
  }
}

export function someOf(items: readonly string[], shown = 10): string {
  const rest = items.length > shown ? ` and ${items.length - shown} more` : '';
  return items.slice(0, shown).join(', ') + rest;
}

export function quoted(text: string): string {
  return JSON.stringify((text.length > 60 ? `${text.slice(0, 60)}…` : text).normalize('NFC'));
}

/** `row 4`, or `rows 2-301, 305`, from numbers in rising order. */
export function rowNumbers(rows: readonly number[]): string {
  const starts = rows.filter((row, index) => rows[index - 1] !== row - 1);
  const ends = rows.filter((row, index) => rows[index + 1] !== row + 1);
  const runs = starts.map((start, index) => (start === ends[index] ? `${start}` : `${start}-${ends[index]}`));
  return `${rows.length === 1 ? 'row' : 'rows'} ${someOf(runs)}`;
}
