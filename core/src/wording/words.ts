import type { Reference } from '../contracts/reference';
import type { Language } from '../contracts/vocabulary';
import { formatMoney } from '../money';
import { type DateWording, type InZone, dateWording } from './dates';
import type { Translate } from './translate';

/** One language's texts and formats. */
export interface Words extends DateWording {
  t: Translate;
  language: Language;
  /** `CNY 1,280.50`, which never breaks over lines. */
  formatMoney(amount: number, currency: string): string;
  /** `1,280.5`, with at most that many decimal places. */
  formatNumber(value: number, places?: number): string;
  formatDays(count: number): string;
  nameOf(record: { name: string; nameZh?: string | null }): string;
}

/** With what it takes to word an organisation's requests. */
export interface OrganisationWords extends Words {
  /** Undefined until a device has it. */
  reference: Pick<Reference, 'cities' | 'leaveTypes'> | undefined;
  /** In the organisation's currency. */
  baseMoney(amount: number): string;
}

const locales: Record<Language, string> = { en: 'en-GB', zh: 'zh-CN' };

/** Moments are in the device's zone, unless `inZone` says otherwise. */
export function wordsFor(
  t: Translate,
  language: Language,
  inZone: InZone = (moment) => new Date(moment),
): Words {
  return {
    t,
    language,
    formatMoney,
    formatNumber: (value, places = 10) =>
      value.toLocaleString(locales[language], { maximumFractionDigits: places }),
    ...dateWording(t, language, inZone),
    formatDays: (count) => t('common.days', { count }),
    nameOf: ({ name, nameZh }) => (language === 'zh' && nameZh ? nameZh : name),
  };
}
