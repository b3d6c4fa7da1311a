import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, sizes, space, textGrowth } from '@/constants/theme';
import type { InboxTab } from '@/hooks/approvals/useApprovals';
import { useI18n } from '@/hooks/wording/useI18n';

const tabs = ['pending', 'done'] as const;

export function InboxTabs({
  value,
  onChange,
}: {
  value: InboxTab;
  onChange(tab: InboxTab): void;
}): ReactNode {
  const { t } = useI18n();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          style={[styles.tab, tab === value && styles.selected]}
          onPress={() => onChange(tab)}
        >
          <Text
            variant="section"
            color={tab === value ? 'brandText' : 'muted'}
            maxFontSizeMultiplier={textGrowth.limited}
          >
            {t(`approvals.tabs.${tab}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.brand },
});
