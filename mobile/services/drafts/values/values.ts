/** A form's values are a request's fields as typed: "12,5" is kept, though no field could hold it. */
import type {
  ClaimFields,
  FieldsOf,
  LeaveFields,
  Line,
  Stop,
  TripFields,
} from '@expense-approval/core/contracts/fields';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { typedNumber } from '@expense-approval/core/typed-numbers';
import { decimalMark } from './decimal-mark';

type AsTyped<Fields, Names extends keyof Fields> = Omit<Fields, Names> & Record<Names, string>;

export type StopValues = AsTyped<Stop, 'hotelRate'>;

export type TripValues = AsTyped<Omit<TripFields, 'stops'>, 'hotelRate' | 'estimatedTotal'> & {
  stops?: StopValues[];
  /** The currency that stood beside the amounts when they were typed. */
  currency?: string;
};

const fillableFields = ['date', 'category', 'amount', 'currency', 'fxRate', 'nights', 'description'] as const;
export type FillableField = (typeof fillableFields)[number];

export type LineValues = AsTyped<
  Omit<Line, 'chargedAmount' | 'attendees' | 'companyRateFrom'>,
  'amount' | 'fxRate' | 'nights' | 'overReason'
> & {
  /** Present, even if empty, while the applicant gives it in place of the rate. */
  chargedAmount?: string;
  /** The currency that stood beside it when it was typed. */
  chargedIn?: string;
  attendees?: string;
  /** The fields that the applicant has left alone, which the app may still fill in. */
  untouched: FillableField[];
  /** Those fields follow what its receipts say. A line that was finished before is left as it is. */
  followsReceipts?: boolean;
  /** Made for a picked file and not edited since, so it may join the line that has the same invoice. */
  isProvisional?: boolean;
  /** The fields that were filled in with a value that may be wrong. */
  uncertain?: FillableField[];
};
export type ClaimValues = Omit<ClaimFields, 'lines'> & {
  lines: LineValues[];
  /** Which of the two the receipts may still decide. */
  untouched?: ('title' | 'tripId')[];
};
export type LeaveValues = LeaveFields;

export interface ValuesOf {
  trip: TripValues;
  expense: ClaimValues;
  leave: LeaveValues;
}

export function asTyped(value: number | null): string {
  return typedNumber(value, decimalMark);
}

export function emptyFieldsOf(line: Record<FillableField, unknown>): FillableField[] {
  return fillableFields.filter((name) => line[name] === null || line[name] === '');
}

export function lineValues(line: Line): LineValues {
  // The company's rate is no typed value: it follows the line's date.
  const fxRate = line.companyRateFrom ? null : line.fxRate;
  const values = {
    id: line.id,
    date: line.date,
    category: line.category,
    amount: asTyped(line.amount),
    currency: line.currency,
    fxRate: asTyped(fxRate),
    ...(line.chargedAmount ? { chargedAmount: asTyped(line.chargedAmount) } : {}),
    ...(line.attendees ? { attendees: asTyped(line.attendees) } : {}),
    nights: asTyped(line.nights),
    description: line.description,
    receiptFileIds: line.receiptFileIds,
    overReason: line.overReason ?? '',
    untouched: emptyFieldsOf({ ...line, fxRate }),
  };
  if (line.amount !== null || line.receiptFileIds.length === 0) return values;
  // Saved before its receipts were read. The server has put in the company's currency, which nobody chose.
  return {
    ...values,
    untouched: line.fxRate === 1 ? [...values.untouched, 'currency', 'fxRate'] : values.untouched,
    followsReceipts: true,
    isProvisional: !line.date && !line.category && !line.description,
  };
}

const converters: { [Type in RequestType]: (fields: FieldsOf[Type]) => ValuesOf[Type] } = {
  trip: (trip) => ({
    destinationCityId: trip.destinationCityId,
    destinationName: trip.destinationName,
    purpose: trip.purpose,
    startDate: trip.startDate,
    endDate: trip.endDate,
    transportClass: trip.transportClass,
    hotelRate: asTyped(trip.hotelRate),
    estimatedTotal: asTyped(trip.estimatedTotal),
    costCentre: trip.costCentre,
    reasons: { hotel: '', transport: '', ...trip.reasons },
    stops: trip.stops?.map((stop) => ({ ...stop, hotelRate: asTyped(stop.hotelRate) })),
    replacesId: trip.replacesId,
  }),
  expense: ({ title, tripId, cityId, costCentre = null, lines }) => ({
    title,
    tripId,
    cityId,
    costCentre,
    lines: lines.map(lineValues),
    untouched: title ? [] : tripId || cityId ? ['title'] : ['title', 'tripId'],
  }),
  leave: ({ leaveTypeId, start, startHalf, end, endHalf, reason, attachmentId, replacesId }) => ({
    leaveTypeId,
    start,
    startHalf,
    end,
    endHalf,
    reason,
    attachmentId,
    replacesId,
  }),
};

/** Takes only the fields, so a whole request may be passed. */
export function valuesOf<Type extends RequestType>(type: Type, fields: FieldsOf[Type]): ValuesOf[Type] {
  return converters[type](fields);
}
