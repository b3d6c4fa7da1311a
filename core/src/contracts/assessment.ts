/** What the rules say about a request, as data that the app words in either language. */
import * as z from 'zod';
import { categories, standardCategories, statuses, transportClasses } from './vocabulary';

export const findingSchema = z.object({
  kind: z
    .enum(['hotelRate', 'transportClass', 'night', 'allowance', 'day', 'month'])
    .describe('The first two are on trips. For `transportClass`, limit and value are class levels'),
  category: z.enum(standardCategories),
  limit: z.number(),
  value: z.number(),
  lines: z.array(z.string()).describe('The ids of the flagged lines'),
  from: z.string().optional().describe('The first night, the day, or the month as `2027-03`'),
  to: z.string().optional().describe('The last night'),
  tripId: z.string().optional(),
  allowedClass: z.enum(transportClasses).optional(),
  chosenClass: z.enum(transportClasses).optional(),
});
export type Finding = z.infer<typeof findingSchema>;

/** The notices about a claim's receipts, the gravest first. They can come or go after the submit, as files are read. */
export const receiptNoticeKinds = ['duplicateInvoice', 'amountOverReceipt', 'duplicateReceipt'] as const;
export type ReceiptNoticeKind = (typeof receiptNoticeKinds)[number];

const noticeSchema = z.object({
  kind: z.enum([
    'estimateOverAllowance',
    'overEstimate',
    'overlappingTrip',
    'dateOutsideTrip',
    'futureDate',
    ...receiptNoticeKinds,
    'duplicateLine',
    'alreadyPaid',
  ]),
  lines: z.array(z.string()).optional(),
  limit: z.number().optional(),
  value: z.number().optional(),
  currency: z
    .string()
    .optional()
    .describe('Of `limit` and `value`. Without it they are in the base currency'),
  number: z.string().optional().describe('The trip or the other claim that the notice is about'),
  approversOnly: z.literal(true).optional().describe("Set when it names a colleague's claim"),
});
export type Notice = z.infer<typeof noticeSchema>;

export function isReceiptNotice({ kind }: Notice): boolean {
  return receiptNoticeKinds.some((receiptKind) => receiptKind === kind);
}

export const allowanceSchema = z.object({
  category: z.enum(standardCategories),
  limit: z.number(),
  unit: z.enum(['perNight', 'perDay', 'perTrip']),
  allowance: z.number(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

const tripSpendingSchema = z.object({
  tripId: z.string(),
  number: z.string(),
  destinationCityId: z.string().nullable(),
  destinationName: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string(),
  estimate: z.number(),
  spent: z.number(),
  categories: z.array(
    z.object({ category: z.enum(categories), spent: z.number(), allowance: z.number().nullable() }),
  ),
  claims: z
    .array(
      z.object({
        id: z.string(),
        number: z.string(),
        title: z.string(),
        status: z.enum(statuses),
        spent: z.number(),
      }),
    )
    .describe("The counted claims with lines on the trip; for the trip's owner alone"),
});
export type TripSpending = z.infer<typeof tripSpendingSchema>;

export const leaveChargeSchema = z.object({
  year: z.number(),
  days: z.number(),
  remaining: z.number().describe('What that year had left before this request'),
});
export type LeaveCharge = z.infer<typeof leaveChargeSchema>;

export const assessmentSchema = z.object({
  total: z.number().describe("A trip's estimate, a claim's total or a leave request's days"),
  findings: z.array(findingSchema),
  notices: z.array(noticeSchema),
  noStandard: z.array(z.enum(categories)),
  allowances: z.array(allowanceSchema).describe("A trip's allowances"),
  spending: z.array(tripSpendingSchema).describe('An approved trip, or each trip that a claim is on'),
  charges: z.array(leaveChargeSchema).describe("A leave request's days by year"),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const emptyAssessment: Assessment = {
  total: 0,
  findings: [],
  notices: [],
  noStandard: [],
  allowances: [],
  spending: [],
  charges: [],
};
