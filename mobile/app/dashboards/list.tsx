import { dashboardNameSchema } from '@expense-approval/core/contracts/dashboards';
import { limits } from '@expense-approval/core/limits';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { NameDialog } from '@/components/dashboards/NameDialog';
import { ListFrame } from '@/components/frames/ListFrame';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { LinkCard } from '@/components/kit/cards/LinkCard';
import { useCreateDashboard, useDashboards } from '@/hooks/dashboards/useDashboards';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouter } from '@/hooks/navigation/useRouter';
import { dashboardLink } from '@/services/links';
import { showToast } from '@/services/toast';

export default function Dashboards(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const query = useDashboards();
  const create = useCreateDashboard();
  // Chosen when the dialog opens, so that trying again after a lost reply makes no second dashboard.
  const [newId, setNewId] = useState<string | null>(null);
  const items = query.data ?? [];

  function startCreating(): void {
    if (items.length < limits.dashboardsPerEmployee) setNewId(randomUUID());
    else showToast(t('dashboards.tooMany', { count: limits.dashboardsPerEmployee }));
  }

  async function createAndOpen(id: string, name: string): Promise<void> {
    await create.mutateAsync({ id, name });
    router.push(dashboardLink(id));
  }

  return (
    <>
      <ListFrame
        title={t('dashboards.list')}
        count={items.length}
        add={items.length > 0 ? { label: t('dashboards.create'), onPress: startCreating } : undefined}
        query={query}
        items={items}
        keyOf={({ id }) => id}
        renderItem={({ id, name, cards }) => (
          <LinkCard
            icon="view-dashboard-outline"
            title={name}
            detail={t('dashboards.cardCount', { count: cards.length })}
            onPress={() => router.push(dashboardLink(id))}
          />
        )}
        empty={
          <EmptyState
            icon="view-dashboard-outline"
            title={t('dashboards.empty')}
            message={t('dashboards.emptyHint')}
          >
            <Button label={t('dashboards.create')} onPress={startCreating} />
          </EmptyState>
        }
      />
      {newId && (
        <NameDialog
          title={t('dashboards.create')}
          label={t('dashboards.name')}
          confirmLabel={t('dashboards.confirmCreate')}
          schema={dashboardNameSchema}
          save={(name) => createAndOpen(newId, name)}
          onClose={() => setNewId(null)}
        />
      )}
    </>
  );
}
