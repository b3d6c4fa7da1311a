import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { roundMoney, sum } from '@expense-approval/core/money';
import { ZipFile } from 'yazl';
import type { ExportLine } from '../../services/exports/claim-lines';
import { CommandFailure } from '../failure';
import { writeBytes } from '../frames';
import { type Columns, type LineWriter, lineColumns } from './columns';
import { fixedParts, sheetPath, sheetXml } from './sheet-xml';

type Total = Pick<ExportLine, 'employeeCode' | 'employeeName' | 'department' | 'baseCurrency'> & {
  claims: number;
  total: number;
};

const totalColumns: Columns<Total> = {
  employeeCode: lineColumns.employeeCode,
  employeeName: lineColumns.employeeName,
  department: lineColumns.department,
  claims: ['number', 8],
  total: lineColumns.baseAmount,
  baseCurrency: lineColumns.baseCurrency,
};

const mostLines = 1_048_575;

function addToTotals(totals: Map<string, Total>, line: ExportLine): void {
  const { employeeCode, employeeName, department, baseCurrency } = line;
  const entry = totals.get(employeeCode) ?? {
    employeeCode,
    employeeName,
    department,
    baseCurrency,
    claims: 0,
    total: 0,
  };
  if (line.line === 1) entry.claims++;
  entry.total = roundMoney(sum([entry.total, line.baseAmount]));
  totals.set(employeeCode, entry);
}

/** A sheet of lines, compressed as they come, and a sheet of totals by employee. */
export function workbookWriter(output: Writable): LineWriter {
  const zip = new ZipFile();
  for (const [path, xml] of Object.entries(fixedParts(['Lines', 'Totals by employee'])))
    zip.addBuffer(Buffer.from(xml), path);
  const sheet = sheetXml<ExportLine>(lineColumns);
  const sheetStream = new PassThrough();
  zip.addReadStream(sheetStream, sheetPath(0), { compressionLevel: 1 });
  sheetStream.write(sheet.start);

  const copying = pipeline(zip.outputStream, output, { end: false });
  const totals = new Map<string, Total>();
  let lineCount = 0;
  return {
    write: async (lines) => {
      lineCount += lines.length;
      if (lineCount > mostLines) throw new CommandFailure('A worksheet cannot hold so many lines. Use .csv.');
      // When the output fails, the archive stops reading and this write would wait for ever.
      await Promise.race([writeBytes(sheetStream, Buffer.from(sheet.rows(lines))), copying]);
      for (const line of lines) addToTotals(totals, line);
    },
    finish: () => {
      sheetStream.end(sheet.end);
      const { start, rows, end } = sheetXml<Total>(totalColumns);
      const byCode = [...totals.values()].sort((a, b) => (a.employeeCode < b.employeeCode ? -1 : 1));
      zip.addBuffer(Buffer.from(start + rows(byCode) + end), sheetPath(1));
      zip.end();
      return copying;
    },
  };
}
