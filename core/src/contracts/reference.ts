/** What the rules need to know besides the request itself. The device keeps a copy for its live check. */
import * as z from 'zod';
import { allowanceSchema, assessmentSchema } from './assessment';
import { lineSchema, leaveFieldsSchema, tripFieldsSchema } from './fields';
import { currencySchema, daySchema, filter } from './primitives';
import { approverPoolSchema, chainSchema } from './route';
import { categories, requestTypes, transportClasses, units } from './vocabulary';

const named = { id: z.string(), name: z.string(), nameZh: z.string().nullable() };

const citySchema = z.object({ ...named, tier: z.number() });
export type City = z.infer<typeof citySchema>;

const standardSchema = z.object({
  grade: z.string(),
  cityTier: z.number(),
  category: z.enum(categories),
  limitAmount: z.number(),
  unit: z.enum(units),
  transportClass: z.enum(transportClasses).nullable(),
});
export type Standard = z.infer<typeof standardSchema>;

const cityStandardSchema = standardSchema
  .pick({ grade: true, category: true, limitAmount: true })
  .extend({ cityId: z.string() });
export type CityStandard = z.infer<typeof cityStandardSchema>;

const exchangeRateSchema = z.object({
  from: z.string(),
  until: z.string().optional().describe("The next rate's day. Given only where that rate is not in the list"),
  rate: z.number().describe('The base currency for one unit'),
});
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

const exchangeRatesSchema = z.record(z.string(), z.array(exchangeRateSchema));
/** By currency, latest first. */
export type ExchangeRates = z.infer<typeof exchangeRatesSchema>;

export const dayRateQuerySchema = z.strictObject({ currency: currencySchema, date: daySchema });
export const dayRateSchema = z.object({
  items: z.array(exchangeRateSchema).describe('The rate that holds on that date, if there is one'),
});

const leaveTypeSchema = z.object({
  ...named,
  annualDays: z.number(),
  allowHalfDay: z.boolean(),
  requiresAttachment: z.boolean(),
});
export type LeaveType = z.infer<typeof leaveTypeSchema>;

const holidaySchema = z.object({ date: z.string(), name: z.string(), kind: z.enum(['holiday', 'workday']) });
export type Holiday = z.infer<typeof holidaySchema>;

export const referenceSchema = z.object({
  baseCurrency: z.string(),
  timeZone: z.string(),
  cities: z.array(citySchema),
  standards: z.array(standardSchema).describe("Those of the reader's grade"),
  cityStandards: z.array(cityStandardSchema).optional().describe("Limits that win over their city's tier's"),
  exchangeRates: exchangeRatesSchema
    .optional()
    .describe("Each currency's latest rates, latest first. `/exchange-rates` has the earlier ones"),
  costCentres: z.array(z.string()),
  leaveTypes: z.array(leaveTypeSchema),
  holidays: z.array(holidaySchema),
  chains: z.record(z.enum(requestTypes), chainSchema),
  approvers: approverPoolSchema,
});
export type Reference = z.infer<typeof referenceSchema>;

const counted = { id: z.string(), number: z.string(), status: z.enum(['pending', 'approved']) };

const countedTripSchema = z.object({
  ...counted,
  ...tripFieldsSchema.shape,
  startDate: z.string(),
  endDate: z.string(),
  estimatedTotal: z.number(),
  allowances: z.array(allowanceSchema).optional().describe('The limits stored at its submit'),
  perPersonLimits: assessmentSchema.shape.perPersonLimits,
  formerIds: z
    .array(z.string())
    .optional()
    .describe('The trips that it has replaced, whose claims count on it'),
  cancelledAt: z.string().optional(),
});
export type CountedTrip = z.infer<typeof countedTripSchema>;

const countedClaimSchema = z.object({
  ...counted,
  title: z.string(),
  tripId: z.string().nullable(),
  lines: z.array(
    lineSchema
      .pick({
        date: true,
        category: true,
        amount: true,
        currency: true,
        fxRate: true,
        chargedAmount: true,
        nights: true,
        attendees: true,
      })
      .extend({
        tripId: z.string().nullish().describe('The trip that it was on at submit'),
        reducedTo: z.number().nullish().describe('What a reduced line counts as, in the base currency'),
      }),
  ),
});
export type CountedClaim = z.infer<typeof countedClaimSchema>;

/** One employee's pending and approved trips and claims, without the trips that were replaced. */
export const spendingSchema = z.object({
  trips: z.array(countedTripSchema),
  claims: z.array(countedClaimSchema).describe('Latest first'),
});
export type Spending = z.infer<typeof spendingSchema>;

const leaveBalanceSchema = z.object({
  leaveTypeId: z.string(),
  year: z.number(),
  entitled: z.number(),
  used: z.number(),
  pending: z.number(),
  remaining: z.number(),
});
export type LeaveBalance = z.infer<typeof leaveBalanceSchema>;

export const leaveBalancesQuerySchema = z.strictObject({
  year: filter(z.coerce.number().int().min(1970).max(2199)),
});
export const leaveBalancesSchema = z.object({ items: z.array(leaveBalanceSchema) });

const countedLeaveSchema = z.object({
  ...counted,
  ...leaveFieldsSchema.pick({ leaveTypeId: true, startHalf: true, endHalf: true, replacesId: true }).shape,
  start: z.string(),
  end: z.string(),
  charges: z.array(z.object({ year: z.number(), days: z.number() })),
});
export type CountedLeave = z.infer<typeof countedLeaveSchema>;

/** One employee's imported entitlements and pending and approved leave; balances follow from the two. */
export const leaveLedgerSchema = z.object({
  entitlements: z.array(leaveBalanceSchema.omit({ pending: true, remaining: true })),
  requests: z.array(countedLeaveSchema),
});
export type LeaveLedger = z.infer<typeof leaveLedgerSchema>;
