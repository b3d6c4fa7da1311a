import type { TripFields } from '@expense-approval/core/contracts/fields';
import type { Spending } from '@expense-approval/core/contracts/reference';
import { transportClasses } from '@expense-approval/core/contracts/vocabulary';
import { standardFor, tripPlace } from '@expense-approval/core/rules/standards';
import { reviewTrip } from '@expense-approval/core/rules/trip';
import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { DateField } from '@/components/fields/DateField';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { SelectField } from '@/components/fields/SelectField';
import { DecimalField, TextField } from '@/components/fields/TextField';
import { Card } from '@/components/kit/cards/Card';
import { Text } from '@/components/kit/text/Text';
import { Allowances } from '@/components/requests/detail/Allowances';
import { FindingNote } from '@/components/requests/FindingNote';
import { NoticeList } from '@/components/requests/NoticeList';
import { useCityOptions } from '@/hooks/forms/useCityOptions';
import { type RequestForm, useRequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import type { FormProps } from './FormLoader';
import { FieldRow, OverStandardPanel } from './layout';
import { ReasonField } from './ReasonField';
import { RequestFormFrame } from './RequestFormFrame';

/** One item's finding with its reason. A reason that is itself at fault stays in view to be mended. */
function TripFinding({
  form,
  category,
}: {
  form: RequestForm<'trip'>;
  category: 'hotel' | 'transport';
}): ReactNode {
  const { t } = useI18n();
  const finding = form.assessment.findings.find((found) => found.category === category);
  const name = `reasons.${category}`;
  const error = form.errorAt(name);
  const { reasons } = form.values;
  if (!finding && !error) return null;
  return (
    <FieldAnchor name={name}>
      <OverStandardPanel>
        {finding && <FindingNote finding={finding} />}
        <ReasonField
          label={t(`requests.fields.reasons.${category}`)}
          value={reasons[category]}
          error={error}
          onChangeText={(text) => form.set({ reasons: { ...reasons, [category]: text } })}
        />
      </OverStandardPanel>
    </FieldAnchor>
  );
}

export function TripForm({ handle, reference, history: { trips } }: FormProps<'trip', Spending>): ReactNode {
  const { t, formatMoney } = useI18n();
  const form = useRequestForm(handle, (fields: TripFields, requestId) =>
    reviewTrip(fields, { requestId, reference, trips }),
  );
  const cities = useCityOptions(reference.cities);
  const { values, assessment, set, errorAt } = form;
  const currency = reference.baseCurrency;
  const place = tripPlace(reference, form.fields);
  const nightly = place ? standardFor(reference, place, 'hotel')?.limitAmount : undefined;
  const allowedClass = place ? standardFor(reference, place, 'transport')?.transportClass : undefined;

  return (
    <RequestFormFrame form={form} reference={reference}>
      <FieldAnchor name="destinationName">
        <SearchSelectField
          name="destinationCityId"
          value={values.destinationCityId}
          label={t('requests.fields.destinationCityId')}
          placeholder={t('forms.trip.destinationPlaceholder')}
          hint={
            values.destinationName && !values.destinationCityId
              ? t('forms.trip.unlisted', { tier: place?.tier ?? '' })
              : undefined
          }
          error={errorAt('destinationName') ?? errorAt('destinationCityId')}
          options={cities}
          freeText={values.destinationName}
          onChange={(cityId) => set({ destinationCityId: cityId, destinationName: null })}
          onFreeText={(name) => set({ destinationCityId: null, destinationName: name })}
        />
      </FieldAnchor>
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
            ? t('forms.standard', { standard: t(`vocabulary.transportClass.${allowedClass}`) })
            : undefined
        }
        options={transportClasses.map((value) => ({ value, label: t(`vocabulary.transportClass.${value}`) }))}
      />
      <TripFinding form={form} category="transport" />
      <DecimalField
        name="hotelRate"
        value={values.hotelRate}
        error={errorAt('hotelRate')}
        onChangeText={(hotelRate) => set({ hotelRate, currency })}
        optional
        label={t('requests.fields.hotelRate')}
        unit={currency}
        hint={
          nightly === undefined
            ? undefined
            : t('forms.standardPer', {
                amount: formatMoney(nightly, currency),
                unit: t('vocabulary.unit.perNight'),
              })
        }
      />
      <TripFinding form={form} category="hotel" />
      <DecimalField
        name="estimatedTotal"
        value={values.estimatedTotal}
        error={errorAt('estimatedTotal')}
        onChangeText={(estimatedTotal) => set({ estimatedTotal, currency })}
        label={t('requests.fields.estimatedTotal')}
        unit={currency}
      />
      {assessment.allowances.length > 0 && (
        <Card>
          <Text variant="label">{t('requests.detail.allowances')}</Text>
          <Allowances allowances={assessment.allowances} />
        </Card>
      )}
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
