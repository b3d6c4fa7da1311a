import { apportion } from '@expense-approval/core/money';
import { completeLine } from '@expense-approval/core/rules/claim';
import { companyRate, rateOf } from '@expense-approval/core/rules/exchange-rates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldAnchor } from '@/components/fields/anchors';
import { DecimalField } from '@/components/fields/TextField';
import { Button } from '@/components/kit/buttons/Button';
import { Banner } from '@/components/kit/feedback/Banner';
import { useFindingWords } from '@/hooks/wording/useFindingWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { fieldsToCheck } from '@/services/drafts/filling/line-state';
import { editLine } from '@/services/drafts/values/claim-edits';
import { followCompanyRate, setChargedAmount } from '@/services/drafts/values/rate-edits';
import { asTyped } from '@/services/drafts/values/values';
import { Suggestion } from '../layout';
import type { LineProps } from './line-props';
import { markIf } from './uncertain-field';

function RateField({ form, line, index, reference }: LineProps): ReactNode {
  const { t, formatDay, formatMoney, formatNumber } = useI18n();
  const { handle, errorAt } = form;
  const { baseCurrency, exchangeRates = {} } = reference;
  const { id, currency } = line;
  const name = `lines.${index}.fxRate`;
  const lines = form.fields.lines.map((each) => completeLine(each, reference));
  const converted = apportion(lines)[index] ?? 0;
  const date = lines[index]?.date ?? null;
  const company = companyRate(exchangeRates, { currency, date });
  const isOwn = !lines[index]?.companyRateFrom;
  const companyText = asTyped(company?.rate ?? null);
  const hints = [
    company && !isOwn && t('rates.companyRate', { day: formatDay(company.from) }),
    !company && date && Object.keys(exchangeRates).length > 0 && t('rates.noCompanyRate'),
    converted > 0 && t('forms.claim.converted', { amount: formatMoney(converted, baseCurrency) }),
  ];
  return (
    <>
      <DecimalField
        name={name}
        label={t('requests.fields.fxRate')}
        unit={t('forms.claim.rateUnit', { base: baseCurrency, currency: currency ?? '' })}
        hint={hints.filter(Boolean).join(' · ') || undefined}
        {...markIf(fieldsToCheck(line).includes('fxRate'), t('receipts.line.checkRate'))}
        // Once cleared by hand the field stays empty for typing, and the company's rate still applies.
        value={line.fxRate || (line.untouched.includes('fxRate') ? companyText : '')}
        placeholder={companyText}
        error={errorAt(name)}
        onChangeText={(fxRate) => editDraft(handle, (claim) => editLine(claim, id, { fxRate }))}
      />
      {company && isOwn && (
        <Suggestion
          label={t('rates.useCompanyRate', { rate: formatNumber(company.rate) })}
          onPress={() => editDraft(handle, (claim) => followCompanyRate(claim, id))}
        />
      )}
    </>
  );
}

function ChargedField({ form, line, index, reference }: LineProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const { handle, errorAt } = form;
  const at = `lines.${index}`;
  const parsed = form.fields.lines[index];
  const rate = parsed && rateOf(parsed);
  return (
    <FieldAnchor name={`${at}.fxRate`}>
      <DecimalField
        name={`${at}.chargedAmount`}
        label={t('requests.fields.chargedAmount')}
        unit={reference.baseCurrency}
        hint={rate ? t('rates.impliedRate', { rate: formatNumber(rate, 6) }) : undefined}
        value={line.chargedAmount}
        error={errorAt(`${at}.chargedAmount`) ?? errorAt(`${at}.fxRate`)}
        onChangeText={(text) =>
          editDraft(handle, (claim) => setChargedAmount(claim, line.id, text, reference.baseCurrency))
        }
      />
    </FieldAnchor>
  );
}

/** How a foreign line is converted: at a rate, or to what a card was charged. */
export function LineRate(props: LineProps): ReactNode {
  const { t } = useI18n();
  const words = useFindingWords();
  const { form, line, reference } = props;
  const isCharged = line.chargedAmount !== undefined;
  const unusual = form.assessment.notices.find(
    ({ kind, lines }) => kind === 'unusualRate' && lines?.includes(line.id),
  );
  return (
    <>
      {isCharged ? <ChargedField {...props} /> : <RateField {...props} />}
      {unusual && <Banner tone="warning" message={words.notice(unusual)} />}
      <Button
        variant="text"
        style={styles.switch}
        label={t(isCharged ? 'rates.enterRate' : 'rates.enterCharged')}
        onPress={() =>
          editDraft(form.handle, (claim) =>
            setChargedAmount(claim, line.id, isCharged ? undefined : '', reference.baseCurrency),
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'flex-start' } });
