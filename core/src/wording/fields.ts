import type { Line } from '../contracts/fields';
import type { AnyRequest, FieldValue } from '../contracts/requests';
import { fieldLabel, stopPath } from './field-label';
import { headlineWords } from './headlines';
import type { TextKey } from './translate';
import type { OrganisationWords } from './words';

const amountFields = ['amount', 'hotelRate', 'estimatedTotal'];

export interface FieldWords {
  label(field: string): string;
  /** Null for a field that is empty or lists files. An amount is in the request's currency, unless another is given. */
  value(field: string, value: FieldValue, currency?: string | null): string | null;
  /** `Meals · 2 Mar 2027` */
  lineTitle(line: Line): string;
  /** In the currency that it was paid in. */
  lineAmount(line: Line): string;
}

/** Words any field of a request by its name, for the detail and for what changed since a return. */
export function fieldWords(words: OrganisationWords, request: AnyRequest): FieldWords {
  const { t, formatDay, formatMoney, formatNumber } = words;
  const { subject, quantity } = headlineWords(words);

  function worded(field: string, text: string): string | null {
    switch (field) {
      case 'destinationCityId':
      case 'cityId':
        return subject({ destinationCityId: text });
      case 'leaveTypeId':
        return subject({ leaveTypeId: text });
      case 'tripId':
        // A linked claim is on one trip: the one that it names, or the one that has replaced that.
        return (
          (request.type === 'expense' && request.tripId === text && request.spending[0]?.number) ||
          t('changes.otherTrip')
        );
      case 'replacesId':
        return request.replaces?.id === text ? request.replaces.number : t('replacement.anotherRequest');
      case 'from':
      case 'date':
      case 'start':
      case 'end':
      case 'startDate':
      case 'endDate':
        return formatDay(text);
      case 'category':
      case 'transportClass':
        return t(`vocabulary.${field}.${text}` as TextKey);
      case 'startHalf':
      case 'endHalf':
        return t(`vocabulary.half.${text}` as TextKey);
      default:
        return text;
    }
  }

  return {
    label: (field) =>
      field === 'total'
        ? t(request.type === 'leave' ? 'requests.detail.workingDays' : 'requests.detail.total')
        : fieldLabel(t, field),
    value(path, value, currency) {
      const field = path.replace(stopPath, '');
      if (field === 'total') return quantity(request.type, Number(value));
      if (!value || Array.isArray(value)) return null;
      if (typeof value === 'string') return worded(field, value);
      if (field === 'chargedAmount') return formatMoney(value, request.currency);
      if (!amountFields.includes(field)) return formatNumber(value);
      return formatMoney(value, currency ?? request.currency);
    },
    lineTitle: ({ category, date }) =>
      [category && t(`vocabulary.category.${category}`), date && formatDay(date)].filter(Boolean).join(' · '),
    lineAmount: ({ amount, currency }) =>
      amount === null ? '' : formatMoney(amount, currency ?? request.currency),
  };
}
