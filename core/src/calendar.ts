import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `2027-03-01`: the same in every time zone, and ordered as text. */
export type Day = string;

/** Midnight of that day on this device, for pickers and formatters. Never store or send it. */
export function dayToLocalDate(day: Day): Date {
  return parseISO(day);
}

export function localDateToDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Counts in UTC, where no day is short or missing, so the device's zone cannot move a date. */
export function shiftDay(day: Day, days: number): Day {
  return days === 0 ? day : new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);
}

export function nightsBetween(start: Day, end: Day): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function consecutiveDays(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}

export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

const zones = new Map<string, { format: Intl.DateTimeFormat; second?: number; day: Day }>();

/** The day that a moment falls on in a time zone. The last answer is kept, since most callers ask about now. */
export function dayIn(timeZone: string, moment: Date): Day {
  // Swedish dates are ISO dates, and Hermes has no formatToParts on every platform.
  const zone = zones.get(timeZone) ?? { format: new Intl.DateTimeFormat('sv-SE', { timeZone }), day: '' };
  const second = Math.floor(moment.getTime() / millisecondsInSecond);
  if (zone.second !== second)
    zones.set(timeZone, Object.assign(zone, { second, day: zone.format.format(moment) }));
  return zone.day;
}
