import type { Dashboard } from '@expense-approval/core/contracts/dashboards';
import { applyEdit, type DashboardEdit } from '@expense-approval/core/indicators/edits';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createDashboard, dashboardPath, sendEdit } from '@/services/dashboards';
import { callApi } from '@/services/http';
import { synced } from '@/services/queries';
import { showToast } from '@/services/toast';
import { useI18n } from '@/hooks/wording/useI18n';
import { readingsKey } from './useIndicators';

const queryKey = ['dashboards'];

function editsKey(id: string): string[] {
  return ['dashboard-edits', id];
}

export function useDashboards(refetchInterval: number | false = false): UseQueryResult<Dashboard[]> {
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) =>
      (await callApi<{ items: Dashboard[] }>('GET', '/dashboards', { signal })).items,
    // `false` would also turn off the default, which asks again after a failure.
    ...(refetchInterval && { refetchInterval }),
    meta: synced,
  });
}

async function changeList(client: QueryClient, change: (list: Dashboard[]) => Dashboard[]): Promise<void> {
  // An answer still on its way was read before this change.
  await client.cancelQueries({ queryKey });
  client.setQueryData<Dashboard[]>(queryKey, (list = []) => change(list));
}

interface OneDashboard {
  query: UseQueryResult<Dashboard[]>;
  /** With the edits that are still being sent. */
  dashboard: Dashboard | undefined;
  /** The server no longer lists it. */
  gone: boolean;
}

export function useDashboard(id: string, refetchInterval?: number | false): OneDashboard {
  const query = useDashboards(refetchInterval);
  const unsent = useMutationState({
    filters: { mutationKey: editsKey(id), status: 'pending' },
    select: ({ state }) => state.variables as DashboardEdit,
  });
  const stored = query.data?.find((dashboard) => dashboard.id === id);
  return {
    query,
    dashboard: stored && unsent.reduce(applyEdit, stored),
    gone: !stored && query.isSuccess && query.fetchStatus === 'idle',
  };
}

/** Edits show at once and are sent one after the other. One that fails is taken back, with a message. */
export function useEditDashboard(id: string): UseMutationResult<Dashboard, Error, DashboardEdit> {
  const client = useQueryClient();
  const { t, describeError } = useI18n();
  return useMutation({
    mutationKey: editsKey(id),
    scope: { id: dashboardPath(id) },
    mutationFn: (edit: DashboardEdit) => sendEdit(id, edit),
    async onSuccess(saved) {
      await changeList(client, (list) => list.map((each) => (each.id === id ? saved : each)));
      void client.invalidateQueries({ queryKey: readingsKey(dashboardPath(id)) });
    },
    onError(error) {
      showToast(t('dashboards.notSaved', { reason: describeError(error) }));
      void client.invalidateQueries({ queryKey });
    },
  });
}

export function useCreateDashboard(): UseMutationResult<Dashboard, Error, Pick<Dashboard, 'id' | 'name'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: createDashboard,
    onSuccess: (saved) => changeList(client, (list) => [saved, ...list.filter(({ id }) => id !== saved.id)]),
  });
}

export function useDeleteDashboard(id: string): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    scope: { id: dashboardPath(id) },
    mutationFn: () => callApi<void>('DELETE', dashboardPath(id)),
    onSuccess: () => changeList(client, (list) => list.filter((each) => each.id !== id)),
    onError: () => void client.invalidateQueries({ queryKey }),
  });
}
