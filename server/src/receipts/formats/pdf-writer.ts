import { buffer } from 'node:stream/consumers';
import { create } from 'fontkit';
import PdfDocument from 'pdfkit';
import { type Weight, chineseFont } from './chinese-font';

const parsed: Partial<Record<Weight, object>> = {};

/** Parsed once, since that takes longer than writing a page. PDFKit accepts it, though its types do not say so. */
export function pdfFont(weight: Weight = 'Regular'): PDFKit.Mixins.PDFFontSource {
  return (parsed[weight] ??= create(chineseFont(weight))) as PDFKit.Mixins.PDFFontSource;
}

/** A PDF in our font, whose pages `draw` adds. */
export async function writePdf(draw: (pdf: PDFKit.PDFDocument) => Promise<void> | void): Promise<Buffer> {
  const pdf = new PdfDocument({ autoFirstPage: false, compress: false });
  pdf.font(pdfFont());
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}
