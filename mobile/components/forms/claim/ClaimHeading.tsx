import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import { approvedTrips, currentTrip } from '@expense-approval/core/rules/expenses';
import type { ReactNode } from 'react';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { TextField } from '@/components/fields/TextField';
import { useCityOptions } from '@/hooks/forms/useCityOptions';
import { useTripName } from '@/hooks/forms/useTripName';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import type { DraftHandle } from '@/services/drafts/handle';
import { editHeading, fillLine } from '@/services/drafts/values/claim-edits';
import { deviceToday, likelyDate } from '@/services/drafts/values/starting-values';
import type { ClaimValues } from '@/services/drafts/values/values';
import { FieldRow } from '../layout';

interface Props extends Pick<ClaimValues, 'title' | 'tripId' | 'cityId'> {
  handle: DraftHandle<'expense'>;
  titleError: string | undefined;
  tripError: string | undefined;
  cityError: string | undefined;
  reference: Reference;
  spending: Spending;
}

export function ClaimHeading({
  handle,
  title,
  tripId,
  cityId,
  titleError,
  tripError,
  cityError,
  reference,
  spending,
}: Props): ReactNode {
  const { t } = useI18n();
  const nameOfTrip = useTripName();
  const cities = useCityOptions(reference.cities);
  const trips = approvedTrips(spending.trips);
  const tripOptions = [
    { value: null, label: t('forms.claim.noTrip') },
    ...[...trips].reverse().map((trip) => ({
      value: trip.id,
      label: nameOfTrip(trip),
      detail: [trip.number, trip.cancelledAt && t('replacement.label.cancelled'), trip.purpose]
        .filter(Boolean)
        .join(' · '),
    })),
  ];
  const cityOptions = [{ value: null, label: t('forms.claim.noCity') }, ...cities];

  function set(changes: Parameters<typeof editHeading>[1]): void {
    editDraft(handle, (claim) => editHeading(claim, changes));
  }

  function link(chosenId: string | null): void {
    const trip = trips.find(({ id }) => id === chosenId);
    if (!trip) return set({ tripId: chosenId });
    editDraft(handle, (claim) => {
      // Only what the user has not written is filled in.
      const isOwnTitle =
        claim.title !== '' &&
        !claim.untouched?.includes('title') &&
        !trips.some((other) => other.id === claim.tripId && nameOfTrip(other) === claim.title);
      const linked = {
        ...editHeading(claim, { tripId: trip.id, cityId: null }),
        title: isOwnTitle ? claim.title : nameOfTrip(trip),
      };
      const [first] = claim.lines;
      if (!first || claim.lines.length > 1 || first.amount !== '' || first.followsReceipts) return linked;
      return fillLine(linked, first.id, { date: likelyDate(trip, first.date ?? deviceToday()) });
    });
  }

  return (
    <>
      <TextField
        name="title"
        label={t('requests.fields.title')}
        placeholder={t('forms.claim.titlePlaceholder')}
        value={title}
        error={titleError}
        onChangeText={(text) => set({ title: text })}
      />
      <FieldRow>
        <SearchSelectField
          optional
          name="tripId"
          label={t('requests.fields.tripId')}
          options={tripOptions}
          value={currentTrip(trips, tripId)?.id ?? tripId}
          error={tripError}
          onChange={link}
        />
        {(tripId === null || cityId !== null) && (
          <SearchSelectField
            optional
            name="cityId"
            label={t('requests.fields.cityId')}
            options={cityOptions}
            value={cityId}
            error={cityError}
            onChange={(id) => set({ tripId, cityId: id })}
          />
        )}
      </FieldRow>
    </>
  );
}
