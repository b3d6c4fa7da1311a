import { languages, type Language } from '@expense-approval/core/contracts/vocabulary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { wordingFor, type Wording } from '@/i18n/wording';

const storageKey = 'language';

interface Setting {
  language: Language;
  /** Chosen on this device, and not yet saved to the account. */
  unsent: boolean;
}

export interface LanguageChoice extends Wording, Setting {
  chooseLanguage(language: Language): void;
  /** Takes the language that the account has. */
  adoptLanguage(language: Language): void;
}

export function deviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) => languages.filter((known) => known === languageCode))[0] ?? 'en'
  );
}

export const LanguageContext = createContext<LanguageChoice | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const [setting, setSetting] = useState<Setting>();

  useEffect(() => {
    void AsyncStorage.getItem(storageKey)
      .then((stored) => JSON.parse(stored ?? 'null') as Setting | null)
      .catch(() => null)
      .then((stored) => setSetting(stored ?? { language: deviceLanguage(), unsent: false }));
  }, []);

  const keep = useCallback((next: Setting) => {
    setSetting(next);
    void AsyncStorage.setItem(storageKey, JSON.stringify(next));
  }, []);

  const choice = useMemo(
    (): LanguageChoice | undefined =>
      setting && {
        ...wordingFor(setting.language),
        unsent: setting.unsent,
        chooseLanguage: (language) => keep({ language, unsent: true }),
        adoptLanguage: (language) => keep({ language, unsent: false }),
      },
    [setting, keep],
  );

  return choice && <LanguageContext value={choice}>{children}</LanguageContext>;
}
