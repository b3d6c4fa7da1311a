import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';

export function OfflineBanner(): ReactNode {
  const { t } = useI18n();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-off-outline" size={16} color={colors.onBrand} />
      <Text variant="chip" color="onBrand" maxFontSizeMultiplier={textGrowth.limited}>
        {t('common.offline')}
      </Text>
      <Text variant="meta" color="onBrand" maxFontSizeMultiplier={textGrowth.limited}>
        {t('common.offlineCopy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    backgroundColor: colors.muted,
  },
});
