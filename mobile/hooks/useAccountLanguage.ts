import { useEffect, useState } from 'react';
import { useI18n } from './useI18n';
import { useEmployee, useMe, useSavePreferences } from './useMe';
import { useOnline } from './useOnline';

/** Keeps the app's language and the account's, which mail is written in, the same. The latest choice wins. */
export function useAccountLanguage(): void {
  const { language, unsent, adoptLanguage } = useI18n();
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
    if (mustSend) mutate({ language }, { onSuccess: () => isLatest && adoptLanguage(language) });
    if (toAdopt !== null && toAdopt !== language) adoptLanguage(toAdopt);
    return () => void (isLatest = false);
  }, [toAdopt, language, mustSend, mutate, adoptLanguage]);
}
