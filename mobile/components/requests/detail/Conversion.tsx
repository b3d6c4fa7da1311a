import type { Line } from '@expense-approval/core/contracts/fields';
import { rateOf } from '@expense-approval/core/rules/exchange-rates';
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

/** What a foreign line comes to, and where its rate is from. */
export function Conversion({ line, baseAmount, baseCurrency }: Props): ReactNode {
  const { t, formatDay, formatMoney, formatNumber } = useI18n();
  const rate = rateOf(line);
  if (rate === null) return null;
  const { chargedAmount, companyRateFrom } = line;
  const ownSource = t(chargedAmount ? 'rates.charged' : 'rates.ownRate');
  return (
    <View style={styles.row}>
      <Text variant="meta" color="secondary">
        {companyRateFrom ? t('rates.companyRate', { day: formatDay(companyRateFrom) }) : ownSource}
      </Text>
      <Text variant="meta" color="secondary">
        {t('requests.detail.converted', {
          rate: formatNumber(rate, chargedAmount ? 6 : undefined),
          amount: formatMoney(baseAmount, baseCurrency),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
