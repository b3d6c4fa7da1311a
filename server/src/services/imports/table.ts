import type { Worksheet } from '../../spreadsheets/read/worksheet';

/** One file or worksheet as text. It is plain JSON, so a command can hand it to a running server. */
export interface Table extends Partial<Pick<Worksheet, 'hidden' | 'hiddenParts'>> {
  /** What messages call it. */
  file: string;
  /** The file's or worksheet's own name, which says what it holds. */
  name: string;
  /** Blank rows included, so that a row's position is its number in a spreadsheet. */
  rows: string[][];
}

export function tableOf(sheetName: string, rows: string[][]): Table {
  return { file: sheetName, name: sheetName, rows };
}
