import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

/** Cards in columns of one width. Each needs a key. */
export function Grid({ columns, children }: { columns: number; children: ReactElement[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {children.map((card) => (
        <View key={card.key} style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const halfGap = space.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -halfGap },
  cell: { padding: halfGap },
});
