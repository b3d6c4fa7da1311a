/** The best source first: an invoice's own data, then the text that it shows with its QR code, then OCR. */
import type { Day } from '@expense-approval/core/calendar';
import type { ReceiptFacts } from '@expense-approval/core/contracts/readings';
import { type Evidence, factsFrom } from './fields/facts';
import { type PageEvidence, withFurtherInvoices } from './fields/further-invoices';
import { type InvoiceData, isComplete, mergeData } from './fields/invoice-data';
import { rowsOf } from './fields/rows';
import { invoiceInVatCode } from './fields/vat-code';
import { invoiceIn } from './formats/invoice-xml';
import { attachmentsOf, openOfd, tagFilesOf, withTaggedText } from './formats/ofd';
import { type Pdf, withPdf } from './formats/pdf';
import { qrCodesIn } from './formats/qr-codes';
import { type XmlElement, parseXml } from './formats/xml';
import { decodePicture, drawForReading } from './ocr/pictures';
import type { Fragment, Picture } from './page';
import { type ReceiptFile, documentTypes } from './receipt-file';

export interface ReadOrder extends ReceiptFile {
  /** The day of the upload. */
  today: Day;
}

const textPages = 10;
const scannedPages = 5;
const fewestRowsOfText = 3;

/** OCR's libraries are loaded only for a file that needs them. */
async function recognise(picture: Picture): Promise<Fragment[]> {
  return (await import('./ocr/recognise')).recognise(picture);
}

/** An attachment may be anything, and one that is no XML says nothing of the invoice. */
function xmlAmong(files: Uint8Array[]): XmlElement[] {
  return files.flatMap((bytes) => {
    try {
      return parseXml(bytes);
    } catch {
      return [];
    }
  });
}

async function vatCodesIn(picture: Picture): Promise<InvoiceData[]> {
  return (await qrCodesIn(picture)).flatMap((text) => invoiceInVatCode(text) ?? []);
}

function rowsOn(pages: Fragment[][]): Evidence['rows'] {
  return pages.flatMap(rowsOf);
}

/** A bill of several pages has its total on the last, or on the one before a card slip or a blank back. */
async function readScan(pdf: Pdf, first: Picture, data: InvoiceData, today: Day): Promise<ReceiptFacts> {
  const firstPage = await recognise(first);
  const laterPages: Fragment[][] = [];
  const facts = (): ReceiptFacts => factsFrom({ today, data, rows: rowsOn([firstPage, ...laterPages]) });
  for (let page = pdf.pageCount - 1; page > 0 && laterPages.length < scannedPages - 1; page--) {
    if (facts().certain.includes('total')) break;
    laterPages.unshift(await recognise(await drawForReading(pdf, page)));
  }
  return facts();
}

async function readPdf(pdf: Pdf, today: Day, stated?: InvoiceData): Promise<ReceiptFacts> {
  const attached = mergeData([stated, ...xmlAmong(pdf.attachments()).map(invoiceIn)]);
  if (isComplete(attached)) return factsFrom({ today, data: attached, rows: [] });

  const pages = Array.from({ length: pdf.pageCount }, (_, page) => page);
  const rows = rowsOn(pages.filter((page) => page < textPages || page === pdf.pageCount - 1).map(pdf.textOf));
  const first = await drawForReading(pdf, 0);
  const data = mergeData([attached, (await vatCodesIn(first))[0]]);
  const facts = factsFrom({ today, data, rows });
  // Text that gives neither is a stamp on a scan, or is in a font that does not say what its letters are.
  return facts.total !== null && facts.date !== null && rows.length > 0
    ? facts
    : readScan(pdf, first, data, today);
}

/** A page with few rows of text is taken for a scan, whose invoices only their QR codes give away cheaply. */
async function readMergedPdf(pdf: Pdf, today: Day): Promise<ReceiptFacts> {
  const facts = await readPdf(pdf, today);
  const pages: PageEvidence[] = [];
  for (let page = 0; page < pdf.pageCount; page++) {
    const rows = rowsOf(pdf.textOf(page));
    const isScan = rows.length < fewestRowsOfText;
    pages.push({ rows, stated: isScan ? await vatCodesIn(await drawForReading(pdf, page)) : [] });
  }
  return withFurtherInvoices(facts, pages, today);
}

async function readOfd(bytes: Uint8Array, today: Day): Promise<ReceiptFacts> {
  const ofd = await openOfd(bytes);
  const attached = mergeData(xmlAmong(attachmentsOf(ofd)).map(invoiceIn));
  const tags = isComplete(attached) ? [] : xmlAmong(tagFilesOf(ofd)).map((root) => withTaggedText(ofd, root));
  const data = mergeData([attached, ...[ofd.properties, ...tags].map(invoiceIn)]);
  if (isComplete(data) && data.descriptions) return factsFrom({ today, data, rows: [] });
  const { ofdAsPdf } = await import('./formats/ofd-drawing');
  return withPdf(await ofdAsPdf(ofd, ofd.pages.slice(0, 2)), (pdf) => readPdf(pdf, today, data));
}

export async function readReceipt({ mime, bytes, today }: ReadOrder): Promise<ReceiptFacts> {
  if (mime === documentTypes.pdf) return withPdf(bytes, (pdf) => readMergedPdf(pdf, today));
  if (mime === documentTypes.ofd) return readOfd(bytes, today);
  if (mime === documentTypes.xml)
    return factsFrom({ today, data: invoiceIn(parseXml(bytes)) ?? {}, rows: [] });
  const picture = await decodePicture(bytes);
  const stated = await vatCodesIn(picture);
  const facts = factsFrom({ today, data: stated[0] ?? {}, rows: rowsOf(await recognise(picture)) });
  // Not by its print, where a misread digit would make a second invoice of the one.
  return withFurtherInvoices(facts, [{ rows: [], stated }], today);
}
