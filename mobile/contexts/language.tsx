import { languages, type Language } from '@expense-approval/core/contracts/vocabulary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { wordingFor, type Wording } from '@/i18n/wording';

const storageKey = 'language';

export interface LanguageChoice extends Wording {
  setLanguage(language: Language): void;
}

function known(code: string | null | undefined): Language | undefined {
  return languages.find((language) => language === code);
}

export function deviceLanguage(): Language {
  return getLocales().flatMap(({ languageCode }) => known(languageCode) ?? [])[0] ?? 'en';
}

export const LanguageContext = createContext<LanguageChoice | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const [language, setCurrent] = useState<Language>();

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((stored) => setCurrent(known(stored) ?? deviceLanguage()));
  }, []);

  const choice = useMemo(
    () =>
      language && {
        ...wordingFor(language),
        setLanguage(chosen: Language) {
          setCurrent(chosen);
          void AsyncStorage.setItem(storageKey, chosen);
        },
      },
    [language],
  );

  return choice && <LanguageContext value={choice}>{children}</LanguageContext>;
}
