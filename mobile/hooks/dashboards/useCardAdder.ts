import { limits } from '@expense-approval/core/limits';
import { useDashboard, useEditDashboard } from './useDashboards';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';

export interface CardAdder {
  has(code: string): boolean;
  add(code: string): void;
  disabled: boolean;
  /** Set when the dashboard has no room left. */
  fullMessage: string | null;
}

export function useCardAdder(dashboardId: string): CardAdder {
  const { t } = useI18n();
  const online = useOnline();
  const { dashboard } = useDashboard(dashboardId);
  const edit = useEditDashboard(dashboardId);
  const cards = dashboard?.cards ?? [];
  const full = cards.length >= limits.dashboardCards;
  return {
    has: (code) => cards.some(({ indicatorId }) => indicatorId === code),
    add: (indicatorId) => edit.mutate({ kind: 'addCard', indicatorId }),
    disabled: full || !online || !dashboard,
    fullMessage: full ? t('dashboards.full', { count: limits.dashboardCards }) : null,
  };
}
