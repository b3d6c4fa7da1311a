/** From what was found in a file to what the receipt says. Pure, like everything in this folder. */
import type { Day } from '@expense-approval/core/calendar';
import {
  type ReadingField,
  type ReceiptFacts,
  noFacts,
  readingFields,
} from '@expense-approval/core/contracts/readings';
import { limits } from '@expense-approval/core/limits';
import { amountsIn } from './amounts';
import { categoryOf } from './category';
import { currencyOn } from './currency';
import { daysOn } from './days';
import { hasSeveralInvoices, isPrintInDoubt } from './doubts';
import type { InvoiceData } from './invoice-data';
import { invoiceKeysOf } from './invoice-keys';
import { invoiceNumberOn } from './invoice-number';
import { type Row, rowsOf } from './rows';
import { sellerOn } from './seller';
import { totalOn } from './total';

export interface Evidence {
  /** From XML or a QR code. It wins over the print, which is easier to alter and to misread. */
  data: InvoiceData;
  rows: Row[];
  /** When the file was uploaded, which no purchase can be after. */
  today: Day;
}

/** Searched for the currency and category. The time that takes can grow with the square of the length. */
const mostCharacters = 20_000;

const toCents = (amount: number | undefined): number | undefined =>
  amount === undefined ? undefined : Math.round(amount * 100);

function fromCents(cents: number | undefined): number | null {
  return cents !== undefined && Math.abs(cents) < limits.amount * 100 ? cents / 100 : null;
}

/** Within our limit, and without the characters that a database refuses. */
function shortText(text: string | undefined): string | null {
  return [...(text ?? '').replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim()].slice(0, limits.title).join('') || null;
}

function rowsOfRemarks(descriptions: string[]): Row[] {
  return rowsOf(
    descriptions.slice(-20).map((text, line) => ({
      text: text.slice(0, limits.text),
      left: 0,
      right: 100,
      middle: 2 * line,
      height: 1,
    })),
  );
}

export function factsFrom({ data, rows, today }: Evidence): ReceiptFacts {
  const text = [...(data.descriptions ?? []), data.seller ?? '', ...rows.map((row) => row.text)]
    .join('\n')
    .slice(0, mostCharacters);
  const printedNumber = invoiceNumberOn(rows);

  const [net, statedTax] = [toCents(data.net), toCents(data.tax)];
  const statedTotal =
    toCents(data.total) ?? (net !== undefined && statedTax !== undefined ? net + statedTax : undefined);
  const printed = totalOn(rows, net);
  const total = statedTotal ?? printed?.cents;
  const taxByNet = total !== undefined && net !== undefined && total >= net ? total - net : undefined;
  const totalRows = rows.filter((row) => amountsIn(row.text).some(({ cents }) => cents === total));
  const currency = currencyOn(text, totalRows.map((row) => row.text).join('\n'));
  const days = daysOn(
    rows.length > 0 ? rows : rowsOfRemarks(data.descriptions ?? []),
    currency.dateOrders,
    today,
  );
  const category = categoryOf(text);

  const found = {
    date: data.date ?? days.date ?? null,
    otherDate: data.date ? null : (days.otherDate ?? null),
    time: days.time ?? null,
    serviceDate: data.serviceDate ?? days.serviceDate ?? null,
    nights: category === 'hotel' ? (data.nights ?? days.nights ?? null) : null,
    total: fromCents(total),
    currency: data.currency ?? currency.code ?? null,
    tax: fromCents(statedTax ?? taxByNet ?? (printed?.cents === total ? printed?.taxCents : undefined)),
    seller: shortText(data.seller ?? sellerOn(rows)),
    invoiceNumber: shortText(data.invoiceNumber ?? printedNumber.invoiceNumber),
    category,
  };
  if (found.total === null && found.date === null && found.invoiceNumber === null) return noFacts;

  const isTotalCertain =
    !hasSeveralInvoices(rows) &&
    (statedTotal !== undefined ||
      (printed?.confirmed === true &&
        !isPrintInDoubt(rows) &&
        (net === undefined || taxByNet !== undefined)));
  const isCertain: Record<ReadingField, boolean> = {
    date: data.date !== undefined || days.confirmed,
    total: isTotalCertain,
    currency: data.currency !== undefined || currency.confirmed,
    tax: statedTax !== undefined || (taxByNet !== undefined && isTotalCertain),
    seller: data.seller !== undefined,
    invoiceNumber: data.invoiceNumber !== undefined,
    category: false,
  };
  return {
    ...found,
    certain: readingFields.filter((field) => isCertain[field] && found[field] !== null),
    invoiceKeys: invoiceKeysOf(found, data.invoiceCode ?? printedNumber.invoiceCode),
  };
}
