import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from '@/components/kit/text/Text';

interface Props {
  label: string;
  /** Text, or an element such as a pill. */
  value: ReactNode;
  strong?: boolean;
}

/** Label left, value right, inside a card. A value that does not fit goes below its label. */
export function Row({ label, value, strong }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="small" color="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'string' || typeof value === 'number' ? (
          <Text variant={strong ? 'section' : 'body'} style={styles.text}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, paddingVertical: 2 },
  label: { maxWidth: '100%', paddingTop: 1 },
  value: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
  text: { textAlign: 'right', maxWidth: '100%' },
});
