import * as z from 'zod';
import { categories } from './vocabulary';

export const readingStates = ['pending', 'done', 'unreadable'] as const;

export const readingFields = [
  'date',
  'total',
  'currency',
  'tax',
  'seller',
  'invoiceNumber',
  'category',
] as const;
export type ReadingField = (typeof readingFields)[number];

/** What a receipt says. Null is "not found". */
export const receiptFactsSchema = z.object({
  date: z.string().nullable().describe('The day of purchase or issue'),
  otherDate: z.string().nullable().describe('The less likely way to read a date such as 04/09'),
  time: z.string().nullable().describe('Of the purchase, as 14:05'),
  serviceDate: z.string().nullable().describe('The day of travel, or of arrival at a hotel'),
  nights: z.int().nullable(),
  total: z.number().nullable(),
  currency: z.string().nullable(),
  tax: z.number().nullable(),
  seller: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  category: z.enum(categories).nullable(),
  certain: z
    .array(z.enum(readingFields))
    .describe('The fields that come from structured data, or that a second source confirms'),
  invoiceKeys: z.array(z.string()).describe('Two files that share one of these show the same invoice'),
  furtherInvoiceKeys: z
    .array(z.string())
    .optional()
    .describe('The same for the invoices after the first, in a file of several'),
});
export type ReceiptFacts = z.infer<typeof receiptFactsSchema>;

export const readingSchema = receiptFactsSchema.extend({
  state: z.enum(readingStates),
  pages: z.int().describe('How many pictures `GET /files/{id}?page=` gives'),
});
export type Reading = z.infer<typeof readingSchema>;

export const noFacts: ReceiptFacts = {
  date: null,
  otherDate: null,
  time: null,
  serviceDate: null,
  nights: null,
  total: null,
  currency: null,
  tax: null,
  seller: null,
  invoiceNumber: null,
  category: null,
  certain: [],
  invoiceKeys: [],
};

export function allInvoiceKeys({
  invoiceKeys,
  furtherInvoiceKeys = [],
}: Pick<ReceiptFacts, 'invoiceKeys' | 'furtherInvoiceKeys'>): string[] {
  return [...invoiceKeys, ...furtherInvoiceKeys];
}
