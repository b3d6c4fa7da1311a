import { Readable } from 'node:stream';
import { Decimal } from '@expense-approval/core/money';
import Papa from 'papaparse';
import type { CellKind, CellValue, Columns, Pages } from './columns';

/** What a spreadsheet would run. A negative amount starts the same way, and is a number. */
const formula = /^(?!-\d+\.\d\d$)[=+\-@\t\r＝＋－＠]/;

function cellText(kind: CellKind, value: CellValue): string {
  if (typeof value !== 'number') return value ?? '';
  if (kind === 'money') return value.toFixed(2);
  // A small rate would otherwise print with an exponent.
  return Number.isInteger(value) ? String(value) : new Decimal(value).toFixed();
}

export function csvStream<Row extends Record<keyof Row, CellValue>>(
  columns: Columns<Row>,
  pages: Pages<Row>,
): Readable {
  const keys = Object.keys(columns) as (keyof Row & string)[];
  const cellsOf = (row: Row): string[] => keys.map((key) => cellText(columns[key][0], row[key]));
  async function* text(): AsyncGenerator<string> {
    // Without the byte order mark, Excel reads the file in the computer's own code page.
    yield `${Papa.BYTE_ORDER_MARK}${Papa.unparse([keys])}\r\n`;
    for await (const page of pages)
      yield `${Papa.unparse(page.map(cellsOf), { escapeFormulae: formula })}\r\n`;
  }
  return Readable.from(text(), { objectMode: false });
}
