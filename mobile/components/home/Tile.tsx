import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { CountBadge } from '@/components/kit/cards/CountBadge';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  icon: IconName;
  label: string;
  count: number;
  /** The label with what its count means. */
  spoken: string;
  onPress(): void;
}

/** Under this height, full tiles would push the last of them and “For you” out of sight. */
const shortWindow = 740;

export function Tile({ icon, label, count, spoken, onPress }: Props): ReactNode {
  const isShort = useWindowDimensions().height < shortWindow;
  return (
    <Card aria-label={spoken} onPress={onPress} style={[styles.tile, isShort && styles.low]}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} color={colors.brand} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  low: { gap: 0, paddingTop: space.sm, paddingBottom: 6 },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
  badge: { position: 'absolute', top: -4, left: 34 },
  label: { textAlign: 'center' },
});
