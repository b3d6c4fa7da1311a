import { readFile, stat } from 'node:fs/promises';
import { extname, parse } from 'node:path';
import { limits } from '@expense-approval/core/limits';
import { readCsv } from './csv';
import { type Decoder, decoderFor } from './text';
import { UnreadableFile } from './unreadable-file';
import type { Worksheet } from './worksheet';

export const textExtension = /^\.(?:csv|tsv|txt)$/i;
export const workbookExtension = /^\.xls[xm]$/i;

export interface SpreadsheetFile {
  path: string;
  bytes: Buffer;
  isText: boolean;
}

export interface Spreadsheet {
  /** Its encoding, or `xlsx`. */
  format: string;
  /** A text file has one, named after the file. */
  worksheets: Worksheet[];
}

export async function loadSpreadsheet(path: string): Promise<SpreadsheetFile> {
  const isText = textExtension.test(extname(path));
  if (!isText && !workbookExtension.test(extname(path))) throw new UnreadableFile('Save it as .xlsx or .csv');
  if ((await stat(path)).size > limits.importFileBytes)
    throw new UnreadableFile(`It is over the limit of ${limits.importFileBytes / 1024 ** 2} MB. Split it`);
  return { path, bytes: await readFile(path), isText };
}

export function textDecoderFor(files: readonly SpreadsheetFile[], encoding?: string): Decoder {
  return decoderFor(
    files.flatMap(({ bytes, isText }) => (isText ? [bytes] : [])),
    encoding,
  );
}

export async function parseSpreadsheet(
  { path, bytes, isText }: SpreadsheetFile,
  decode: Decoder,
): Promise<Spreadsheet> {
  if (!isText) return { format: 'xlsx', worksheets: await (await import('./workbook')).readWorkbook(bytes) };
  const { text, encoding } = decode(bytes);
  return { format: encoding, worksheets: [{ name: parse(path).name, hidden: false, rows: readCsv(text) }] };
}

/** Reads one .csv file or workbook into rows of text, or throws `UnreadableFile`. */
export async function readSpreadsheet(
  path: string,
  options: { encoding?: string } = {},
): Promise<Spreadsheet> {
  const file = await loadSpreadsheet(path);
  return parseSpreadsheet(file, textDecoderFor([file], options.encoding));
}
