import type { Me } from '@expense-approval/core/contracts/account';
import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRefresh } from '@/components/frames/refresh';
import { contentStyle, Screen } from '@/components/frames/Screen';
import { Tile } from '@/components/home/Tile';
import type { IconName } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { column, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useLargeText } from '@/hooks/useLargeText';
import { useEmployee, useMe } from '@/hooks/useMe';
import type { TextKey } from '@/i18n/translate';
import { routeOf } from '@/services/links';
import { reloadIfOutdated } from '@/services/page';

const tiles: { href: string; text: TextKey; icon: IconName; badge?: keyof Me['badges'] }[] = [
  { href: '/trips', text: 'home.tiles.travel', icon: 'airplane', badge: 'trip' },
  { href: '/claims', text: 'home.tiles.expenses', icon: 'receipt-text-outline', badge: 'expense' },
  { href: '/leave-requests', text: 'home.tiles.leave', icon: 'beach', badge: 'leave' },
  { href: '/payslips', text: 'home.tiles.payslips', icon: 'wallet-outline' },
  { href: '/dashboards', text: 'home.tiles.dashboards', icon: 'chart-line' },
  { href: '/approvals', text: 'home.tiles.approvals', icon: 'clipboard-check-outline', badge: 'approvals' },
];

export default function HomeScreen(): ReactNode {
  const { t } = useI18n();
  const { name, orgName } = useEmployee();
  const me = useMe();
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
        <View style={styles.grid}>
          {tiles.map(({ href, text, icon, badge }) => {
            const isInbox = badge === 'approvals';
            if (isInbox && !me.data?.isApprover) return null;
            const label = t(text);
            const count = (badge && me.data?.badges[badge]) ?? 0;
            const spoken =
              count > 0 ? t(isInbox ? 'home.waiting' : 'home.inProgress', { label, count }) : label;
            return (
              <View key={href} style={[styles.cell, { width }]}>
                <Tile {...{ icon, label, count, spoken }} onPress={() => router.navigate(routeOf(href))} />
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
