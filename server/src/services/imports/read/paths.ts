import { readdir, stat } from 'node:fs/promises';
import { basename, extname, join, parse, resolve } from 'node:path';
import {
  type SpreadsheetFile,
  loadSpreadsheet,
  parseSpreadsheet,
  textDecoderFor,
  textExtension,
  workbookExtension,
} from '../../../spreadsheets/read/spreadsheet';
import type { Decoder } from '../../../spreadsheets/read/text';
import { UnreadableFile } from '../../../spreadsheets/read/unreadable-file';
import type { Worksheet } from '../../../spreadsheets/read/worksheet';
import { Remarks } from '../report';
import { sheetNamed } from '../sheets';
import type { Table } from '../table';

export interface ReadTable extends Table {
  /** Its encoding, or `xlsx`. */
  format: string;
}

const otherSpreadsheetExtension = /^\.(?:xls|xlsb|ods|et|numbers)$/i;
/** Notes, and what Excel, LibreOffice and file managers leave in a folder. */
const neverData = /^(?:\.|~\$|readme|说明|thumbs\.db$|desktop\.ini$)/i;

function workbookTables(path: string, all: readonly Worksheet[], remarks: Remarks): ReadTable[] {
  const worksheets = all.filter(({ name }) => !neverData.test(name));
  const named = worksheets.filter(({ name }) => sheetNamed(name));
  const first = worksheets.find(({ hidden }) => !hidden);
  if (!first && named.length === 0) throw new UnreadableFile('It is empty');
  // With no worksheet named for what it holds, the file's name speaks for the first.
  const chosen = named.length > 0 ? named : worksheets.filter((worksheet) => worksheet === first);
  remarks.warnOf(
    `${basename(path)} has worksheets that were not imported, since their names are not those of import files`,
    worksheets.filter((worksheet) => !chosen.includes(worksheet)).map(({ name }) => name),
  );
  return chosen.map(({ name, ...worksheet }) => ({
    ...worksheet,
    file: `${basename(path)} [${name}]`,
    name: named.length > 0 ? name : parse(path).name,
    format: 'xlsx',
  }));
}

async function fileTables(file: SpreadsheetFile, decode: Decoder, remarks: Remarks): Promise<ReadTable[]> {
  const { path } = file;
  const { format, worksheets } = await parseSpreadsheet(file, decode);
  if (format === 'xlsx') return workbookTables(path, worksheets, remarks);
  return worksheets.map(({ name, rows }) => ({ file: basename(path), name, rows, format }));
}

async function filesAt(path: string, remarks: Remarks): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = (await readdir(path)).filter((name) => !neverData.test(name)).sort();
  const data = names.filter((name) =>
    [textExtension, workbookExtension, otherSpreadsheetExtension].some((kind) => kind.test(extname(name))),
  );
  if (data.length === 0) throw new UnreadableFile('This folder has no .csv or .xlsx files');
  remarks.warnOf(
    `${path} also holds what is not a .csv or .xlsx file, and was not imported`,
    names.filter((name) => !data.includes(name)),
  );
  return data.map((name) => join(path, name));
}

/** Reads folders, files and workbooks into tables of text. A file named twice is read once. */
export async function readPaths(
  paths: readonly string[],
  encoding?: string,
): Promise<{ tables: ReadTable[]; remarks: Remarks }> {
  const remarks = new Remarks();
  const reporting = <Item>(file: string, reading: Promise<Item[]>): Promise<Item[]> =>
    reading.catch((error: NodeJS.ErrnoException) => {
      if (error instanceof UnreadableFile)
        remarks.problem({ file, row: error.row ?? undefined }, null, error.message);
      else if (error.code === 'ENOENT') remarks.problem({ file }, null, 'There is no such file or folder');
      else if (error.syscall) remarks.problem({ file }, null, `It cannot be opened (${error.code})`);
      else throw error;
      return [];
    });

  const files = new Set<string>();
  for (const path of paths) {
    for (const file of await reporting(path, filesAt(path, remarks))) files.add(resolve(file));
  }
  const loaded: SpreadsheetFile[] = [];
  for (const file of files)
    loaded.push(
      ...(await reporting(
        basename(file),
        loadSpreadsheet(file).then((one) => [one]),
      )),
    );
  const decode = textDecoderFor(loaded, encoding);
  const tables: ReadTable[] = [];
  for (const file of loaded)
    tables.push(...(await reporting(basename(file.path), fileTables(file, decode, remarks))));
  return { tables, remarks };
}
