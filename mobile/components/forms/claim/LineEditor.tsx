import { unique } from '@expense-approval/core/collections';
import type { CountedTrip, Reference, Spending } from '@expense-approval/core/contracts/reference';
import { categories } from '@expense-approval/core/contracts/vocabulary';
import { currencyCodes } from '@expense-approval/core/currencies';
import { limits } from '@expense-approval/core/limits';
import { apportion } from '@expense-approval/core/money';
import {
  approvedTrips,
  countedOutlays,
  outlaysOf,
  tripOfLine,
  unclaimedStay,
} from '@expense-approval/core/rules/outlays';
import { lineStandard } from '@expense-approval/core/rules/standards';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { FieldAnchor } from '@/components/fields/anchors';
import { DecimalField } from '@/components/fields/TextField';
import { Card } from '@/components/kit/Card';
import { TripSpendingBars } from '@/components/requests/TripSpendingBars';
import { space } from '@/constants/theme';
import type { ClaimLines } from '@/hooks/forms/useClaimLines';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/useI18n';
import type { LineValues } from '@/services/drafts/values';
import { Button, DateField, SearchSelectField, SelectField, TextField } from '../controls';
import { FieldRow, Suggestion } from '../layout';
import { ReceiptsField } from '../ReceiptsField';
import { LineHeader } from './LineHeader';
import { LineReason } from './LineReason';

export interface LineProps {
  form: RequestForm<'expense'>;
  lines: ClaimLines;
  line: LineValues;
  index: number;
}

/** Those that travellers need most, ahead of the full list. */
const commonCurrencies = ['USD', 'EUR', 'HKD', 'JPY', 'GBP', 'SGD'];

function StayOffer({
  form,
  lines,
  line,
  trip,
  spending,
}: LineProps & { trip: CountedTrip; spending: Spending }): ReactNode {
  const { t, formatDay } = useI18n();
  const claimed = useMemo(() => countedOutlays(spending, form.draft.id), [spending, form.draft.id]);
  const otherStays = form.fields.lines.filter(({ id, category }) => id !== line.id && category === 'hotel');
  const stay = unclaimedStay(trip, [
    ...claimed,
    ...outlaysOf({ tripId: trip.id, lines: otherStays }, [trip], null),
  ]);
  if (!stay || (stay.date === line.date && String(stay.nights) === line.nights)) return null;
  return (
    <Suggestion
      label={t('forms.claim.offerStay', { count: stay.nights, day: formatDay(stay.date) })}
      onPress={() => lines.change(line.id, () => ({ date: stay.date, nights: String(stay.nights) }))}
    />
  );
}

export function LineEditor({
  reference,
  spending,
  canCopy,
  ...props
}: LineProps & { reference: Reference; spending: Spending; canCopy: boolean }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { form, lines, line, index } = props;
  const { id, category, receiptFileIds } = line;
  const { baseCurrency } = reference;
  const at = `lines.${index}` as const;
  const currencies = useMemo(
    () =>
      unique([baseCurrency, ...commonCurrencies, ...currencyCodes]).map((code) => ({
        value: code,
        label: code,
      })),
    [baseCurrency],
  );
  const categoryOptions = useMemo(
    () => categories.map((value) => ({ value, label: t(`vocabulary.category.${value}`) })),
    [t],
  );

  const trip = tripOfLine(approvedTrips(spending.trips), form.values.tripId, line);
  const bars = form.assessment.spending.find(({ tripId }) => tripId === trip?.id);
  const isHotel = category === 'hotel';
  const isForeign = line.currency !== null && line.currency !== baseCurrency;
  const converted = apportion(form.fields.lines)[index] ?? 0;

  function describeStandard(): string | undefined {
    if (!category) return undefined;
    const standard = lineStandard(reference, category, trip, form.values.cityId);
    if (!standard) return t('findings.noStandard');
    const { limit, unit, isLowest } = standard;
    return t(isLowest ? 'forms.claim.lowestStandard' : 'forms.standardPer', {
      amount: formatMoney(limit, baseCurrency),
      unit: unit === 'perMonth' ? t('forms.claim.perMonth') : t(`vocabulary.unit.${unit}`),
    });
  }

  return (
    <FieldAnchor name={id}>
      <Card style={styles.card}>
        <LineHeader
          position={index + 1}
          hasContent={line.amount !== '' || line.description !== '' || receiptFileIds.length > 0}
          canCopy={canCopy}
          onCopy={() => lines.copy(line)}
          onRemove={() => lines.remove(id)}
        />
        <SelectField
          {...form.choice(`${at}.category`)}
          label={t('requests.fields.category')}
          hint={describeStandard()}
          options={categoryOptions}
          onChange={(chosen) => lines.setCategory(id, chosen)}
        />
        <FieldRow narrow>
          <DateField
            {...form.choice(`${at}.date`)}
            label={t(isHotel ? 'forms.claim.checkIn' : 'requests.fields.date')}
          />
          {isHotel && (
            <DecimalField
              {...form.text(`${at}.nights`)}
              label={t('requests.fields.nights')}
              inputMode="numeric"
            />
          )}
        </FieldRow>
        {isHotel && trip && <StayOffer {...props} trip={trip} spending={spending} />}
        <FieldRow narrow>
          <DecimalField
            {...form.text(`${at}.amount`)}
            label={t('requests.fields.amount')}
            placeholder="0.00"
          />
          <SearchSelectField
            {...form.choice(`${at}.currency`)}
            label={t('requests.fields.currency')}
            options={currencies}
            onChange={(currency) => lines.setCurrency(id, currency)}
          />
        </FieldRow>
        {isForeign && (
          <DecimalField
            {...form.text(`${at}.fxRate`)}
            label={t('requests.fields.fxRate')}
            unit={t('forms.claim.rateUnit', { base: baseCurrency, currency: line.currency ?? '' })}
            hint={
              converted > 0
                ? t('forms.claim.converted', { amount: formatMoney(converted, baseCurrency) })
                : undefined
            }
          />
        )}
        {bars && category && <TripSpendingBars spending={bars} only={category} />}
        <LineReason {...props} trip={trip} />
        <TextField {...form.text(`${at}.description`)} optional label={t('requests.fields.description')} />
        <ReceiptsField
          name={`${at}.receiptFileIds`}
          label={t('requests.fields.receiptFileIds')}
          error={form.errorAt(`${at}.receiptFileIds`)}
          fileIds={receiptFileIds}
          limit={limits.receiptsPerLine}
          uploaded={form.saved?.files}
          refusedId={form.draft.refusal?.fileId}
          receipts={form.receipts}
          onAdd={(fileId) =>
            lines.change(id, (latest) => ({ receiptFileIds: [...latest.receiptFileIds, fileId] }))
          }
          onRemove={(fileId) =>
            lines.change(id, (latest) => ({
              receiptFileIds: latest.receiptFileIds.filter((kept) => kept !== fileId),
            }))
          }
        />
        <Button variant="text" icon="check" label={t('common.done')} onPress={() => lines.open(null)} />
      </Card>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.xs, paddingBottom: space.xs },
});
