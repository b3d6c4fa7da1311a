import type { Writable } from 'node:stream';
import { Decimal } from '@expense-approval/core/money';
import Papa from 'papaparse';
import type { ExportLine } from '../../services/exports/claim-lines';
import { writeBytes } from './write-bytes';
import { type LineWriter, lineColumns } from './columns';

const keys = Object.keys(lineColumns) as (keyof ExportLine)[];

/** What a spreadsheet would run. A negative amount starts the same way, and is a number. */
const formula = /^(?!-\d+\.\d\d$)[=+\-@\t\r＝＋－＠]/;

function cellsOf(line: ExportLine): string[] {
  return keys.map((key) => {
    const value = line[key] ?? '';
    if (typeof value === 'string') return value;
    if (lineColumns[key][0] === 'money') return value.toFixed(2);
    // A small rate would otherwise print with an exponent.
    return Number.isInteger(value) ? String(value) : new Decimal(value).toFixed();
  });
}

export function csvWriter(output: Writable): LineWriter {
  // Without the byte order mark, Excel reads the file in the computer's own code page.
  let start = `${Papa.BYTE_ORDER_MARK}${Papa.unparse([keys])}\r\n`;
  return {
    write: async (lines) => {
      const text = `${start}${Papa.unparse(lines.map(cellsOf), { escapeFormulae: formula })}\r\n`;
      start = '';
      await writeBytes(output, Buffer.from(text));
    },
    finish: () => Promise.resolve(),
  };
}
