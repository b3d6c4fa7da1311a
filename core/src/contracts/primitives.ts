import * as z from 'zod';
import { currencyCodes } from '../currencies';
import { limits } from '../limits';
import { Decimal } from '../money';

export const idSchema = z.uuid().toLowerCase();

export const daySchema = z.iso
  .date({ error: 'invalidDate', abort: true })
  .refine((day) => day >= '1970' && day < '2200', 'invalidDate');

export const momentSchema = z.iso.datetime();

export function characterCount(text: string): number {
  return [...text].length;
}

/** PostgreSQL cannot store a NUL or half of a surrogate pair. */
const storable = /^[^\0\p{Surrogate}]*$/u;

export function textSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => storable.test(text), 'invalid')
    .refine((text) => characterCount(text) <= limit, { error: 'tooLong', params: { limit } });
}

function decimal(number: z.ZodNumber, places: number, below: number): z.ZodNumber {
  return number.lt(below).refine((value) => new Decimal(value).decimalPlaces() <= places, {
    error: 'tooManyDecimals',
    params: { limit: places },
  });
}

const positive = z.number('notANumber').positive('notPositive');

export const amountSchema = decimal(positive, limits.amountPlaces, limits.amount);
export const amountOrZeroSchema = decimal(
  z.number('notANumber').nonnegative('negative'),
  limits.amountPlaces,
  limits.amount,
);
export const rateSchema = decimal(positive, limits.ratePlaces, limits.rate);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => currencyCodes.includes(code), 'unknown');

/** A query parameter, where `?status=` means the same as leaving it out. */
export function filter<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined, unknown> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

export const versionSchema = z.int32().min(0);

export const personSchema = z.object({ id: z.string(), name: z.string() });
export type Person = z.infer<typeof personSchema>;
