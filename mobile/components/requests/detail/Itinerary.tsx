import type { Trip } from '@expense-approval/core/contracts/requests';
import { describeStops } from '@expense-approval/core/wording/trips';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';
import { Part, Section } from './Section';

export function Itinerary({ trip }: { trip: Trip }): ReactNode {
  const words = useOrganisationWords();
  const stops = describeStops(words, trip);
  if (stops.length === 0) return null;
  return (
    <Section title={words.t('stops.itinerary')}>
      {stops.map(({ place, dates, notes }, index) => (
        <Part key={index} isFirst={index === 0}>
          <View style={styles.heading}>
            <Text variant="label">{place}</Text>
            <Text variant="small">{dates}</Text>
          </View>
          <Text variant="meta" color="secondary">
            {notes}
          </Text>
        </Part>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
