/** Draws the invented receipts of the demo and the tests, each as a PDF with real text. */
import { writePdf } from '../../pdf/write-pdf';
import { qrCodeOf } from '../formats/qr-codes';

/** One cell is centred, and several are spread from margin to margin. A line of dashes is a rule. */
export type SheetLine = string | string[];

export interface Sheet {
  /** In points. */
  width: number;
  title: string;
  lines: SheetLine[];
  ink?: string;
  qrCode?: string;
}

const margin = 18;
const lineHeight = 19;
const qrSide = 64;

async function drawQrCode(pdf: PDFKit.PDFDocument, text: string): Promise<void> {
  const { data, width } = await qrCodeOf(text);
  const step = qrSide / width;
  data.forEach((shade, index) => {
    if (shade === 0)
      pdf.rect(margin + (index % width) * step, margin + Math.floor(index / width) * step, step, step);
  });
  pdf.fill('black');
}

export function drawSheet({ width, title, lines, ink = '#1F2937', qrCode }: Sheet): Promise<Buffer> {
  const top = margin + (qrCode ? qrSide + 10 : 36);
  const room = width - 2 * margin;
  return writePdf(async (pdf) => {
    pdf.addPage({ size: [width, top + (lines.length + 1) * lineHeight + margin], margin: 0 });
    if (qrCode) await drawQrCode(pdf, qrCode);
    pdf
      .fillColor(ink)
      .fontSize(15)
      .text(title, margin, margin + 4, { width: room, align: 'center' });
    pdf.fontSize(10.5);
    [...lines, '样张 SPECIMEN'].forEach((line, row) => {
      const y = top + row * lineHeight;
      if (line === '-')
        pdf
          .moveTo(margin, y + 8)
          .lineTo(width - margin, y + 8)
          .lineWidth(0.5)
          .stroke(ink);
      else if (typeof line === 'string') pdf.text(line, margin, y, { width: room, align: 'center' });
      else {
        line.forEach((cell, column) => {
          const isLast = column > 0 && column === line.length - 1;
          const x = isLast
            ? width - margin - pdf.widthOfString(cell)
            : margin + (column * room) / line.length;
          pdf.text(cell, x, y, { lineBreak: false });
        });
      }
    });
  });
}
