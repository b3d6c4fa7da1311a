/** Parses typed values into fields that the rules and the server take. */
import {
  type FieldsOf,
  type Line,
  claimFieldsSchema,
  leaveFieldsSchema,
  lineSchema,
  stopSchema,
  tripFieldsSchema,
} from '@expense-approval/core/contracts/fields';
import { type FieldError, fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import {
  type Parsed,
  parseAmount,
  parseAttendees,
  parseNights,
  parseRate,
} from '@expense-approval/core/typed-numbers';
import type { ZodType } from 'zod';
import { decimalMark } from './decimal-mark';
import type { LineValues, ValuesOf } from './values';

export interface ParsedValues<Fields> {
  fields: Fields;
  /** What was typed but fits no field. */
  faults: FieldError[];
}

function parse<Fields extends object>(
  schema: ZodType<Fields>,
  values: object,
  saved: Partial<Fields> | undefined,
  numbers: Record<string, Parsed> = {},
): ParsedValues<Fields> {
  const input: Record<string, unknown> = { ...values };
  const faults: FieldError[] = [];
  for (const [path, { value = null, fault }] of Object.entries(numbers)) {
    input[path] = value;
    if (fault) faults.push({ path, ...fault });
  }
  const result = schema.safeParse(input);
  if (result.success && faults.length === 0) return { fields: result.data, faults };
  if (!result.success) faults.push(...fieldErrorsOf(result.error));
  for (const { path } of faults) {
    const [name = ''] = path.split('.');
    input[name] = saved?.[name as keyof Fields];
  }
  return { fields: schema.parse(input), faults };
}

function under(prefix: string, faults: readonly FieldError[]): FieldError[] {
  return faults.map((fault) => ({ ...fault, path: `${prefix}.${fault.path}` }));
}

/** These leave out what only the device keeps, such as which fields are untouched. */
const typedLineSchema = lineSchema.strip();
const typedClaimSchema = claimFieldsSchema.strip();

function parseLine(line: LineValues, saved?: Line): ParsedValues<Line> {
  // An amount or a rate that was saved for another currency is no longer a good value.
  const kept =
    saved && saved.currency !== line.currency
      ? { ...saved, amount: null, fxRate: null, chargedAmount: null }
      : saved;
  const { chargedAmount, chargedIn, attendees, ...typed } = line;
  const hasGuests = attendees !== undefined && line.category === 'entertainment';
  return parse(typedLineSchema, { ...typed, overReason: line.overReason || null }, kept, {
    amount: parseAmount(line.amount, decimalMark, line.currency),
    fxRate: parseRate(chargedAmount === undefined ? line.fxRate : '', decimalMark),
    ...(chargedAmount ? { chargedAmount: parseAmount(chargedAmount, decimalMark, chargedIn) } : {}),
    ...(hasGuests ? { attendees: parseAttendees(attendees, decimalMark) } : {}),
    nights: parseNights(line.nights, decimalMark),
  });
}

/** An unchanged line stays the same object, so a keystroke parses one line and not two hundred. */
const parsedLines = new WeakMap<LineValues, ParsedValues<Line>>();

function parseLineOnce(line: LineValues): ParsedValues<Line> {
  const parsed = parsedLines.get(line) ?? parseLine(line);
  parsedLines.set(line, parsed);
  return parsed;
}

const parsers: {
  [Type in RequestType]: (values: ValuesOf[Type], saved?: FieldsOf[Type]) => ParsedValues<FieldsOf[Type]>;
} = {
  trip({ currency, reasons: typedReasons, stops: typedStops = [], ...trip }, saved) {
    const { fields, faults } = parse(tripFieldsSchema, trip, saved, {
      hotelRate: parseAmount(trip.hotelRate, decimalMark, currency),
      estimatedTotal: parseAmount(trip.estimatedTotal, decimalMark, currency),
    });
    const reasons = parse(tripFieldsSchema.shape.reasons, typedReasons, saved?.reasons);
    const stops = typedStops.map((stop, index) => {
      // After a stop before it was removed, the one saved at this position is another's.
      const savedStop = saved?.stops?.length === typedStops.length ? saved.stops[index] : undefined;
      return parse(stopSchema, stop, savedStop, {
        hotelRate: parseAmount(stop.hotelRate, decimalMark, currency),
      });
    });
    return {
      fields: {
        ...fields,
        reasons: reasons.fields,
        ...(stops.length > 0 && { stops: stops.map((stop) => stop.fields) }),
      },
      faults: [
        ...faults,
        ...stops.flatMap((stop, index) => under(`stops.${index}`, stop.faults)),
        ...under('reasons', reasons.faults),
      ],
    };
  },
  expense({ lines: typedLines, ...heading }, saved) {
    const { fields, faults } = parse(typedClaimSchema, heading, saved);
    const lines = typedLines.map((line) => {
      const savedLine = saved?.lines.find(({ id }) => id === line.id);
      return savedLine ? parseLine(line, savedLine) : parseLineOnce(line);
    });
    return {
      fields: { ...fields, lines: lines.map((line) => line.fields) },
      faults: [...faults, ...lines.flatMap((line, index) => under(`lines.${index}`, line.faults))],
    };
  },
  leave: (leave, saved) => parse(leaveFieldsSchema, leave, saved),
};

/** A field with a fault takes its value from `saved`, or else stays empty. */
export function parseValues<Type extends RequestType>(
  type: Type,
  values: ValuesOf[Type],
  saved?: FieldsOf[Type],
): ParsedValues<FieldsOf[Type]> {
  return parsers[type](values, saved);
}
