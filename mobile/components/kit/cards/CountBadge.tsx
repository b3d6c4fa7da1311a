import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, textGrowth } from '@/constants/theme';
import { Text } from '@/components/kit/text/Text';

/** Shows nothing at zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="chip" color="onBrand" maxFontSizeMultiplier={textGrowth.limited}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
