/** What an e-invoice states in its own data, as opposed to what is printed on it. */
export interface InvoiceData {
  invoiceNumber?: string;
  /** 发票代码, which an eight-digit Chinese number needs in order to be unique. */
  invoiceCode?: string;
  date?: string;
  total?: number;
  /** Without tax. */
  net?: number;
  tax?: number;
  currency?: string;
  seller?: string;
  serviceDate?: string;
  nights?: number;
  /** The names of what was bought, and the remarks. */
  descriptions?: string[];
}

/** Each field from the first source that has it. */
export function mergeData(sources: (InvoiceData | undefined)[]): InvoiceData {
  const entries = sources.toReversed().flatMap((source) => Object.entries(source ?? {}));
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export function isComplete({ invoiceNumber, date, total }: InvoiceData): boolean {
  return [invoiceNumber, date, total].every((value) => value !== undefined);
}
