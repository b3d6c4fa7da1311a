/** What the rules say about a request, as data that the app words in either language. */
import * as z from 'zod';
import { categories, standardCategories, statuses, transportClasses } from './vocabulary';

/** A listed city, or else a destination as it was typed. */
export const destinationSchema = z.object({
  cityId: z.string().nullable(),
  destinationName: z.string().nullable(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const findingSchema = z.object({
  kind: z
    .enum(['hotelRate', 'transportClass', 'night', 'allowance', 'day', 'month'])
    .describe(
      'The first two are on trips, and `allowance` on a change of one. For `transportClass`, limit and value are class levels',
    ),
  category: z.enum(categories),
  limit: z.number(),
  value: z.number(),
  lines: z.array(z.string()).describe('The ids of the flagged lines'),
  from: z.string().optional().describe('The first night, the day, or the month as `2027-03`'),
  to: z.string().optional().describe('The last night'),
  tripId: z.string().optional(),
  stop: destinationSchema.optional().describe('For `hotelRate` on a trip with stops'),
  attendees: z.number().optional().describe('For entertainment, the number of people that `limit` is for'),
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
    'pastDates',
    'dateOutsideTrip',
    'futureDate',
    ...receiptNoticeKinds,
    'duplicateLine',
    'alreadyPaid',
    'unusualRate',
    'noCompanyRate',
    'splitUnderThreshold',
    'listedCity',
  ]),
  lines: z.array(z.string()).optional(),
  limit: z.number().optional(),
  value: z.number().optional(),
  currency: z
    .string()
    .optional()
    .describe('Of `limit` and `value`. Without it they are in the base currency'),
  number: z.string().optional().describe('The trip or the other claim that the notice is about'),
  rates: z
    .object({ currency: z.string(), used: z.number(), company: z.number() })
    .optional()
    .describe('For `unusualRate`'),
  destination: z
    .object({ typed: z.string(), cityId: z.string() })
    .optional()
    .describe('For `listedCity`: an unlisted destination, and the listed city that it names'),
  approversOnly: z.literal(true).optional().describe('Set when the applicant is not told'),
});
export type Notice = z.infer<typeof noticeSchema>;

export function isReceiptNotice({ kind }: Notice): boolean {
  return receiptNoticeKinds.some((receiptKind) => receiptKind === kind);
}

const limitSchema = z.object({
  limit: z.number(),
  unit: z.enum(['perNight', 'perDay', 'perTrip']),
  transportClass: z.enum(transportClasses).nullish(),
});
export type Limit = z.infer<typeof limitSchema>;

export const allowanceSchema = z.object({
  category: z.enum(standardCategories),
  ...limitSchema.shape,
  allowance: z.number(),
  byStop: z
    .array(limitSchema.nullable())
    .optional()
    .describe(
      'On a trip with stops: from the destination on, null where there is no standard. `limit` is the highest',
    ),
});
export type Allowance = z.infer<typeof allowanceSchema>;

const tripSpendingSchema = z.object({
  tripId: z.string(),
  number: z.string(),
  destinationCityId: z.string().nullable(),
  destinationName: z.string().nullable(),
  stops: z.array(destinationSchema).optional(),
  cancelledAt: z.string().optional(),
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
  routedTotal: z.number().optional().describe('For a change: the larger of its total and the old one'),
  findings: z.array(findingSchema),
  notices: z.array(noticeSchema),
  noStandard: z.array(z.enum(categories)),
  allowances: z.array(allowanceSchema).describe("A trip's allowances"),
  perPersonLimits: z
    .array(z.number().nullable())
    .optional()
    .describe(
      "A trip's limits for entertainment, from the destination on. Where it has none, today's applies",
    ),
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
