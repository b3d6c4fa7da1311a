import { Unreadable, spreadsheetError } from '../cells/readers';
import { type Unit, saysSomething, unitInCell, unitOf } from '../cells/units';
import { type Place, type Remarks, quoted } from '../report';
import type { Column, Columns } from '../sheets';
import type { Table } from '../table';
import type { Header } from './header';
import { columnUnit, misfit, unitColumnMeant } from './table-units';

/** A unit that the file gives for a row's number, by any means. */
export interface StatedUnit extends Unit {
  column: string;
}

export type AnyRow = Required<Place> & { values: Record<string, unknown>; units?: StatedUnit[] };

interface RowReader {
  /** Takes a row's trimmed cells and its number. */
  read: (cells: readonly string[], number: number) => AnyRow;
  /** The headings of the columns that it passes over. */
  unread: string[];
}

/** A long file repeats its dates, grades and labels thousands of times. */
function remembering<Answer>(answer: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, Answer>();
  return (text) => {
    if (!answers.has(text)) answers.set(text, answer(text));
    return answers.get(text) as Answer;
  };
}

function valueIn(text: string, column: Column<unknown>, scale?: number): unknown {
  if (text) return spreadsheetError(text) ?? column.read(text, scale);
  if (column.blankKeeps) return undefined;
  return 'empty' in column ? column.empty : new Unreadable('is empty');
}

export function rowReader(
  { file, rows }: Table,
  header: Header,
  columns: Columns,
  remarks: Remarks,
): RowReader {
  const { headings, headers } = header;
  const place = { file, row: header.first + 1, headers };
  const titles = rows.slice(0, header.first).map((cells) => cells.filter(Boolean).join(' '));
  const readers = headings.flatMap((heading, position) => {
    const { key = '' } = heading;
    const column = columns[key];
    if (!column) return [];
    const { measure } = column.read;
    const unit = measure && columnUnit(heading, measure, titles, { place, remarks });
    return { key, position, column, unit, read: remembering((text) => valueIn(text, column)) };
  });

  // Beside a rate, a unit column would say how many units it is for, and must not be passed over.
  const hasNumbers = readers.some(({ column }) => !['time', 'rate'].includes(column.read.measure ?? 'time'));
  const meanings = headings.map(({ key, text }) => (hasNumbers && !key ? unitColumnMeant(text) : undefined));
  const [unitAt, currencyAt] = [meanings.indexOf('unit'), meanings.indexOf('currency')];
  const [unitNamed, signIn] = [remembering(unitOf), remembering(unitInCell)];

  function unitBeside(row: AnyRow, cells: readonly string[], at: number): Unit | undefined {
    const text = cells[at];
    const unit = text ? unitNamed(text) : undefined;
    // 单位 is also the word for an employer.
    const isEmployer = at === unitAt && !readers.some(({ column }) => column.read.measure === 'indicator');
    if (text && !unit && !isEmployer)
      remarks.problem(row, headings[at]?.text ?? null, `${quoted(text)} is not a unit that the import knows`);
    return saysSomething(unit) ? unit : undefined;
  }

  /** Notes the row's units on it, and gives the scale of the one that stands nearest to the number. */
  function scaleOf(row: AnyRow, cells: readonly string[], reader: (typeof readers)[number]): number {
    const { measure } = reader.column.read;
    if (!measure || measure === 'time') return 1;
    const sign = signIn(cells[reader.position] ?? '');
    const nearest = sign?.of === 'percent' ? sign : (unitBeside(row, cells, unitAt) ?? reader.unit);
    for (const unit of new Set([nearest, sign, unitBeside(row, cells, currencyAt)])) {
      const fault = unit && misfit(unit, measure);
      if (fault) remarks.problem(row, reader.key, fault);
      else if (unit) (row.units ??= []).push({ ...unit, column: reader.key });
    }
    return nearest?.scale ?? 1;
  }

  function read(cells: readonly string[], number: number): AnyRow {
    const row: AnyRow = { file, row: number, headers, values: {} };
    for (const reader of readers) {
      const text = cells[reader.position] ?? '';
      const scale = text ? scaleOf(row, cells, reader) : 1;
      const value = scale === 1 ? reader.read(text) : valueIn(text, reader.column, scale);
      if (value instanceof Unreadable)
        remarks.problem(row, reader.key, `${text ? quoted(text) : 'The cell'} ${value.cause}`);
      else if (value !== undefined) row.values[reader.key] = value;
    }
    // Left alone, an unquoted 1,200.00 in the last column would be read as 1.
    if (cells.some((cell, position) => cell && !headings[position]?.text))
      remarks.problem(row, null, 'A cell has no header above it. In CSV, a value with a comma needs quotes');
    return row;
  }

  const unread = headings.filter(({ key, text }, at) => text && !key && !meanings[at]);
  return { read, unread: unread.map(({ text }) => text) };
}
