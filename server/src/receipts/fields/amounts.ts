/** The sums of money in a row of text. */

export interface Amount {
  /** In hundredths, and never negative: tills print a payment or a discount with either sign. */
  cents: number;
  start: number;
  end: number;
  /** It has decimals or a currency sign, so it is not a count. */
  isMoney: boolean;
}

/** Dates, times, percentages, and masked or long numbers. */
const notAmounts =
  /\d{1,4}([./-])\d{1,2}\1\d{2,4}(?!\d)|(?<![\d.,])\d\d?:\d\d(?::\d\d)?(?![.,]?\d)|\d+(?:[.,]\d+)? ?%|[*x#]{3,}[ -]?\d+|\d{9,}(?![.,]\d\d(?!\d))|\d+ ?[年月日]/gi;
const number =
  /(?<![\d.,])(\d\d?(?:,\d\d){1,2},\d{3}(?!\d)|\d{1,3}(?:([,.'’ ])\d{3})(?:\2\d{3})*(?!\d)|\d+|(?<!\p{L})(?=\.\d\d(?!\d)))(?: ?[.,·] ?(\d{2})0?(?!\d)|[.,](\d)(?!\d)|(,-))?/gu;
const signBefore =
  /(?:[$€£¥₩₹฿]|\b(?:RM|RMB|CNY|Rs\.?|INR|JPY|KRW|HKD|TWD|THB|SEK|NOK|DKK|CZK|HUF|IDR|VND)) ?$/;
const signAfter = /^ ?(?:[€元圆円원]|(?:kr|Kč|Kc|Ft|RMB|CNY)\b)/i;

/** Mends what OCR does to the figures after a decimal point. */
function mended(text: string): string {
  return text
    .replace(/(?<=\d[.,])[\dOoCDQ]{2}(?![\p{L}\d])/gu, (cents) => cents.replace(/\D/g, '0'))
    .replace(/(?<=\d)[Oo](?=\d*[.,]\d\d)/g, '0')
    .replace(/(?<=[额计价金]:? *\d+):(?=\d\d(?![\d:]))/g, '.')
    .replace(/(?<=[$€£] ?\d+) (?=\d\d(?![\d.,]))/g, '.')
    .replace(notAmounts, (other) => '_'.repeat(other.length));
}

export function amountsIn(text: string): Amount[] {
  const clean = mended(text);
  return [...clean.matchAll(number)].flatMap(
    ({ 0: found, 1: whole = '', 2: separator, 3: cents, 4: tenths, 5: dash, index }) => {
      const end = index + found.length;
      const signed = signBefore.test(clean.slice(0, index)) || signAfter.test(clean.slice(end));
      const decimals = cents ?? (tenths && `${tenths}0`);
      const amount = (digits: string, start: number): Amount => ({
        cents: Number(digits.replace(/\D/g, '')) * 100 + Number(decimals ?? 0),
        start,
        end,
        isMoney: decimals !== undefined || dash !== undefined || signed,
      });
      // "2 150.00" is far more often a count and a price than a sum with a space in it. "2 150,00" is the reverse.
      const lastSpace = whole.lastIndexOf(' ');
      if (separator === ' ' && found.includes('.'))
        return amount(whole.slice(lastSpace), index + lastSpace + 1);
      return found === '' ? [] : amount(whole, index);
    },
  );
}

const digitsInWords = '零壹贰叁肆伍陆柒捌玖';
const unitsInWords: Record<string, number> = { 拾: 10, 佰: 100, 仟: 1000 };

function wholeInWords(words: string): number {
  const [high = '', low] = words.split('万');
  if (low !== undefined) return wholeInWords(high) * 10_000 + wholeInWords(low);
  return [...words.matchAll(/([壹贰叁肆伍陆柒捌玖])([拾佰仟])?|^(拾)/g)].reduce(
    (sum, [, digit = '壹', unit, ten]) =>
      sum + digitsInWords.indexOf(digit) * (unitsInWords[unit ?? ten ?? ''] ?? 1),
    0,
  );
}

/** A Chinese invoice repeats its total in capital numerals: 肆仟肆佰肆拾玖圆整. */
export function centsInWords(text: string): number | undefined {
  const [, whole, tenths = '零', hundredths = '零'] =
    /([零壹贰叁肆伍陆柒捌玖拾佰仟万]+)[圆园元]零?(?:([零壹贰叁肆伍陆柒捌玖])角)?(?:([零壹贰叁肆伍陆柒捌玖])分)?/.exec(
      text.replaceAll(' ', ''),
    ) ?? [];
  if (!whole) return undefined;
  return wholeInWords(whole) * 100 + digitsInWords.indexOf(tenths) * 10 + digitsInWords.indexOf(hundredths);
}
