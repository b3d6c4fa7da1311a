import { dashboardNameSchema } from '@expense-approval/core/contracts/dashboards';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardEditor } from '@/components/dashboards/CardEditor';
import { NameDialog } from '@/components/dashboards/NameDialog';
import { DetailFrame } from '@/components/frames/DetailFrame';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useDashboard, useDeleteDashboard, useEditDashboard } from '@/hooks/dashboards/useDashboards';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { useParams, useRouter } from '@/hooks/navigation/useRouter';
import { dashboardLink } from '@/services/links';

export default function ArrangeDashboard(): ReactNode {
  const { id } = useParams<'DashboardArrange'>();
  const { t } = useI18n();
  const router = useRouter();
  const offline = !useOnline();
  const { dashboard, query, gone } = useDashboard(id);
  const edit = useEditDashboard(id);
  const deletion = useDeleteDashboard(id);
  const [asking, setAsking] = useState<'name' | 'delete' | null>(null);
  const close = (): void => setAsking(null);

  useEffect(() => {
    if (gone) router.popTo({ screen: 'DashboardList' });
  }, [gone, router]);

  return (
    <DetailFrame
      title={t('dashboards.edit')}
      parent={dashboardLink(id)}
      query={{ ...query, data: dashboard }}
      actions={() => (
        <ButtonRow>
          <Button
            variant="destructive"
            label={t('dashboards.delete')}
            disabled={offline}
            onPress={() => setAsking('delete')}
          />
          <Button
            label={t('dashboards.library.open')}
            onPress={() => router.push({ screen: 'DashboardLibrary', params: { id } })}
          />
        </ButtonRow>
      )}
    >
      {(shown) => (
        <>
          <View style={styles.heading}>
            <Text variant="heading" style={styles.name}>
              {shown.name}
            </Text>
            <IconButton
              icon="pencil-outline"
              label={t('dashboards.rename')}
              disabled={offline}
              onPress={() => setAsking('name')}
            />
          </View>
          <SectionTitle>{t('dashboards.cards.title')}</SectionTitle>
          {shown.cards.length === 0 && <Text color="muted">{t('dashboards.noCardsHint')}</Text>}
          {shown.cards.map((card) => (
            <CardEditor key={card.indicatorId} dashboard={shown} card={card} />
          ))}
          {asking === 'name' && (
            <NameDialog
              title={t('dashboards.rename')}
              label={t('dashboards.name')}
              confirmLabel={t('common.save')}
              initial={shown.name}
              schema={dashboardNameSchema}
              save={(name) => edit.mutateAsync({ kind: 'rename', name })}
              onClose={close}
            />
          )}
          <ConfirmDialog
            destructive
            visible={asking === 'delete'}
            title={t('dashboards.deleteTitle', { name: shown.name })}
            message={t('dashboards.deleteMessage')}
            confirmLabel={t('common.delete')}
            busy={deletion.isPending}
            onConfirm={deletion.mutate}
            onCancel={close}
          >
            <ErrorBanner error={deletion.error} />
          </ConfirmDialog>
        </>
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  name: { flex: 1 },
});
