import { readFile, stat } from 'node:fs/promises';
import { extname, parse } from 'node:path';
import { limits } from '@expense-approval/core/limits';
import { readCsv } from './csv';
import { readText } from './text';
import { UnreadableFile } from './unreadable-file';
import type { Worksheet } from './worksheet';

export const textExtension = /^\.(?:csv|tsv|txt)$/i;
export const workbookExtension = /^\.xls[xm]$/i;

export interface Spreadsheet {
  /** Its encoding, or `xlsx`. */
  format: string;
  /** A text file has one, named after the file. */
  worksheets: Worksheet[];
}

/** Reads a .csv file or a workbook into rows of text, or throws `UnreadableFile`. */
export async function readSpreadsheet(
  path: string,
  options: { encoding?: string } = {},
): Promise<Spreadsheet> {
  const isWorkbook = workbookExtension.test(extname(path));
  if (!isWorkbook && !textExtension.test(extname(path))) throw new UnreadableFile('Save it as .xlsx or .csv');
  if ((await stat(path)).size > limits.importFileBytes)
    throw new UnreadableFile(`It is over the limit of ${limits.importFileBytes / 1024 ** 2} MB. Split it`);
  const bytes = await readFile(path);
  if (isWorkbook)
    return { format: 'xlsx', worksheets: await (await import('./workbook')).readWorkbook(bytes) };
  const { text, encoding } = readText(bytes, options.encoding);
  return { format: encoding, worksheets: [{ name: parse(path).name, hidden: false, rows: readCsv(text) }] };
}
