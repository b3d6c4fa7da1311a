import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import { approvedTrips } from '@expense-approval/core/rules/outlays';
import { type ReactNode, useMemo } from 'react';
import { useCityOptions } from '@/hooks/forms/useCityOptions';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useTripName } from '@/hooks/forms/useTripName';
import { useI18n } from '@/hooks/useI18n';
import { likelyDate, todayFor } from '@/services/drafts/starting-values';
import { SearchSelectField, TextField } from '../controls';
import { FieldRow } from '../layout';

interface Props {
  form: RequestForm<'expense'>;
  reference: Reference;
  spending: Spending;
}

export function ClaimHeading({ form, reference, spending }: Props): ReactNode {
  const { t } = useI18n();
  const nameOfTrip = useTripName();
  const cities = useCityOptions(reference.cities);
  const trips = useMemo(() => approvedTrips(spending.trips).reverse(), [spending]);
  const { title, tripId, cityId, lines } = form.values;
  const linked = trips.find(({ id }) => id === tripId);
  const tripOptions = useMemo(
    () => [
      { value: null, label: t('forms.claim.noTrip') },
      ...trips.map((trip) => ({
        value: trip.id,
        label: nameOfTrip(trip),
        detail: `${trip.number} · ${trip.purpose}`,
      })),
    ],
    [trips, nameOfTrip, t],
  );

  function link(id: string | null): void {
    const trip = trips.find((candidate) => candidate.id === id);
    form.setValue('tripId', id);
    if (!trip) return;
    form.setValue('cityId', null);
    // Only what the user has not written is filled in.
    if (title === '' || (linked && title === nameOfTrip(linked))) form.setValue('title', nameOfTrip(trip));
    if (lines.length === 1 && lines[0]?.amount === '')
      form.setValue('lines.0.date', likelyDate(trip, lines[0].date ?? todayFor(reference)));
  }

  return (
    <>
      <TextField
        {...form.text('title')}
        label={t('requests.fields.title')}
        placeholder={t('forms.claim.titlePlaceholder')}
      />
      <FieldRow>
        <SearchSelectField
          {...form.choice('tripId')}
          optional
          label={t('requests.fields.tripId')}
          options={tripOptions}
          onChange={link}
        />
        {(tripId === null || cityId !== null) && (
          <SearchSelectField
            {...form.choice('cityId')}
            optional
            label={t('requests.fields.cityId')}
            options={[{ value: null, label: t('forms.claim.noCity') }, ...cities]}
          />
        )}
      </FieldRow>
    </>
  );
}
