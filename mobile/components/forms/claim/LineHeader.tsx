import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Text } from '@/components/kit/text/Text';
import { colors, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  position: number;
  /** Removing such a line asks first. */
  hasContent: boolean;
  canCopy: boolean;
  onCopy(): void;
  onRemove(): void;
}

export function LineHeader({ position, hasContent, canCopy, onCopy, onRemove }: Props): ReactNode {
  const { t } = useI18n();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={3} variant="cardTitle" style={styles.grow}>
        {t('forms.claim.line', { position })}
      </Text>
      <IconButton
        icon="content-copy"
        size={20}
        label={t('forms.claim.copyLine')}
        disabled={!canCopy}
        onPress={onCopy}
      />
      <IconButton
        icon="trash-can-outline"
        size={22}
        color={colors.danger}
        label={t('forms.claim.removeLine')}
        onPress={hasContent ? () => setIsAsking(true) : onRemove}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('forms.claim.removeTitle')}
        confirmLabel={t('common.remove')}
        onConfirm={onRemove}
        onCancel={() => setIsAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginBottom: -space.sm },
  grow: { flex: 1 },
});
