import { dayToLocalDate, yearOf, type Day } from '@expense-approval/core/calendar';
import type { Fault } from '@expense-approval/core/contracts/problem';
import { approverRoles, type Language } from '@expense-approval/core/contracts/vocabulary';
import { ApiProblem, Unreachable } from '@/services/http';
import { translatorFor, type Translate } from './translate';

export interface Wording {
  t: Translate;
  language: Language;
  /** `CNY 1,280.50` */
  formatMoney(amount: number, currency: string): string;
  /** `1,280.5`, with at most that many decimal places. */
  formatNumber(value: number, places?: number): string;
  formatDay(day: Day): string;
  formatDayRange(start: Day, end: Day): string;
  /** Takes `2027-03`. */
  formatMonth(month: string): string;
  /** Date and time in the device's zone. */
  formatMoment(moment: string): string;
  /** The date alone, in the device's zone. */
  formatMomentDay(moment: string): string;
  formatDays(count: number): string;
  nameOf(record: { name: string; nameZh?: string | null }): string;
  describeFault(fault: Fault): string;
  describeError(error: unknown): string;
}

const locales: Record<Language, string> = { en: 'en-GB', zh: 'zh-CN' };

export function wordingFor(language: Language): Wording {
  const t = translatorFor(language);
  const locale = locales[language];
  const cents = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const monthNames = t('common.date.months').split(' ');

  function formatNumber(value: number, places = 10): string {
    return value.toLocaleString(locale, { maximumFractionDigits: places });
  }

  // Worded here rather than by Intl, whose patterns differ between Hermes on iOS, on Android, and browsers.
  function wordDate(date: Date, pattern: 'full' | 'withoutYear' | 'month'): string {
    const month = monthNames[date.getMonth()] ?? '';
    return t(`common.date.${pattern}`, { year: date.getFullYear(), month, day: date.getDate() });
  }

  function formatDay(day: Day): string {
    return wordDate(dayToLocalDate(day), 'full');
  }

  function formatDayRange(start: Day, end: Day): string {
    if (start === end) return formatDay(start);
    if (yearOf(start) !== yearOf(end)) return `${formatDay(start)} – ${formatDay(end)}`;
    const short = (day: Day): string => wordDate(dayToLocalDate(day), 'withoutYear');
    return language === 'zh' ? `${formatDay(start)} – ${short(end)}` : `${short(start)} – ${formatDay(end)}`;
  }

  function formatMoment(moment: string): string {
    const date = new Date(moment);
    const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
    return t('common.date.withTime', { date: wordDate(date, 'full'), time });
  }

  function describeFault({ code, limit }: Fault): string {
    return t(`faults.${code}`, { limit: formatNumber(limit ?? 0), count: limit ?? 0 });
  }

  function describeError(error: unknown): string {
    if (error instanceof Unreachable) return t(error.timedOut ? 'problems.timeout' : 'problems.offline');
    if (!(error instanceof ApiProblem)) return t('problems.unexpected');
    const { code, retryAfterSeconds, missingRole } = error.problem;
    const role = approverRoles.find((known) => known === missingRole);
    if (role) return t('problems.noApproverFor', { role: t(`vocabulary.approverRole.${role}`) });
    return t(`problems.${code}`, { count: Math.max(1, Math.ceil((retryAfterSeconds ?? 0) / 60)) });
  }

  return {
    t,
    language,
    formatMoney: (amount, currency) => `${currency} ${cents.format(amount)}`,
    formatNumber,
    formatDay,
    formatDayRange,
    formatMonth: (month) => wordDate(dayToLocalDate(`${month}-01`), 'month'),
    formatMoment,
    formatMomentDay: (moment) => wordDate(new Date(moment), 'full'),
    formatDays: (count) => t('common.days', { count }),
    nameOf: ({ name, nameZh }) => (language === 'zh' && nameZh ? nameZh : name),
    describeFault,
    describeError,
  };
}
