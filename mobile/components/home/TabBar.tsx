import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/kit/cards/CountBadge';
import { Icon } from '@/components/kit/text/Icon';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, column, radius, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useMe } from '@/hooks/account/useMe';

const tabs = [
  { route: 'Home', text: 'home.title', icon: 'home' },
  { route: 'Approvals', text: 'home.tiles.approvals', icon: 'clipboard-check' },
  { route: 'Profile', text: 'profile.title', icon: 'account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useI18n();
  const me = useMe().data;
  const current = state.routes[state.index]?.name;

  return (
    <View
      role="navigation"
      aria-label={t('home.tabs')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.row}>
        {tabs.map(({ route, text, icon }) => {
          if (route === 'Approvals' && !me?.isApprover) return null;
          const selected = route === current;
          const color = selected ? 'brandText' : 'secondary';
          const label = t(text);
          const count = route === 'Approvals' ? (me?.badges.approvals ?? 0) : 0;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('home.waiting', { label, count }) : label}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, selected && styles.selected]}
            >
              <View>
                <Icon name={selected ? icon : `${icon}-outline`} size={24} color={colors[color]} />
                <CountBadge count={count} style={styles.badge} />
              </View>
              <Text variant="chip" color={color} maxFontSizeMultiplier={textGrowth.limited}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  row: { ...column, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingVertical: 6 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingTop: space.xs,
    paddingBottom: 2,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.tint },
  badge: { position: 'absolute', top: -4, left: 17 },
});
