import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { CellValue, Columns, Pages } from './columns';
import { fixedParts, sheetPath, sheetXml } from './sheet-xml';

/** Under its header. */
export const mostRowsInWorksheet = 1_048_575;

export interface Worksheet {
  name: string;
  xml: AsyncIterable<Buffer>;
}

/** `pages` is not read until the worksheets before this one are written, so it may sum them up. */
export function worksheet<Row extends Record<keyof Row, CellValue>>(
  name: string,
  columns: Columns<Row>,
  pages: Pages<Row>,
): Worksheet {
  async function* xml(): AsyncGenerator<Buffer> {
    const { start, rows, end } = sheetXml(columns);
    yield Buffer.from(start);
    for await (const page of pages) yield rows(page);
    yield Buffer.from(end);
  }
  return { name, xml: xml() };
}

/** An .xlsx file, compressed as its rows arrive. */
export function workbookStream(sheets: readonly Worksheet[]): Readable {
  const zip = new ZipFile();
  const file = new PassThrough();
  const fail = (error: Error): void => void file.destroy(error);
  for (const [path, xml] of Object.entries(fixedParts(sheets.map(({ name }) => name))))
    zip.addBuffer(Buffer.from(xml), path);
  for (const [index, { xml }] of sheets.entries()) {
    zip.addReadStreamLazy(sheetPath(index), { compressionLevel: 1 }, (provide) => {
      const source = Readable.from(xml, { objectMode: false }).on('error', fail);
      file.once('close', () => source.destroy());
      provide(null, source);
    });
  }
  zip.on('error', fail).end();
  return zip.outputStream.pipe(file);
}
