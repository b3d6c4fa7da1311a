import type { Fault } from './contracts/problem';
import { limits } from './limits';

/** An empty field is `null`, not a fault: whether it may stay empty is decided at submit. */
export type Parsed = { value: number | null; fault?: undefined } | { value?: undefined; fault: Fault };

const currencyMark = /^(?:(?:US|HK|CN)?[¥$€£₩₹]|RMB|CNY) ?| ?(?:[¥$€£元]|RMB|CNY)$/gi;
const plain = /^(?:\d+(?:\.\d*)?|\.\d+)$/;
const grouped = /^[1-9]\d{0,2}([, ])\d{3}(?:\1\d{3})*(?:\.\d*)?$/;

/** Only full-width forms are folded: folding everything would read `10²` as 102. */
function narrow(typed: string): string {
  return typed
    .replace(/[\uff00-\uffef]+/g, (wide) => wide.normalize('NFKC'))
    .replaceAll('。', '.')
    .replace('−', '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads a number as people type it: grouped, full-width, with a currency sign or spaces around. */
export function parseDecimal(typed: string, places: number): Parsed {
  const text = narrow(typed);
  if (text === '') return { value: null };
  const negative = text.replace(currencyMark, '').startsWith('-');
  const digits = (negative ? text.replace('-', '') : text).replace(currencyMark, '');
  if (!plain.test(digits) && !grouped.test(digits)) {
    return { fault: { code: /^[\d. ]*,[\d., ]*$/.test(digits) ? 'ambiguousComma' : 'notANumber' } };
  }
  if ((digits.split('.')[1]?.length ?? 0) > places) {
    return { fault: places === 0 ? { code: 'notWhole' } : { code: 'tooManyDecimals', limit: places } };
  }
  const size = Number(digits.replace(/[, ]/g, ''));
  return { value: negative && size > 0 ? -size : size };
}

function parsePositive(typed: string, places: number, below: number, limit = below): Parsed {
  const parsed = parseDecimal(typed, places);
  if (parsed.fault || parsed.value === null) return parsed;
  if (parsed.value <= 0) return { fault: { code: 'notPositive' } };
  return parsed.value < below ? parsed : { fault: { code: 'tooLarge', limit } };
}

export function parseAmount(typed: string): Parsed {
  return parsePositive(typed, limits.amountPlaces, limits.amount);
}

export function parseRate(typed: string): Parsed {
  return parsePositive(typed, limits.ratePlaces, limits.rate);
}

export function parseNights(typed: string): Parsed {
  return parsePositive(typed, 0, limits.spanDays + 1, limits.spanDays);
}
