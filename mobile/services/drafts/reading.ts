/** Reads typed values into fields that the rules and the server take. What cannot be read stays empty. */
import {
  type FieldsOf,
  type Line,
  claimFieldsSchema,
  leaveFieldsSchema,
  lineSchema,
  tripFieldsSchema,
} from '@expense-approval/core/contracts/fields';
import { type FieldError, fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type Parsed, parseAmount, parseNights, parseRate } from '@expense-approval/core/typed-numbers';
import type { ZodType } from 'zod';
import type { LineValues, ValuesOf } from './values';

export interface Reading<Fields> {
  fields: Fields;
  faults: FieldError[];
}

function read<Fields>(
  schema: ZodType<Fields>,
  values: object,
  numbers: Record<string, Parsed> = {},
): Reading<Fields> {
  const input: Record<string, unknown> = { ...values };
  const faults: FieldError[] = [];
  for (const [path, { value = null, fault }] of Object.entries(numbers)) {
    input[path] = value;
    if (fault) faults.push({ path, ...fault });
  }
  const result = schema.safeParse(input);
  if (result.success) return { fields: result.data, faults };
  for (const { path } of result.error.issues) delete input[String(path[0])];
  return { fields: schema.parse(input), faults: [...faults, ...fieldErrorsOf(result.error)] };
}

/** An unchanged line stays the same object, so a keystroke reads one line and not two hundred. */
const lineReadings = new WeakMap<LineValues, Reading<Line>>();

function readLine(line: LineValues): Reading<Line> {
  const known = lineReadings.get(line);
  if (known) return known;
  const reading = read(
    lineSchema,
    { ...line, overReason: line.overReason || null },
    { amount: parseAmount(line.amount), fxRate: parseRate(line.fxRate), nights: parseNights(line.nights) },
  );
  lineReadings.set(line, reading);
  return reading;
}

const readers: { [Type in RequestType]: (values: ValuesOf[Type]) => Reading<FieldsOf[Type]> } = {
  trip: (trip) =>
    read(tripFieldsSchema, trip, {
      hotelRate: parseAmount(trip.hotelRate),
      estimatedTotal: parseAmount(trip.estimatedTotal),
    }),
  expense({ lines, ...heading }) {
    const { fields, faults } = read(claimFieldsSchema, heading);
    const readings = lines.map(readLine);
    const lineFaults = readings.flatMap((reading, index) =>
      reading.faults.map((fault) => ({ ...fault, path: `lines.${index}.${fault.path}` })),
    );
    return {
      fields: { ...fields, lines: readings.map((line) => line.fields) },
      faults: [...faults, ...lineFaults],
    };
  },
  leave: (leave) => read(leaveFieldsSchema, leave),
};

export function readValues<Type extends RequestType>(
  type: Type,
  values: ValuesOf[Type],
): Reading<FieldsOf[Type]> {
  return readers[type](values);
}
