import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Text } from '@/components/kit/text/Text';
import { sizes, space, textGrowth } from '@/constants/theme';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useI18n } from '@/hooks/wording/useI18n';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useLargeText } from '@/hooks/device/useLargeText';
import type { Link } from '@/services/links';
import { useColumn } from './FullWidth';

export interface BackProps {
  /** Where back leads when the screen was opened by a link or a reload. Home unless given. */
  parent?: Link;
}

function BackButton({ parent }: BackProps): ReactNode {
  const { t } = useI18n();
  const goBack = useGoBack(parent);
  return <IconButton icon="chevron-left" size={30} label={t('common.back')} onPress={goBack} />;
}

interface BarProps {
  title: string;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: BarProps & { leading: ReactNode }): ReactNode {
  const width = useColumn();
  return (
    <View style={[width, styles.bar]}>
      <View style={styles.side}>{leading}</View>
      <Text role="heading" variant="barTitle" numberOfLines={1} style={styles.centredTitle}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** Back, and a centred title. */
export function Header({ title, trailing, parent }: BarProps & BackProps): ReactNode {
  return <HeaderBar title={title} leading={<BackButton parent={parent} />} trailing={trailing} />;
}

interface LargeProps extends BarProps, BackProps {
  count?: number | string;
  /** A tab has nothing to go back to. */
  isTab?: boolean;
}

/** A large title on the left, for lists and tabs. */
export function LargeHeader({ title, count, trailing, isTab, parent }: LargeProps): ReactNode {
  const titleNeedsRoom = useLargeText();
  // At a desk, the side navigation leads to an area's first screen and away from it.
  const isTop = (useIsDesk() && !parent) || isTab;
  const width = useColumn();
  return (
    <View style={[width, styles.bar, styles.large, isTop && styles.tab]}>
      {!isTop && <BackButton parent={parent} />}
      <View style={styles.titles}>
        <Text role="heading" variant="listTitle" numberOfLines={2} style={styles.shrink}>
          {title}
        </Text>
        {count && !titleNeedsRoom ? (
          <Text color="muted" maxFontSizeMultiplier={textGrowth.limited} style={styles.whole}>
            {count}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.target, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  centredTitle: { flexShrink: 1, maxWidth: '52%', textAlign: 'center' },
  large: { minHeight: 64, paddingRight: space.gutter },
  tab: { paddingLeft: space.gutter },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
