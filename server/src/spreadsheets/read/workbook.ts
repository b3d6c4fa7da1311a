import { Decimal } from '@expense-approval/core/money';
import { EncryptedFileError, formatValue } from 'hucre';
import { type Cell, type CellValue, type Sheet, readXlsx } from 'hucre/xlsx';
import { UnreadableFile } from './unreadable-file';
import { type Worksheet, uncalculated } from './worksheet';

/** A number format without its quoted words, escaped characters and bracketed colours or locales. */
function placeholdersOf(format: string): string {
  return format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '').toLowerCase();
}

function numberText(value: number, format: string): string {
  const placeholders = placeholdersOf(format);
  if (/^0{2}[0-]*$/.test(placeholders) && Number.isInteger(value)) return formatValue(value, format);
  // A spreadsheet shows fifteen digits; beyond them lies the noise of binary fractions.
  const shown = new Decimal(value.toPrecision(15));
  return placeholders.includes('%') ? `${shown.times(100).toFixed()}%` : shown.toFixed();
}

/** A cell's date has no zone. The library gives it as UTC. */
function dateText(value: Date, format: string): string {
  const iso = new Date(Math.round(+value / 1000) * 1000).toISOString();
  const placeholders = placeholdersOf(format);
  if (placeholders.includes('y') && !placeholders.includes('d'))
    return iso.slice(0, placeholders.includes('m') ? 7 : 4);
  return iso.slice(0, iso.endsWith('T00:00:00.000Z') ? 10 : 19);
}

function textOf(value: CellValue, cell: Cell | undefined): string {
  const format = cell?.style?.numFmt ?? '';
  if (value === null) return cell?.formula ? uncalculated : '';
  if (value instanceof Date) return dateText(value, format);
  return typeof value === 'number' ? numberText(value, format) : String(value);
}

function rowsOf({ rows, cells, merges = [] }: Sheet): string[][] {
  const texts = rows.map((row, y) => row.map((value, x) => textOf(value, cells?.get(`${y},${x}`))));
  // A cell merged down several rows speaks for each of them; read as empty, it would clear their values.
  for (const { startRow, endRow, startCol } of merges) {
    for (const row of texts.slice(startRow + 1, endRow + 1))
      row[startCol] = texts[startRow]?.[startCol] ?? '';
  }
  return texts;
}

/** The worksheets that hold anything, with each cell as the text that a person would type for it. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const { sheets } = await readXlsx(bytes, { readStyles: true }).catch((error: unknown) => {
    throw new UnreadableFile(
      error instanceof EncryptedFileError
        ? 'It has a password or is in an old format. Save it as .xlsx without a password'
        : 'It is not an .xlsx workbook that can be read. Open it and save it again',
    );
  });
  return sheets
    .map((sheet) => ({
      name: sheet.name,
      hidden: Boolean(sheet.hidden || sheet.veryHidden),
      rows: rowsOf(sheet),
    }))
    .filter(({ rows }) => rows.some((row) => row.some(Boolean)));
}
