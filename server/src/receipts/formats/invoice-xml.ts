/** The invoice in an XML document, in any of the dialects below. */
import { currencyCodes } from '@expense-approval/core/currencies';
import { dayOf } from '../fields/dates';
import type { InvoiceData } from '../fields/invoice-data';
import { type XmlElement, select, textAt } from './xml';

type Field = 'invoiceNumber' | 'date' | 'total' | 'seller';
type OptionalField = 'invoiceCode' | 'net' | 'tax' | 'currency' | 'serviceDate' | 'descriptions';

/** The paths of each field, the preferred one first. A dialect that names no currency is in yuan. */
type Dialect = Record<Field, string[]> & Partial<Record<OptionalField, string[]>> & { kind?: string };

const dialects: Dialect[] = [
  // China's railway e-ticket.
  {
    kind: '铁路电子客票',
    invoiceNumber: ['//ElectronicInvoiceRailwayETicketNumber'],
    date: ['//DateOfIssue'],
    total: ['//Fare'],
    tax: ['//TaxAmount'],
    seller: ['//NameOfSeller', '//IssueParty'],
    serviceDate: ['//TravelDate'],
  },
  // China's air ticket itinerary.
  {
    kind: '航空运输电子客票行程单',
    invoiceNumber: ['//ElectronicInvoiceAirTransportReceiptNumber'],
    date: ['//IssueDate'],
    total: ['//TotalAmount'],
    tax: ['//VatTaxAmount'],
    seller: ['//NameOfSeller', '//IssueParty'],
    serviceDate: ['//CarrierDate'],
  },
  // China's fully digital invoice.
  {
    invoiceNumber: ['//TaxSupervisionInfo/InvoiceNumber', '//EIid'],
    date: ['//IssueTime', '//RequestTime'],
    total: ['//TotalTax-includedAmount'],
    tax: ['//TotalTaxAm'],
    seller: ['//SellerName'],
    descriptions: ['//ItemName', '//Remark'],
  },
  // China's VAT e-invoice, and the tags on an OFD's text.
  {
    invoiceNumber: ['//InvoiceNo'],
    invoiceCode: ['//InvoiceCode'],
    date: ['//IssueDate'],
    total: ['//TaxInclusiveTotalAmount'],
    net: ['//TaxExclusiveTotalAmount'],
    tax: ['//TaxTotalAmount'],
    seller: ['//SellerName'],
    descriptions: ['//Item', '//Note'],
  },
  // An OFD's document properties.
  {
    invoiceNumber: ['发票号码'],
    invoiceCode: ['发票代码'],
    date: ['开票日期'],
    total: ['价税合计'],
    net: ['合计金额'],
    tax: ['合计税额'],
    seller: ['销售方名称'],
  },
  // UN/CEFACT's Cross Industry Invoice: ZUGFeRD 1 and 2, Factur-X and XRechnung.
  {
    invoiceNumber: ['ExchangedDocument/ID', 'HeaderExchangedDocument/ID'],
    date: [
      'ExchangedDocument/IssueDateTime/DateTimeString',
      'HeaderExchangedDocument/IssueDateTime/DateTimeString',
    ],
    total: ['//GrandTotalAmount'],
    tax: ['//TaxTotalAmount'],
    currency: ['//InvoiceCurrencyCode'],
    seller: ['//SellerTradeParty/Name'],
    descriptions: ['//SpecifiedTradeProduct/Name'],
  },
  // UBL.
  {
    invoiceNumber: ['ID'],
    date: ['IssueDate'],
    total: ['LegalMonetaryTotal/TaxInclusiveAmount', 'LegalMonetaryTotal/PayableAmount'],
    tax: ['TaxTotal/TaxAmount'],
    currency: ['DocumentCurrencyCode'],
    seller: [
      'AccountingSupplierParty/Party/PartyLegalEntity/RegistrationName',
      'AccountingSupplierParty/Party/PartyName/Name',
    ],
    descriptions: ['//Item/Name'],
  },
];

const creditNoteType = '381';

function amountOf(text: string | undefined): number | undefined {
  const digits = text?.replace(/[¥￥,\s]/g, '');
  return digits && /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : undefined;
}

function dateOf(text: string | undefined): string | undefined {
  const [, year, month, day] = /^(\d{4})\D?(\d\d?)\D?(\d\d?)/.exec(text ?? '') ?? [];
  return dayOf(Number(year), Number(month), Number(day));
}

/** A Chinese hotel invoice counts its nights as the quantity of the room. */
function nightsOf(root: XmlElement): number | undefined {
  const items = [...select(root, '//IssuItemInformation'), ...select(root, '//GoodsInfo')];
  const nights = items
    .filter((item) => /住宿/.test(textAt(item, 'ItemName', 'Item') ?? ''))
    .filter((item) => /[天晚夜]/.test(textAt(item, 'MeaUnits', 'MeasurementDimension') ?? ''))
    .reduce((count, item) => count + Number(textAt(item, 'Quantity')), 0);
  return Number.isInteger(nights) && nights > 0 ? nights : undefined;
}

/** A European credit note states its amounts without a sign, and says by its type that they are owed back. */
function isCreditNote(root: XmlElement): boolean {
  const type = textAt(
    root,
    'InvoiceTypeCode',
    'ExchangedDocument/TypeCode',
    'HeaderExchangedDocument/TypeCode',
  );
  return root.name === 'CreditNote' || type === creditNoteType;
}

function dataIn(root: XmlElement, dialect: Dialect): InvoiceData {
  const text = (field: Field | OptionalField): string | undefined => textAt(root, ...(dialect[field] ?? []));
  const signed = (field: 'total' | 'net' | 'tax'): number | undefined => {
    const amount = amountOf(text(field));
    return amount && isCreditNote(root) ? -Math.abs(amount) : amount;
  };
  const currency = dialect.currency ? text('currency')?.toUpperCase() : 'CNY';
  const descriptions = (dialect.descriptions ?? [])
    .flatMap((path) => select(root, path))
    .map(({ text }) => text);
  if (dialect.kind) descriptions.push(dialect.kind);
  return {
    invoiceNumber: text('invoiceNumber'),
    invoiceCode: text('invoiceCode'),
    date: dateOf(text('date')),
    total: signed('total'),
    net: signed('net'),
    tax: signed('tax'),
    currency: currencyCodes.find((code) => code === currency),
    seller: text('seller'),
    serviceDate: dateOf(text('serviceDate')),
    nights: nightsOf(root),
    descriptions: descriptions.length > 0 ? descriptions : undefined,
  };
}

/** Undefined for a document that is no invoice. */
export function invoiceIn(root: XmlElement): InvoiceData | undefined {
  return dialects
    .filter((dialect) => textAt(root, ...dialect.invoiceNumber))
    .map((dialect) => dataIn(root, dialect))
    .find(({ total, net }) => total !== undefined || net !== undefined);
}
