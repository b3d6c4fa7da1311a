import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { type ReceiptSource, receiptSources } from '@/services/receipts/pick';

const icons: Record<ReceiptSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-outline',
  files: 'folder-outline',
};

export const dashedTile = {
  alignItems: 'center',
  justifyContent: 'center',
  minHeight: 60,
  borderRadius: radius.field,
  borderWidth: 1,
  borderStyle: 'dashed',
  borderColor: colors.brand,
  backgroundColor: colors.tint,
} as const satisfies ViewStyle;

/** The camera, the photo library and files, side by side. */
export function ReceiptSources({
  invalid,
  onPick,
}: {
  invalid?: boolean;
  onPick(source: ReceiptSource): void;
}): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.row}>
      {receiptSources.map((source) => (
        <Tappable
          key={source}
          style={[styles.source, invalid && styles.invalid]}
          onPress={() => onPick(source)}
        >
          <Icon name={icons[source]} size={22} color={colors.brandText} />
          <Text variant="chip" color="brandText" maxFontSizeMultiplier={textGrowth.limited}>
            {t(`receipts.source.${source}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  source: { ...dashedTile, flex: 1 },
  invalid: { borderColor: colors.danger },
});
