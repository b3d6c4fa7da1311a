import { Decimal } from '@expense-approval/core/money';
import { formatValue } from 'hucre';
import { type Cell, type CellValue, type Sheet, readXlsx } from 'hucre/xlsx';
import { withoutEmptyCells } from './empty-cells';
import { UnreadableFile } from './unreadable-file';
import { type Hidden, type Worksheet, uncalculated } from './worksheet';

/** A number format without its quoted words, escaped characters and bracketed colours or locales. */
function placeholdersOf(format: string): string {
  return format.replace(/"[^"]*"|[\\_*].|\[[^\]]*\]/g, '').toLowerCase();
}

/** The currency that a format names. The built-in formats' bare `$` only means the computer's own. */
function currencyShownBy(format: string): string {
  const [, bracketed, quoted, escaped] =
    /\[\$([^\]-]+)|"\s*([A-Z]{0,3}\p{Sc}|[A-Z]{3})\s*"|\\(\p{Sc})/u.exec(format) ?? [];
  return bracketed ?? quoted ?? escaped ?? '';
}

/** Nobody means the long tail of a division, whether it is still a formula or was pasted as its value. */
function roundedAsShown(value: Decimal, placeholders: string, isFormula: boolean): Decimal {
  const shown = /^[^0#.]*[0#,]*0(?:\.([0#]+))?(?![0#.,e])/.exec(placeholders);
  const isComputed = value.decimalPlaces() > (isFormula ? 2 : 8);
  return shown && isComputed ? value.toDecimalPlaces(shown[1]?.length ?? 0) : value;
}

function numberText(value: number, format: string, isFormula: boolean): string {
  const placeholders = placeholdersOf(format);
  if (/^0{2}[0-]*$/.test(placeholders) && Number.isInteger(value)) return formatValue(value, format);
  // A spreadsheet keeps fifteen digits. A longer code has lost its last ones, which the exponent tells.
  if (Math.abs(value) >= 1e15) return value.toExponential(14).toUpperCase();
  const isPercent = placeholders.includes('%');
  const exact = new Decimal(value.toPrecision(15)).times(isPercent ? 100 : 1);
  const digits = roundedAsShown(exact, placeholders, isFormula).toFixed();
  return isPercent ? `${digits}%` : currencyShownBy(format) + digits;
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
  return typeof value === 'number' ? numberText(value, format, cell?.formula !== undefined) : String(value);
}

function rowsOf({ rows, cells, merges = [] }: Sheet): string[][] {
  const texts = rows.map((row, y) => row.map((value, x) => textOf(value, cells?.get(`${y},${x}`))));
  // A cell merged down several rows speaks for each of them; read as empty, it would clear their values.
  for (const { startRow, endRow, startCol } of merges) {
    const text = texts[startRow]?.[startCol];
    if (text) for (const row of texts.slice(startRow + 1, endRow + 1)) row[startCol] = text;
  }
  return texts;
}

/** A filter hides rows in the same way. */
function hiddenPartsOf({ rowDefs = new Map(), columns = [] }: Sheet): Hidden {
  return {
    rows: [...rowDefs].flatMap(([y, { hidden, height }]) => (hidden || height === 0 ? [y] : [])),
    columns: columns.flatMap((column, x) => (column?.hidden || column?.width === 0 ? [x] : [])),
  };
}

/** The worksheets that hold anything. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const { sheets } = await withoutEmptyCells(bytes)
    .then((trimmed) => readXlsx(trimmed, { readStyles: true }))
    .catch((error: unknown) => {
      if (error instanceof UnreadableFile) throw error;
      throw new UnreadableFile(
        'It is not an .xlsx workbook that can be read. Open it and save it again as .xlsx, without a password',
      );
    });
  return sheets
    .map((sheet) => ({
      name: sheet.name,
      hidden: Boolean(sheet.hidden || sheet.veryHidden),
      rows: rowsOf(sheet),
      hiddenParts: hiddenPartsOf(sheet),
    }))
    .filter(({ rows }) => rows.some((row) => row.some(Boolean)));
}
