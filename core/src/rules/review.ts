/** What the three reviews share. Each of `trip.ts`, `claim.ts` and `leave.ts` has one, for device and server. */
import { type Day, nightsBetween } from '../calendar';
import type { Assessment, Notice } from '../contracts/assessment';
import { characterCount } from '../contracts/primitives';
import type { FieldError } from '../contracts/problem';
import { limits } from '../limits';

export interface Review {
  assessment: Assessment;
  /** What stands in the way of submitting. */
  errors: FieldError[];
}

export function missingFields<Values>(
  values: Values,
  names: (keyof Values & string)[],
  prefix = '',
): FieldError[] {
  return names
    .filter((name) => values[name] === null || values[name] === '')
    .map((name) => ({ path: prefix + name, code: 'required' }));
}

export function isReason(text: string | null | undefined): boolean {
  return characterCount(text?.trim() ?? '') >= limits.shortestReason;
}

export function reasonErrors(path: string, text: string | null | undefined): FieldError[] {
  return isReason(text) ? [] : [{ path, code: 'reasonRequired', limit: limits.shortestReason }];
}

export function spanErrors(path: string, start: Day | null, end: Day | null): FieldError[] {
  if (!start || !end) return [];
  if (end < start) return [{ path, code: 'endBeforeStart' }];
  const tooLong = nightsBetween(start, end) >= limits.spanDays;
  return tooLong ? [{ path, code: 'spanTooLong', limit: limits.spanDays }] : [];
}

const pastAfterDays = 30;

export function pastDatesNotices(end: Day, today: Day): Notice[] {
  return nightsBetween(end, today) > pastAfterDays ? [{ kind: 'pastDates' }] : [];
}

export function unknownChoice(
  path: string,
  id: string | null,
  choices: readonly { id: string }[],
): FieldError[] {
  return id === null || choices.some((choice) => choice.id === id) ? [] : [{ path, code: 'unknown' }];
}

export function costCentreErrors(chosen: string | null | undefined, known: readonly string[]): FieldError[] {
  return !chosen || known.includes(chosen) ? [] : [{ path: 'costCentre', code: 'unknown' }];
}
