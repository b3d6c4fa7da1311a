/** An XML invoice has no pages, so its main fields are drawn on one, labelled in both languages. */
import type { InvoiceData } from '../fields/invoice-data';
import { writePdf } from './pdf-writer';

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
    pdf.fontSize(20).fillColor('#1F2937').text('电子发票 E-invoice (XML)', page.margin, page.margin);
    const shown = Object.entries(rows).filter(([, value]) => value);
    for (const [index, [label, value = '']] of shown.entries()) {
      const top = 84 + 52 * index;
      const room = { width: page.width - 2 * page.margin, height: 22, ellipsis: true };
      pdf.fontSize(11).fillColor('#6B7280').text(label, page.margin, top);
      pdf
        .fontSize(15)
        .fillColor('#1F2937')
        .text(value, page.margin, top + 16, room);
    }
  });
}
