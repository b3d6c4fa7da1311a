import { useEffect, useState } from 'react';
import { isOnline } from '@/services/connectivity';
import { showToast } from '@/services/toast';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee, useMe, useSavePreferences } from './useMe';
import { useOnline } from '@/hooks/device/useOnline';

/** Keeps the app's language and the account's, which mail is written in, the same. The latest choice wins. */
export function useAccountLanguage(): void {
  const { t, language, unsent, adoptLanguage } = useI18n();
  const accountLanguage = useEmployee().language;
  const { mutate } = useSavePreferences();
  const online = useOnline();
  const toAdopt = unsent ? null : accountLanguage;
  // A stored copy may say that the account has no language long after it got one.
  const [startedAt] = useState(Date.now);
  const isCurrent = useMe().dataUpdatedAt >= startedAt;
  const mustSend = online && (unsent || (isCurrent && accountLanguage === null));

  useEffect(() => {
    // A slow answer about an earlier choice must not undo a later one.
    let isLatest = true;
    function send(): void {
      if (!isLatest) return;
      mutate({ language }, { onSuccess: () => isLatest && adoptLanguage(language), onError: offerRetry });
    }
    function offerRetry(): void {
      // A choice made offline is sent by itself later.
      if (isLatest && unsent && isOnline())
        showToast(t('profile.languageNotSaved'), { label: t('common.retry'), onPress: send });
    }
    if (mustSend) send();
    if (toAdopt !== null && toAdopt !== language) adoptLanguage(toAdopt);
    return () => void (isLatest = false);
  }, [toAdopt, language, unsent, mustSend, mutate, adoptLanguage, t]);
}
