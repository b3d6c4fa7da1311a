/** The two fields that the destination and every stop have. */
import type { Limit, Destination } from '@expense-approval/core/contracts/assessment';
import type { Reference } from '@expense-approval/core/contracts/reference';
import { placeOf } from '@expense-approval/core/rules/standards';
import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { DecimalField, type TextFieldProps } from '@/components/fields/TextField';
import { useCityOptions } from '@/hooks/forms/useCityOptions';
import { useI18n } from '@/hooks/wording/useI18n';

interface PlaceProps {
  label: string;
  /** The paths of the listed city and of the typed name. */
  paths: [city: string, typed: string];
  place: Destination;
  reference: Reference;
  errorAt(path: string): string | undefined;
  onChange(place: Destination): void;
}

export function PlaceField({
  label,
  paths: [city, typed],
  place,
  reference,
  errorAt,
  onChange,
}: PlaceProps): ReactNode {
  const { t } = useI18n();
  const cities = useCityOptions(reference.cities);
  const isUnlisted = place.destinationName && !place.cityId;
  return (
    <FieldAnchor name={typed}>
      <SearchSelectField
        name={city}
        value={place.cityId}
        label={label}
        placeholder={t('forms.trip.destinationPlaceholder')}
        hint={
          isUnlisted
            ? t('forms.trip.unlisted', { tier: placeOf(reference, null, place.destinationName)?.tier ?? '' })
            : undefined
        }
        error={errorAt(typed) ?? errorAt(city)}
        options={cities}
        freeText={place.destinationName}
        onChange={(cityId) => onChange({ cityId, destinationName: null })}
        onFreeText={(destinationName) => onChange({ cityId: null, destinationName })}
      />
    </FieldAnchor>
  );
}

type RateProps = Pick<TextFieldProps, 'name' | 'value' | 'error' | 'onChangeText'> & {
  currency: string;
  standard: Limit | null | undefined;
};

export function HotelRateField({ currency, standard, ...field }: RateProps): ReactNode {
  const { t, formatMoney } = useI18n();
  return (
    <DecimalField
      {...field}
      optional
      label={t('requests.fields.hotelRate')}
      unit={currency}
      hint={
        standard
          ? t('forms.standardPer', {
              amount: formatMoney(standard.limit, currency),
              unit: t('vocabulary.unit.perNight'),
            })
          : undefined
      }
    />
  );
}
