import type { CountedTrip } from '@expense-approval/core/contracts/reference';
import { perPersonLimit } from '@expense-approval/core/rules/entertainment';
import { approvedTrips, expensesOf, tripOfLine, unclaimedStay } from '@expense-approval/core/rules/expenses';
import { type LineStandard, lineStandard } from '@expense-approval/core/rules/standards';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldAnchor } from '@/components/fields/anchors';
import { Card } from '@/components/kit/cards/Card';
import { TripSpendingBars } from '@/components/requests/TripSpendingBars';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import type { Wording } from '@/i18n/wording';
import { editDraft } from '@/services/drafts';
import { addLines, editLine, removeLine } from '@/services/drafts/values/claim-edits';
import { copyOfLine } from '@/services/drafts/values/starting-values';
import { FieldRow, Suggestion } from '../layout';
import {
  AmountField,
  AttendeesField,
  CategoryField,
  CurrencyField,
  DescriptionField,
  LineDateField,
  NightsField,
} from './line-fields';
import { type LineProps, useLineField } from './line-props';
import { LineHeader } from './LineHeader';
import { LineRate } from './LineRate';
import { LineReason } from './LineReason';
import { LineReceipts } from './LineReceipts';
import { ReceiptPane } from './ReceiptPane';

function StayOffer({ form, line, trip, counted }: LineProps & { trip: CountedTrip }): ReactNode {
  const { t, formatDay } = useI18n();
  const otherStays = form.fields.lines.filter(({ id, category }) => id !== line.id && category === 'hotel');
  const stay = unclaimedStay(trip, [
    ...counted,
    ...expensesOf({ tripId: trip.id, lines: otherStays }, [trip], null),
  ]);
  if (!stay || (stay.date === line.date && String(stay.nights) === line.nights)) return null;
  const offered = { date: stay.date, nights: String(stay.nights) };
  return (
    <Suggestion
      label={t('forms.claim.offerStay', { count: stay.nights, day: formatDay(stay.date) })}
      onPress={() => editDraft(form.handle, (claim) => editLine(claim, line.id, offered))}
    />
  );
}

function describeStandard(
  standard: { limit: number; unit: LineStandard['unit'] | 'perPerson'; isLowest?: boolean } | undefined,
  currency: string,
  { t, formatMoney }: Wording,
): string {
  if (!standard) return t('findings.noStandard');
  const { limit, unit, isLowest } = standard;
  return t(isLowest ? 'forms.claim.lowestStandard' : 'forms.standardPer', {
    amount: formatMoney(limit, currency),
    unit: unit === 'perMonth' ? t('forms.claim.perMonth') : t(`vocabulary.unit.${unit}`),
  });
}

export function LineEditor(
  props: LineProps & { canCopy: boolean; onOpen(id: string | null): void },
): ReactNode {
  const wording = useI18n();
  const { form, line, index, reference, spending, canCopy, onOpen } = props;
  const { handle } = form;
  const { id, category, currency, receiptFileIds } = line;
  const categoryField = useLineField(props, 'category');
  const dateField = useLineField(props, 'date');
  const nightsField = useLineField(props, 'nights');
  const amountField = useLineField(props, 'amount');
  const currencyField = useLineField(props, 'currency');
  const attendeesField = useLineField(props, 'attendees');
  const descriptionField = useLineField(props, 'description');

  const day = form.fields.lines[index]?.date ?? null;
  const trip = tripOfLine(approvedTrips(spending.trips), form.values.tripId, { date: day, category });
  const bars = form.assessment.spending.find(({ tripId }) => tripId === trip?.id);
  const isHotel = category === 'hotel';
  const perPerson =
    category === 'entertainment'
      ? perPersonLimit(reference, trip, form.values.cityId, form.fields.lines[index]?.date ?? null)
      : undefined;
  const standard = category
    ? describeStandard(
        perPerson
          ? { limit: perPerson, unit: 'perPerson' }
          : lineStandard(reference, category, trip, form.values.cityId, day),
        reference.baseCurrency,
        wording,
      )
    : undefined;

  function copy(): void {
    const original = handle.draft.values.lines.find((other) => other.id === id);
    if (!original) return;
    const copied = copyOfLine(original);
    editDraft(handle, (claim) => addLines(claim, [copied]));
    onOpen(copied.id);
  }

  return (
    <FieldAnchor name={id}>
      <Card style={styles.card}>
        <LineHeader
          position={index + 1}
          hasContent={line.amount !== '' || line.description !== '' || receiptFileIds.length > 0}
          canCopy={canCopy}
          onCopy={copy}
          onRemove={() => editDraft(handle, (claim) => removeLine(claim, id))}
        />
        <ReceiptPane handle={handle} line={line} />
        <CategoryField {...categoryField} standard={standard} />
        <FieldRow narrow>
          <LineDateField {...dateField} isHotel={isHotel} />
          {isHotel && <NightsField {...nightsField} />}
        </FieldRow>
        {isHotel && trip && <StayOffer {...props} trip={trip} />}
        <FieldRow narrow>
          <AmountField {...amountField} reference={reference} spending={spending} />
          <CurrencyField {...currencyField} reference={reference} spending={spending} />
        </FieldRow>
        {currency !== null && currency !== reference.baseCurrency && <LineRate {...props} />}
        {perPerson !== undefined && (
          <>
            <AttendeesField {...attendeesField} />
            <DescriptionField {...descriptionField} namesGuests />
          </>
        )}
        {bars && category && <TripSpendingBars spending={bars} only={category} />}
        <LineReason {...props} trip={trip} />
        {perPerson === undefined && <DescriptionField {...descriptionField} />}
        <LineReceipts {...props} />
      </Card>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.xs, paddingBottom: space.xs, marginBottom: space.sm },
});
