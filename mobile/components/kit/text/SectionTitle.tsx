import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from './Text';

export function SectionTitle({ children, trailing }: { children: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
});
