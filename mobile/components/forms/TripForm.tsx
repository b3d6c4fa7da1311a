import type { TripFields } from '@expense-approval/core/contracts/fields';
import type { Spending } from '@expense-approval/core/contracts/reference';
import { transportClasses } from '@expense-approval/core/contracts/vocabulary';
import { standardFor, tripTier } from '@expense-approval/core/rules/standards';
import { reviewTrip } from '@expense-approval/core/rules/trip';
import { type ReactNode, useCallback } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { DateField } from '@/components/fields/DateField';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { SelectField } from '@/components/fields/SelectField';
import { DecimalField, TextField } from '@/components/fields/TextField';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { Allowances } from '@/components/requests/detail/Allowances';
import { FindingNote } from '@/components/requests/FindingNote';
import { NoticeList } from '@/components/requests/NoticeList';
import { useCityOptions } from '@/hooks/forms/useCityOptions';
import { type RequestForm, useRequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/useI18n';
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
  const { name, ...reason } = form.text(`reasons.${category}`);
  if (!finding && !reason.error) return null;
  return (
    <FieldAnchor name={name}>
      <OverStandardPanel>
        {finding && <FindingNote finding={finding} />}
        <ReasonField label={t(`requests.fields.reasons.${category}`)} {...reason} />
      </OverStandardPanel>
    </FieldAnchor>
  );
}

export function TripForm({ opened, reference, history: { trips } }: FormProps<'trip', Spending>): ReactNode {
  const { t, formatMoney } = useI18n();
  const review = useCallback(
    (fields: TripFields, requestId: string) => reviewTrip(fields, { requestId, reference, trips }),
    [reference, trips],
  );
  const form = useRequestForm(opened, review);
  const cities = useCityOptions(reference.cities);
  const { values, assessment } = form;
  const currency = reference.baseCurrency;
  const tier = tripTier(reference, form.fields);
  const nightly = tier === null ? undefined : standardFor(reference, tier, 'hotel')?.limitAmount;
  const allowedClass = tier === null ? undefined : standardFor(reference, tier, 'transport')?.transportClass;

  function setDestination(cityId: string | null, name: string | null): void {
    form.setValue('destinationCityId', cityId);
    form.setValue('destinationName', name);
  }

  return (
    <RequestFormFrame form={form} reference={reference}>
      <FieldAnchor name="destinationName">
        <SearchSelectField
          {...form.choice('destinationCityId')}
          label={t('requests.fields.destinationCityId')}
          placeholder={t('forms.trip.destinationPlaceholder')}
          hint={
            values.destinationName && !values.destinationCityId
              ? t('forms.trip.unlisted', { tier: tier ?? '' })
              : undefined
          }
          error={form.errorAt('destinationName') ?? form.errorAt('destinationCityId')}
          options={cities}
          freeText={values.destinationName}
          onChange={(cityId) => setDestination(cityId, null)}
          onFreeText={(name) => setDestination(null, name)}
        />
      </FieldAnchor>
      <TextField
        {...form.text('purpose')}
        multiline
        label={t('requests.fields.purpose')}
        placeholder={t('forms.trip.purposePlaceholder')}
      />
      <FieldRow>
        <DateField {...form.choice('startDate')} label={t('requests.fields.startDate')} />
        <DateField
          {...form.choice('endDate')}
          label={t('requests.fields.endDate')}
          openAt={values.startDate}
        />
      </FieldRow>
      <SelectField
        {...form.choice('transportClass')}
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
        {...form.text('hotelRate')}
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
        {...form.text('estimatedTotal')}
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
        {...form.choice('costCentre')}
        label={t('requests.fields.costCentre')}
        options={reference.costCentres.map((value) => ({ value, label: value }))}
      />
    </RequestFormFrame>
  );
}
