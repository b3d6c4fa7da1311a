import { rowsOf } from '../../src/receipts/fields/rows';
import { withPdf } from '../../src/receipts/formats/pdf';
import { pathOf } from '../support/client';

/** The text that a viewer lets one select on each page, row by row. */
export function pagesOf(bytes: Uint8Array): Promise<string[]> {
  return withPdf(bytes, async ({ pageCount, textOf }) =>
    Array.from({ length: pageCount }, (_, page) =>
      rowsOf(textOf(page))
        .map(({ text }) => text)
        .join('\n'),
    ),
  );
}

export async function printed(reader, request, query = '') {
  return pagesOf(await reader.get(`${pathOf(request)}/pdf${query}`));
}

/** So that it does not matter where a line breaks, or how wide a space or a bracket is. */
export function squeezed(text: string | string[]) {
  return [text].flat().join('').normalize('NFKC').replace(/\s/g, '');
}

export function missingFrom(pages: string[], texts: string[]) {
  return texts.filter((text) => !squeezed(pages).includes(squeezed(text)));
}

export async function upload(owner, bytes): Promise<string> {
  return (await owner.tryUpload(Buffer.from(bytes))).body.id;
}
