import { limits } from '@expense-approval/core/limits';
import sharp from 'sharp';
import type { Fragment, Picture } from '../page';
import { Unopenable } from '../unopenable';
import { shownText } from './pdf-text';
import { type Pdfium, answersOf, loadPdfium, memoryOf, withMemory } from './pdfium';

/** Pages count from 0. */
export interface Pdf {
  pageCount: number;
  attachments: () => Uint8Array[];
  /** Empty for a scan. */
  textOf: (page: number) => Fragment[];
  /** `scaleFor` gets the page's size in points. */
  draw: (page: number, scaleFor: (width: number, height: number) => number) => Promise<Picture>;
}

const passwordError = 4;
const securityError = 5;
const drawAnnotations = 0x01;
const redFirst = 0x10;
const white = 0xffffffff;
const mostAttachments = 8;

function attachmentsOf(library: Pdfium, document: number): Uint8Array[] {
  const count = Math.min(library.FPDFDoc_GetAttachmentCount(document), mostAttachments);
  return Array.from({ length: count }).flatMap((_, index) => {
    const attachment = library.FPDFDoc_GetAttachment(document, index);
    const copyTo = (address: number, room: number): number[] =>
      answersOf(library, 'i32', 1, (at) => library.FPDFAttachment_GetFile(attachment, address, room, at(0)));
    const [size = 0] = copyTo(0, 0);
    if (size <= 0 || size > limits.unpackedBytes) return [];
    return withMemory(library, size, (address) => {
      copyTo(address, size);
      return [memoryOf(library).slice(address, address + size)];
    });
  });
}

async function draw(library: Pdfium, page: number, scaleFor: Parameters<Pdf['draw']>[1]): Promise<Picture> {
  const size = [library.FPDF_GetPageWidthF(page), library.FPDF_GetPageHeightF(page)] as const;
  const [width = 1, height = 1] = size.map((side) => Math.max(1, Math.round(side * scaleFor(...size))));
  const bitmap = library.FPDFBitmap_Create(width, height, 0);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, white);
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, drawAnnotations | redFirst);
  const address = library.FPDFBitmap_GetBuffer(bitmap);
  const pixels = memoryOf(library).slice(address, address + 4 * width * height);
  library.FPDFBitmap_Destroy(bitmap);
  const data = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .raw()
    .toBuffer();
  return { width, height, data };
}

function pdfOn(library: Pdfium, document: number): Pdf {
  const pageCount = library.FPDF_GetPageCount(document);
  if (pageCount < 1) throw new Unopenable('damaged');
  function withPage<Result>(index: number, use: (page: number) => Result): Result {
    const page = library.FPDF_LoadPage(document, index);
    if (!page) throw new Unopenable('damaged');
    try {
      return use(page);
    } finally {
      library.FPDF_ClosePage(page);
    }
  }
  return {
    pageCount,
    attachments: () => attachmentsOf(library, document),
    textOf: (index) => withPage(index, (page) => shownText({ library, page })),
    draw: (index, scaleFor) => withPage(index, (page) => draw(library, page, scaleFor)),
  };
}

/** The document is open for as long as `use` runs. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  use: (pdf: Pdf) => Promise<Result>,
): Promise<Result> {
  const library = await loadPdfium();
  const { malloc, free } = library.pdfium.wasmExports;
  const address = malloc(bytes.length);
  memoryOf(library).set(bytes, address);
  const document = library.FPDF_LoadMemDocument(address, bytes.length, '');
  try {
    if (document) return await use(pdfOn(library, document));
    throw new Unopenable(
      [passwordError, securityError].includes(library.FPDF_GetLastError()) ? 'locked' : 'damaged',
    );
  } finally {
    if (document) library.FPDF_CloseDocument(document);
    free(address);
  }
}

/** PDFium mends what it can of a download that was cut short, and shows the rest as blank. */
export function isCutShort(bytes: Uint8Array): boolean {
  const text = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const end = text.lastIndexOf('%%EOF');
  return end < 0 || text.includes('endobj', end);
}
