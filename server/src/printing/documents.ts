/**
 * The printer's tasks. A document is written in steps, each of which answers the bytes that it added. So one of
 * any length takes little memory, is written no faster than it is downloaded, and holds up no other.
 */
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { drawRule, inks, paper, writeLine } from './paper';
import type { Printout, ReceiptPage } from './printout';
import { drawTable } from './table';

interface OpenDocument {
  pdf: PDFKit.PDFDocument;
  /** Of the page that is being drawn. */
  finishPage: () => void;
}

const open = new Map<string, OpenDocument>();

const besideTitle = { x: paper.right - 230, width: 230, align: 'right' } as const;

function drawLetterhead(pdf: PDFKit.PDFDocument, { organisation, title, number, status }: Printout): void {
  const { top } = paper;
  const width = paper.width - besideTitle.width;
  writeLine(pdf, organisation, 'body', { y: top, width });
  writeLine(pdf, title, 'title', { y: top + 17, width });
  writeLine(pdf, number, 'section', { ...besideTitle, y: top + 10 });
  writeLine(pdf, status, 'body', { ...besideTitle, y: top + 27 });
  drawRule(pdf, top + 46, 1.25, inks.text);
  pdf.y = top + 58;
}

function written(pdf: PDFKit.PDFDocument): Buffer {
  const chunks: Buffer[] = [];
  for (let chunk = pdf.read(); chunk; chunk = pdf.read()) chunks.push(Buffer.from(chunk));
  return Buffer.concat(chunks);
}

export async function startDocument({
  id,
  printout,
}: {
  id: string;
  printout: Printout;
}): Promise<Uint8Array> {
  const { language, title, number, tables, footer, receiptPages } = printout;
  const pdf = new PdfDocument({
    size: paper.size,
    margins: paper.margins,
    pdfVersion: '1.4',
    lang: language,
    info: { Title: `${title} ${number}`.trim() },
    displayTitle: true,
    // Until it is known how many there are.
    bufferPages: true,
  });
  drawLetterhead(pdf, printout);
  for (const table of tables) drawTable(pdf, table);

  const { count } = pdf.bufferedPageRange();
  let finished = 0;
  function finishPage(): void {
    const y = paper.bottom + 20;
    drawRule(pdf, y - 6);
    writeLine(pdf, footer, 'note', { y, width: paper.width - 60 });
    writeLine(pdf, `${++finished} / ${count + receiptPages}`, 'note', { y, align: 'right' });
  }
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    finishPage();
  }
  pdf.flushPages();
  open.set(id, { pdf, finishPage });
  return written(pdf);
}

/** Null if the document was started in a process that has ended. */
export async function addReceiptPage({
  id,
  page,
}: {
  id: string;
  page: ReceiptPage;
}): Promise<Uint8Array | null> {
  const document = open.get(id);
  if (!document) return null;
  const { pdf, finishPage } = document;
  const top = paper.top + 44;
  pdf.addPage();
  writeLine(pdf, page.title, 'section', { y: paper.top });
  writeLine(pdf, page.note, page.jpeg ? 'note' : 'warning', { y: paper.top + 17 });
  drawRule(pdf, top - 10);
  if (page.jpeg)
    pdf.image(Buffer.from(page.jpeg), paper.left, top, {
      fit: [paper.width, paper.bottom - top],
      align: 'center',
    });
  finishPage();
  pdf.flushPages();
  return written(pdf);
}

/** Likewise. */
export async function endDocument({ id }: { id: string }): Promise<Uint8Array | null> {
  const { pdf } = open.get(id) ?? {};
  pdf?.end();
  return pdf ? buffer(pdf) : null;
}

/** Whether it was ended or given up. */
export async function dropDocument({ id }: { id: string }): Promise<void> {
  open.delete(id);
}
