import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { setFont } from './text';

/** A PDF in our font, whose pages `draw` adds. */
export async function writePdf(draw: (pdf: PDFKit.PDFDocument) => Promise<void> | void): Promise<Buffer> {
  const pdf = new PdfDocument({ autoFirstPage: false, compress: false });
  setFont(pdf, 'chinese', { size: 12, weight: 'Regular' });
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}
