/** Whether a document opens, and its pages as pictures. */
import { limits } from '@expense-approval/core/limits';
import sharp from 'sharp';
import type { InvoiceData } from './fields/invoice-data';
import { invoiceAsPdf } from './formats/invoice-sheet';
import { invoiceIn } from './formats/invoice-xml';
import { openOfd } from './formats/ofd';
import { ofdAsPdf } from './formats/ofd-drawing';
import { isCutShort, withPdf } from './formats/pdf';
import { parseXml } from './formats/xml';
import { type ReceiptFile, documentTypes } from './receipt-file';
import { Unopenable } from './unopenable';

export interface PageOrder extends ReceiptFile {
  /** From 1. */
  page: number;
  /** Of the picture, in pixels. */
  longerSide: number;
}

function requireInvoice(bytes: Uint8Array): InvoiceData {
  const invoice = invoiceIn(parseXml(bytes));
  if (!invoice) throw new Unopenable('notAnInvoice');
  return invoice;
}

function withinLimit(pageCount: number): number {
  if (pageCount > limits.documentPages) throw new Unopenable('tooManyPages');
  return pageCount;
}

/** Throws `Unopenable` for a document that would not show. */
export async function countPages({ mime, bytes }: ReceiptFile): Promise<number> {
  if (mime === documentTypes.xml) {
    requireInvoice(bytes);
    return 1;
  }
  if (mime === documentTypes.ofd) {
    const { pages } = await openOfd(bytes);
    withinLimit(pages.length);
    return pages.map(({ load }) => load()).length;
  }
  const pageCount = await withPdf(bytes, async (pdf) => pdf.pageCount);
  if (isCutShort(bytes)) throw new Unopenable('damaged');
  return withinLimit(pageCount);
}

/** A PDF that has the page, and the page's place in it. */
async function pdfWith({ mime, bytes, page }: PageOrder): Promise<[Uint8Array, number] | undefined> {
  if (mime === documentTypes.pdf) return [bytes, page - 1];
  if (mime === documentTypes.xml) return [await invoiceAsPdf(requireInvoice(bytes)), page - 1];
  const ofd = await openOfd(bytes);
  const wanted = ofd.pages[page - 1];
  return wanted && [await ofdAsPdf(ofd, [wanted]), 0];
}

/** A JPEG, or null past the last page. */
export async function drawPage(order: PageOrder): Promise<Uint8Array | null> {
  const [bytes, index = 0] = (await pdfWith(order)) ?? [];
  if (!bytes) return null;
  return withPdf(bytes, async (pdf) => {
    if (index >= pdf.pageCount) return null;
    const { data, ...size } = await pdf.draw(
      index,
      (width, height) => order.longerSide / Math.max(width, height),
    );
    return sharp(data, { raw: { ...size, channels: 3 } })
      .jpeg({ quality: 85 })
      .toBuffer();
  });
}
