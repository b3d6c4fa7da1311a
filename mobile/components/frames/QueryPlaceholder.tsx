import type { FetchStatus } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { Text } from '@/components/kit/text/Text';
import { colors, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { probeServer } from '@/services/connectivity';
import { isNotFound } from '@/services/request-cache';

const slowAfterMs = 5_000;

/** The part of a query's result that the frames read. */
export interface Loadable<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch(options?: { cancelRefetch?: boolean }): unknown;
}

export function Loading(): ReactNode {
  const { t } = useI18n();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), slowAfterMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brand} />
      {slow && (
        <Text variant="small" color="muted">
          {t('common.slow')}
        </Text>
      )}
    </View>
  );
}

/** Stands in for data that is not there: loading, out of reach, or failed with a way to try again. */
export function QueryPlaceholder({ query }: { query: Loadable }): ReactNode {
  const { t, describeError } = useI18n();
  const online = useOnline();

  if (!online) {
    return (
      <EmptyState icon="cloud-off-outline" title={t('common.notSynced')} message={t('common.notSyncedHint')}>
        <Button variant="secondary" label={t('common.retry')} onPress={probeServer} />
      </EmptyState>
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={describeError(query.error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** A query's data, unless the server has since said that it is gone or no longer this user's to read. */
export function readableData<Data>({ data, error }: Loadable<Data>): Data | undefined {
  return isNotFound(error) ? undefined : data;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
