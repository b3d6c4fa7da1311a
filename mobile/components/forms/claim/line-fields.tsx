import { unique } from '@expense-approval/core/collections';
import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import { categories } from '@expense-approval/core/contracts/vocabulary';
import { currencyCodes } from '@expense-approval/core/currencies';
import type { ReactNode } from 'react';
import { DateField } from '@/components/fields/DateField';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { SelectField } from '@/components/fields/SelectField';
import { DecimalField, TextField } from '@/components/fields/TextField';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { chooseCategory, chooseCurrency, editLine, typeAmount } from '@/services/drafts/values/claim-edits';
import { decimalMark } from '@/services/drafts/values/decimal-mark';
import type { LineFieldProps } from './line-props';
import { markIf } from './uncertain-field';

export function CategoryField({
  handle,
  lineId,
  path,
  value,
  error,
  isUncertain,
  standard,
}: LineFieldProps<'category'> & { standard: string | undefined }): ReactNode {
  const { t } = useI18n();
  return (
    <SelectField
      name={path}
      label={t('requests.fields.category')}
      hint={standard}
      options={categories.map((option) => ({ value: option, label: t(`vocabulary.category.${option}`) }))}
      {...markIf(isUncertain, t('receipts.line.checkField'))}
      value={value}
      error={error}
      onChange={(chosen) => editDraft(handle, (claim) => chooseCategory(claim, lineId, chosen))}
    />
  );
}

export function LineDateField({
  handle,
  lineId,
  path,
  value,
  error,
  isUncertain,
  isHotel,
}: LineFieldProps<'date'> & { isHotel: boolean }): ReactNode {
  const { t } = useI18n();
  const change = (date: string | null): void =>
    editDraft(handle, (claim) => editLine(claim, lineId, { date }));
  return (
    <DateField
      name={path}
      label={t(isHotel ? 'forms.claim.checkIn' : 'requests.fields.date')}
      {...markIf(isUncertain, t('receipts.line.checkField'))}
      value={value}
      error={error}
      onChange={change}
      onUnreadable={change}
    />
  );
}

export function NightsField({
  handle,
  lineId,
  path,
  value,
  error,
  isUncertain,
}: LineFieldProps<'nights'>): ReactNode {
  const { t } = useI18n();
  return (
    <DecimalField
      name={path}
      label={t('requests.fields.nights')}
      inputMode="numeric"
      {...markIf(isUncertain, t('receipts.line.checkField'))}
      value={value}
      error={error}
      onChangeText={(nights) => editDraft(handle, (claim) => editLine(claim, lineId, { nights }))}
    />
  );
}

/** Where a foreign currency's rate comes from. */
interface RateSources {
  reference: Reference;
  spending: Spending;
}

export function AmountField({
  handle,
  lineId,
  path,
  value,
  error,
  isUncertain,
  reference,
  spending,
}: LineFieldProps<'amount'> & RateSources): ReactNode {
  const { t } = useI18n();
  return (
    <DecimalField
      name={path}
      label={t('requests.fields.amount')}
      placeholder={`0${decimalMark}00`}
      {...markIf(isUncertain, t('receipts.line.checkField'))}
      value={value}
      error={error}
      onChangeText={(text) =>
        editDraft(handle, (claim) => typeAmount(claim, lineId, text, reference, spending))
      }
    />
  );
}

/** Those that travellers need most, ahead of the full list. */
const commonCurrencies = ['USD', 'EUR', 'HKD', 'JPY', 'GBP', 'SGD'];

export function CurrencyField({
  handle,
  lineId,
  path,
  value,
  error,
  isUncertain,
  reference,
  spending,
}: LineFieldProps<'currency'> & RateSources): ReactNode {
  const { t } = useI18n();
  const codes = unique([reference.baseCurrency, ...commonCurrencies, ...currencyCodes]);
  return (
    <SearchSelectField
      name={path}
      label={t('requests.fields.currency')}
      options={codes.map((code) => ({ value: code, label: code }))}
      {...markIf(isUncertain, t('receipts.line.checkField'))}
      value={value}
      error={error}
      onChange={(code) =>
        editDraft(handle, (claim) => chooseCurrency(claim, lineId, code, reference, spending))
      }
    />
  );
}

export function AttendeesField({
  handle,
  lineId,
  path,
  value,
  error,
}: LineFieldProps<'attendees'>): ReactNode {
  const { t } = useI18n();
  return (
    <DecimalField
      name={path}
      label={t('requests.fields.attendees')}
      hint={t('rates.includingYou')}
      inputMode="numeric"
      value={value ?? ''}
      error={error}
      onChangeText={(attendees) => editDraft(handle, (claim) => editLine(claim, lineId, { attendees }))}
    />
  );
}

/** Where entertainment has a standard, the description names the guests and is required. */
export function DescriptionField({
  handle,
  lineId,
  path,
  value,
  error,
  namesGuests = false,
}: LineFieldProps<'description'> & { namesGuests?: boolean }): ReactNode {
  const { t } = useI18n();
  return (
    <TextField
      optional={!namesGuests}
      name={path}
      label={t(namesGuests ? 'rates.guests' : 'requests.fields.description')}
      placeholder={namesGuests ? t('rates.guestsPlaceholder') : undefined}
      value={value}
      error={error}
      onChangeText={(description) => editDraft(handle, (claim) => editLine(claim, lineId, { description }))}
    />
  );
}
