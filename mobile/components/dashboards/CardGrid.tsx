import type { Card, Readings } from '@expense-approval/core/contracts/dashboards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useCardNames } from '@/hooks/dashboards/useIndicators';
import { IndicatorCard } from './IndicatorCard';

/** As many columns as leave a chart's axes readable: one on a phone, two on a wider screen. */
export function CardGrid({ cards, readings }: { cards: readonly Card[]; readings: Readings }): ReactNode {
  const { indicatorOf, titleOf } = useCardNames();
  return (
    <View style={styles.grid}>
      {cards.map((card) => (
        <IndicatorCard
          key={card.indicatorId}
          title={titleOf(card)}
          indicator={indicatorOf(card.indicatorId)}
          reading={readings.items.find(({ indicatorId }) => indicatorId === card.indicatorId)}
          currency={readings.currency}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
