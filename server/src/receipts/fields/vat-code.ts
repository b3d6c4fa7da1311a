import { dayOf } from './dates';
import type { InvoiceData } from './invoice-data';

/** Version, kind, invoice code, number, amount and day, before the check codes. */
const vatCode = /^01,\d{2},(\d{10,12})?,(\d{8}|\d{20}),(-?\d+(?:\.\d+)?)?,(\d{4})-?(\d\d)-?(\d\d)/;

/** The QR code of a Chinese invoice. Its amount includes tax only on a fully digital one, which has no invoice code. */
export function invoiceInVatCode(text: string): InvoiceData | undefined {
  const [, invoiceCode, invoiceNumber, amount, year, month, day] = vatCode.exec(text.trim()) ?? [];
  if (!invoiceNumber) return undefined;
  return {
    invoiceNumber,
    invoiceCode,
    date: dayOf(Number(year), Number(month), Number(day)),
    currency: 'CNY',
    [invoiceCode ? 'net' : 'total']: amount === undefined ? undefined : Number(amount),
  };
}
