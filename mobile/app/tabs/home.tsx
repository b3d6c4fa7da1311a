import type { Me } from '@expense-approval/core/contracts/account';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRefresh } from '@/components/frames/refresh';
import { contentStyle, Screen } from '@/components/frames/Screen';
import { Tile } from '@/components/home/Tile';
import type { IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { AddReceiptsButton } from '@/components/receipts/AddReceiptsButton';
import { column, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useLargeText } from '@/hooks/device/useLargeText';
import { useEmployee, useMe } from '@/hooks/account/useMe';
import { useRouter } from '@/hooks/navigation/useRouter';
import type { TextKey } from '@/i18n/translate';
import { inboxLink, listLink, type Link } from '@/services/links';
import { reloadIfOutdated } from '@/services/page';

const tiles: { link: Link; text: TextKey; icon: IconName; badge?: keyof Me['badges'] }[] = [
  { link: listLink('trip'), text: 'home.tiles.travel', icon: 'airplane', badge: 'trip' },
  { link: listLink('expense'), text: 'home.tiles.expenses', icon: 'receipt-text-outline', badge: 'expense' },
  { link: listLink('leave'), text: 'home.tiles.leave', icon: 'beach', badge: 'leave' },
  { link: { screen: 'PayslipList' }, text: 'home.tiles.payslips', icon: 'wallet-outline' },
  { link: { screen: 'DashboardList' }, text: 'home.tiles.dashboards', icon: 'chart-line' },
  { link: inboxLink, text: 'home.tiles.approvals', icon: 'clipboard-check-outline', badge: 'approvals' },
];

export default function HomeScreen(): ReactNode {
  const { t } = useI18n();
  const { name, orgName } = useEmployee();
  const me = useMe();
  const router = useRouter();
  const refresh = useRefresh(me);
  // In half the width, an enlarged label would break within its word.
  const width = useLargeText() ? '100%' : '50%';
  useFocusEffect(reloadIfOutdated);

  const header = (
    <View style={styles.header}>
      <View style={styles.greeting}>
        <Text role="heading" variant="listTitle" numberOfLines={2}>
          {t('home.greeting', { name })}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={textGrowth.limited}>
          {orgName}
        </Text>
      </View>
      {refresh.button}
    </View>
  );

  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={contentStyle} refreshControl={refresh.control}>
        {refresh.failure}
        <AddReceiptsButton />
        <View style={styles.grid}>
          {tiles.map(({ link, text, icon, badge }) => {
            const isInbox = badge === 'approvals';
            if (isInbox && !me.data?.isApprover) return null;
            const label = t(text);
            const count = (badge && me.data?.badges[badge]) ?? 0;
            const spoken =
              count > 0 ? t(isInbox ? 'home.waiting' : 'home.inProgress', { label, count }) : label;
            return (
              <View key={text} style={[styles.cell, { width }]}>
                <Tile {...{ icon, label, count, spoken }} onPress={() => router.navigate(link)} />
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Screen>
  );
}

const halfGap = space.md / 2;

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
    paddingRight: space.md,
    paddingBottom: space.lg,
  },
  greeting: { flex: 1, gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -halfGap },
  cell: { minHeight: 144, padding: halfGap },
});
