import { splitCurrencySigns } from '@expense-approval/core/currency-signs';
import { Decimal } from '@expense-approval/core/money';
import { parseDecimal } from '@expense-approval/core/typed-numbers';
import { type CellReader, Unreadable } from './readers';
import type { Measure } from './units';

interface NumberRule {
  places: number;
  least: number;
  most: number;
  measure?: Measure;
  /** A word that may follow the digits, such as a unit. */
  suffix?: RegExp;
}

function digitsOf(cell: string, { suffix, measure }: NumberRule): string {
  const signed = (suffix ? cell.replace(suffix, '') : cell)
    .replace(/[\uff00-\uffef]+/g, (wide) => wide.normalize('NFKC'))
    .replace('−', '-')
    .replace(/\s+/g, ' ')
    // A spreadsheet's accounting format puts a loss in brackets, and some ledgers put the minus last.
    .replace(/^([^\d(]*)\((.+)\)$/, '-$1$2')
    .replace(/^(.*\d)-$/, '-$1');
  // Whether a currency sign is the organisation's is checked once the organisation is known.
  const digits = measure === 'money' || measure === 'indicator' ? splitCurrencySigns(signed).number : signed;
  // Zeros at the end are padding, except in 1.200, which is twelve hundred in much of Europe.
  return digits.replace(/^\+/, '').replace(/^(?!-?[1-9]\d{0,2}\.\d{3}$)(.*\.\d*?)0+$/, '$1');
}

export function number(rule: NumberRule): CellReader<number> {
  const { places, least, most, measure } = rule;
  const read: CellReader<number> = (cell, scale = 1) => {
    const { value, fault } = parseDecimal(digitsOf(cell, rule), places + Math.log10(scale));
    if (fault && /^\D*[1-9]\d{0,2}(?:\.\d{3})+\D*$/.test(cell))
      return new Unreadable(
        'has too many decimal places, or a point between thousands; write it like 1234.50',
      );
    if (fault?.code === 'ambiguousComma')
      return new Unreadable('has a comma that may be a decimal mark; write decimals with a point');
    if (fault?.code === 'notWhole') return new Unreadable('is not a whole number');
    if (fault?.code === 'tooManyDecimals')
      return new Unreadable(`has more than ${fault.limit} decimal places; round it`);
    if (/^-?[\d.]+E[+-]\d+$/i.test(cell))
      return new Unreadable('has an exponent, so a spreadsheet may have rounded it; write it in full');
    if (typeof value !== 'number') return new Unreadable('is not a number');
    const scaled = new Decimal(value).times(scale).toNumber();
    return scaled >= least && scaled <= most
      ? scaled
      : new Unreadable(`must be from ${least.toLocaleString('en')} to ${most.toLocaleString('en')}`);
  };
  return Object.assign(read, { measure });
}
