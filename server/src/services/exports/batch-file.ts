import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as pause } from 'node:timers/promises';
import type { SpreadsheetFormat } from '@expense-approval/core/contracts/finance';
import { Decimal } from '@expense-approval/core/money';
import type { Columns } from '../../spreadsheets/write/columns';
import { csvStream } from '../../spreadsheets/write/csv';
import { mostRowsInWorksheet, workbookStream, worksheet } from '../../spreadsheets/write/workbook';
import { type ExportedClaim, selectBatchPage } from '../../storage/exports/claims';
import { type Backend, directoryOf, reading } from '../backend';
import { Refusal } from '../refusal';
import { type Owner, findBatch } from './batches';
import { type ExportLine, lineColumns, linesOf } from './claim-lines';

export interface BatchFile {
  batch: number;
  format: SpreadsheetFormat;
}

interface FileForReader extends BatchFile {
  /** Of their own claims, they are told what any applicant is. The command has no reader. */
  readerId?: string;
}

export interface BatchSummary {
  claims: number;
  lines: number;
  /** With its currency. */
  total: string;
}

type EmployeeTotal = Pick<ExportLine, 'employeeCode' | 'employeeName' | 'department' | 'baseCurrency'> & {
  claims: number;
  total: number;
};

const totalColumns: Columns<EmployeeTotal> = {
  employeeCode: lineColumns.employeeCode,
  employeeName: lineColumns.employeeName,
  department: lineColumns.department,
  claims: ['number', 8],
  total: lineColumns.baseAmount,
  baseCurrency: lineColumns.baseCurrency,
};

/** A page is this small, so that an embedded server answers its users in between, and the collector has little to copy. */
const claimsPerPage = 200;

/** Counts lines and adds them up. Whole cents are as exact as decimals, and many times quicker. */
class Tally {
  claims = 0;
  lines = 0;
  first?: ExportLine;
  private cents = 0n;

  add(line: ExportLine): void {
    this.first ??= line;
    if (line.line === 1) this.claims++;
    this.lines++;
    this.cents += BigInt(Math.round(line.baseAmount * 100));
  }

  get total(): Decimal {
    return new Decimal(String(this.cents)).dividedBy(100);
  }
}

async function* readLines(
  backend: Backend,
  owner: Owner,
  { batch, readerId }: FileForReader,
  tally: Tally,
): AsyncGenerator<ExportLine[]> {
  const pageAfter = (afterSerial: number): Promise<ExportedClaim[]> =>
    reading(backend, owner, (scope) => selectBatchPage(scope, { batch, afterSerial, limit: claimsPerPage }));

  for (let claims = await pageAfter(0); claims.length > 0;) {
    const revision = claims[0]?.revision ?? 0;
    const directory = await directoryOf(backend, { orgId: owner.orgId, revision });
    const next = pageAfter(claims.at(-1)?.serial ?? 0);
    // Awaited below. Until then a failure must not count as unhandled.
    next.catch(() => undefined);
    // Lets that statement leave, so that the database works on it while this page is written.
    await pause();
    const lines = claims.flatMap((claim) => linesOf(claim, batch, directory, readerId));
    for (const line of lines) tally.add(line);
    yield lines;
    claims = await next;
  }
}

/** A sheet of lines, and a sheet of totals by employee. */
function workbookOf(pages: AsyncIterable<ExportLine[]>): Readable {
  const byEmployee = new Map<string, Tally>();
  async function* lines(): AsyncGenerator<ExportLine[]> {
    let count = 0;
    for await (const page of pages) {
      count += page.length;
      if (count > mostRowsInWorksheet)
        throw new Refusal('invalid', 'A worksheet cannot hold so many lines. Use .csv.');
      for (const line of page) {
        const tally = byEmployee.get(line.employeeCode) ?? new Tally();
        byEmployee.set(line.employeeCode, tally);
        tally.add(line);
      }
      yield page;
    }
  }
  function* totals(): Generator<EmployeeTotal[]> {
    yield [...byEmployee.values()]
      .flatMap(({ first, claims, total }) => (first ? { ...first, claims, total: total.toNumber() } : []))
      .sort((a, b) => (a.employeeCode < b.employeeCode ? -1 : 1));
  }
  return workbookStream([
    worksheet('Lines', lineColumns, lines()),
    worksheet('Totals by employee', totalColumns, totals()),
  ]);
}

/** One row for each line, in claim order, of a batch that `findBatch` has found. */
export function batchStream(
  backend: Backend,
  owner: Owner,
  file: FileForReader,
  tally = new Tally(),
): Readable {
  const pages = readLines(backend, owner, file, tally);
  return file.format === 'csv' ? csvStream(lineColumns, pages) : workbookOf(pages);
}

/** Leaves `output` open. */
export async function writeBatchFile(
  backend: Backend,
  owner: Owner,
  file: BatchFile,
  output: Writable,
): Promise<BatchSummary> {
  await reading(backend, owner, (scope) => findBatch(scope, file.batch));
  const tally = new Tally();
  await pipeline(batchStream(backend, owner, file, tally), output, { end: false });
  const { claims, lines, first, total } = tally;
  return { claims, lines, total: `${first?.baseCurrency} ${total.toFixed(2)}` };
}
