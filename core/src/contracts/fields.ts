/** What an applicant fills in. A draft may leave anything empty; `rules/review.ts` says what submit needs. */
import * as z from 'zod';
import { limits } from '../limits';
import { amountSchema, currencySchema, daySchema, idSchema, rateSchema, textSchema } from './primitives';
import { type RequestType, categories, halves, transportClasses } from './vocabulary';

function orEmpty<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null as never);
}

const longText = textSchema(limits.text);
const shortText = textSchema(limits.title);

const replacesId = idSchema.nullish().describe("The applicant's approved request that this one changes");

export const stopSchema = z.strictObject({
  from: orEmpty(daySchema).describe('The day of arrival'),
  cityId: orEmpty(idSchema),
  destinationName: orEmpty(shortText),
  hotelRate: orEmpty(amountSchema),
});
export type Stop = z.infer<typeof stopSchema>;

export const tripFieldsSchema = z.strictObject({
  destinationCityId: orEmpty(idSchema),
  destinationName: orEmpty(shortText).describe('A destination that is not in the list; it counts as tier 3'),
  purpose: longText.default(''),
  startDate: orEmpty(daySchema),
  endDate: orEmpty(daySchema),
  transportClass: orEmpty(z.enum(transportClasses)),
  hotelRate: orEmpty(amountSchema),
  estimatedTotal: orEmpty(amountSchema),
  costCentre: orEmpty(shortText),
  reasons: z
    .strictObject({ hotel: longText, transport: longText, meal: longText, other: longText })
    .partial()
    .default({}),
  stops: z.array(stopSchema).max(limits.stops).optional().describe('After the destination, in order'),
  replacesId,
});
export type TripFields = z.infer<typeof tripFieldsSchema>;

export const lineSchema = z.strictObject({
  id: idSchema,
  date: orEmpty(daySchema),
  category: orEmpty(z.enum(categories)),
  amount: orEmpty(amountSchema),
  currency: orEmpty(currencySchema),
  fxRate: orEmpty(rateSchema).describe("Left empty on a foreign line, it is the company's rate for the date"),
  chargedAmount: amountSchema
    .nullish()
    .describe('What a card was charged for a foreign line, in the base currency, in place of `fxRate`'),
  companyRateFrom: daySchema
    .nullish()
    .describe("Set by the server when `fxRate` is the company's: the day that it holds from"),
  attendees: z
    .int('notWhole')
    .positive('notPositive')
    .max(limits.attendees)
    .nullish()
    .describe('On entertainment, the number of people, the applicant included'),
  nights: orEmpty(z.int('notWhole').positive('notPositive').max(limits.spanDays)),
  description: longText.default(''),
  receiptFileIds: z.array(idSchema).max(limits.receiptsPerLine).default([]),
  overReason: orEmpty(longText),
});
export type Line = z.infer<typeof lineSchema>;

export const claimFieldsSchema = z.strictObject({
  title: shortText.default(''),
  tripId: orEmpty(idSchema),
  cityId: orEmpty(idSchema),
  costCentre: shortText
    .nullish()
    .describe("For every line. Without it a line takes its trip's, or else the department's"),
  lines: z.array(lineSchema).max(limits.linesPerClaim).default([]),
});
export type ClaimFields = z.infer<typeof claimFieldsSchema>;

export const leaveFieldsSchema = z.strictObject({
  leaveTypeId: orEmpty(idSchema),
  start: orEmpty(daySchema),
  startHalf: z.enum(halves).default('full'),
  end: orEmpty(daySchema),
  endHalf: z.enum(halves).default('full'),
  reason: longText.default(''),
  attachmentId: orEmpty(idSchema),
  replacesId,
});
export type LeaveFields = z.infer<typeof leaveFieldsSchema>;

export const fieldsSchemas = { trip: tripFieldsSchema, expense: claimFieldsSchema, leave: leaveFieldsSchema };

export interface FieldsOf {
  trip: TripFields;
  expense: ClaimFields;
  leave: LeaveFields;
}
/** As they are sent and stored, where the path or a column gives the type. */
export type Fields = FieldsOf[RequestType];

/** For code that must tell one type's fields from another's, so that a new type fails to compile there. */
export type TaggedFields<Type extends RequestType = RequestType> = {
  [Each in Type]: { type: Each; fields: FieldsOf[Each] };
}[Type];

export function tagFields<Type extends RequestType>(type: Type, fields: FieldsOf[Type]): TaggedFields<Type> {
  return { type, fields };
}
