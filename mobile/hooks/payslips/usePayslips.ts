import type { Payslip, PayslipMonth } from '@expense-approval/core/contracts/payslips';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ApiProblem, callApi } from '@/services/http';
import { synced } from '@/services/queries';

export function usePayslipMonths(): UseQueryResult<{ items: PayslipMonth[] }> {
  return useQuery({
    queryKey: ['payslip-months'],
    queryFn: ({ signal }) => callApi<{ items: PayslipMonth[] }>('GET', '/payslips', { signal }),
    meta: synced,
  });
}

interface OpenPayslip {
  data: Payslip | undefined;
  error: unknown;
  fetchStatus: 'idle';
  refetch(): void;
}

/**
 * Holds a payslip in the component's state and nowhere else, so not in the query cache.
 * `onLock` is called when it may no longer be shown.
 */
export function useOpenPayslip(period: string, onLock: () => void): OpenPayslip {
  const [{ data, error }, setOutcome] = useState<{ data?: Payslip; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const [covered, setCovered] = useState(AppState.currentState === 'inactive');

  useEffect(() => {
    const controller = new AbortController();
    callApi<Payslip>('GET', `/payslips/${encodeURIComponent(period)}`, { signal: controller.signal }).then(
      (payslip) => setOutcome({ data: payslip }),
      (failure: unknown) => {
        if (controller.signal.aborted) return;
        if (failure instanceof ApiProblem && failure.problem.code === 'reverifyRequired') onLock();
        else setOutcome({ error: failure });
      },
    );
    return () => controller.abort();
  }, [period, attempt, onLock]);

  useEffect(() => {
    if (!data) return;
    const timer = setTimeout(onLock, data.visibleForSeconds * 1000);
    return () => clearTimeout(timer);
  }, [data, onLock]);

  useEffect(() => {
    // iOS is inactive in the app switcher, but also during Face ID's own prompt, so that only covers.
    const watch = AppState.addEventListener('change', (state) =>
      state === 'background' ? onLock() : setCovered(state === 'inactive'),
    );
    return () => watch.remove();
  }, [onLock]);

  function refetch(): void {
    setOutcome({});
    setAttempt(attempt + 1);
  }

  return { data: covered ? undefined : data, error, fetchStatus: 'idle', refetch };
}
