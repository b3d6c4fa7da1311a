import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ExportLine } from '../../services/exports/claim-lines';
import { CommandFailure } from '../../cli/failure';
import { writeBytes } from './write-bytes';
import { type Columns, type LineWriter, lineColumns } from './columns';
import { fixedParts, sheetPath, sheetXml } from './sheet-xml';
import { Tally } from './tally';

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

/** Each employee's tally, with their first line. */
type Tallies = Map<string, { first: ExportLine; tally: Tally }>;

function addToTallies(tallies: Tallies, line: ExportLine): void {
  const entry = tallies.get(line.employeeCode) ?? { first: line, tally: new Tally() };
  entry.tally.add(line);
  tallies.set(line.employeeCode, entry);
}

function totalsOf(tallies: Tallies): Total[] {
  return [...tallies.values()]
    .map(({ first, tally }) => ({ ...first, claims: tally.claims, total: tally.total.toNumber() }))
    .sort((a, b) => (a.employeeCode < b.employeeCode ? -1 : 1));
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
  const tallies: Tallies = new Map();
  let lineCount = 0;
  return {
    write: async (lines) => {
      lineCount += lines.length;
      if (lineCount > mostLines) throw new CommandFailure('A worksheet cannot hold so many lines. Use .csv.');
      // When the output fails, the archive stops reading and this write would wait for ever.
      await Promise.race([writeBytes(sheetStream, sheet.rows(lines)), copying]);
      for (const line of lines) addToTallies(tallies, line);
    },
    finish: () => {
      sheetStream.end(sheet.end);
      const { start, rows, end } = sheetXml<Total>(totalColumns);
      zip.addBuffer(
        Buffer.concat([Buffer.from(start), rows(totalsOf(tallies)), Buffer.from(end)]),
        sheetPath(1),
      );
      zip.end();
      return copying;
    },
  };
}
