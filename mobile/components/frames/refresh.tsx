import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { Banner } from '@/components/kit/feedback/Banner';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { colors } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { useRefreshOnFocus } from '@/hooks/navigation/useRefreshOnFocus';
import { probeServer } from '@/services/connectivity';
import type { Loadable } from './QueryPlaceholder';

interface Refresh {
  control: ReactElement<RefreshControlProps> | undefined;
  /** A browser has no pull to refresh. */
  button: ReactNode;
  /** Says that what is shown could not be brought up to date. */
  failure: ReactNode;
}

/** The ways in which a frame's data is asked for again, coming back to the screen included. */
export function useRefresh(query: Loadable, refreshMore?: () => unknown): Refresh {
  const { t, describeError } = useI18n();
  const online = useOnline();
  const [asked, setAsked] = useState(false);
  useRefreshOnFocus(query.refetch);

  async function refresh(): Promise<void> {
    setAsked(true);
    await (online ? Promise.all([query.refetch(), refreshMore?.()]) : probeServer());
    setAsked(false);
  }

  const refreshing = asked && query.fetchStatus === 'fetching';
  const cannotPull = Platform.OS === 'web';
  return {
    control: cannotPull ? undefined : (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    ),
    button: cannotPull && (
      <IconButton icon="refresh" label={t('common.refresh')} disabled={refreshing} onPress={refresh} />
    ),
    failure:
      online && query.error ? (
        <Banner tone="error" title={t('common.refreshFailed')} message={describeError(query.error)} />
      ) : null,
  };
}
