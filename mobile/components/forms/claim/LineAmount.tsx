import { unique } from '@expense-approval/core/collections';
import { currencyCodes } from '@expense-approval/core/currencies';
import type { ReactNode } from 'react';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { DecimalField } from '@/components/fields/TextField';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { chooseCurrency, typeAmount } from '@/services/drafts/values/claim-edits';
import { decimalMark } from '@/services/drafts/values/decimal-mark';
import { FieldRow } from '../layout';
import type { LineProps } from './line-props';
import { markIfUncertain } from './uncertain-field';
import { LineRate } from './LineRate';

/** Those that travellers need most, ahead of the full list. */
const commonCurrencies = ['USD', 'EUR', 'HKD', 'JPY', 'GBP', 'SGD'];

/** A line's amount and currency, and the rate of a foreign one. */
export function LineAmount(props: LineProps): ReactNode {
  const { t } = useI18n();
  const { form, line, index, reference, spending } = props;
  const { handle, errorAt } = form;
  const { id, currency } = line;
  const { baseCurrency } = reference;
  const at = `lines.${index}`;
  const currencies = unique([baseCurrency, ...commonCurrencies, ...currencyCodes]).map((code) => ({
    value: code,
    label: code,
  }));

  return (
    <>
      <FieldRow narrow>
        <DecimalField
          name={`${at}.amount`}
          label={t('requests.fields.amount')}
          placeholder={`0${decimalMark}00`}
          {...markIfUncertain(line, 'amount', t)}
          value={line.amount}
          error={errorAt(`${at}.amount`)}
          onChangeText={(text) =>
            editDraft(handle, (claim) => typeAmount(claim, id, text, reference, spending))
          }
        />
        <SearchSelectField
          name={`${at}.currency`}
          label={t('requests.fields.currency')}
          options={currencies}
          {...markIfUncertain(line, 'currency', t)}
          value={currency}
          error={errorAt(`${at}.currency`)}
          onChange={(code) =>
            editDraft(handle, (claim) => chooseCurrency(claim, id, code, reference, spending))
          }
        />
      </FieldRow>
      {currency !== null && currency !== baseCurrency && <LineRate {...props} />}
    </>
  );
}
