import type { ReactNode } from 'react';
import { useCurrentError } from '@/hooks/device/useCurrentError';
import { useI18n } from '@/hooks/wording/useI18n';
import { Banner } from './Banner';

/** Why a call failed, if one did and the cause may still hold. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { describeError } = useI18n();
  return useCurrentError(error) ? <Banner tone="error" message={describeError(error)} /> : null;
}
