import type { ListedIndicator } from '@expense-approval/core/contracts/dashboards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Pill } from '@/components/kit/cards/Pill';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import type { CardAdder } from '@/hooks/dashboards/useCardAdder';
import { useI18n } from '@/hooks/wording/useI18n';

export function LibraryRow({
  indicator,
  adder,
  onPreview,
}: {
  indicator: ListedIndicator;
  adder: CardAdder;
  onPreview(): void;
}): ReactNode {
  const { t, language } = useI18n();
  const name = indicator.name[language];
  return (
    <Card style={styles.row}>
      <Tappable
        aria-label={t('dashboards.library.preview', { name })}
        onPress={onPreview}
        style={styles.words}
      >
        <Text variant="cardTitle">{name}</Text>
        <Text variant="meta" color="secondary">
          {indicator.definition[language]}
        </Text>
        {indicator.audience === 'analysts' && (
          <View style={styles.audience}>
            <Pill icon="lock-outline" label={t('dashboards.analystsOnly')} />
          </View>
        )}
      </Tappable>
      {adder.has(indicator.code) ? (
        <Pill tone="success" icon="check" label={t('dashboards.library.added')} />
      ) : (
        <IconButton
          icon="plus"
          label={t('dashboards.library.add', { name })}
          disabled={adder.disabled || indicator.restricted}
          onPress={() => adder.add(indicator.code)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.md },
  words: { flex: 1, gap: 2, padding: space.lg, paddingRight: 0 },
  audience: { alignItems: 'flex-start', marginTop: space.xs },
});
