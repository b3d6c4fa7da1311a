import { I18n } from 'i18n-js';
import type { Language } from '../contracts/vocabulary';
import type { sharedAreas } from './texts';
import type { KeysOf } from './texts/define';

type Areas = Record<string, Record<Language, object>>;

export type KeyIn<Source extends Areas> = KeysOf<{ [Name in keyof Source]: Source[Name]['en'] }>;
export type TextKey = KeyIn<typeof sharedAreas>;
export type Translate<Key = TextKey> = (key: Key, values?: Record<string, string | number>) => string;

export function translators<Source extends Areas>(
  areas: Source,
): (language: Language) => Translate<KeyIn<Source>> {
  const textsIn = (language: Language): object =>
    Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
  const i18n = new I18n({ en: textsIn('en'), zh: textsIn('zh') });
  // One pass, so that a name or title that looks like a placeholder stays as it was typed.
  i18n.interpolate = (_i18n, phrase, values) =>
    phrase.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder));
  return (language) => (key, values) => i18n.t(key, { ...values, locale: language });
}
