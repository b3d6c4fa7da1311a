/** The parts of an .xlsx file (ECMA-376), as text, so that a worksheet can be written as its rows arrive. */
import type { CellKind, CellValue, Columns } from './columns';

const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const schemas = 'http://schemas.openxmlformats.org';
const main = `xmlns="${schemas}/spreadsheetml/2006/main"`;
const officeRelations = `${schemas}/officeDocument/2006/relationships`;
const spreadsheetType = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Positions in `cellXfs` below. */
const styleOf = { number: 0, text: 1, money: 2, day: 3, header: 4 };
const styles = `${declaration}<styleSheet ${main}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" quotePrefix="1"/>
<xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export function sheetPath(index: number): string {
  return `xl/worksheets/sheet${index + 1}.xml`;
}

function relations(targets: [type: string, target: string][]): string {
  const items = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${officeRelations}/${type}" Target="${target}"/>`,
  );
  return `${declaration}<Relationships xmlns="${schemas}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** Everything but the worksheets, by its path in the archive. */
export function fixedParts(sheetNames: readonly string[]): Record<string, string> {
  const override = (path: string, type: string): string =>
    `<Override PartName="/${path}" ContentType="${spreadsheetType}.${type}+xml"/>`;
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': [
      `${declaration}<Types xmlns="${schemas}/package/2006/content-types">`,
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      '<Default Extension="xml" ContentType="application/xml"/>',
      override('xl/workbook.xml', 'sheet.main'),
      override('xl/styles.xml', 'styles'),
      ...sheetNames.map((_, index) => override(sheetPath(index), 'worksheet')),
      '</Types>',
    ].join(''),
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${declaration}<workbook ${main} xmlns:r="${officeRelations}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations([
      ...sheetNames.map((_, index): [string, string] => ['worksheet', sheetPath(index).replace('xl/', '')]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': styles,
  };
}

/** Markup, characters that XML forbids, and text that looks like the format's own escape for those. */
const special = /[&<>]|[^\t\n -\uFFFD]|_(?=x[\da-fA-F]{4}_)/g;
const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function escaped(text: string): string {
  return text.replace(
    special,
    (character) =>
      entities[character] ?? `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** One character for each byte of its UTF-8. A single wide one would double the work on its whole row. */
function bytesOf(text: string): string {
  return /[^\0-\x7F]/.test(text) ? Buffer.from(text).toString('latin1') : text;
}

const millisecondsPerDay = 86_400_000;
/** The serial number that a spreadsheet gives 1 January 1970. */
const epochSerial = 25_569;

/** What follows a cell's address. */
function cellXml(kind: CellKind | 'header', value: string | number): string {
  // The first style is the default.
  const start = styleOf[kind] === 0 ? '"' : `" s="${styleOf[kind]}"`;
  if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
  if (kind === 'day') return `${start}><v>${Date.parse(value) / millisecondsPerDay + epochSerial}</v></c>`;
  // An inline string is never a formula, whatever it starts with.
  return `${start} t="inlineStr"><is><t>${bytesOf(escaped(value))}</t></is></c>`;
}

function columnLetters(position: number): string {
  const last = String.fromCharCode(65 + (position % 26));
  return position < 26 ? last : columnLetters(Math.floor(position / 26) - 1) + last;
}

/** Writes one column's cells. It remembers the last, since the lines of a claim repeat most of theirs. */
function cellWriter(position: number, kind: CellKind | 'header'): (row: string, value: CellValue) => string {
  const start = `<c r="${columnLetters(position)}`;
  let lastValue: CellValue = null;
  let lastXml = '';
  return (row, value) => {
    if (value === null || value === '') return '';
    if (value !== lastValue) [lastValue, lastXml] = [value, cellXml(kind, value)];
    return start + row + lastXml;
  };
}

export interface SheetXml<Row> {
  start: string;
  /** The next rows. */
  rows: (rows: readonly Row[]) => Buffer;
  end: string;
}

/** A worksheet under a bold header that stays in view. */
export function sheetXml<Row extends Record<keyof Row, CellValue>>(columns: Columns<Row>): SheetXml<Row> {
  const keys = Object.keys(columns) as (keyof Row & string)[];
  const cells = keys.map((key, position) => ({ key, write: cellWriter(position, columns[key][0]) }));
  let rowCount = 1;
  // Bytes at once, or the collector would copy a page's many small strings again and again.
  const rowXml = (row: Row): Buffer => {
    const number = String(++rowCount);
    let xml = `<row r="${number}">`;
    for (const { key, write } of cells) xml += write(number, row[key]);
    return Buffer.from(`${xml}</row>`, 'latin1');
  };
  const widths = keys.map(
    (key, index) => `<col min="${index + 1}" max="${index + 1}" width="${columns[key][1]}" customWidth="1"/>`,
  );
  return {
    start: [
      `${declaration}<worksheet ${main}><sheetViews><sheetView workbookViewId="0">`,
      '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>',
      `<cols>${widths.join('')}</cols><sheetData>`,
      `<row r="1">${keys.map((key, position) => cellWriter(position, 'header')('1', key)).join('')}</row>`,
    ].join(''),
    rows: (rows) => Buffer.concat(rows.map(rowXml)),
    end: '</sheetData></worksheet>',
  };
}
