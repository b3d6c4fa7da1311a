import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import type { CleanSelection } from '@/hooks/approvals/useCleanSelection';
import { useOnline } from '@/hooks/device/useOnline';
import { useI18n } from '@/hooks/wording/useI18n';

/** Above the pending requests: the way into selecting, and then what it means. */
export function SelectionOffer({ selection }: { selection: CleanSelection }): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  if (selection.selected) {
    const hasAny = selection.selected.length > 0;
    return (
      <View style={styles.row}>
        <Text variant="meta" color="muted" style={styles.hint}>
          {t('together.hint')}
        </Text>
        <Button
          variant="text"
          label={t(hasAny ? 'together.none' : 'together.all')}
          busy={selection.isLoading}
          onPress={hasAny ? selection.selectNone : () => void selection.selectAll()}
        />
      </View>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="check-all"
      label={t('together.select')}
      busy={selection.isLoading}
      disabled={!online}
      onPress={() => void selection.selectAll()}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hint: { flex: 1 },
});
