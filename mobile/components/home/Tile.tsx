import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function Tile({ icon, label, count, spoken, onPress }: Props): ReactNode {
  return (
    <Card aria-label={spoken} onPress={onPress} style={styles.tile}>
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
