import type { Allowance } from '@expense-approval/core/contracts/assessment';
import { roundMoney, sum } from '@expense-approval/core/money';
import { describeLimits } from '@expense-approval/core/wording/trips';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';
import { Part } from './Section';

/** What the standards allow on a trip, category by category and together. */
export function Allowances({ allowances }: { allowances: readonly Allowance[] }): ReactNode {
  const words = useOrganisationWords();
  const { t, baseMoney: money } = words;
  return (
    <>
      {allowances.map((each) => (
        <View key={each.category}>
          <View style={styles.row}>
            <Text variant="small">{t(`vocabulary.category.${each.category}`)}</Text>
            <Text style={styles.amount}>{money(each.allowance)}</Text>
          </View>
          <Text variant="meta" color="secondary">
            {describeLimits(words, each)}
          </Text>
        </View>
      ))}
      <Part>
        <Row
          strong
          label={t('requests.detail.total')}
          value={money(roundMoney(sum(allowances.map(({ allowance }) => allowance))))}
        />
      </Part>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
