import { shiftDay } from '@expense-approval/core/calendar';
import type { Trip } from '@expense-approval/core/contracts/requests';
import { itineraryOf } from '@expense-approval/core/rules/itinerary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { Part, Section } from './Section';

/** Each stop with its dates, its hotel rate and its standard. A trip to one city has none. */
export function Itinerary({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const { place, dates } = useHeadlineWords();
  const money = useBaseMoney();
  if (!trip.stops?.length) return null;
  const limits = trip.allowances.find(({ category }) => category === 'hotel')?.byStop;
  return (
    <Section title={t('stops.itinerary')}>
      {itineraryOf(trip).map((stop, index) => {
        const { from, nights, hotelRate } = stop;
        const limit = limits?.[index]?.limit;
        const notes = [
          nights ? t('common.nights', { count: nights }) : '',
          hotelRate ? t('stops.rate', { amount: money(hotelRate) }) : '',
          limit === undefined ? '' : t('forms.standard', { standard: money(limit) }),
        ];
        return (
          <Part key={index} isFirst={index === 0}>
            <View style={styles.heading}>
              <Text variant="label">{place(stop) ?? t('stops.title', { position: index + 1 })}</Text>
              <Text variant="small">
                {dates({ startDate: from, endDate: from && nights ? shiftDay(from, nights) : null })}
              </Text>
            </View>
            <Text variant="meta" color="secondary">
              {notes.filter(Boolean).join(' · ')}
            </Text>
          </Part>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
