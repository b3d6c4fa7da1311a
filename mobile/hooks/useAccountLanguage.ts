import { useEffect } from 'react';
import { useI18n } from './useI18n';
import { useEmployee, useSavePreferences } from './useMe';
import { useOnline } from './useOnline';

/** Keeps the app's language and the account's, which mail is written in, the same. The latest choice wins. */
export function useAccountLanguage(): void {
  const { language, unsent, adoptLanguage } = useI18n();
  const accountLanguage = useEmployee().language;
  const { mutate } = useSavePreferences();
  const online = useOnline();
  const toAdopt = unsent ? null : accountLanguage;

  useEffect(() => {
    // A slow answer about an earlier choice must not undo a later one.
    let isLatest = true;
    if (toAdopt === null && online)
      mutate({ language }, { onSuccess: () => isLatest && adoptLanguage(language) });
    if (toAdopt !== null && toAdopt !== language) adoptLanguage(toAdopt);
    return () => void (isLatest = false);
  }, [toAdopt, language, online, mutate, adoptLanguage]);
}
