import { CommonActions, useLinkProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAreas, type Area } from '@/components/home/areas';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { CountBadge } from '@/components/kit/cards/CountBadge';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { Mark } from '@/components/sign-in/Mark';
import { colors, radius, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { homeLink, profileLink, type ScreenParams } from '@/services/links';

interface Props {
  /** The name of the screen whose area is marked. */
  current: string;
  /** With labels under the icons, which leaves more room for the panes. */
  isNarrow: boolean;
}

function Item({ area, current, isNarrow }: Props & { area: Area }): ReactNode {
  const { screens, link, icon, label, count, spoken } = area;
  // Back to a screen that is already open, so that moving between areas does not pile screens up.
  const action = CommonActions.navigate(link.screen, link.params, { pop: true });
  const anchor = useLinkProps<ScreenParams>({ ...link, action });
  const isCurrent = screens.test(current);
  const color = isCurrent ? 'brandText' : 'muted';
  return (
    <Tappable
      {...anchor}
      aria-label={spoken}
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.item, isNarrow ? styles.stacked : styles.inline, isCurrent && styles.current]}
    >
      <Icon name={icon} size={22} color={colors[color]} />
      <Text variant={isNarrow ? 'chip' : 'label'} color={color} maxFontSizeMultiplier={textGrowth.limited}>
        {label}
      </Text>
      <CountBadge count={count} style={isNarrow ? styles.cornerBadge : styles.endBadge} />
    </Tappable>
  );
}

/** Takes the place of the tab bar at a desk, and stays beside every screen. */
export function SideNavigation(props: Props): ReactNode {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  const areas = useAreas();
  const { isNarrow } = props;
  const named = (label: string): Pick<Area, 'label' | 'spoken' | 'count'> => ({
    label,
    spoken: label,
    count: 0,
  });
  const home: Area = { screens: /^Home/, link: homeLink, icon: 'home-outline', ...named(t('home.title')) };
  const profile: Area = {
    screens: /^(Profile|Away)/,
    link: profileLink,
    icon: 'account-outline',
    ...named(t('profile.title')),
  };

  return (
    <View
      role="navigation"
      aria-label={t('home.tabs')}
      style={[styles.bar, { width: isNarrow ? 96 : 208, paddingTop: top, paddingBottom: bottom }]}
    >
      <ScrollView contentContainerStyle={[styles.items, isNarrow && styles.narrowItems]}>
        <View style={[styles.brand, isNarrow && styles.narrowBrand]}>
          <Mark size={30} />
          {!isNarrow && (
            <Text variant="label" numberOfLines={2} style={styles.fill}>
              {t('common.appName')}
            </Text>
          )}
        </View>
        {[home, ...areas].map((area) => (
          <Item key={area.label} area={area} {...props} />
        ))}
        <View style={styles.fill} />
        <Item area={profile} {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  items: { flexGrow: 1, gap: 2, padding: space.md, paddingTop: 0 },
  narrowItems: { paddingHorizontal: space.xs },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 64,
    paddingHorizontal: space.sm,
  },
  narrowBrand: { justifyContent: 'center' },
  fill: { flex: 1 },
  item: { alignItems: 'center', minHeight: sizes.target, borderRadius: radius.field },
  inline: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  stacked: { gap: 2, paddingVertical: space.sm },
  current: { backgroundColor: colors.tint },
  endBadge: { marginLeft: 'auto' },
  cornerBadge: { position: 'absolute', top: 2, left: '56%' },
});
