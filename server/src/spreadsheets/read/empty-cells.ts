/**
 * Formatting a whole row or column stores millions of empty cells, and hucre builds a grid out to the last
 * of them. (Its `sparse` option, from version 1.3, needs Node 24.) They are dropped here, from the stream.
 */
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { parseCellRef } from 'hucre/xlsx';
import yauzl from 'yauzl';
import { ZipFile } from 'yazl';
import { UnreadableFile } from './unreadable-file';

const worksheetPath = /^xl\/worksheets\/[^/]+\.xml$/;
const rowElement = /(<(?:\w+:)?row\b[^>]*?)(?:\/>|>(.*?)(<\/(?:\w+:)?row>))/gs;
const rowEnd = /<\/(?:\w+:)?row>|<(?:\w+:)?row\b[^>]*\/>/;
/** A row's cells up to the end of the last that has a value or a formula. */
const filledCells = /^.*<(?:\w+:)?(?:v|is|f)\b.*?<\/(?:\w+:)?c>/s;
const lastAddress = /^.*<(?:\w+:)?c\b[^>]*?\sr="([A-Z]+\d+)"/s;

/** A grid this large is refused where nearly all of it would be blank. */
const largeGrid = 2_000_000;

async function trimmedWorksheet(stream: Readable): Promise<Buffer> {
  const kept: Buffer[] = [];
  const far = { rows: 0, columns: 0, lowest: '', rightmost: '' };
  const trimmedRow = (row: string, start: string, cells = '', end = ''): string => {
    const filled = filledCells.exec(cells)?.[0];
    // A row without a number is counted by its place, so it has to stay.
    if (!filled) return /\sr=/.test(start) ? '' : `${start}/>`;
    const address = lastAddress.exec(filled)?.[1] ?? 'A1';
    const { row: y, col: x } = parseCellRef(address);
    if (y >= far.rows) Object.assign(far, { rows: y + 1, lowest: address });
    if (x >= far.columns) Object.assign(far, { columns: x + 1, rightmost: address });
    return filled === cells ? row : `${start}>${filled}${end}`;
  };

  let rest = '';
  for await (const chunk of stream.setEncoding('utf8') as AsyncIterable<string>) {
    rest += chunk;
    if (!rowEnd.test(chunk)) continue;
    let done = 0;
    const rows = Array.from(
      rest.matchAll(rowElement),
      ({ 0: row, 1: start = '', 2: cells, 3: end, index }) => {
        const before = rest.slice(done, index);
        done = index + row.length;
        return before + trimmedRow(row, start, cells, end);
      },
    );
    kept.push(Buffer.from(rows.join('')));
    rest = rest.slice(done);
  }
  const xml = Buffer.concat([...kept, Buffer.from(rest.replace(rowElement, trimmedRow))]);
  if (far.rows * far.columns > Math.max(largeGrid, xml.length)) {
    const cells = [...new Set([far.lowest, far.rightmost])].join(' or ');
    throw new UnreadableFile(`A worksheet has something in ${cells}, far outside its table. Delete it`);
  }
  return xml;
}

/** The same workbook, without the empty cells at the end of each row and without empty rows. */
export async function withoutEmptyCells(workbook: Buffer): Promise<Buffer> {
  const source = await yauzl.fromBufferPromise(workbook);
  const copy = new ZipFile();
  for await (const entry of source.eachEntry()) {
    if (entry.fileName.endsWith('/')) continue;
    const read = worksheetPath.test(entry.fileName) ? trimmedWorksheet : buffer;
    copy.addBuffer(await read(await source.openReadStreamPromise(entry)), entry.fileName, {
      compress: false,
    });
  }
  copy.end();
  return buffer(copy.outputStream);
}
