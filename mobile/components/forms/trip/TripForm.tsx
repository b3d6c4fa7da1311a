import type { TripFields } from '@expense-approval/core/contracts/fields';
import type { Spending } from '@expense-approval/core/contracts/reference';
import { transportClasses } from '@expense-approval/core/contracts/vocabulary';
import { hotelCost } from '@expense-approval/core/rules/itinerary';
import { findReplaced } from '@expense-approval/core/rules/replacement';
import { stopLimits } from '@expense-approval/core/rules/standards';
import { allowedClassOf, reviewTrip } from '@expense-approval/core/rules/trip';
import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { DecimalField, TextField } from '@/components/fields/TextField';
import { Card } from '@/components/kit/cards/Card';
import { Text } from '@/components/kit/text/Text';
import { Allowances } from '@/components/requests/detail/Allowances';
import { FindingNote } from '@/components/requests/FindingNote';
import { NoticeList } from '@/components/requests/NoticeList';
import { type RequestForm, useRequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { todayFor } from '@/services/drafts/values/starting-values';
import { ChangeBanner } from '../ChangeBanner';
import type { FormProps } from '../FormLoader';
import { FieldRow, OverStandardPanel } from '../layout';
import { ReasonField } from '../ReasonField';
import { RequestFormFrame } from '../RequestFormFrame';
import { HotelRateField, PlaceField } from './place-fields';
import { AddStopButton, StopFields } from './StopFields';

/** One category's findings with their reason. A reason that is itself at fault stays in view to be mended. */
function TripFinding({
  form,
  category,
}: {
  form: RequestForm<'trip'>;
  category: keyof TripFields['reasons'];
}): ReactNode {
  const { t } = useI18n();
  const findings = form.assessment.findings.filter((found) => found.category === category);
  const name = `reasons.${category}`;
  const error = form.errorAt(name);
  const { reasons } = form.values;
  if (findings.length === 0 && !error) return null;
  return (
    <FieldAnchor name={name}>
      <OverStandardPanel>
        {findings.map((finding, position) => (
          <FindingNote key={position} finding={finding} />
        ))}
        <ReasonField
          label={t(`requests.fields.reasons.${category}`)}
          value={reasons[category] ?? ''}
          error={error}
          onChangeText={(text) => form.set({ reasons: { ...reasons, [category]: text } })}
        />
      </OverStandardPanel>
    </FieldAnchor>
  );
}

export function TripForm({ handle, reference, history }: FormProps<'trip', Spending>): ReactNode {
  const { t, formatMoney } = useI18n();
  const form = useRequestForm(handle, (trip: TripFields, requestId) =>
    reviewTrip(trip, { requestId, reference, ...history, today: todayFor(reference) }),
  );
  const { values, fields, assessment, set, errorAt } = form;
  const { stops = [] } = values;
  const currency = reference.baseCurrency;
  const { replaced } = findReplaced(form.draft.id, fields.replacesId, history.trips);
  const nightly = stopLimits(reference, fields, 'hotel', replaced);
  const allowedClass = allowedClassOf(reference, fields, replaced);
  const hotels = hotelCost(fields);
  const isBelowHotel = fields.estimatedTotal !== null && fields.estimatedTotal < hotels;

  return (
    <RequestFormFrame form={form} reference={reference}>
      <ChangeBanner
        number={replaced?.number}
        error={errorAt('replacesId')}
        onMakeNew={() => set({ replacesId: null })}
      />
      <PlaceField
        label={t('requests.fields.destinationCityId')}
        paths={['destinationCityId', 'destinationName']}
        place={{ cityId: values.destinationCityId, destinationName: values.destinationName }}
        reference={reference}
        errorAt={errorAt}
        onChange={({ cityId, destinationName }) => set({ destinationCityId: cityId, destinationName })}
      />
      <TextField
        name="purpose"
        value={values.purpose}
        error={errorAt('purpose')}
        onChangeText={(purpose) => set({ purpose })}
        multiline
        label={t('requests.fields.purpose')}
        placeholder={t('forms.trip.purposePlaceholder')}
      />
      <FieldRow>
        <DateField
          name="startDate"
          value={values.startDate}
          error={errorAt('startDate')}
          onUnreadable={(startDate) => set({ startDate })}
          onChange={(startDate) => set({ startDate })}
          label={t('requests.fields.startDate')}
        />
        <DateField
          name="endDate"
          value={values.endDate}
          error={errorAt('endDate')}
          onUnreadable={(endDate) => set({ endDate })}
          onChange={(endDate) => set({ endDate })}
          label={t('requests.fields.endDate')}
          openAt={form.fields.startDate}
        />
      </FieldRow>
      <SelectField
        name="transportClass"
        value={values.transportClass}
        error={errorAt('transportClass')}
        onChange={(transportClass) => set({ transportClass })}
        label={t('requests.fields.transportClass')}
        hint={
          allowedClass
            ? t('findings.standard', { standard: t(`vocabulary.transportClass.${allowedClass}`) })
            : undefined
        }
        options={transportClasses.map((value) => ({ value, label: t(`vocabulary.transportClass.${value}`) }))}
      />
      <TripFinding form={form} category="transport" />
      <HotelRateField
        name="hotelRate"
        value={values.hotelRate}
        error={errorAt('hotelRate')}
        currency={currency}
        standard={nightly[0]}
        onChangeText={(hotelRate) => set({ hotelRate, currency })}
      />
      {stops.map((stop, index) => (
        // A stop has no id, so removing one draws the others afresh.
        <StopFields
          key={`${index}/${stops.length}`}
          form={form}
          reference={reference}
          stop={stop}
          index={index}
          hotelStandard={nightly[index + 1]}
        />
      ))}
      <TripFinding form={form} category="hotel" />
      <AddStopButton form={form} />
      <DecimalField
        name="estimatedTotal"
        value={values.estimatedTotal}
        error={errorAt('estimatedTotal')}
        onChangeText={(estimatedTotal) => set({ estimatedTotal, currency })}
        label={t('requests.fields.estimatedTotal')}
        hint={isBelowHotel ? t('stops.belowHotel', { amount: formatMoney(hotels, currency) }) : undefined}
        unit={currency}
      />
      {assessment.allowances.length > 0 && (
        <Card>
          <Text variant="label">{t('requests.detail.allowances')}</Text>
          <Allowances allowances={assessment.allowances} />
        </Card>
      )}
      <TripFinding form={form} category="meal" />
      <TripFinding form={form} category="other" />
      <NoticeList notices={assessment.notices} noStandard={assessment.noStandard} />
      <SelectField
        name="costCentre"
        value={values.costCentre}
        error={errorAt('costCentre')}
        onChange={(costCentre) => set({ costCentre })}
        label={t('requests.fields.costCentre')}
        options={reference.costCentres.map((value) => ({ value, label: value }))}
      />
    </RequestFormFrame>
  );
}
