/** Invoices are often merged into one file. The first is its reading, and the others are only to be known again. */
import type { Day } from '@expense-approval/core/calendar';
import { unique } from '@expense-approval/core/collections';
import { type ReceiptFacts, noFacts } from '@expense-approval/core/contracts/readings';
import { factsFrom } from './facts';
import type { InvoiceData } from './invoice-data';
import { invoiceKeysOf } from './invoice-keys';
import { chineseInvoicesOn } from './invoice-number';
import type { Row } from './rows';

export interface PageEvidence {
  rows: Row[];
  /** From its QR codes. */
  stated: InvoiceData[];
}

type Found = Pick<ReceiptFacts, 'invoiceNumber' | 'invoiceKeys'>;

/** A hundred pages of two invoices each. */
const mostInvoices = 200;

function invoicesOn({ rows, stated }: PageEvidence, today: Day): Found[] {
  const chinese: InvoiceData[] = [...stated, ...chineseInvoicesOn(rows)];
  if (chinese.length > 0) {
    return chinese.map(({ invoiceNumber = null, invoiceCode, date = null, total = null }) => ({
      invoiceNumber,
      invoiceKeys: invoiceKeysOf({ ...noFacts, invoiceNumber, date, total }, invoiceCode),
    }));
  }
  // A later page of one bill may have some other number on it, but is no whole invoice.
  const facts = factsFrom({ data: {}, rows, today });
  return facts.invoiceNumber && facts.date && facts.certain.includes('total') ? [facts] : [];
}

export function withFurtherInvoices(facts: ReceiptFacts, pages: PageEvidence[], today: Day): ReceiptFacts {
  const further = pages
    .flatMap((page) => invoicesOn(page, today))
    .filter(
      ({ invoiceNumber, invoiceKeys }) => invoiceNumber !== facts.invoiceNumber && invoiceKeys.length > 0,
    )
    .slice(0, mostInvoices);
  if (further.length === 0) return facts;
  const keys = unique(further.flatMap(({ invoiceKeys }) => invoiceKeys));
  return {
    ...facts,
    // No one of them gives the file's total.
    certain: facts.certain.filter((field) => field !== 'total'),
    furtherInvoiceKeys: keys.filter((key) => !facts.invoiceKeys.includes(key)),
  };
}
