import { datesIn } from './dates';
import { type Row, cellBelow } from './rows';

export interface InvoiceNumber {
  invoiceNumber?: string;
  invoiceCode?: string;
}

const numberWord = String.raw`(?:number|nummer|numéro|num|no|nr|n[°º]|id|#)`;

/** The surest first. An order, check or table number is left out, since those start again every day. */
const labels = [
  String.raw`(?:[il]nv[o0q][il]ce|\binv|rechnungs?|facture|factuur|factura|fattura|faktura)[ .-]{0,2}${numberWord}(?:\.?-datum)?|(?:rechnung|gutschrift)[^\d:]{0,32}(?:\(\d+\) )?nr\b|n[°ºo]\.? ?(?:de )?factur[ea]`,
  String.raw`(?:rece[il]pt|rcpt|bill|beleg|quittungs?|kvitto|folio|document|doc|slip|ticket)[ .-]{0,2}${numberWord}`,
  String.raw`(?:invoice|rechnung|facture|avoir|factuur|factura(?: simplificada)?|fact\.\w+|receipt|kvitto)(?: ?\(\d+\))?(?: ${numberWord})?(?![a-z])`,
  String.raw`(?:booking|confirmation|reservation)[ .-]{0,2}${numberWord}|账单号|帐单号|订单号|订单编号|流水号|交易单号|小票号|电子客票号码`,
].map((label) => new RegExp(`(?:${label})[ .:#]*`, 'gi'));

/** A shop prints these by the word "Receipt", and as a number they would make all its sales one invoice. */
const phoneNumber = /^(1-)?\d{3}[.-]\d{3}[.-]\d{4}$/;
const address = /^\d+ \p{L}/u;

function numberAtStartOf(text: string | undefined): string | undefined {
  const found = /^[A-Z\d](?:[\w/-]|\.(?=\d{3}|\d-)){2,38}[A-Z\d](?![\w%]|[.,:]\d)/i.exec(text ?? '')?.[0];
  const isDate = datesIn(text ?? '').some(
    ({ start, end, separator, isPlain }) =>
      start === 0 && end >= (found?.length ?? 0) && (separator ?? isPlain),
  );
  return found && /\d.*\d.*\d/.test(found) && !isDate && !phoneNumber.test(found) ? found : undefined;
}

function afterLabel(rows: Row[], label: RegExp): string | undefined {
  const places = rows.flatMap((row, index) => {
    const beside = [...row.text.matchAll(label)].map((match) =>
      row.text.slice(match.index + match[0].length),
    );
    const headings = row.cells.filter(({ text }) => text.replace(label, '') === '');
    const below = headings.flatMap((heading) => cellBelow(rows, index, heading)?.text ?? []);
    return [...beside, ...below.filter((text) => !address.test(text))];
  });
  return places.map(numberAtStartOf).find(Boolean);
}

function onChineseInvoice(text: string): InvoiceNumber | undefined {
  if (!/发票|客票|开票|车号/.test(text)) return undefined;
  const invoiceNumber = [
    /[发票]号码[ :]*(\d{20}|\d{8})(?!\d)/,
    /(?:号码|N[oO0]\.?)[ :]*(\d{8})(?!\d)/,
    // A fully digital invoice's number starts with its year. A taxi's is under its invoice code.
    /(?<!\d|校验码[ :]*)([23]\d{19})(?!\d)(?=[^]*(?:电子发票|开票日期))/,
    /^\d{12}\n(\d{8})$/m,
  ]
    .map((form) => form.exec(text)?.[1])
    .find(Boolean);
  const invoiceCode = /(?:代码[ :]*|^)([01]\d{11}|\d{10})(?=\s)/m.exec(text)?.[1];
  return invoiceNumber
    ? { invoiceNumber, invoiceCode: invoiceNumber.length === 8 ? invoiceCode : undefined }
    : undefined;
}

export function invoiceNumberOn(rows: Row[]): InvoiceNumber {
  const chinese = onChineseInvoice(rows.map(({ text }) => text).join('\n'));
  return chinese ?? { invoiceNumber: labels.map((label) => afterLabel(rows, label)).find(Boolean) };
}

/** Every one that is labelled, in order. A red-letter invoice also names another, after more Chinese. */
export function chineseInvoicesOn(rows: Row[]): InvoiceNumber[] {
  const text = rows.map((row) => row.text).join('\n');
  const labelled = (pattern: RegExp): string[] =>
    [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
  const codes = labelled(/(?<!\p{Script=Han})发票代码[ :]*(\d{10,12})(?!\d)/gu);
  return labelled(/(?<!\p{Script=Han})发票号码[ :]*(\d{20}|\d{8})(?!\d)/gu).map((invoiceNumber) => ({
    invoiceNumber,
    invoiceCode: invoiceNumber.length === 8 ? codes.shift() : undefined,
  }));
}
