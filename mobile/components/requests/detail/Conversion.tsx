import type { Line } from '@expense-approval/core/contracts/fields';
import { lineConversion } from '@expense-approval/core/wording/lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  line: Line;
  baseAmount: number;
  baseCurrency: string;
}

export function Conversion({ line, baseAmount, baseCurrency }: Props): ReactNode {
  const conversion = lineConversion(useI18n(), line, { amount: baseAmount, currency: baseCurrency });
  if (!conversion) return null;
  return (
    <View style={styles.row}>
      <Text variant="meta" color="secondary">
        {conversion.source}
      </Text>
      <Text variant="meta" color="secondary">
        {conversion.result}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
