import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { Figure } from '@/components/kit/text/Figure';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';

interface Props {
  title: string;
  note: string;
  total: number;
  children?: ReactNode;
}

/** What a sum is of on the left, and the sum on the right. */
export function TotalLine({ title, note, total }: Props): ReactNode {
  const money = useBaseMoney();
  return (
    <View style={styles.line}>
      <View style={styles.shrink}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="meta" color="secondary">
          {note}
        </Text>
      </View>
      <Figure color="brandText" style={styles.shrink}>
        {money(total)}
      </Figure>
    </View>
  );
}

export function TotalCard({ children, ...line }: Props): ReactNode {
  return (
    <Card>
      <TotalLine {...line} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
