import type { PeriodChoice } from '@expense-approval/core/contracts/dashboards';
import { useCallback, useState, type ReactNode } from 'react';
import { CardGrid } from '@/components/dashboards/CardGrid';
import { PeriodPicker } from '@/components/dashboards/PeriodPicker';
import { DetailFrame } from '@/components/frames/DetailFrame';
import { FullWidth } from '@/components/frames/FullWidth';
import { QueryPlaceholder } from '@/components/frames/QueryPlaceholder';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { column } from '@/constants/theme';
import { useDashboard } from '@/hooks/dashboards/useDashboards';
import { useI18n } from '@/hooks/wording/useI18n';
import {
  screenErrorOf,
  useIndicators,
  useReadings,
  useReadingsInterval,
} from '@/hooks/dashboards/useIndicators';
import { useParams, useRouter } from '@/hooks/navigation/useRouter';
import { dashboardPath } from '@/services/dashboards';

export default function DashboardView(): ReactNode {
  const { id } = useParams<'DashboardDetail'>();
  const { t } = useI18n();
  const router = useRouter();
  const [choice, setChoice] = useState<PeriodChoice>({ granularity: 'month' });
  // The figures follow the server's cards, so the cards on screen must too.
  const { dashboard, query: list } = useDashboard(id, useReadingsInterval());
  const library = useIndicators();
  const readings = useReadings(dashboardPath(id), choice);
  const { refetch: refetchList } = list;
  const { refetch: refetchReadings } = readings;
  const refetch = useCallback(
    () => Promise.all([refetchList(), refetchReadings()]),
    [refetchList, refetchReadings],
  );
  const query = {
    data: dashboard,
    error: screenErrorOf(readings) ?? list.error,
    fetchStatus: readings.fetchStatus,
    refetch,
  };
  const openLibrary = (): void => router.push({ screen: 'DashboardLibrary', params: { id } });

  return (
    <FullWidth>
      <DetailFrame
        title={dashboard?.name ?? t('dashboards.list')}
        parent={{ screen: 'DashboardList' }}
        query={query}
        trailing={
          dashboard && (
            <IconButton
              icon="pencil-outline"
              label={t('dashboards.edit')}
              onPress={() => router.push({ screen: 'DashboardArrange', params: { id } })}
            />
          )
        }
        actions={({ cards }) =>
          cards.length > 0 && (
            <Button icon="plus" label={t('dashboards.library.open')} style={column} onPress={openLibrary} />
          )
        }
      >
        {({ cards }) =>
          cards.length === 0 ? (
            <EmptyState
              icon="chart-line"
              title={t('dashboards.noCards')}
              message={t('dashboards.noCardsHint')}
            >
              <Button label={t('dashboards.library.open')} onPress={openLibrary} />
            </EmptyState>
          ) : (
            <>
              <PeriodPicker choice={choice} readings={readings.data} onChange={setChoice} />
              {readings.data && library.data ? (
                <CardGrid cards={cards} readings={readings.data} />
              ) : (
                <QueryPlaceholder query={readings.data ? library : readings} />
              )}
            </>
          )
        }
      </DetailFrame>
    </FullWidth>
  );
}
