import { yearOf } from '@expense-approval/core/calendar';
import type { LeaveBalance } from '@expense-approval/core/contracts/reference';
import { leaveBalance } from '@expense-approval/core/rules/leave';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryPlaceholder } from '@/components/frames/QueryPlaceholder';
import { Card } from '@/components/kit/cards/Card';
import { OptionPills } from '@/components/kit/inputs/Chips';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useLeaveLedger } from '@/hooks/reference/useLeaveLedger';
import { useReference } from '@/hooks/reference/useReference';
import { useRefreshOnFocus } from '@/hooks/navigation/useRefreshOnFocus';
import { todayFor } from '@/services/drafts/values/starting-values';

const parts = ['entitled', 'used', 'pending'] as const;

function BalanceCard({ name, balance }: { name: string; balance: LeaveBalance }): ReactNode {
  const { t, formatNumber } = useI18n();
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.account}>
        <Text variant="cardTitle">{name}</Text>
        <View style={styles.parts}>
          {parts.map((part) => (
            <Text
              key={part}
              variant="meta"
              color="secondary"
            >{`${t(`requests.balances.${part}`)} ${formatNumber(balance[part])}`}</Text>
          ))}
        </View>
      </View>
      <View style={styles.remaining}>
        <Text variant="heading" color={balance.remaining > 0 ? 'brandText' : 'muted'}>
          {formatNumber(balance.remaining)}
        </Text>
        <Text variant="meta" color="secondary">
          {t('requests.balances.remaining')}
        </Text>
      </View>
    </Card>
  );
}

/** A card for each type of leave, for this year or the next. */
export function LeaveBalances(): ReactNode {
  const { t, nameOf } = useI18n();
  const reference = useReference();
  const ledger = useLeaveLedger({ poll: useIsFocused() });
  const [yearsAhead, setYearsAhead] = useState(0);
  useRefreshOnFocus(ledger.refetch);

  if (!reference.data) return <QueryPlaceholder query={reference} />;
  if (!ledger.data) return <QueryPlaceholder query={ledger} />;

  const thisYear = yearOf(todayFor(reference.data));
  const years = [0, 1].map((value) => ({ value, label: String(thisYear + value) }));
  return (
    <>
      <SectionTitle
        trailing={
          <OptionPills
            label={t('requests.balances.year')}
            options={years}
            value={yearsAhead}
            onChange={setYearsAhead}
          />
        }
      >
        {t('requests.balances.title')}
      </SectionTitle>
      {reference.data.leaveTypes.map((type) => (
        <BalanceCard
          key={type.id}
          name={nameOf(type)}
          balance={leaveBalance(type, thisYear + yearsAhead, ledger.data)}
        />
      ))}
      <SectionTitle>{t('requests.balances.requests')}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  account: { flex: 1, gap: space.xs },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  remaining: { alignItems: 'flex-end' },
});
