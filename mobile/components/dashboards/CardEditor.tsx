import {
  cardTitleSchema,
  type Card as DashboardCard,
  type Dashboard,
} from '@expense-approval/core/contracts/dashboards';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Text } from '@/components/kit/text/Text';
import { colors, space } from '@/constants/theme';
import { useEditDashboard } from '@/hooks/dashboards/useDashboards';
import { useI18n } from '@/hooks/wording/useI18n';
import { useCardNames } from '@/hooks/dashboards/useIndicators';
import { useOnline } from '@/hooks/device/useOnline';
import { NameDialog } from './NameDialog';

/** Buttons rather than dragging, so that a screen reader or a keyboard can reorder too. */
export function CardEditor({ dashboard, card }: { dashboard: Dashboard; card: DashboardCard }): ReactNode {
  const { t } = useI18n();
  const offline = !useOnline();
  const edit = useEditDashboard(dashboard.id);
  const [asking, setAsking] = useState<'title' | 'remove' | null>(null);
  const name = useCardNames().titleOf(card);
  const { indicatorId, order } = card;
  const move = (to: number): void => edit.mutate({ kind: 'moveCard', indicatorId, to });
  const close = (): void => setAsking(null);

  return (
    <Card style={styles.row}>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('dashboards.cards.up', { name })}
          disabled={offline || order === 0}
          onPress={() => move(order - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('dashboards.cards.down', { name })}
          disabled={offline || order === dashboard.cards.length - 1}
          onPress={() => move(order + 1)}
        />
        <IconButton
          icon="pencil-outline"
          size={20}
          label={t('dashboards.cards.rename', { name })}
          disabled={offline}
          onPress={() => setAsking('title')}
        />
        <IconButton
          icon="trash-can-outline"
          size={20}
          color={colors.danger}
          label={t('dashboards.cards.remove', { name })}
          disabled={offline}
          onPress={() => setAsking('remove')}
        />
      </View>
      {asking === 'title' && (
        <NameDialog
          title={t('dashboards.cards.rename', { name })}
          label={t('dashboards.cards.field')}
          hint={t('dashboards.cards.fieldHint')}
          confirmLabel={t('common.save')}
          initial={card.title ?? ''}
          schema={cardTitleSchema}
          save={(title) => edit.mutateAsync({ kind: 'renameCard', indicatorId, title })}
          onClose={close}
        />
      )}
      <ConfirmDialog
        destructive
        visible={asking === 'remove'}
        title={t('dashboards.cards.removeTitle', { name })}
        message={t('dashboards.cards.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => edit.mutate({ kind: 'removeCard', indicatorId })}
        onCancel={close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  name: { maxWidth: '100%', paddingVertical: space.sm, paddingRight: space.sm },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
