/** What a printed document says, already worded. It is plain data, since another process lays it out. */
import type { Language } from '@expense-approval/core/contracts/vocabulary';

export type TextStyle = 'body' | 'strong' | 'note' | 'warning';

export interface Paragraph {
  text: string;
  style: TextStyle;
}

export type Cell = Paragraph[];

export interface Column {
  heading?: string;
  /** In points. The columns without one share what is left. */
  width?: number;
  align?: 'right';
  /** For a form's labels. */
  shaded?: boolean;
}

/** One cell of a row may be of any length. The others must fit on a page. */
export interface Table {
  /** Without one, it continues the table before it. */
  title?: string;
  columns: Column[];
  rows: Cell[][];
}

export interface Printout {
  language: Language;
  organisation: string;
  /** What kind of document it is. */
  title: string;
  number: string;
  status: string;
  tables: Table[];
  /** At the foot of every page. */
  footer: string;
  /** How many pages of receipts follow the tables. */
  receiptPages: number;
}

export interface ReceiptPage {
  title: string;
  note: string;
  /** Null for a page that cannot be drawn. */
  jpeg: Uint8Array | null;
}
