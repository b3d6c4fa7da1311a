import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Header } from '@/components/frames/Header';
import { QueryPlaceholder } from '@/components/frames/QueryPlaceholder';
import { Screen } from '@/components/frames/Screen';
import { useI18n } from '@/hooks/wording/useI18n';
import { reloadIfOutdated } from '@/services/page';
import type * as native from './load-screens';

// The app's only import(): Expo would put whatever two such pieces share into the first load.
const screensQuery = queryOptions({
  queryKey: ['screens'],
  queryFn: () =>
    import('./deferred-screens').then(
      ({ deferredScreens }) => deferredScreens,
      (error: unknown) => {
        // A new release takes the old one's files away.
        reloadIfOutdated();
        throw error;
      },
    ),
  staleTime: Infinity,
  // Offline, the service worker has them.
  networkMode: 'always',
  refetchOnReconnect: true,
});

export const screenNamed: typeof native.screenNamed = (name) =>
  function DeferredScreen() {
    const { t } = useI18n();
    const query = useQuery(screensQuery);
    const Loaded = query.data?.[name];
    if (Loaded) return <Loaded />;
    return (
      <Screen header={query.isError && <Header title={t('common.appName')} />}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  };

/** Loads them from the offline copy once that is complete, or at the first touch, so that no screen waits. */
export const useScreensAhead: typeof native.useScreensAhead = function useScreensAhead() {
  const client = useQueryClient();
  useEffect(() => {
    const listening = new AbortController();
    const load = (): void => void client.prefetchQuery(screensQuery);
    for (const event of ['pointerdown', 'keydown'])
      window.addEventListener(event, load, { once: true, capture: true, signal: listening.signal });
    if ('serviceWorker' in navigator) void navigator.serviceWorker.ready.then(load);
    else load();
    return () => listening.abort();
  }, [client]);
};
