import { stopPosition } from '@expense-approval/core/wording/field-label';
import type { Limit } from '@expense-approval/core/contracts/assessment';
import type { Reference } from '@expense-approval/core/contracts/reference';
import { limits } from '@expense-approval/core/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/fields/DateField';
import { Button } from '@/components/kit/buttons/Button';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Card } from '@/components/kit/cards/Card';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import type { StopValues } from '@/services/drafts/values/values';
import { FieldRow } from '../layout';
import { HotelRateField, PlaceField } from './place-fields';

type Form = RequestForm<'trip'>;

function editStops({ handle }: Form, change: (stops: StopValues[]) => StopValues[]): void {
  editDraft(handle, (trip) => ({ ...trip, stops: change(trip.stops ?? []) }));
}

interface Props {
  form: Form;
  reference: Reference;
  stop: StopValues;
  index: number;
  hotelStandard: Limit | null | undefined;
}

export function StopFields({ form, reference, stop, index, hotelStandard }: Props): ReactNode {
  const { t } = useI18n();
  const { errorAt, fields } = form;
  const at = `stops.${index}`;
  const position = stopPosition(index);
  const title = t('stops.title', { position });
  const currency = reference.baseCurrency;
  const change = (changes: Partial<StopValues>): void =>
    editStops(form, (stops) =>
      stops.map((other, found) => (found === index ? { ...other, ...changes } : other)),
    );

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="cardTitle">{title}</Text>
        <IconButton
          icon="trash-can-outline"
          label={t('stops.remove', { position })}
          onPress={() => editStops(form, (stops) => stops.filter((_, found) => found !== index))}
        />
      </View>
      <FieldRow>
        <PlaceField
          label={t('stops.fields.cityId')}
          paths={[`${at}.cityId`, `${at}.destinationName`]}
          place={stop}
          reference={reference}
          errorAt={errorAt}
          onChange={change}
        />
        <DateField
          name={`${at}.from`}
          label={t('stops.fields.from')}
          value={stop.from}
          error={errorAt(`${at}.from`)}
          openAt={fields.stops?.[index - 1]?.from ?? fields.startDate}
          onUnreadable={(from) => change({ from })}
          onChange={(from) => change({ from })}
        />
      </FieldRow>
      <HotelRateField
        name={`${at}.hotelRate`}
        value={stop.hotelRate}
        error={errorAt(`${at}.hotelRate`)}
        currency={currency}
        standard={hotelStandard}
        onChangeText={(hotelRate) => {
          form.set({ currency });
          change({ hotelRate });
        }}
      />
    </Card>
  );
}

export function AddStopButton({ form }: { form: Form }): ReactNode {
  const { t } = useI18n();
  if ((form.values.stops?.length ?? 0) >= limits.stops) return null;
  const blank = { from: null, cityId: null, destinationName: null, hotelRate: '' };
  return (
    <Button
      variant="text"
      icon="plus"
      style={styles.add}
      label={t('stops.add')}
      onPress={() => editStops(form, (stops) => [...stops, blank])}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, paddingTop: space.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.sm,
  },
  add: { alignSelf: 'flex-start' },
});
