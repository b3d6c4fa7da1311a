import type { ExportLine } from '../../services/exports/claim-lines';

export type CellKind = 'text' | 'number' | 'money' | 'day';
export type CellValue = string | number | null;

/** Each column's kind and its width in characters, in the order of the file. The key is its header. */
export type Columns<Row> = Record<keyof Row & string, [kind: CellKind, width: number]>;

export const lineColumns: Columns<ExportLine> = {
  batch: ['number', 7],
  claimNumber: ['text', 14],
  claimTitle: ['text', 28],
  employeeCode: ['text', 15],
  employeeName: ['text', 20],
  employeeEmail: ['text', 26],
  department: ['text', 22],
  costCentre: ['text', 12],
  tripNumber: ['text', 13],
  line: ['number', 6],
  date: ['day', 12],
  category: ['text', 14],
  description: ['text', 36],
  nights: ['number', 8],
  amount: ['money', 17],
  currency: ['text', 10],
  fxRate: ['number', 14],
  baseAmount: ['money', 17],
  baseCurrency: ['text', 14],
  findings: ['text', 46],
  reason: ['text', 30],
  approvers: ['text', 30],
  approvedOn: ['day', 13],
};

/** Writes a batch page by page. Each call resolves when the output is ready for more. */
export interface LineWriter {
  write: (lines: readonly ExportLine[]) => Promise<void>;
  finish: () => Promise<void>;
}
