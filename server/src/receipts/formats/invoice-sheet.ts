/** An XML invoice has no pages, so its main fields are drawn on one, labelled in both languages. */
import { ascentOf, drawText, fitText } from '../../pdf/text';
import { writePdf } from '../../pdf/write-pdf';
import type { InvoiceData } from '../fields/invoice-data';

const page = { width: 420, height: 420, margin: 32 };
const shownDescriptions = 4;

export function invoiceAsPdf(invoice: InvoiceData): Promise<Buffer> {
  const money = (amount: number | undefined): string | undefined =>
    amount === undefined ? undefined : `${invoice.currency ?? ''} ${amount.toFixed(2)}`.trim();
  const rows = {
    '销售方 Seller': invoice.seller,
    '发票号码 Number': invoice.invoiceNumber,
    '开票日期 Date': invoice.date,
    '项目 Items': [...new Set(invoice.descriptions?.map((text) => text.trim()))]
      .filter(Boolean)
      .slice(0, shownDescriptions)
      .join(', '),
    '税额 Tax': money(invoice.tax),
    '价税合计 Total': money(invoice.total),
  };
  return writePdf((pdf) => {
    pdf.addPage({ size: [page.width, page.height], margin: 0 });
    function write(text: string, size: number, ink: string, top: number): void {
      const face = { size, weight: 'Regular' } as const;
      const line = fitText(pdf, text, face, page.width - 2 * page.margin);
      drawText(pdf.fillColor(ink), line, face, page.margin, top + ascentOf(face));
    }
    write('电子发票 E-invoice (XML)', 20, '#1F2937', page.margin);
    const shown = Object.entries(rows).filter(([, value]) => value);
    for (const [index, [label, value = '']] of shown.entries()) {
      const top = 84 + 52 * index;
      write(label, 11, '#6B7280', top);
      write(value, 15, '#1F2937', top + 16);
    }
  });
}
