import { dayToLocalDate, yearOf, type Day } from '../calendar';
import type { Language } from '../contracts/vocabulary';
import type { Translate } from './translate';

export interface DateWording {
  formatDay(day: Day): string;
  formatDayRange(start: Day, end: Day): string;
  /** Takes `2027-03`. */
  formatMonth(month: string): string;
  /** Date and time. */
  formatMoment(moment: string): string;
  /** The date alone. */
  formatMomentDay(moment: string): string;
}

/** Gives a date whose fields read in the zone that moments are to be shown in. */
export type InZone = (moment: string) => Date;

export function dateWording(t: Translate, language: Language, inZone: InZone): DateWording {
  const monthNames = t('common.date.months').split(' ');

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
    const date = inZone(moment);
    const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
    return t('common.date.withTime', { date: wordDate(date, 'full'), time });
  }

  return {
    formatDay,
    formatDayRange,
    formatMonth: (month) => wordDate(dayToLocalDate(`${month}-01`), 'month'),
    formatMoment,
    formatMomentDay: (moment) => wordDate(inZone(moment), 'full'),
  };
}
