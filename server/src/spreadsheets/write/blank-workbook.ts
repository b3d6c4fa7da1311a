import { type CellValue, type WriteSheet, rangeRef, writeXlsx } from 'hucre/xlsx';

export interface BlankSheet {
  name: string;
  columns: { header: string; isOptional: boolean; isText: boolean; choices: string[] }[];
  rows: (string | number)[][];
}

/** This many rows are formatted ahead, so that a code typed as 0004 keeps its zeros. */
const preparedRows = 1000;

function sheetOf({ name, columns, rows }: BlankSheet): WriteSheet {
  const cells: WriteSheet['cells'] = new Map();
  for (const [x, { header, isOptional, isText }] of columns.entries()) {
    cells.set(`0,${x}`, { value: header, style: { font: { bold: !isOptional, italic: isOptional } } });
    for (let y = 1; y <= (isText ? preparedRows : rows.length); y++) {
      const value: CellValue = rows[y - 1]?.[x] ?? '';
      cells.set(`${y},${x}`, { value: value === '' ? null : value, style: isText ? { numFmt: '@' } : {} });
    }
  }
  return {
    name,
    rows: [],
    cells,
    columns: columns.map(({ header }, x) => ({
      width: Math.max(
        14,
        ...[header, ...rows.map((row) => String(row[x]))].map((text) => Buffer.byteLength(text) + 2),
      ),
    })),
    freezePane: { rows: 1 },
    // The list only offers: other spellings, and several roles in one cell, are read too.
    dataValidations: columns.flatMap(({ choices }, x) =>
      choices.length > 0
        ? {
            type: 'list',
            values: choices,
            allowBlank: true,
            showErrorMessage: false,
            range: rangeRef(1, x, preparedRows, x),
          }
        : [],
    ),
  };
}

/** A workbook for a person to fill in. */
export function blankWorkbook(sheets: readonly BlankSheet[]): Promise<Uint8Array> {
  return writeXlsx({ sheets: sheets.map(sheetOf) });
}
