import type { Fault } from './contracts/problem';
import { splitCurrencySigns } from './currency-signs';
import { limits } from './limits';
import { Decimal } from './money';

/** An empty field is `null`, not a fault: whether it may stay empty is decided at submit. */
export type Parsed = { value: number | null; fault?: undefined } | { value?: undefined; fault: Fault };

export type DecimalMark = '.' | ',';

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

function isNumeral(digits: string): boolean {
  return plain.test(digits) || grouped.test(digits);
}

/** `1,280.50` for `1.280,50`, and the other way round. */
export function swapMarks(typed: string): string {
  return narrow(typed).replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
}

/** Never in exponent form, which a rate of 0.0000007 would otherwise take. */
export function typedNumber(value: number | null, mark: DecimalMark): string {
  return value === null ? '' : new Decimal(value).toFixed().replace('.', mark);
}

/**
 * Reads a number as people type it: grouped, full-width, with a currency sign or spaces around.
 * Where the mark is a comma, `12.5` is read too, since that is how the app prints it.
 */
export function parseDecimal(typed: string, places: number, mark: DecimalMark = '.'): Parsed {
  const text = narrow(typed);
  if (text === '') return { value: null };
  const negative = text.replace(currencyMark, '').startsWith('-');
  const written = (negative ? text.replace('-', '') : text).replace(currencyMark, '');
  const digits = mark === ',' && isNumeral(swapMarks(written)) ? swapMarks(written) : written;
  if (!isNumeral(digits)) {
    const mayBeDecimalComma = mark === '.' && /^[\d. ]*,[\d., ]*$/.test(digits);
    return { fault: { code: mayBeDecimalComma ? 'ambiguousComma' : 'notANumber' } };
  }
  if ((digits.split('.')[1]?.length ?? 0) > places) {
    return { fault: places === 0 ? { code: 'notWhole' } : { code: 'tooManyDecimals', limit: places } };
  }
  const size = Number(digits.replace(/[, ]/g, ''));
  return { value: negative && size > 0 ? -size : size };
}

function positive(parsed: Parsed, below: number, limit = below): Parsed {
  if (parsed.fault || parsed.value === null) return parsed;
  if (parsed.value <= 0) return { fault: { code: 'notPositive' } };
  return parsed.value < below ? parsed : { fault: { code: 'tooLarge', limit } };
}

/** The currency that an amount names beyond doubt: USD for `US$50`, and none for `$50`. */
export function currencyNamedIn(typed: string): string | undefined {
  const { currencies } = splitCurrencySigns(narrow(typed));
  return currencies?.length === 1 ? currencies[0] : undefined;
}

function parseMoney(typed: string, mark: DecimalMark, currency: string | null): Parsed {
  const { number, currencies } = splitCurrencySigns(narrow(typed));
  if (currencies && currency && !currencies.includes(currency)) return { fault: { code: 'otherCurrency' } };
  if (currencies && number === '') return { fault: { code: 'notANumber' } };
  return parseDecimal(number, limits.amountPlaces, mark);
}

/** With a `currency`, the sign of any other is a fault. */
export function parseAmount(typed: string, mark: DecimalMark = '.', currency: string | null = null): Parsed {
  return positive(parseMoney(typed, mark, currency), limits.amount);
}

export function parseAmountOrZero(typed: string, mark: DecimalMark, currency: string): Parsed {
  const parsed = parseMoney(typed, mark, currency);
  return (parsed.value ?? 0) < 0 ? { fault: { code: 'negative' } } : parsed;
}

/** A rate may well have three decimals, so `7,125` is read only where the comma is the decimal mark. */
export function parseRate(typed: string, mark: DecimalMark = '.'): Parsed {
  const separator = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/.exec(narrow(typed))?.[1];
  if (separator && separator !== mark)
    return { fault: { code: mark === '.' ? 'commaInRate' : 'pointInRate' } };
  return positive(parseDecimal(typed, limits.ratePlaces, mark), limits.rate);
}

export function parseAttendees(typed: string, mark: DecimalMark = '.'): Parsed {
  return positive(parseDecimal(typed, 0, mark), limits.attendees + 1, limits.attendees);
}

export function parseNights(typed: string, mark: DecimalMark = '.'): Parsed {
  return positive(parseDecimal(typed, 0, mark), limits.spanDays + 1, limits.spanDays);
}
