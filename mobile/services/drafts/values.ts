/** A form's values are a request's fields as typed: "12,5" is kept, though no field could hold it. */
import type {
  ClaimFields,
  FieldsOf,
  LeaveFields,
  Line,
  TripFields,
} from '@expense-approval/core/contracts/fields';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { Decimal } from '@expense-approval/core/money';

type AsTyped<Fields, Names extends keyof Fields> = Omit<Fields, Names> & Record<Names, string>;

type TripValues = AsTyped<Omit<TripFields, 'reasons'>, 'hotelRate' | 'estimatedTotal'> & {
  reasons: { hotel: string; transport: string };
};
export type LineValues = AsTyped<Line, 'amount' | 'fxRate' | 'nights' | 'overReason'>;
export type ClaimValues = Omit<ClaimFields, 'lines'> & { lines: LineValues[] };
type LeaveValues = LeaveFields;

export interface ValuesOf {
  trip: TripValues;
  expense: ClaimValues;
  leave: LeaveValues;
}

/** Never in exponent form, which a rate of 0.0000007 would otherwise take. */
export function asTyped(value: number | null): string {
  return value === null ? '' : new Decimal(value).toFixed();
}

export function lineValues(line: Line): LineValues {
  return {
    id: line.id,
    date: line.date,
    category: line.category,
    amount: asTyped(line.amount),
    currency: line.currency,
    fxRate: asTyped(line.fxRate),
    nights: asTyped(line.nights),
    description: line.description,
    receiptFileIds: line.receiptFileIds,
    overReason: line.overReason ?? '',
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
    reasons: { hotel: trip.reasons.hotel ?? '', transport: trip.reasons.transport ?? '' },
  }),
  expense: ({ title, tripId, cityId, lines }) => ({ title, tripId, cityId, lines: lines.map(lineValues) }),
  leave: ({ leaveTypeId, start, startHalf, end, endHalf, reason, attachmentId }) => ({
    leaveTypeId,
    start,
    startHalf,
    end,
    endHalf,
    reason,
    attachmentId,
  }),
};

/** Takes only the fields, so a whole request may be passed. */
export function valuesOf<Type extends RequestType>(type: Type, fields: FieldsOf[Type]): ValuesOf[Type] {
  return converters[type](fields);
}
